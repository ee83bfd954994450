import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import { closedTimesheets } from '../db/schema/closings.ts';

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

/** The closings that are now the latest of some people with a bank, and left that bank for a later one to settle. */
export async function findUnsettledBanks(
  db: Database,
  companyId: string,
): Promise<{ closingId: string; to: string; personIds: string[] }[]> {
  const { rows } = await db.execute<{ closingId: string; to: string; personIds: string[] }>(sql`
    select closing_id as "closingId", to_date::text as "to", array_agg(person_id::text) as "personIds" from (
      select distinct on (person_id) person_id, closing_id, to_date, bank is null and totals -> 'bank' <> 'null' as unsettled
      from ${closedTimesheets} join closings on closings.id = closing_id
      where company_id = ${companyId} order by person_id, to_date desc
    ) as latest where unsettled group by closing_id, to_date`);
  return rows;
}

export async function storeSettledBanks(
  db: Database,
  closingId: string,
  rows: Pick<StoredTimesheet, 'personId' | 'bank'>[],
): Promise<void> {
  await db.execute(sql`
    update ${closedTimesheets} set bank = given.bank
    from json_to_recordset(${JSON.stringify(rows)}) as given ("personId" uuid, bank jsonb)
    where closing_id = ${closingId} and person_id = given."personId"`);
}
