import type { BlockedPerson, Page, PageQuery, RejectedPunch } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { pageOfBlockedPeople, pageOfRejectedPunches } from '../repositories/review.ts';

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
  query: PageQuery,
): Promise<Page<RejectedPunch>> {
  return pageOfRejectedPunches(context.db, actor.companyId, query);
}
