import {
  ApiError,
  type Delivery,
  type DevicePunch,
  type ErrorCode,
  type SharedClockSync,
  type SyncResult,
  trueMomentOf,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { type BadgeRow, findBadges } from '../../repositories/badges.ts';
import { findDevice, findFaceConsents } from '../../repositories/shared-clocks.ts';
import { submitPunches } from '../ledger/sync.ts';
import { badgeDigest } from './badges.ts';

type SentPunch = SharedClockSync['punches'][number];

/** A face punch needs no badge, since its person may have typed their number. One that was shown must still be good. */
function refusalOfBadge(
  punch: DevicePunch & SentPunch,
  badges: BadgeRow[],
  delivery: Delivery,
  deviceRevokedAt: Date | null,
): ErrorCode | null {
  if (!punch.qrCode) return punch.method === 'badge' ? 'badge_invalid' : null;
  const shown = badgeDigest(punch.qrCode);
  const badge = badges.find(({ digest, personId }) => digest === shown && personId === punch.personId);
  if (!badge) return 'badge_invalid';
  const revokedAt = badge.revokedAt?.getTime();
  // A restore revokes all devices and badges at once. The badge was not lost, so the device's refusal applies.
  if (revokedAt === undefined || revokedAt === deviceRevokedAt?.getTime()) return null;
  return revokedAt <= trueMomentOf(punch, delivery) ? 'badge_revoked' : null;
}

const madeAt = (punch: SentPunch): number => ('at' in punch ? Date.parse(punch.at) : 0);

/** Stores a shared clock's queue, each punch under its own person and at the device's site. */
export async function syncSharedClock(
  context: Context,
  companionId: string,
  { punches, sentAt }: SharedClockSync,
): Promise<{ results: SyncResult[] }> {
  const delivery = { sentAt: Date.parse(sentAt), receivedAt: context.clock.now().getTime() };
  const device = await findDevice(context.db, companionId);
  if (!device) throw new ApiError('companion_revoked');
  if (!device.everSharedClock) throw new ApiError('shared_clock_off');
  const { companyId, siteId, revokedAt } = device;
  const refusal = device.revokedAt
    ? 'companion_revoked'
    : device.sharedClock
      ? undefined
      : 'shared_clock_off';

  const [consents, badges] = await Promise.all([
    findFaceConsents(
      context.db,
      companyId,
      punches.map(({ personId }) => personId),
    ),
    findBadges(
      context.db,
      punches.flatMap((punch) => ('at' in punch && punch.qrCode ? badgeDigest(punch.qrCode) : [])),
    ),
  ]);

  async function submit(punch: SentPunch): Promise<SyncResult[]> {
    const { id, personId } = punch;
    const person = consents.find((each) => each.personId === personId);
    if (!person) return [{ id, error: 'person_not_in_company' }];
    if (!('at' in punch))
      return submitPunches(context, companyId, { ...delivery, personId, punches: [punch] });
    return submitPunches(context, companyId, {
      ...delivery,
      personId,
      refusal,
      punches: [{ ...punch, deviceId: companionId, collector: 'shared_clock' }],
      sharedClock: {
        siteId,
        badgeRefusal: refusalOfBadge(punch, badges, delivery, revokedAt),
        holdsFace: person.consentAt !== null && person.consentAt.getTime() <= trueMomentOf(punch, delivery),
      },
    });
  }

  const oldestFirst = punches.toSorted((a, b) => madeAt(a) - madeAt(b));
  const results = oldestFirst.map((punch) =>
    submit(punch).catch((error: unknown): SyncResult[] => {
      // One person's daily limit must not hold up everyone else's punches.
      if (error instanceof ApiError && error.code === 'too_many_punches')
        return [{ id: punch.id, error: error.code }];
      throw error;
    }),
  );
  return { results: (await Promise.all(results)).flat() };
}
