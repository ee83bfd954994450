import type { qrRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { issueQrCode } from '../services/qr-codes.ts';
import { listCompanions, offerPairing, pairCompanion, revokeCompanion } from '../services/qr-companions.ts';
import { verifyQrCode } from '../services/qr-scans.ts';

export const qrController: Controller<typeof qrRoutes> = {
  offerPairing: ({ context, actor, params }) => offerPairing(context, actor, params.id),
  pairCompanion: ({ context, body }) => pairCompanion(context, body),
  listCompanions: ({ context, actor }) => listCompanions(context, actor),
  revokeCompanion: ({ context, actor, params }) => revokeCompanion(context, actor, params.id),
  issueQrCode: ({ context, actor }) => issueQrCode(context, actor.companionId),
  verifyQrCode: ({ context, actor, body }) => verifyQrCode(context, actor, body),
};
