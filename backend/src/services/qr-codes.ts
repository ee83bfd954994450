import { timingSafeEqual } from 'node:crypto';
import { QR_LIFETIME_MS, type QrClaims, type QrDisplay, readQrCode, writeQrCode } from '@batente/domain';
import type { Context } from '../context.ts';
import { placeOfCompanion } from './qr-companions.ts';

function signedCode({ vault }: Context, companyId: string, claims: QrClaims): string {
  return writeQrCode(companyId, claims, (text) =>
    Buffer.from(vault.digest(text), 'base64url').toString('hex'),
  );
}

/** Null unless this server wrote the code, letter for letter. */
export function genuineClaims(context: Context, companyId: string, code: string): QrClaims | null {
  const claims = readQrCode(companyId, code);
  if (!claims) return null;
  const genuine = signedCode(context, companyId, claims);
  return genuine.length === code.length && timingSafeEqual(Buffer.from(genuine), Buffer.from(code))
    ? claims
    : null;
}

export async function issueQrCode(context: Context, companionId: string): Promise<QrDisplay> {
  const now = context.clock.now();
  const place = await placeOfCompanion(context, companionId);
  const expiresAt = now.getTime() + QR_LIFETIME_MS;
  return {
    ...place,
    code: signedCode(context, place.companyId, { companionId, expiresAt }),
    expiresAt: new Date(expiresAt).toISOString(),
    serverTime: now.toISOString(),
  };
}
