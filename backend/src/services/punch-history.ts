import type {
  BlockedPerson,
  Page,
  PageQuery,
  RejectedPunch,
  RejectedPunchQuery,
  ReviewCounts,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { countLookalikes } from '../repositories/face-alerts.ts';
import { countWaitingRejections, pageOfRejectedPunches } from '../repositories/rejected-punches.ts';
import { countBlockedPeople, pageOfBlockedPeople } from '../repositories/blocked-people.ts';

export function listBlockedPeople(
  context: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<BlockedPerson>> {
  return pageOfBlockedPeople(context.db, actor.companyId, context.clock.now(), query);
}

export function listRejectedPunches(
  context: Context,
  actor: Actor,
  query: RejectedPunchQuery,
): Promise<Page<RejectedPunch>> {
  return pageOfRejectedPunches(context.db, actor.companyId, query);
}

export async function countPunchReviews({ db, clock }: Context, { companyId }: Actor): Promise<ReviewCounts> {
  return {
    blockedPeople: await countBlockedPeople(db, companyId, clock.now()),
    lookalikes: await countLookalikes(db, companyId),
    rejectedPunches: await countWaitingRejections(db, companyId),
  };
}
