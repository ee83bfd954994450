import { and, between, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import { closedTimesheets, restWaivers } from '../db/schema/closings.ts';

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

export function findStoredDays(
  db: Database,
  wanted: { personId: string; closingId: string }[],
): Promise<Pick<StoredTimesheet, 'personId' | 'days'>[]> {
  const { closingId, personId, days } = closedTimesheets;
  const [closingIds, personIds] = [wanted.map((each) => each.closingId), wanted.map((each) => each.personId)];
  return db
    .select({ personId, days })
    .from(closedTimesheets)
    .where(
      sql`(${closingId}, ${personId}) in (select * from unnest(${idArray(closingIds)}, ${idArray(personIds)}))`,
    );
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

/** Those who have no punch before a moment, and no imported day before its date. */
export async function findUnrecordedBefore(
  db: Database,
  personIds: string[],
  date: string,
  moment: Date,
): Promise<Set<string>> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from unnest(${idArray(personIds)}) as person (id)
    where not exists (select from punches where person_id = person.id and at < ${moment} offset 0)
      and not exists (select from imported_day_totals where person_id = person.id and date < ${date} offset 0)`);
  return new Set(rows.map(({ id }) => id));
}
