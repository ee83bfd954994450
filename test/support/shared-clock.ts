import { issueBadges } from '../../backend/src/services/shared-clock/badges.ts';
import { facePunch, type TestCompany } from './company.ts';
import { pairCompanion } from './qr.ts';
import type { TestServer } from './server.ts';

/** A companion that HR has turned into a shared clock. */
export async function pairSharedClock(server: TestServer, company: Pick<TestCompany, 'hr' | 'site'>) {
  const device = await pairCompanion(server, company);
  const setMode = (sharedClock: boolean) =>
    company.hr.api.setCompanionMode({ params: { id: device.id }, body: { sharedClock } });
  await setMode(true);
  return {
    ...device,
    setMode,
    checkIn: (body = {}) => device.api.checkInSharedClock({ body: { waitingPunches: 0, ...body } }),
    sync: async (...punches: object[]) =>
      (await device.api.syncSharedClock({ body: { sentAt: server.clock.now().toISOString(), punches } }))
        .results,
  };
}

/** The code that the person's printed badge holds. */
export async function badgeOf(server: TestServer, { hr }: Pick<TestCompany, 'hr'>, { id }: { id: string }) {
  return (await issueBadges(server.context, hr, { personIds: [id] }))[0].code;
}

/** A punch as a shared clock records it: by face, or by the badge alone when its code is given. */
export const clockPunch = (at: Date, { id: personId }: { id: string }, badge?: string) =>
  facePunch(at, {
    personId,
    lat: null,
    lng: null,
    accuracyM: null,
    ...(badge && { method: 'badge', qrCode: badge, livenessPassed: false, matchScore: null }),
  });
