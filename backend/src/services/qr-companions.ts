import { randomInt } from 'node:crypto';
import {
  ApiError,
  type Companion,
  MINUTE_MS,
  newPairingCode,
  type Page,
  PAIRING_MINUTES,
  type PairingOffer,
  type PairingRequest,
  QR_LIFETIME_MS,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../context.ts';
import {
  type CompanionPlace,
  deleteExpiredOffers,
  deleteOffersOfSite,
  findPairedCompanions,
  insertCompanion,
  insertOffer,
  revokeCompanions,
  takeOffer,
  touchCompanion,
  wasSiteDeleted,
} from '../repositories/qr-companions.ts';
import { lockSite } from '../repositories/sites.ts';
import { orNotFound } from './access.ts';
import { audited } from './audit.ts';

/** A shared clock checks in at least every 30 seconds. */
const SILENT_CLOCK_MS = 75_000;

export async function offerPairing(context: Context, actor: Actor, siteId: string): Promise<PairingOffer> {
  const { companyId } = actor;
  const now = context.clock.now();
  const code = newPairingCode((limit) => randomInt(limit));
  const expiresAt = new Date(now.getTime() + PAIRING_MINUTES * MINUTE_MS);
  await deleteExpiredOffers(context.db, now);
  const offer = await audited(context, actor, async ({ db, vault }, record) => {
    const site = orNotFound(await lockSite(db, companyId, siteId));
    record({ action: 'pairing_code.issued', subject: site.name });
    return insertOffer(db, { companyId, siteId, codeDigest: vault.digest(code), expiresAt });
  });
  return {
    code,
    expiresAt: expiresAt.toISOString(),
    companionId: offer.id,
    companionUrl: `${context.settings.PUBLIC_URL}/companion`,
  };
}

export function pairCompanion(context: Context, { code, name }: PairingRequest): Promise<{ token: string }> {
  return inTransaction(context, async ({ db, vault, clock, tokens }) => {
    const offer = await takeOffer(db, vault.digest(code), clock.now());
    if (!offer) throw new ApiError('pairing_code_wrong');
    const { id, companyId, siteId } = offer;
    await insertCompanion(db, { id, companyId, siteId, name, lastSeenAt: clock.now() });
    return { token: tokens.forCompanion(id) };
  });
}

/** Notes that a device was heard from, and refuses one that is revoked. */
export async function placeOfCompanion(
  { db, clock }: Context,
  id: string,
  waitingPunches?: number,
): Promise<CompanionPlace> {
  const place = await touchCompanion(db, id, clock.now(), waitingPunches);
  if (place) return place;
  throw new ApiError((await wasSiteDeleted(db, id)) ? 'companion_site_deleted' : 'companion_revoked');
}

export async function listCompanions({ db, clock }: Context, actor: Actor): Promise<Page<Companion>> {
  const items = (await findPairedCompanions(db, actor.companyId)).map(({ lastSeenAt, ...companion }) => ({
    ...companion,
    lastSeenAt: lastSeenAt.toISOString(),
    online:
      clock.now().getTime() - lastSeenAt.getTime() <=
      (companion.sharedClock ? SILENT_CLOCK_MS : QR_LIFETIME_MS),
  }));
  return { items, nextCursor: null };
}

export function revokeCompanion(context: Context, actor: Actor, id: string): Promise<void> {
  return audited(context, actor, async ({ db, clock }, record) => {
    const [revoked] = await revokeCompanions(db, actor.companyId, { id }, clock.now());
    record({ action: 'companion.revoked', subject: orNotFound(revoked).name });
  });
}

export async function endCompanionsOfSite(
  { db, clock }: Context,
  actor: Actor,
  siteId: string,
): Promise<void> {
  // In this order, a device that is pairing at this moment either finds no offer or is revoked with the others.
  await deleteOffersOfSite(db, siteId);
  await revokeCompanions(db, actor.companyId, { siteId }, clock.now());
}
