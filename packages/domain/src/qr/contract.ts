import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, instant, line, page } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { pairingCode } from './pairing-code.ts';

const companion = z.object({
  id,
  siteId: id,
  name: z.string(),
  lastSeenAt: z.string(),
  /** It was heard from as recently as a working one is. */
  online: z.boolean(),
  sharedClock: z.boolean(),
  /** The punches that it held unsent when it was last heard from. */
  waitingPunches: z.number(),
});
export type Companion = z.output<typeof companion>;

const pairingOffer = z.object({
  code: z.string(),
  expiresAt: z.string(),
  /** The id that the device gets when it pairs. */
  companionId: id,
  companionUrl: z.string(),
});
export type PairingOffer = z.output<typeof pairingOffer>;

export const pairingRequest = z.object({ code: pairingCode, name: line(60) });
export type PairingRequest = z.output<typeof pairingRequest>;

const qrToken = z.object({
  siteId: id,
  siteName: z.string(),
  expiresAt: z.string(),
  serverTime: z.string(),
});
export type QrToken = z.output<typeof qrToken>;

const qrDisplay = qrToken.extend({ code: z.string(), timezone: z.string(), sharedClock: z.boolean() });
export type QrDisplay = z.output<typeof qrDisplay>;

const qrCheck = z.object({
  code: line(300),
  /** By the server's clock, as far as the device knows it. */
  scannedAt: instant.optional(),
});
export type QrCheck = z.output<typeof qrCheck>;

export const qrRoutes = defineRoutes({
  offerPairing: {
    method: 'POST',
    path: '/sites/:id/pairing-codes',
    access: 'company.manage',
    status: 201,
    summary: 'A one-time code that pairs a companion device with the site',
    params: idParams,
    response: pairingOffer,
  },
  pairCompanion: {
    method: 'POST',
    path: '/companions',
    access: 'public',
    status: 201,
    summary: "Exchange a pairing code for the token of one of a site's devices",
    body: pairingRequest,
    response: z.object({ token: z.string() }),
  },
  listCompanions: {
    method: 'GET',
    path: '/companions',
    access: 'company.manage',
    summary: "The devices paired with the company's sites",
    response: page(companion),
  },
  revokeCompanion: {
    method: 'DELETE',
    path: '/companions/:id',
    access: 'company.manage',
    summary: 'Revoke a device. Codes that were scanned before now stay good',
    params: idParams,
  },
  issueQrCode: {
    method: 'POST',
    path: '/qr/codes',
    access: 'companion',
    status: 201,
    summary: "A new code for the companion's site, good for 30 seconds",
    response: qrDisplay,
  },
  verifyQrCode: {
    method: 'POST',
    path: '/qr/verify',
    access: 'clock.use',
    summary: 'Check a code that was just scanned. Only syncing a punch spends it',
    body: qrCheck,
    response: qrToken,
  },
});

const qrRefusals = defineErrors({
  qr_invalid: {
    en: 'This is not a clock-in code of your company.',
    pt: 'Este não é um código de ponto da sua empresa.',
  },
  qr_expired: {
    status: 410,
    en: 'This is an expired code. Each one lasts 30 seconds.',
    pt: 'Código expirado. Cada código vale por 30 segundos.',
  },
  qr_revoked: {
    status: 410,
    en: 'The device that showed this code was revoked. Contact HR.',
    pt: 'O aparelho que mostrou este código foi revogado. Procure o RH.',
  },
  qr_used: {
    status: 409,
    en: 'You have already clocked in with this code.',
    pt: 'Você já bateu o ponto com este código.',
  },
});
export type QrRefusal = keyof typeof qrRefusals;

export function isQrRefusal(code: string): code is QrRefusal {
  return Object.hasOwn(qrRefusals, code);
}

export const qrErrors = defineErrors({
  ...qrRefusals,
  pairing_code_length: {
    en: 'The code has 10 letters and digits.',
    pt: 'O código tem 10 letras e números.',
  },
  pairing_code_wrong: {
    status: 401,
    field: 'code',
    en: 'This code is wrong, used or expired. Ask HR for a new one.',
    pt: 'Este código está errado, já foi usado ou expirou. Peça outro ao RH.',
  },
  companion_site_deleted: {
    status: 401,
    en: 'The site of this device was deleted. Pair it with another site to show codes.',
    pt: 'O local deste aparelho foi excluído. Pareie com outro local para mostrar os códigos.',
  },
  companion_revoked: {
    status: 401,
    en: 'This device was revoked. Pair it again to show codes.',
    pt: 'Este aparelho foi revogado. Pareie de novo para mostrar os códigos.',
  },
});
