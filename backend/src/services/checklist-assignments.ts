import type { Context } from '../context.ts';
import { documentsRequestedLetter } from '../mail/letters/documents.ts';
import { queueLetters } from '../mail/outbox.ts';
import { deleteAssignments, insertAssignments, updateAssignments } from '../repositories/checklists.ts';
import { findCompany } from '../repositories/companies.ts';
import { closeRequests, openRequests } from '../repositories/document-requests.ts';
import { todayAt } from './access.ts';

// Callers hold the checklist's lock.

interface ChecklistKey {
  id: string;
  companyId: string;
}

/** Asks those assigned, or only some of them, for whatever they have not been asked for yet. */
export async function askForDocuments(
  context: Context,
  { id, companyId }: ChecklistKey,
  personIds?: string[],
): Promise<void> {
  const company = await findCompany(context.db, companyId);
  const addressees = await openRequests(context.db, companyId, id, todayAt(context, company), personIds);
  await queueLetters(
    context,
    addressees.map((to) => documentsRequestedLetter(to, company.legalName, context.settings.PUBLIC_URL)),
  );
}

/** Returns those who did not have the checklist yet. */
export async function addAssignees(
  context: Context,
  checklist: ChecklistKey,
  personIds: string[],
  { byOffer = false } = {},
): Promise<string[]> {
  if (personIds.length === 0) return [];
  if (!byOffer) await updateAssignments(context.db, checklist.id, personIds, { byOffer });
  const added = await insertAssignments(context.db, checklist.id, personIds, byOffer);
  await askForDocuments(context, checklist, added);
  return added;
}

export async function removeAssignees(
  { db }: Context,
  { id, companyId }: ChecklistKey,
  personIds: string[],
): Promise<void> {
  if (personIds.length === 0) return;
  await deleteAssignments(db, id, personIds);
  await closeRequests(db, companyId, id, personIds);
}
