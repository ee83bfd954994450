import type { punchHistoryRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { dismissLookalike, readFaceAlerts } from '../services/face-alerts.ts';
import { acceptRejectedPunches, dismissRejectedPunches } from '../services/ledger/rejections.ts';
import { verifyLedger } from '../services/ledger/verify.ts';
import { countPunchReviews, listBlockedPeople, listRejectedPunches } from '../services/punch-history.ts';

export const punchHistoryController: Controller<typeof punchHistoryRoutes> = {
  listBlockedPeople: ({ context, actor, query }) => listBlockedPeople(context, actor, query),
  listRejectedPunches: ({ context, actor, query }) => listRejectedPunches(context, actor, query),
  acceptRejectedPunches: ({ context, actor, body }) => acceptRejectedPunches(context, actor, body.punches),
  dismissRejectedPunches: ({ context, actor, body }) => dismissRejectedPunches(context, actor, body.punches),
  getFaceAlerts: ({ context, actor }) => readFaceAlerts(context, actor),
  dismissLookalike: ({ context, actor, params }) => dismissLookalike(context, actor, params.id),
  countPunchReviews: ({ context, actor }) => countPunchReviews(context, actor),
  verifyLedger: ({ context, actor, query }) => verifyLedger(context, actor, query),
};
