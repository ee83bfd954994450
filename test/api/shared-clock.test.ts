import { hash } from 'node:crypto';
import { findInRoster, MINUTE_MS, packedVector } from '@batente/domain';
import { expect, test } from 'vitest';
import { EMPLOYEE_FACE, SITE_CENTRE } from '../../dev/standins/world.ts';
import { createCompany, sync } from '../support/company.ts';
import { december, moment } from '../support/days.ts';
import { pairCompanion } from '../support/qr.ts';
import { badgeOf, clockPunch, pairSharedClock } from '../support/shared-clock.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const minutesAgo = (minutes: number) => new Date(server.clock.now().getTime() - minutes * MINUTE_MS);
const now = () => minutesAgo(0);

/** Ana has enrolled under the notice that mentions shared clocks, and Bruno has declined. */
async function createSite() {
  const company = await createCompany(server);
  const { hr, addEmployee } = company;
  const ana = await addEmployee({ enrolled: false, cpf: '11144477735', employeeNumber: '42' });
  await hr.api.enrollFace({
    params: ana,
    body: { vector: EMPLOYEE_FACE, consent: true, sharedClockConsent: true },
  });
  const bruno = await addEmployee({ name: 'Bruno Lima', email: undefined, enrolled: false });
  const [anas, brunos] = [await badgeOf(server, company, ana), await badgeOf(server, company, bruno)];
  const clock = await pairSharedClock(server, company);
  server.clock.advance(60 * MINUTE_MS);
  const stored = async () => (await hr.api.listPunches({ query: {} })).items.sort((a, b) => a.nsr! - b.nsr!);
  const addBranch = () => hr.api.createSite({ body: { name: 'Filial', ...SITE_CENTRE, radiusM: 100 } });
  return { ...company, ana, bruno, anas, brunos, clock, stored, addBranch };
}

test('a shared clock gets only what it needs of its own site’s active people', async () => {
  const { hr, addEmployee, addCandidate, addBranch, clock, ana, bruno, anas } = await createSite();
  await addEmployee({ siteIds: [(await addBranch()).id] });
  await hr.api.deactivatePerson({ params: await addEmployee() });
  await addCandidate({ cpf: '52998224725' });

  const answer = await clock.checkIn();
  const roster = answer.roster!;
  expect(roster.people).toMatchObject([
    { id: ana.id, firstName: 'Ana', employeeNumber: '42' },
    { id: bruno.id, firstName: 'Bruno', face: null },
  ]);
  expect(packedVector.decode(roster.people[0].face!.vector)).toEqual(EMPLOYEE_FACE.map(Math.fround));
  for (const secret of ['Souza', ana.cpf, ana.pis, ana.email, anas])
    expect(JSON.stringify(answer)).not.toContain(secret);
  for (const given of [anas, '111.444.777-35'])
    expect(await findInRoster(roster, given, async (text) => hash('sha256', text))).toMatchObject([
      { id: ana.id },
    ]);
});

test('the roster is sent again only after a change, and holds a template only while its owner agrees', async () => {
  const { hr, addEmployee, clock, bruno } = await createSite();
  const carla = await addEmployee({ name: 'Carla Mendes' });
  let rosterVersion: string | undefined;
  async function news() {
    const { roster } = await clock.checkIn({ rosterVersion });
    rosterVersion = roster?.version ?? rosterVersion;
    return roster?.people;
  }
  expect((await news())![2]).toMatchObject({ id: carla.id, face: null });
  expect(await news()).toBeUndefined();
  expect(await carla.api.getSharedClockStatus({ params: carla })).toEqual({
    available: true,
    badgeIssuedAt: null,
    needsConsent: true,
  });

  await carla.api.agreeToSharedClocks({});
  expect((await news())![2].face).not.toBeNull();
  await carla.api.eraseFace({ params: carla });
  expect((await news())![2].face).toBeNull();
  await hr.api.revokeBadge({ params: bruno });
  expect((await news())![1].badgeDigest).toBeNull();
});

test('a queue of several people is numbered oldest first, at the device’s site, and only once', async () => {
  const { hr, site, clock, ana, bruno, anas, brunos, stored } = await createSite();
  const punches = [
    clockPunch(now(), ana, anas),
    clockPunch(minutesAgo(0.5), ana),
    clockPunch(minutesAgo(0.2), bruno, brunos),
  ];
  const results = await clock.sync(...punches);
  expect(await clock.sync(...punches)).toEqual(results);

  expect(await stored()).toMatchObject([
    { nsr: 1, personId: ana.id, method: 'face', siteId: site.id, deviceId: clock.id, flags: [] },
    { nsr: 2, personId: bruno.id, method: 'badge', siteId: site.id, outsideSite: false, flags: [] },
    { nsr: 3, personId: ana.id, method: 'badge', flags: ['badge_only'] },
  ]);
  expect((await hr.api.getFaceAlerts({})).sharedDevices).toEqual([]);
  expect(await hr.api.verifyLedger({ query: {} })).toMatchObject({ finished: true, fault: null });
});

test('another’s face counts toward the block, during which the badge alone works', async () => {
  const { hr, clock, ana, anas, stored } = await createSite();
  const attempts = [3, 2, 1].map((ago) => ({
    id: crypto.randomUUID(),
    at: minutesAgo(ago).toISOString(),
    matched: false,
  }));
  await clock.api.reportSharedClockAttempts({ params: ana, body: { sentAt: now().toISOString(), attempts } });

  await server.takeMail(hr.email, /blocked for Ana Souza/);
  const { faceGate } = await ana.api.getClockSetup({});
  expect((await clock.checkIn()).gates).toEqual([{ personId: ana.id, gate: faceGate, misses: 0 }]);
  expect(await clock.sync(clockPunch(now(), ana), clockPunch(now(), ana, anas))).toMatchObject([
    { error: 'face_blocked' },
    { nsr: 1 },
  ]);
  expect(await stored()).toMatchObject([{ flags: ['face_blocked'] }]);
});

test('a badge works only for its owner, until it is revoked or they leave', async () => {
  const company = await createSite();
  const { hr, clock, ana, bruno, anas, brunos } = company;
  expect(await badgeOf(server, company, bruno)).toBe(brunos);
  await hr.api.revokeBadge({ params: bruno });
  server.clock.advance(MINUTE_MS);
  const replacement = await badgeOf(server, company, bruno);

  expect(
    await clock.sync(
      clockPunch(minutesAgo(5), bruno, brunos),
      clockPunch(now(), bruno, brunos),
      clockPunch(now(), bruno, anas),
      { ...clockPunch(now(), bruno, replacement), qrCode: null },
      clockPunch(now(), bruno, replacement),
    ),
  ).toMatchObject([
    { nsr: 1 },
    { error: 'badge_revoked' },
    { error: 'badge_invalid' },
    { error: 'badge_invalid' },
    { nsr: 2 },
  ]);
  expect(await sync(server, ana, [clockPunch(now(), ana, anas)])).toMatchObject([
    { error: 'method_not_allowed' },
  ]);

  await hr.api.deactivatePerson({ params: bruno });
  expect(await hr.api.getSharedClockStatus({ params: bruno })).toMatchObject({ badgeIssuedAt: null });
});

test('HR can accept what an offline clock took after a deactivation revoked the badge, but no failed proof', async () => {
  const { hr, clock, ana, bruno, anas, brunos, stored } = await createSite();
  await hr.api.deactivatePerson({ params: ana });
  await hr.api.terminatePerson({ params: bruno, body: { lastDay: '2026-11-30' } });
  await hr.api.cancelTermination({ params: bruno });
  server.clock.advance(10 * MINUTE_MS);

  const punches = [clockPunch(minutesAgo(4), ana, anas), clockPunch(minutesAgo(3), bruno, brunos)];
  const strangersFace = { ...clockPunch(minutesAgo(2), ana), qrCode: anas, matchScore: 0.3 };
  const results = await clock.sync(...punches, strangersFace, clockPunch(minutesAgo(1), ana, brunos));
  await hr.api.acceptRejectedPunches({ body: { punches } });
  expect(results.map(({ error }) => error)).toEqual([
    'person_inactive',
    'badge_revoked',
    'face_mismatch',
    'badge_invalid',
  ]);
  expect(await stored()).toMatchObject([{ personId: ana.id }, { personId: bruno.id }]);
  expect((await hr.api.listRejectedPunches({ query: { state: 'waiting' } })).items).toEqual([]);
});

test('a device cannot punch for, or block, someone of another site or company', async () => {
  const { addEmployee, addBranch, clock, ana } = await createSite();
  const other = await createCompany(server);
  const strangers = {
    person_not_at_site: await addEmployee({ siteIds: [(await addBranch()).id] }),
    person_not_in_company: await other.addEmployee(),
  };
  for (const [error, stranger] of Object.entries(strangers)) {
    expect(await clock.sync(clockPunch(now(), stranger))).toMatchObject([{ error }]);
    const body = { sentAt: now().toISOString(), attempts: [] };
    await expect(clock.api.reportSharedClockAttempts({ params: stranger, body })).rejects.toMatchObject({
      status: 404,
    });
  }
  expect((await other.hr.api.listRejectedPunches({ query: {} })).items).toEqual([]);
  expect(await clock.sync({ id: 'broken', personId: ana.id }, clockPunch(now(), ana))).toMatchObject([
    { error: 'invalid_punch' },
    { nsr: 1 },
  ]);
});

test('a night worker who moves to another site can still clock out of their last shift at the old one', async () => {
  server.clock.set(moment(7, '12:00'));
  const { hr, site, addEmployee, addBranch, clock, stored } = await createSite();
  const guard = await addEmployee({ siteIds: [site.id] });
  await hr.api.changeTerms({
    body: { personIds: [guard.id], siteIds: [(await addBranch()).id], effectiveOn: december(8) },
  });
  const isOnRoster = async () => (await clock.checkIn()).roster!.people.some(({ id }) => id === guard.id);

  server.clock.set(moment(8, '06:00'));
  expect(await isOnRoster()).toBe(true);
  await clock.sync(clockPunch(now(), guard));
  expect(await stored()).toMatchObject([{ personId: guard.id, siteId: site.id, flags: [] }]);

  server.clock.set(moment(8, '12:01'));
  expect(await isOnRoster()).toBe(false);
  expect(await clock.sync(clockPunch(now(), guard))).toMatchObject([{ error: 'person_not_at_site' }]);
});

test('a device that only shows codes gets no people and sends no punches', async () => {
  const company = await createSite();
  const { api } = await pairCompanion(server, company);
  const answer = await api.checkInSharedClock({ body: { waitingPunches: 0 } });
  expect([answer.sharedClock, answer.roster]).toEqual([false, undefined]);
  const body = { sentAt: now().toISOString(), punches: [clockPunch(now(), company.ana)], attempts: [] };
  await expect(api.syncSharedClock({ body })).rejects.toMatchObject({ status: 403 });
  await expect(api.reportSharedClockAttempts({ params: company.ana, body })).rejects.toMatchObject({
    status: 403,
  });
});

test.each([
  ['companion_revoked', (clock) => clock.revoke()],
  ['shared_clock_off', (clock) => clock.setMode(false)],
])('after %s a device still hands in its queue, for HR to accept', async (error, end) => {
  const { hr, site, clock, ana, bruno, brunos, stored } = await createSite();
  await clock.checkIn({ waitingPunches: 2 });
  expect((await hr.api.listCompanions({})).items).toMatchObject([{ sharedClock: true, waitingPunches: 2 }]);
  await end(clock);
  expect(await clock.checkIn().catch(() => ({}))).not.toHaveProperty('roster');

  const punches = [clockPunch(minutesAgo(9), ana), clockPunch(minutesAgo(8), bruno, brunos)];
  expect(await clock.sync(...punches)).toMatchObject([{ error }, { error }]);
  await hr.api.acceptRejectedPunches({ body: { punches } });
  expect(await stored()).toMatchObject([
    { personId: ana.id, siteId: site.id, flags: ['offline', 'accepted_by_hr'] },
    { personId: bruno.id, method: 'badge' },
  ]);
});

test('a site’s badges print ten to a page, or only those that are missing', async () => {
  const { hr, site, addEmployee } = await createSite();
  for (let added = 0; added < 9; added++) await addEmployee({ enrolled: false });
  const pages = async (onlyMissing: boolean) => {
    const { bytes } = await hr.api.printBadges({ body: { siteId: site.id, onlyMissing } });
    return Buffer.from(bytes)
      .toString('latin1')
      .match(/\/Type \/Page\b/g)!.length;
  };
  expect([await pages(true), await pages(false)]).toEqual([1, 2]);
  await expect(pages(true)).rejects.toMatchObject({ code: 'no_badges_to_print' });
});
