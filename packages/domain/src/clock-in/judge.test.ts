import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { DevicePunch } from './contract.ts';
import { judgePunch, type PunchContext, refusalOf } from './judge.ts';

const NOW = Date.parse('2026-12-07T11:00:00Z');
const METRES_PER_DEGREE = 111_319.5;
const CENTRE = { lat: -23.5614, lng: -46.6559 };

const punchOf = (changes: Partial<DevicePunch> = {}): DevicePunch => ({
  id: 'punch',
  at: new Date(NOW).toISOString(),
  method: 'face',
  ...CENTRE,
  accuracyM: 10,
  livenessPassed: true,
  matchScore: 0.9,
  offline: false,
  deviceId: 'phone',
  ...changes,
});

const contextOf = (changes: Partial<PunchContext> = {}): PunchContext => ({
  person: { role: 'employee', active: true, pis: '12345678900', cpf: null },
  everEnrolled: true,
  blocks: [],
  erasures: [],
  allowedSites: [{ id: 'site', name: 'Matriz', ...CENTRE, radiusM: 100 }],
  sentAt: NOW,
  receivedAt: NOW,
  ...changes,
});

/** Any span up to a week, and often one at the edge of a limit. */
const span = fc.oneof(
  fc.constantFrom(0, 30_000, 30_001, 60_000, 60_001, 120_000, 120_001),
  fc.nat(200_000),
  fc.nat(7 * 86_400_000),
);
const timing = fc
  .record({ waited: span, error: span, sign: fc.constantFrom(1, -1), saysOffline: fc.boolean() })
  .map(({ waited, error, sign, saysOffline }) => {
    const deviceTime = NOW + error * sign - waited;
    const punch = punchOf({ at: new Date(deviceTime).toISOString(), offline: saysOffline });
    return { waited, error, deviceTime, punch, context: contextOf({ sentAt: deviceTime + waited }) };
  });

const place = fc.record({
  lat: fc.option(fc.double({ min: -90, max: 90, noNaN: true })),
  lng: fc.option(fc.double({ min: -180, max: 180, noNaN: true })),
  accuracyM: fc.option(fc.oneof(fc.constantFrom(100, 101), fc.nat(5000))),
  mockLocation: fc.boolean(),
});

test('an offline punch keeps its device time, and an online one ends within 30 s of the truth', () => {
  fc.assert(
    fc.property(timing, ({ waited, error, deviceTime, punch, context }) => {
      const { at, offline, flags } = judgePunch(punch, context);
      expect(offline).toBe(punch.offline || waited > 60_000);
      expect(flags.includes('offline')).toBe(offline);
      expect(at).toBe(offline || error <= 30_000 ? deviceTime : NOW - waited);
    }),
    { numRuns: 500 },
  );
});

test('no trip moves the punch of a clock that is known to be right or slow', () => {
  fc.assert(
    fc.property(span, fc.nat(20 * 60_000), (clockOffsetMs, trip) => {
      const sentAt = NOW - clockOffsetMs;
      const punch = punchOf({ at: new Date(sentAt).toISOString(), clockOffsetMs });
      const { at, deviceAt } = judgePunch(punch, contextOf({ sentAt, receivedAt: NOW + trip }));
      expect([at, deviceAt]).toEqual(clockOffsetMs > 30_000 ? [NOW, sentAt] : [sentAt, null]);
    }),
  );
});

test('a clock over two minutes off is always suspect, and one within 30 s never is', () => {
  fc.assert(
    fc.property(timing, ({ error, punch, context }) => {
      fc.pre(error <= 30_000 || error > 120_000);
      expect(judgePunch(punch, context).flags.includes('clock_suspect')).toBe(error > 120_000);
    }),
    { numRuns: 500 },
  );
});

test('a QR punch is suspect when its time is over two minutes from its code', () => {
  fc.assert(
    fc.property(span, fc.constantFrom(1, -1), (apart, sign) => {
      const scan = { site: contextOf().allowedSites[0], issuedAt: NOW + apart * sign };
      const { flags } = judgePunch(punchOf({ method: 'qr' }), contextOf(), scan);
      expect(flags).toEqual(apart > 120_000 ? ['clock_suspect'] : []);
    }),
  );
});

test('no place, hour or clock refuses a punch, and each fault of a location has its flag', () => {
  fc.assert(
    fc.property(timing, place, ({ punch, context }, where) => {
      expect(refusalOf({ ...punch, ...where }, context)).toBeNull();
      const { flags, outsideSite } = judgePunch({ ...punch, ...where }, context);
      const located = where.lat !== null && where.lng !== null;
      expect(flags.includes('no_location')).toBe(!located);
      expect(flags.includes('imprecise_location')).toBe(located && where.accuracyM! > 100);
      expect(flags.includes('mock_location')).toBe(where.mockLocation);
      expect(flags.includes('outside_site')).toBe(outsideSite);
      expect(outsideSite && !located).toBe(false);
    }),
  );
});

test('a punch is outside only when every site is further than its radius plus the accuracy', () => {
  const site = fc.record({
    northM: fc.integer({ min: -3000, max: 3000 }),
    radiusM: fc.integer({ min: 50, max: 1000 }),
  });
  fc.assert(
    fc.property(fc.array(site, { maxLength: 4 }), fc.nat(500), (sites, accuracyM) => {
      const margins = sites.map(({ northM, radiusM }) => Math.abs(northM) - radiusM - accuracyM);
      fc.pre(margins.every((margin) => Math.abs(margin) > 5));
      const allowedSites = sites.map(({ northM, radiusM }, index) => ({
        id: String(index),
        name: 'Site',
        lat: CENTRE.lat + northM / METRES_PER_DEGREE,
        lng: CENTRE.lng,
        radiusM,
      }));
      const judged = judgePunch(punchOf({ accuracyM }), contextOf({ allowedSites }));
      expect(judged.outsideSite).toBe(sites.length > 0 && margins.every((margin) => margin > 0));
      if (judged.site) expect(margins[Number(judged.site.id)] > 0).toBe(judged.outsideSite);
    }),
    { numRuns: 300 },
  );
});

test('a face punch is taken exactly when it was live, scored 0.80 and its owner was enrolled', () => {
  const score = fc.option(fc.oneof(fc.constantFrom(0.7999, 0.8), fc.double({ min: 0, max: 1, noNaN: true })));
  fc.assert(
    fc.property(score, fc.boolean(), fc.boolean(), (matchScore, livenessPassed, everEnrolled) => {
      const [punch, context] = [punchOf({ matchScore, livenessPassed }), contextOf({ everEnrolled })];
      expect(refusalOf(punch, context) === null).toBe(livenessPassed && everEnrolled && matchScore! >= 0.8);
      expect(refusalOf({ ...punch, method: 'qr' }, context)).toBeNull();
    }),
  );
});

test('no wrong clock gets a face punch round a block, and a QR punch in it is only flagged', () => {
  fc.assert(
    fc.property(timing, fc.constantFrom(-1, 0, 1), ({ waited, punch, context }, hoursAway) => {
      const middle = NOW - waited + hoursAway * 3_600_000;
      const blocked = { ...context, blocks: [{ from: middle - 31_000, until: middle + 31_000 }] };
      expect(refusalOf(punch, blocked)).toBe(hoursAway === 0 ? 'face_blocked' : null);
      const scanned = { ...punch, method: 'qr' as const };
      expect(refusalOf(scanned, blocked)).toBeNull();
      expect(judgePunch(scanned, blocked).flags.includes('face_blocked')).toBe(hoursAway === 0);
    }),
  );
});

test('neither a slightly slow clock nor a slow request puts a punch inside a block', () => {
  const liftedJustBefore = { from: NOW - 3_600_000, until: NOW + 15_000 };
  const begunJustAfter = { from: NOW + 15_000, until: NOW + 3_600_000 };
  for (const block of [liftedJustBefore, begunJustAfter])
    expect(refusalOf(punchOf(), contextOf({ blocks: [block], receivedAt: NOW + 25_000 }))).toBeNull();
});

test('an offline punch is suspect when its clock was known to be wrong, though it was put right before the sync', () => {
  const flagsOf = (offline: boolean) =>
    judgePunch(punchOf({ offline, clockOffsetMs: 2_400_000 }), contextOf()).flags;
  expect([flagsOf(true), flagsOf(false)]).toEqual([['offline', 'clock_suspect'], []]);
});
