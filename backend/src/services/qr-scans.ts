import {
  ApiError,
  type ErrorCode,
  hadExpired,
  QR_LIFETIME_MS,
  type QrCheck,
  type QrClaims,
  type QrRefusal,
  type QrToken,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { findCompanions } from '../repositories/qr-companions.ts';
import { isSpent, markSpent } from '../repositories/qr-scans.ts';
import { genuineClaims } from './qr-codes.ts';

/** A check is sent as the code is read, so a scan said to be older than this comes from a wrong clock. */
const MAX_TRANSIT_MS = 3000;

export interface QrScan {
  punchId: string;
  personId: string;
  code: string;
  /** The moment of the scan by the server's clock, in milliseconds. */
  scannedAt: number;
}

/** `issuedAt` is when the server made the code, which no phone's clock can change. */
export type QrVerdict = { siteId: string; issuedAt: number } | { error: ErrorCode };

type Judge = (
  code: string,
  scannedAt: number,
) => { claims: QrClaims; siteId: string; siteName: string } | { error: QrRefusal };

/** Checks each different code once and reads their companions in one query: in a rush, many people scan the same few. */
async function judgeOf(context: Context, companyId: string, codes: string[]): Promise<Judge> {
  const claimsByCode = new Map(
    [...new Set(codes)].map((code) => [code, genuineClaims(context, companyId, code)]),
  );
  const companionIds = new Set([...claimsByCode.values()].flatMap((claims) => claims?.companionId ?? []));
  const companions = await findCompanions(context.db, companyId, [...companionIds]);

  return (code, scannedAt) => {
    const claims = claimsByCode.get(code);
    const companion = companions.find(({ id }) => id === claims?.companionId);
    if (!claims || !companion) return { error: 'qr_invalid' };
    if (companion.revokedAt && scannedAt >= companion.revokedAt.getTime()) return { error: 'qr_revoked' };
    if (hadExpired(claims, scannedAt)) return { error: 'qr_expired' };
    return { claims, siteId: companion.siteId, siteName: companion.siteName };
  };
}

export async function verifyQrCode(
  context: Context,
  actor: Actor,
  { code, scannedAt }: QrCheck,
): Promise<QrToken> {
  const now = context.clock.now().getTime();
  const claimedAt = scannedAt ? Date.parse(scannedAt) : now;
  const judge = await judgeOf(context, actor.companyId, [code]);
  const finding = judge(code, Math.min(Math.max(claimedAt, now - MAX_TRANSIT_MS), now));
  if ('error' in finding) throw new ApiError(finding.error);

  const { claims, ...site } = finding;
  if (await isSpent(context.db, { ...claims, personId: actor.id })) throw new ApiError('qr_used');
  return {
    ...site,
    expiresAt: new Date(claims.expiresAt).toISOString(),
    serverTime: new Date(now).toISOString(),
  };
}

/** Spends the codes of a batch of punches inside the ledger's transaction. Answers in the order asked. */
export async function spendQrCodes(
  context: Context,
  companyId: string,
  scans: QrScan[],
): Promise<QrVerdict[]> {
  const judge = await judgeOf(
    context,
    companyId,
    scans.map(({ code }) => code),
  );
  const findings = scans.map(({ code, scannedAt, ...punch }) => ({ punch, ...judge(code, scannedAt) }));
  const firstUses = await markSpent(
    context.db,
    findings.flatMap((finding) => ('error' in finding ? [] : { ...finding.punch, ...finding.claims })),
  );
  return findings.map((finding) => {
    if ('error' in finding) return { error: finding.error };
    if (!firstUses.has(finding.punch.punchId)) return { error: 'qr_used' };
    return { siteId: finding.siteId, issuedAt: finding.claims.expiresAt - QR_LIFETIME_MS };
  });
}
