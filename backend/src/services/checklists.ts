import {
  ApiError,
  type Checklist,
  type ChecklistAssignment,
  type ChecklistFields,
  type ChecklistPeopleQuery,
  type ChecklistPerson,
  matchChecklistItems,
  type Page,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { documentsRequestedLetter } from '../mail/letters/documents.ts';
import { queueLetters } from '../mail/outbox.ts';
import {
  deleteAssignment,
  findAssignable,
  findChecklists,
  findItems,
  insertAssignments,
  insertChecklist,
  lockChecklists,
  pageOfAssignees,
  replaceItems,
  updateChecklist,
} from '../repositories/checklists.ts';
import { closeRequests, openRequests } from '../repositories/document-requests.ts';
import { orNotFound, visiblePerson } from './access.ts';
import { audited, type RecordChange } from './audit.ts';

export async function listChecklists(context: Context, actor: Actor): Promise<Page<Checklist>> {
  return { items: await findChecklists(context.db, actor.companyId), nextCursor: null };
}

async function readChecklist(context: Context, actor: Actor, id: string): Promise<Checklist> {
  return orNotFound((await findChecklists(context.db, actor.companyId, id))[0]);
}

export async function listChecklistPeople(
  context: Context,
  actor: Actor,
  id: string,
  query: ChecklistPeopleQuery,
): Promise<Page<ChecklistPerson>> {
  return pageOfAssignees(context.db, await readChecklist(context, actor, id), query);
}

/** A checklist's changes take turns, so that an item and a person who are added at once still meet. */
function changingChecklist<T>(
  context: Context,
  actor: Actor,
  id: string,
  change: (context: Context, record: RecordChange, checklist: Checklist) => Promise<T>,
): Promise<T> {
  return audited(context, actor, async (context, record) => {
    orNotFound((await lockChecklists(context.db, actor.companyId, id))[0]);
    return change(context, record, await readChecklist(context, actor, id));
  });
}

async function askForDocuments(
  context: Context,
  actor: Actor,
  id: string,
  personIds?: string[],
): Promise<void> {
  const addressees = await openRequests(context.db, actor.companyId, id, personIds);
  await queueLetters(
    context,
    addressees.map((to) =>
      documentsRequestedLetter(to, actor.company.legalName, context.settings.PUBLIC_URL),
    ),
  );
}

export function addChecklist(
  context: Context,
  actor: Actor,
  { name, items }: ChecklistFields,
): Promise<Checklist> {
  return audited(context, actor, async (context, record) => {
    const id = await insertChecklist(context.db, actor.companyId, name);
    await replaceItems(context.db, id, matchChecklistItems(items, []));
    record({ action: 'checklist.created', subject: name, after: { items } });
    return readChecklist(context, actor, id);
  });
}

export function changeChecklist(
  context: Context,
  actor: Actor,
  id: string,
  { name, items }: ChecklistFields,
): Promise<Checklist> {
  return changingChecklist(context, actor, id, async (context, record, before) => {
    const { db } = context;
    await updateChecklist(db, id, { name });
    await replaceItems(db, id, matchChecklistItems(items, await findItems(db, [id])));
    await closeRequests(db, actor.companyId, id);
    await askForDocuments(context, actor, id);
    const after = await readChecklist(context, actor, id);
    record({
      action: 'checklist.changed',
      subject: name,
      before: { name: before.name, items: before.items },
      after: { name, items: after.items },
    });
    return after;
  });
}

export function archiveChecklist(context: Context, actor: Actor, id: string): Promise<void> {
  return changingChecklist(context, actor, id, async ({ db }, record, { name, items }) => {
    record({ action: 'checklist.deleted', subject: name, before: { items } });
    await updateChecklist(db, id, { archived: true });
    await replaceItems(db, id, []);
    await closeRequests(db, actor.companyId, id);
  });
}

export function assignChecklist(
  context: Context,
  actor: Actor,
  id: string,
  assignment: ChecklistAssignment,
): Promise<{ added: number }> {
  return changingChecklist(context, actor, id, async (context, record, { name }) => {
    const chosen = new Set(await findAssignable(context.db, actor.companyId, assignment));
    if (!assignment.personIds.every((personId) => chosen.has(personId)))
      throw new ApiError('unknown_assignee');
    const added = await insertAssignments(context.db, id, [...chosen]);
    await askForDocuments(context, actor, id, added);
    for (const personId of added) record({ action: 'checklist.assigned', personId, subject: name });
    return { added: added.length };
  });
}

export function unassignChecklist(
  context: Context,
  actor: Actor,
  id: string,
  personId: string,
): Promise<void> {
  return changingChecklist(context, actor, id, async (context, record, { name }) => {
    const { db } = context;
    await visiblePerson(context, actor, personId);
    record({ action: 'checklist.unassigned', personId, subject: name });
    await deleteAssignment(db, id, personId);
    await closeRequests(db, actor.companyId, id, personId);
  });
}
