import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { punches } from '../db/schema/punches.ts';
import { isFlaggedBetween } from './punches.ts';

export function countFlaggedPunches(
  db: Database,
  companyId: string,
  since: Date,
  before: Date,
): Promise<number> {
  return db.$count(punches, and(eq(punches.companyId, companyId), isFlaggedBetween(since, before)));
}
