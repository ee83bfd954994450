import type { JustificationQuery, Page, PageQuery } from '@batente/domain';
import { and, eq, getTableColumns, gte, inArray, lte, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Database, onlyRow } from '../db/connection.ts';
import { minuteAt } from '../db/expressions.ts';
import { keyset } from '../db/paging.ts';
import { justifications } from '../db/schema/days.ts';
import { people } from '../db/schema/people.ts';
import { punches } from '../db/schema/punches.ts';

type Stored = typeof justifications.$inferSelect;

export interface JustificationRow extends Stored {
  personName: string;
  authorName: string | null;
  reviewerName: string | null;
  addedMinute: number | null;
  disregardedMinute: number | null;
}

interface Filter extends Pick<JustificationQuery, 'state' | 'from' | 'to'> {
  companyId: string;
  id?: string;
  personIds?: string[];
  exceptPersonId?: string;
}

function matching({ companyId, id, personIds, exceptPersonId, state, from, to }: Filter): SQL | undefined {
  return and(
    eq(justifications.companyId, companyId),
    id ? eq(justifications.id, id) : undefined,
    personIds && inArray(justifications.personId, personIds),
    exceptPersonId ? ne(justifications.personId, exceptPersonId) : undefined,
    state && eq(justifications.state, state),
    from ? gte(justifications.endDate, from) : undefined,
    to ? lte(justifications.date, to) : undefined,
  );
}

const authors = alias(people, 'authors');
const reviewers = alias(people, 'reviewers');

function selectWhere(db: Database, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(justifications),
      personName: people.name,
      authorName: authors.name,
      reviewerName: reviewers.name,
      addedMinute: minuteAt(justifications.addedAt),
      disregardedMinute: minuteAt(punches.at),
    })
    .from(justifications)
    .innerJoin(people, eq(people.id, justifications.personId))
    .leftJoin(authors, and(eq(authors.id, justifications.authorId), ne(authors.id, justifications.personId)))
    .leftJoin(reviewers, eq(reviewers.id, justifications.reviewerId))
    .leftJoin(punches, eq(punches.id, justifications.disregardedPunchId))
    .where(condition);
}

/** Oldest first. */
export function findJustifications(db: Database, filter: Filter): Promise<JustificationRow[]> {
  return selectWhere(db, matching(filter)).orderBy(justifications.createdAt, justifications.id);
}

export async function pageOfJustifications(
  db: Database,
  filter: Filter & PageQuery,
): Promise<Page<JustificationRow>> {
  const direction = filter.state === 'pending' ? 'asc' : 'desc';
  const paging = keyset([justifications.createdAt, justifications.id], direction, filter);
  // A file's thousands of corrections would bury the company's own decisions.
  const ours = filter.personIds ? undefined : eq(justifications.imported, false);
  const rows = await selectWhere(db, and(matching(filter), ours, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(rows, (row) => [row.createdAt, row.id]);
}

export function countJustifications(db: Database, filter: Filter): Promise<number> {
  return db.$count(justifications, matching(filter));
}

export async function insertJustification(
  db: Database,
  values: typeof justifications.$inferInsert,
): Promise<Stored> {
  return onlyRow(await db.insert(justifications).values(values).returning());
}

/** Only a pending one changes, so of two decisions at once the second finds nothing to change. */
export async function recordDecision(
  db: Database,
  id: string,
  decision: Pick<Stored, 'state' | 'comment' | 'reviewerId' | 'decidedAt'>,
): Promise<Stored | undefined> {
  const [decided] = await db
    .update(justifications)
    .set(decision)
    .where(and(eq(justifications.id, id), eq(justifications.state, 'pending')))
    .returning();
  return decided;
}
