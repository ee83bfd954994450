import { type ClosingPeriod, SINCE_ALWAYS } from '@batente/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  lte,
  max,
  min,
  ne,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { closedTimesheets, closings } from '../db/schema/closings.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { people } from '../db/schema/people.ts';
import { termsInForceOn } from './employment.ts';

export type ClosingRecord = typeof closings.$inferSelect;

/** Latest period first. */
export function findClosings(
  db: Database,
  companyId: string,
  id?: string,
): Promise<(ClosingRecord & { authorName: string })[]> {
  return db
    .select({ ...getTableColumns(closings), authorName: people.displayName })
    .from(closings)
    .innerJoin(people, eq(people.id, closings.authorId))
    .where(and(eq(closings.companyId, companyId), id ? eq(closings.id, id) : undefined))
    .orderBy(desc(closings.to), desc(closings.createdAt));
}

/** The finished closings that have any of the dates. */
export function findClosedPeriods(
  db: Database,
  companyId: string,
  { from, to }: ClosingPeriod,
): Promise<ClosingRecord[]> {
  return db
    .select()
    .from(closings)
    .where(
      and(
        eq(closings.companyId, companyId),
        eq(closings.state, 'closed'),
        gte(closings.to, from),
        lte(closings.from, to),
      ),
    );
}

export function findUnfinishedClosings(db: Database): Promise<ClosingRecord[]> {
  return db.select().from(closings).where(eq(closings.state, 'closing'));
}

export async function insertClosing(
  db: Database,
  values: typeof closings.$inferInsert,
): Promise<ClosingRecord> {
  return onlyRow(await db.insert(closings).values(values).returning());
}

export async function lockClosing(db: Database, id: string): Promise<ClosingRecord> {
  return onlyRow(await db.select().from(closings).where(eq(closings.id, id)).for('no key update'));
}

export async function updateClosing(
  db: Database,
  id: string,
  changes: Partial<ClosingRecord>,
): Promise<ClosingRecord> {
  return onlyRow(await db.update(closings).set(changes).where(eq(closings.id, id)).returning());
}

const lockKey = (name: string, companyId: string): SQL =>
  sql`hashtextextended(${`${name} of ${companyId}`}, 0)`;

/** Makes a company's closings and reopenings take turns, until the transaction ends. */
export async function lockClosingsOf(db: Database, companyId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(${lockKey('closings', companyId)})`);
}

/** Every write to a company's days shares this lock until it commits. */
export async function shareDaysLock(db: Database, companyId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock_shared(${lockKey('days', companyId)})`);
}

/** Waits for the writes that are under way, and holds back new ones until the transaction ends. */
export async function takeDaysLock(db: Database, companyId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(${lockKey('days', companyId)})`);
}

/** In a query on `closings`: the closing has the person, or would have had them if they had been added in time. */
export function closingCovers(personId: SQLWrapper): SQL {
  return sql`(${closings.establishmentId} is null
    or exists (select from ${closedTimesheets} as member where member.closing_id = ${closings.id} and member.person_id = ${personId})
    or exists (
      select from ${employmentTerms} where ${employmentTerms.personId} = ${personId} and ${termsInForceOn(closings.to)}
        and ${employmentTerms.establishmentId} = ${closings.establishmentId}
    ))`;
}

/** The first and last date that any closing locks, from `since` on. */
export async function findLockedDates(
  db: Database,
  companyId: string,
  since = SINCE_ALWAYS,
): Promise<{ from: string; to: string } | null> {
  const { from, to } = onlyRow(
    await db
      .select({ from: min(closings.from), to: max(closings.to) })
      .from(closings)
      .where(and(eq(closings.companyId, companyId), ne(closings.state, 'reopened'), gte(closings.to, since))),
  );
  return from && to ? { from: from > since ? from : since, to } : null;
}

export interface DateRange {
  personId: string;
  from: string;
  to: string;
}

async function meetsClosing(
  db: Database,
  companyId: string,
  ranges: DateRange[],
  firstDate: SQLWrapper,
): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from ${closings}, json_to_recordset(${JSON.stringify(ranges)}) as range ("personId" uuid, "from" date, "to" date)
    where ${and(eq(closings.companyId, companyId), ne(closings.state, 'reopened'))}
      and ${closings.to} >= range."from" and ${firstDate} <= range."to" and ${closingCovers(sql`range."personId"`)}
    limit 1`);
  return rows.length > 0;
}

export function hasClosedDate(db: Database, companyId: string, ranges: DateRange[]): Promise<boolean> {
  return meetsClosing(db, companyId, ranges, closings.from);
}

/** A closing locks its own dates, and the earlier ones that gave a person's bank its balance. */
export function hasLockedDate(db: Database, companyId: string, ranges: DateRange[]): Promise<boolean> {
  const bankSince = sql`(
    select (bank ->> 'since')::date from ${closedTimesheets} where closing_id = ${closings.id} and person_id = range."personId")`;
  return meetsClosing(db, companyId, ranges, sql`least(${closings.from}, ${bankSince})`);
}

/** Whether any of a closing's people is in a later one, as after a transfer to another establishment. */
export async function isFollowedByClosing(db: Database, { id, to }: ClosingRecord): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from ${closedTimesheets} as own join ${closedTimesheets} as other using (person_id)
      join ${closings} on ${closings.id} = other.closing_id
    where own.closing_id = ${id} and ${closings.to} > ${to} limit 1`);
  return rows.length > 0;
}
