import type { reviewRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { verifyLedger } from '../services/ledger/verify.ts';
import { listBlockedPeople, listRejectedPunches } from '../services/review.ts';

export const reviewController: Controller<typeof reviewRoutes> = {
  listBlockedPeople: ({ context, actor, query }) => listBlockedPeople(context, actor, query),
  listRejectedPunches: ({ context, actor, query }) => listRejectedPunches(context, actor, query),
  verifyLedger: ({ context, actor, query }) => verifyLedger(context, actor, query.after),
};
