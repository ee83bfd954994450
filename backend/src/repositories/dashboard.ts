import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { punches } from '../db/schema/punches.ts';

export function countFlaggedPunches(
  db: Database,
  companyId: string,
  since: Date,
  before: Date,
): Promise<number> {
  const inPeriod = and(gte(punches.at, since), lt(punches.at, before));
  return db.$count(punches, and(eq(punches.companyId, companyId), inPeriod, sql`${punches.flags} <> '{}'`));
}
