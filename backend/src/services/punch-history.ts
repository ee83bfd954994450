import {
  type BlockedPerson,
  dayOfDate,
  type Page,
  type PageQuery,
  type RejectedPunch,
  type RejectedPunchQuery,
  type ReviewCounts,
  wallClock,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { countLookalikes } from '../repositories/face-alerts.ts';
import { countWaitingRejections, pageOfRejectedPunches } from '../repositories/rejected-punches.ts';
import { countBlockedPeople, pageOfBlockedPeople } from '../repositories/blocked-people.ts';
import { loadCalendars } from './timesheet/calendars.ts';

export function listBlockedPeople(
  context: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<BlockedPerson>> {
  return pageOfBlockedPeople(context.db, actor.companyId, context.clock.now(), query);
}

export async function listRejectedPunches(
  { db }: Context,
  { company }: Actor,
  query: RejectedPunchQuery,
): Promise<Page<RejectedPunch>> {
  const page = await pageOfRejectedPunches(db, company.id, query);
  const calendarOf = await loadCalendars(db, company, [
    ...new Set(page.items.map(({ personId }) => personId)),
  ]);
  const items = page.items.map((punch) => {
    const { date } = wallClock(company.timezone, punch.at ?? punch.receivedAt);
    return { ...punch, timezone: calendarOf(punch.personId)(dayOfDate(date)).zone };
  });
  return { ...page, items };
}

export async function countPunchReviews({ db, clock }: Context, { companyId }: Actor): Promise<ReviewCounts> {
  return {
    blockedPeople: await countBlockedPeople(db, companyId, clock.now()),
    lookalikes: await countLookalikes(db, companyId),
    rejectedPunches: await countWaitingRejections(db, companyId),
  };
}
