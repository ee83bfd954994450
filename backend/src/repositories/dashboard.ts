import type { DashboardGroup } from '@batente/domain';
import { and, or, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
import { punches } from '../db/schema/punches.ts';
import { inGroupOn } from './employment.ts';
import { belongsInClosing } from './open-items.ts';
import { isFlaggedBetween, matchesFlagFilter } from './punches.ts';
import { inScope, type Scope } from './scope.ts';

/** For a query on `people`. It leaves out those who had left before the period, who in time outnumber the staff. */
export function inGroupDuring(
  period: { from: string; to: string },
  zone: string,
  group: DashboardGroup,
): SQL | undefined {
  return and(or(people.active, belongsInClosing(period, zone)), inGroupOn(period.to, group));
}

export function countFlaggedPunches(db: Database, scope: Scope, since: Date, before: Date): Promise<number> {
  return db.$count(
    punches,
    and(
      inScope(scope, punches.companyId, punches.personId),
      isFlaggedBetween(since, before),
      matchesFlagFilter('any_but_offline'),
    ),
  );
}
