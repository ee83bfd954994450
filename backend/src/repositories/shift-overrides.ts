import type { ShiftOverride } from '@batente/domain';
import { and, between, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { shiftOverrides } from '../db/schema/employment.ts';

export function findShiftOverrides(
  db: Database,
  personIds: string[],
  from: string,
  to: string,
): Promise<(ShiftOverride & { personId: string })[]> {
  return db
    .select()
    .from(shiftOverrides)
    .where(
      and(
        sql`${shiftOverrides.personId} = any(${sql.param(personIds)}::uuid[])`,
        between(shiftOverrides.date, from, to),
      ),
    );
}

/** Clears some people's dates, and stores the overrides that are to stand on them. */
export async function replaceShiftOverrides(
  db: Database,
  cleared: { personId: string; date: string }[],
  overrides: (ShiftOverride & { personId: string })[],
): Promise<void> {
  await db.delete(shiftOverrides).where(sql`(person_id, date) in (
    select * from json_to_recordset(${JSON.stringify(cleared)}) as day ("personId" uuid, date date))`);
  if (overrides.length > 0) await db.insert(shiftOverrides).values(overrides);
}
