import {
  type Checklist,
  type ChecklistAssignment,
  type ChecklistItemFields,
  foldForSearch,
  STAFF,
} from '@batente/domain';
import { and, count, eq, getTableColumns, inArray, or, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { idArray, isAmong } from '../db/expressions.ts';
import { companies } from '../db/schema/companies.ts';
import { checklistAssignments, checklistItems, checklists } from '../db/schema/documents.ts';
import { people } from '../db/schema/people.ts';
import type { CompanyRow } from './companies.ts';
import { hasAccess } from './people.ts';

export type ChecklistRow = typeof checklists.$inferSelect;
export type ItemRow = typeof checklistItems.$inferSelect & { hasFiles: boolean };

const inUseBy = (companyId: string, id?: string): SQL | undefined =>
  and(
    eq(checklists.companyId, companyId),
    eq(checklists.archived, false),
    id ? eq(checklists.id, id) : undefined,
  );

/** All of a company's checklists, or the one with this id. */
export async function findChecklists(db: Database, companyId: string, id?: string): Promise<Checklist[]> {
  const lists = await db
    .select({
      id: checklists.id,
      name: checklists.name,
      forNewHires: checklists.forNewHires,
      peopleCount: count(people.id),
    })
    .from(checklists)
    .leftJoin(checklistAssignments, eq(checklistAssignments.checklistId, checklists.id))
    .leftJoin(
      people,
      and(eq(people.id, checklistAssignments.personId), eq(people.companyId, companyId), hasAccess),
    )
    .where(inUseBy(companyId, id))
    .groupBy(checklists.id)
    .orderBy(checklists.name);
  const items = await findItems(
    db,
    lists.map((list) => list.id),
  );
  return lists.map((list) => ({
    ...list,
    companyId,
    items: items.filter((item) => item.checklistId === list.id && !item.archived),
  }));
}

export function findCompaniesWithChecklists(db: Database): Promise<CompanyRow[]> {
  const owners = db.select({ id: checklists.companyId }).from(checklists);
  return db.select().from(companies).where(inArray(companies.id, owners));
}

/** The removed ones too. */
export function findItems(db: Database, checklistIds: string[]): Promise<ItemRow[]> {
  const hasFiles = sql<boolean>`exists (
    select from document_requests where item_id = checklist_items.id and has_files)`;
  return db
    .select({ ...getTableColumns(checklistItems), hasFiles })
    .from(checklistItems)
    .where(inArray(checklistItems.checklistId, checklistIds))
    .orderBy(checklistItems.archived, checklistItems.position);
}

export async function insertChecklist(db: Database, values: typeof checklists.$inferInsert): Promise<string> {
  return onlyRow(await db.insert(checklists).values(values).returning()).id;
}

/** All of a company's checklists, or the one with this id. */
export function lockChecklists(db: Database, companyId: string, id?: string): Promise<ChecklistRow[]> {
  return db
    .select()
    .from(checklists)
    .where(inUseBy(companyId, id))
    .orderBy(checklists.id)
    .for('no key update');
}

export async function updateChecklist(
  db: Database,
  id: string,
  changes: { name: string; forNewHires?: boolean } | { archived: true },
): Promise<void> {
  await db.update(checklists).set(changes).where(eq(checklists.id, id));
}

/** Makes these the checklist's items, in this order, and archives the others. */
export async function replaceItems(
  db: Database,
  checklistId: string,
  items: ChecklistItemFields[],
): Promise<void> {
  await db.update(checklistItems).set({ archived: true }).where(eq(checklistItems.checklistId, checklistId));
  for (const [position, { askAgain, ...item }] of items.entries()) {
    const set = { ...item, checklistId, position, searchText: foldForSearch(item.docType), archived: false };
    await db.insert(checklistItems).values(set).onConflictDoUpdate({ target: checklistItems.id, set });
  }
}

/** Those of the chosen people who are active in the company. */
export async function findAssignable(
  db: Database,
  companyId: string,
  { personIds, allEmployees }: ChecklistAssignment,
): Promise<string[]> {
  const chosen = or(
    inArray(people.id, personIds),
    allEmployees ? and(inArray(people.role, STAFF), eq(people.active, true)) : undefined,
  );
  const rows = await db
    .select({ id: people.id })
    .from(people)
    .where(and(eq(people.companyId, companyId), hasAccess, chosen));
  return rows.map((row) => row.id);
}

const ofPeople = (checklistId: string, personIds: string[]): SQL | undefined =>
  and(eq(checklistAssignments.checklistId, checklistId), isAmong(checklistAssignments.personId, personIds));

export function findAssignments(
  db: Database,
  checklistId: string,
  personIds: string[],
): Promise<(typeof checklistAssignments.$inferSelect)[]> {
  return db.select().from(checklistAssignments).where(ofPeople(checklistId, personIds));
}

export async function updateAssignments(
  db: Database,
  checklistId: string,
  personIds: string[],
  changes: { byOffer: boolean } | { remindedOn: string },
): Promise<void> {
  await db.update(checklistAssignments).set(changes).where(ofPeople(checklistId, personIds));
}

/** Answers with the people who did not have the checklist yet. */
export async function insertAssignments(
  db: Database,
  checklistId: string,
  personIds: string[],
  byOffer: boolean,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    insert into checklist_assignments (checklist_id, person_id, by_offer)
    select ${checklistId}, unnest(${idArray(personIds)}), ${byOffer}
    on conflict do nothing returning person_id as id`);
  return rows.map((row) => row.id);
}

export async function deleteAssignments(
  db: Database,
  checklistId: string,
  personIds: string[],
): Promise<void> {
  await db.delete(checklistAssignments).where(ofPeople(checklistId, personIds));
}
