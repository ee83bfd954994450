import type { faceRoutes, punchRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import {
  countFaceAttempts,
  enrollFace,
  eraseFace,
  readFaceTemplate,
  unblockFace,
} from '../services/faces.ts';
import { syncPunches } from '../services/ledger/sync.ts';
import { listPunches, readClockSetup, readReceipt } from '../services/punches.ts';

export const clockInController: Controller<typeof punchRoutes & typeof faceRoutes> = {
  getClockSetup: ({ context, actor }) => readClockSetup(context, actor),
  syncPunches: ({ context, actor, body }) => syncPunches(context, actor, body),
  issueHandInToken: ({ context, actor }) => ({ token: context.tokens.forHandIn(actor) }),
  listPunches: ({ context, actor, query }) => listPunches(context, actor, query),
  getReceipt: ({ context, actor, params }) => readReceipt(context, actor, params.id),
  enrollFace: ({ context, actor, params, body }) => enrollFace(context, actor, params.id, body),
  getFaceTemplate: ({ context, actor, params }) => readFaceTemplate(context, actor, params.id),
  eraseFace: ({ context, actor, params }) => eraseFace(context, actor, params.id),
  reportFaceAttempts: ({ context, actor, body }) => countFaceAttempts(context, actor, body),
  unblockFace: ({ context, actor, params }) => unblockFace(context, actor, params.id),
};
