import type { ShiftOverride } from '@batente/domain';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { shiftOverrides } from '../db/schema/employment.ts';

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
