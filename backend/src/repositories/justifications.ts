import type { JustificationQuery, Page, PageQuery } from '@batente/domain';
import { and, eq, getTableColumns, gte, inArray, isNull, lte, ne, not, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Database, onlyRow } from '../db/connection.ts';
import { keyset } from '../db/paging.ts';
import { askedDates, askedPeople, preparedOnce } from '../db/prepared.ts';
import { justifications } from '../db/schema/days.ts';
import { people } from '../db/schema/people.ts';
import { inScope, type Scope } from './scope.ts';

export type StoredJustification = typeof justifications.$inferSelect;
export type JustificationValues = typeof justifications.$inferInsert;

export interface JustificationRow extends StoredJustification {
  personName: string;
  authorName: string | null;
  reviewerName: string | null;
  annulledByName: string | null;
}

interface Filter extends Pick<JustificationQuery, 'state' | 'from' | 'to'> {
  id?: string;
  exceptPersonId?: string;
}

/** Withdrawing takes a justification back from the supervisor too, as when the wrong reason was chosen. */
function shownToSupervisor(supervisorId: string): SQL | undefined {
  const { personId, sharedWithSupervisor, state } = justifications;
  return or(eq(personId, supervisorId), and(sharedWithSupervisor, ne(state, 'withdrawn')));
}

function matching(scope: Scope, { id, exceptPersonId, state, from, to }: Filter): SQL | undefined {
  return and(
    inScope(scope, justifications.companyId, justifications.personId),
    scope.supervisorId ? shownToSupervisor(scope.supervisorId) : undefined,
    id ? eq(justifications.id, id) : undefined,
    exceptPersonId ? ne(justifications.personId, exceptPersonId) : undefined,
    state && eq(justifications.state, state),
    from ? gte(justifications.endDate, from) : undefined,
    to ? lte(justifications.date, to) : undefined,
  );
}

const authors = alias(people, 'authors');
const reviewers = alias(people, 'reviewers');
const annullers = alias(people, 'annullers');

function selectWhere(db: Database, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(justifications),
      personName: people.displayName,
      authorName: authors.displayName,
      reviewerName: reviewers.displayName,
      annulledByName: annullers.displayName,
    })
    .from(justifications)
    .innerJoin(people, eq(people.id, justifications.personId))
    .leftJoin(authors, and(eq(authors.id, justifications.authorId), ne(authors.id, justifications.personId)))
    .leftJoin(reviewers, eq(reviewers.id, justifications.reviewerId))
    .leftJoin(annullers, eq(annullers.id, justifications.annulledById))
    .where(condition);
}

/** Oldest first. */
export function findJustifications(
  db: Database,
  scope: Scope,
  filter: Filter = {},
): Promise<JustificationRow[]> {
  return selectWhere(db, matching(scope, filter)).orderBy(justifications.createdAt, justifications.id);
}

export async function pageOfJustifications(
  db: Database,
  scope: Scope,
  query: Filter & PageQuery & Pick<JustificationQuery, 'personId'>,
): Promise<Page<JustificationRow>> {
  const direction = query.state === 'pending' ? 'asc' : 'desc';
  const paging = keyset([justifications.createdAt, justifications.id], direction, query);
  // The thousands that a file or a correction for many makes would bury those that were decided one by one.
  const individual = query.personId
    ? undefined
    : and(not(justifications.imported), isNull(justifications.batchId));
  const listed = and(matching(scope, query), individual);
  const rows = await selectWhere(db, and(listed, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const total = query.cursor ? undefined : await db.$count(justifications, listed);
  return { ...paging.toPage(rows, (row) => [row.createdAt, row.id]), total };
}

export function countJustifications(db: Database, scope: Scope, filter: Filter): Promise<number> {
  return db.$count(justifications, matching(scope, filter));
}

export async function insertJustification(
  db: Database,
  values: JustificationValues,
): Promise<StoredJustification> {
  return onlyRow(await db.insert(justifications).values(values).returning());
}

/** Changes those that are still in one of some states, so of two changes at once the second finds nothing. */
export function changeJustificationState(
  db: Database,
  which: { id: string } | { batchId: string },
  fromStates: StoredJustification['state'][],
  values: Partial<JustificationValues>,
): Promise<StoredJustification[]> {
  const chosen = 'id' in which ? eq(justifications.id, which.id) : eq(justifications.batchId, which.batchId);
  return db
    .update(justifications)
    .set(values)
    .where(and(chosen, inArray(justifications.state, fromStates)))
    .returning();
}

const ofDays = preparedOnce((db) =>
  selectWhere(
    db,
    sql`${justifications.id} = any(array(
      select own.id from ${askedPeople}, ${askedDates}, lateral (
        select id from justifications where person_id = person.id and end_date >= asked.first and date <= asked.last offset 0
      ) as own))`,
  )
    .orderBy(justifications.createdAt, justifications.id)
    .prepare('justifications-of-days'),
);

/** `findJustifications` for a timeline, whose people are known to be of the scope's company. */
export function findJustificationsOfDays(
  db: Database,
  scope: Scope & { personIds: string[] },
  period: { from: string; to: string },
): Promise<JustificationRow[]> {
  return scope.supervisorId
    ? findJustifications(db, scope, period)
    : ofDays(db).execute({ ...scope, ...period });
}
