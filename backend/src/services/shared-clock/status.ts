import { ApiError, type SharedClockStatus } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { findBadgesInForce } from '../../repositories/badges.ts';
import { findTemplate } from '../../repositories/faces.ts';
import { hasSharedClockFor, recordFaceConsent } from '../../repositories/shared-clocks.ts';
import { todayAt, visiblePerson } from '../access.ts';
import { audited } from '../audit.ts';

export async function readSharedClockStatus(
  context: Context,
  actor: Actor,
  personId: string,
): Promise<SharedClockStatus> {
  await visiblePerson(context, actor, personId);
  const [available, [badge], template] = await Promise.all([
    hasSharedClockFor(context.db, actor.companyId, personId, todayAt(context, actor.company)),
    findBadgesInForce(context.db, [personId]),
    findTemplate(context.db, personId),
  ]);
  return {
    available,
    badgeIssuedAt: badge?.issuedAt.toISOString() ?? null,
    needsConsent: template?.sharedClockConsentAt === null,
  };
}

/** Only a template's owner can agree. */
export function agreeToSharedClocks(context: Context, actor: Actor): Promise<void> {
  return audited(context, actor, async ({ db, clock }, record) => {
    if (!(await recordFaceConsent(db, actor.id, clock.now()))) throw new ApiError('not_found');
    record({ action: 'shared_clock.accepted', personId: actor.id });
  });
}
