import {
  ApiError,
  type Checklist,
  type ChecklistAssignment,
  type ChecklistFields,
  type ChecklistPeopleQuery,
  type ChecklistPerson,
  type ChecklistProgress,
  matchChecklistItems,
  type Page,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { findProgress, pageOfAssignees } from '../repositories/checklist-grid.ts';
import {
  findAssignable,
  findChecklists,
  findItems,
  insertChecklist,
  lockChecklists,
  replaceItems,
  updateChecklist,
} from '../repositories/checklists.ts';
import { closeRequests } from '../repositories/document-requests.ts';
import { orNotFound, todayAt, visiblePerson } from './access.ts';
import { audited, type RecordChange } from './audit.ts';
import { addAssignees, askForDocuments, removeAssignees } from './checklist-assignments.ts';
import { requireRevision, revisionOf } from './revisions.ts';

function editableFields({ name, forNewHires, items }: Checklist): ChecklistFields {
  return {
    name,
    forNewHires,
    items: items.map(({ id, docType, required, validityDays }) => ({ id, docType, required, validityDays })),
  };
}

const withRevision = (checklist: Checklist): Checklist => ({
  ...checklist,
  revision: revisionOf(editableFields(checklist)),
});

export async function listChecklists(context: Context, actor: Actor): Promise<Page<Checklist>> {
  return { items: (await findChecklists(context.db, actor.companyId)).map(withRevision), nextCursor: null };
}

async function readChecklist(context: Context, actor: Actor, id: string): Promise<Checklist> {
  return withRevision(orNotFound((await findChecklists(context.db, actor.companyId, id))[0]));
}

export async function listChecklistPeople(
  context: Context,
  actor: Actor,
  id: string,
  query: ChecklistPeopleQuery,
): Promise<Page<ChecklistPerson>> {
  return pageOfAssignees(
    context.db,
    await readChecklist(context, actor, id),
    todayAt(context, actor.company),
    query,
  );
}

export async function readProgress(context: Context, actor: Actor, id: string): Promise<ChecklistProgress> {
  return findProgress(context.db, await readChecklist(context, actor, id), todayAt(context, actor.company));
}

/** Locks the checklist, so that a person who is assigned while an item is being added is still asked for it. */
export function changingChecklist<T>(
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

export function addChecklist(
  context: Context,
  actor: Actor,
  { name, forNewHires, items }: ChecklistFields,
): Promise<Checklist> {
  return audited(context, actor, async (context, record) => {
    const id = await insertChecklist(context.db, { companyId: actor.companyId, name, forNewHires });
    await replaceItems(context.db, id, matchChecklistItems(items, []));
    record({ action: 'checklist.created', subject: name, after: { items } });
    return readChecklist(context, actor, id);
  });
}

export function changeChecklist(
  context: Context,
  actor: Actor,
  id: string,
  { revision, name, forNewHires, items }: ChecklistFields,
): Promise<Checklist> {
  return changingChecklist(context, actor, id, async (context, record, before) => {
    const { db } = context;
    requireRevision(before.revision, revision);
    await updateChecklist(db, id, { name, forNewHires });
    await replaceItems(db, id, matchChecklistItems(items, await findItems(db, [id])));
    await closeRequests(db, actor.companyId, id);
    await askForDocuments(context, before);
    const after = await readChecklist(context, actor, id);
    record({
      action: 'checklist.changed',
      subject: name,
      before: editableFields(before),
      after: editableFields(after),
    });
    return after;
  });
}

export function archiveChecklist(context: Context, actor: Actor, id: string): Promise<void> {
  return changingChecklist(context, actor, id, async ({ db }, record, before) => {
    record({ action: 'checklist.deleted', subject: before.name, before: editableFields(before) });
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
  return changingChecklist(context, actor, id, async (context, record, checklist) => {
    const chosen = new Set(await findAssignable(context.db, actor.companyId, assignment));
    if (!assignment.personIds.every((personId) => chosen.has(personId)))
      throw new ApiError('unknown_assignee');
    const added = await addAssignees(context, checklist, [...chosen]);
    for (const personId of added) record({ action: 'checklist.assigned', personId, subject: checklist.name });
    return { added: added.length };
  });
}

export function unassignChecklist(
  context: Context,
  actor: Actor,
  id: string,
  personId: string,
): Promise<void> {
  return changingChecklist(context, actor, id, async (context, record, checklist) => {
    await visiblePerson(context, actor, personId);
    record({ action: 'checklist.unassigned', personId, subject: checklist.name });
    await removeAssignees(context, checklist, [personId]);
  });
}
