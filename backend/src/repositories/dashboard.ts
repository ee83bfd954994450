import { and } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { punches } from '../db/schema/punches.ts';
import { isFlaggedBetween } from './punches.ts';
import { inScope, type Scope } from './scope.ts';

export function countFlaggedPunches(db: Database, scope: Scope, since: Date, before: Date): Promise<number> {
  return db.$count(
    punches,
    and(inScope(scope, punches.companyId, punches.personId), isFlaggedBetween(since, before)),
  );
}
