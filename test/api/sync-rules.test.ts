import { beforeEach, expect, test } from 'vitest';
import { SITE_CENTRE, TWO_KM_AWAY } from '../../dev/standins/world.ts';
import { createCompany, facePunch, type Member, sync, weekdays } from '../support/company.ts';
import { blockFace } from '../support/ledger.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { hr, site, addEmployee } = await createCompany(server);
const ana = await addEmployee();

const at = (time: string) => new Date(`2026-12-07T${time}-03:00`);
const NO_FIX = { lat: null, lng: null, accuracyM: null };

// A stopped clock, so that the times below are exact.
beforeEach(() => {
  const { now } = server.clock;
  server.clock.now = () => at('08:40:00');
  return () => void (server.clock.now = now);
});

async function stored(member: Member, punch: { id: string }, sentAt?: Date) {
  expect(await sync(server, member, [punch], sentAt)).toEqual([{ id: punch.id, nsr: expect.any(Number) }]);
  return member.api.getReceipt({ params: { id: punch.id } });
}

test.each([
  ['on site', {}, []],
  ['2 km away', TWO_KM_AWAY, ['outside_site']],
  ['whose accuracy swallows the fence', { ...TWO_KM_AWAY, accuracyM: 2000 }, ['imprecise_location']],
  ['accurate to exactly 100 m', { accuracyM: 100 }, []],
  ['with no accuracy, 2 km away', { ...TWO_KM_AWAY, accuracyM: null }, ['outside_site']],
  ['with a fake location', { ...SITE_CENTRE, mockLocation: true }, ['mock_location']],
  ['with no location', NO_FIX, ['no_location']],
])('a punch %s is saved with its flags', async (_name, place, flags) => {
  const punch = await stored(ana, facePunch(at('08:40:00'), place));
  expect(punch).toMatchObject({ flags, outsideSite: flags.includes('outside_site') });
});

test.each([
  // The server's clock says 08:40:00.
  ['online, 40 minutes slow', '08:00:00', '08:00:00', {}, '08:40:00', ['clock_suspect']],
  [
    'offline, 40 minutes slow',
    '08:00:00',
    '08:00:00',
    { offline: true },
    '08:00:00',
    ['offline', 'clock_suspect'],
  ],
  ['online, an hour fast', '09:39:55', '09:40:00', {}, '08:39:55', ['clock_suspect']],
  ['online, 30 s slow', '08:39:30', '08:39:30', {}, '08:39:30', []],
  ['online, 31 s slow', '08:39:29', '08:39:29', {}, '08:40:00', []],
  ['right, after 60 s', '08:39:00', '08:40:00', {}, '08:39:00', []],
  ['right, after 61 s', '08:38:59', '08:40:00', {}, '08:38:59', ['offline']],
  ['right, at an odd hour', '03:12:00', '08:40:00', { offline: true }, '03:12:00', ['offline']],
  ['once in the future', '17:00:00', '08:40:00', { offline: true }, '17:00:00', ['offline', 'clock_suspect']],
  ['once set back', '08:00:00', '08:40:00', { clockSetBack: true }, '08:00:00', ['offline', 'clock_suspect']],
])('the time from a phone that is %s', async (_name, madeAt, sentAt, changes, time, flags) => {
  expect(await stored(ana, facePunch(at(madeAt), changes), at(sentAt))).toMatchObject({
    at: at(time).toISOString(),
    syncedAt: at('08:40:00').toISOString(),
    offline: flags.includes('offline'),
    flags,
  });
});

test.each([
  ['a right clock', '08:38:30', 0, null],
  ['a clock that is 40 minutes slow', '07:58:30', 2_400_000, '07:58:30'],
  ['a clock that is 10 minutes fast', '08:48:30', -600_000, '08:48:30'],
])(
  'a request that takes 90 s does not move the punch of %s',
  async (_name, madeAt, clockOffsetMs, deviceAt) => {
    expect(await stored(ana, facePunch(at(madeAt), { clockOffsetMs }), at(madeAt))).toMatchObject({
      at: at('08:38:30').toISOString(),
      deviceAt: deviceAt && at(deviceAt).toISOString(),
      flags: deviceAt ? ['clock_suspect'] : [],
    });
  },
);

test.each([
  ['set back', '08:00:00', { clockOffsetMs: 0, clockSetBack: true }],
  ['set forward', '09:20:00', { clockOffsetMs: 0 }],
  ['put right from fast', '08:40:00', { clockOffsetMs: -600_000 }],
  ['put right from slow', '08:40:00', { clockOffsetMs: 2_400_000 }],
])(
  'an online punch gets the true time when its clock was %s since it was last compared',
  async (_name, madeAt, changes) => {
    const punch = await stored(ana, facePunch(at(madeAt), changes), at(madeAt));
    expect(punch.at).toBe(at('08:40:00').toISOString());
  },
);

test('a phone whose clock was reset to 1970 still clocks in', async () => {
  const punch = await stored(ana, facePunch(new Date(5000)), new Date(5000));
  expect(punch).toMatchObject({ at: at('08:40:00').toISOString(), flags: ['clock_suspect'] });
});

test.each([
  [{ matchScore: 0.7999 }, 'face_mismatch'],
  [{ matchScore: null }, 'face_mismatch'],
  [{ livenessPassed: false }, 'liveness_failed'],
  [{ method: 'import' }, 'method_not_allowed'],
])('a punch with %o is refused and takes no NSR', async (changes, error) => {
  const punches = [{}, changes, { matchScore: 0.8 }].map((each) => facePunch(at('08:40:00'), each));
  const [before, refused, after] = await sync(server, ana, punches);
  expect(refused).toEqual({ id: punches[1].id, error });
  expect(after.nsr).toBe(before.nsr + 1);
});

test('someone never enrolled is refused, but a punch queued before consent was withdrawn stands', async () => {
  const stranger = await addEmployee({ enrolled: false });
  expect(await sync(server, stranger, [facePunch(at('08:40:00'))])).toMatchObject([
    { error: 'face_not_enrolled' },
  ]);

  const bruno = await addEmployee();
  await bruno.api.eraseFace({ params: { id: bruno.id } });
  await stored(bruno, facePunch(at('08:00:00')));
});

test('HR needs a PIS or CPF to clock in', async () => {
  expect(await sync(server, hr, [facePunch(at('08:40:00'))])).toMatchObject([{ error: 'cannot_clock_in' }]);
});

test('a block refuses the face punches made during it, and not those queued before', async () => {
  const bruno = await addEmployee();
  await blockFace(bruno, at('08:40:00'));
  expect(await sync(server, bruno, [facePunch(at('08:00:00')), facePunch(at('08:40:00'))])).toMatchObject([
    { nsr: expect.any(Number) },
    { error: 'face_blocked' },
  ]);
});

test('only chosen sites count, and the verdict is frozen on the punch', async () => {
  const branch = await hr.api.createSite({ body: { name: 'Filial', lat: -22.9, lng: -43.2, radiusM: 100 } });
  const atBranch = () => facePunch(at('08:40:00'), { lat: branch.lat, lng: branch.lng });
  const ofHeadOffice = await addEmployee({ siteIds: [site.id] });
  expect(await stored(ofHeadOffice, atBranch())).toMatchObject({ outsideSite: true, siteId: site.id });

  const punch = await stored(ana, atBranch());
  expect(punch).toMatchObject({ outsideSite: false, siteId: branch.id });
  await hr.api.updateSite({
    params: { id: branch.id },
    body: { name: 'Moved', lat: 0, lng: 0, radiusM: 50 },
  });
  expect(await ana.api.getReceipt({ params: { id: punch.id } })).toEqual(punch);
});

test('with no sites nobody is outside, and a queued punch stands after location becomes required', async () => {
  const other = await createCompany(server);
  const bruno = await other.addEmployee();
  await other.hr.api.deleteSite({ params: { id: other.site.id } });
  await other.hr.api.updateCompany({ body: { allowNoLocation: false } });
  expect(await stored(bruno, facePunch(at('08:40:00'), TWO_KM_AWAY))).toMatchObject({
    flags: [],
    siteId: null,
  });
  expect(await stored(bruno, facePunch(at('08:40:00'), NO_FIX))).toMatchObject({ flags: ['no_location'] });
});

test("a punch carries its schedule's zone, in which that person's dates are read", async () => {
  const manaus = await hr.api.createSchedule({ body: { ...weekdays(), timezone: 'America/Manaus' } });
  const iara = await addEmployee({ scheduleId: manaus.id });
  const punch = await stored(iara, facePunch(at('00:30:00')));
  expect(punch.timezone).toBe('America/Manaus');
  expect((await server.takeMail(iara.email, /NSR/)).text).toContain('23:30:00');

  const on = async (date: string) => (await iara.api.listPunches({ query: { from: date, to: date } })).items;
  expect(await on('2026-12-06')).toMatchObject([{ id: punch.id }]);
  expect(await on('2026-12-07')).toEqual([]);
});
