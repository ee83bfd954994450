import type { PayrollTotals } from '@batente/domain';
import { and, between, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import { type ClosedPunches, closedTimesheets, closings, restWaivers } from '../db/schema/closings.ts';
import { closingCovers } from './closings.ts';

export async function insertEmptyTimesheets(
  db: Database,
  closingId: string,
  personIds: string[],
): Promise<void> {
  await db.execute(
    sql`insert into ${closedTimesheets} (closing_id, person_id) select ${closingId}, unnest(${idArray(personIds)})`,
  );
}

export function findUnstoredPeople(
  db: Database,
  closingId: string,
  limit: number,
): Promise<{ id: string }[]> {
  return db
    .select({ id: closedTimesheets.personId })
    .from(closedTimesheets)
    .where(and(eq(closedTimesheets.closingId, closingId), isNull(closedTimesheets.days)))
    .limit(limit);
}

export type StoredTimesheet = typeof closedTimesheets.$inferSelect;

export async function storeTimesheets(db: Database, rows: StoredTimesheet[]): Promise<void> {
  await db
    .insert(closedTimesheets)
    .values(rows)
    .onConflictDoUpdate({
      target: [closedTimesheets.closingId, closedTimesheets.personId],
      set: {
        totals: sql`excluded.totals`,
        days: sql`excluded.days`,
        punches: sql`excluded.punches`,
        bank: sql`excluded.bank`,
      },
    });
}

export async function deleteTimesheets(db: Database, closingId: string): Promise<void> {
  await db.delete(closedTimesheets).where(eq(closedTimesheets.closingId, closingId));
}

export function findClosedTotals(
  db: Database,
  closingId: string,
): Promise<{ personId: string; totals: PayrollTotals }[]> {
  return db
    .select({ personId: closedTimesheets.personId, totals: sql<PayrollTotals>`${closedTimesheets.totals}` })
    .from(closedTimesheets)
    .where(and(eq(closedTimesheets.closingId, closingId), isNotNull(closedTimesheets.totals)));
}

/** A closed period of one person. Someone who was added after it closed has nothing stored. */
export type ClosedStretch = { personId: string; closingId: string; punches: ClosedPunches | null };

export async function findClosedStretches(
  db: Database,
  closingIds: string[],
  personIds: string[],
): Promise<ClosedStretch[]> {
  const { rows } = await db.execute<ClosedStretch>(sql`
    select person.id as "personId", ${closings.id} as "closingId", stored.punches
    from ${closings} cross join unnest(${idArray(personIds)}) as person (id)
    left join lateral (
      select punches from ${closedTimesheets} where closing_id = ${closings.id} and person_id = person.id limit 1
    ) as stored on true
    where ${closings.id} = any(${idArray(closingIds)}) and ${closingCovers(sql`person.id`)}`);
  return rows;
}

export function findStoredDays(
  db: Database,
  closingIds: string[],
  personIds: string[],
): Promise<Pick<StoredTimesheet, 'personId' | 'days'>[]> {
  const { closingId, personId, days } = closedTimesheets;
  return db
    .select({ personId, days })
    .from(closedTimesheets)
    .where(sql`${closingId} = any(${idArray(closingIds)}) and ${personId} = any(${idArray(personIds)})`);
}

export function findRestWaivers(
  db: Database,
  personIds: string[],
  from: string,
  to: string,
): Promise<{ personId: string; date: string }[]> {
  return db
    .select()
    .from(restWaivers)
    .where(
      and(sql`${restWaivers.personId} = any(${idArray(personIds)})`, between(restWaivers.date, from, to)),
    );
}

export async function setRestWaiver(
  db: Database,
  personId: string,
  date: string,
  waived: boolean,
): Promise<void> {
  if (waived) await db.insert(restWaivers).values({ personId, date }).onConflictDoNothing();
  else
    await db.delete(restWaivers).where(and(eq(restWaivers.personId, personId), eq(restWaivers.date, date)));
}
