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
