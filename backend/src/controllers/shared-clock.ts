import type { sharedClockRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { printBadges, revokeBadge } from '../services/shared-clock/badges.ts';
import { checkIn, countAttemptsAtClock, setCompanionMode } from '../services/shared-clock/devices.ts';
import { syncSharedClock } from '../services/shared-clock/punches.ts';
import { agreeToSharedClocks, readSharedClockStatus } from '../services/shared-clock/status.ts';

export const sharedClockController: Controller<typeof sharedClockRoutes> = {
  setCompanionMode: ({ context, actor, params, body }) =>
    setCompanionMode(context, actor, params.id, body.sharedClock),
  checkInSharedClock: ({ context, actor, body }) => checkIn(context, actor.companionId, body),
  syncSharedClock: ({ context, actor, body }) => syncSharedClock(context, actor.companionId, body),
  reportSharedClockAttempts: ({ context, actor, params, body }) =>
    countAttemptsAtClock(context, actor.companionId, params.id, body),
  printBadges: ({ context, actor, body }) => printBadges(context, actor, body),
  revokeBadge: ({ context, actor, params }) => revokeBadge(context, actor, params.id),
  getSharedClockStatus: ({ context, actor, params }) => readSharedClockStatus(context, actor, params.id),
  agreeToSharedClocks: ({ context, actor }) => agreeToSharedClocks(context, actor),
};
