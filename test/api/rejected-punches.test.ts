import { DAY_MS, MAX_PUNCHES_PER_DAY, MINUTE_MS, routes } from '@batente/domain';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { expect, test } from 'vitest';
import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { apiAt, send } from '../support/client.ts';
import { actingAs, createCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { blockFace, verifyWholeLedger } from '../support/ledger.ts';
import { pairCompanion, qrPunch } from '../support/qr.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

const punchNow = (changes = {}) => facePunch(server.clock.now(), changes);
const withToken = (member, token) => ({ ...member, api: apiAt(server.url, () => token) });

async function companyWithAna() {
  server.clock.set('2026-12-08T09:00:00-03:00');
  const company = await createCompany(server);
  const { hr } = company;
  const ana = await company.addEmployee();
  const keysOf = (punches, owner = ana) => ({
    punches: punches.map(({ id }) => ({ id, personId: owner.id })),
  });
  return {
    ...company,
    ana,
    rejected: async (query = {}) => (await hr.api.listRejectedPunches({ query })).items,
    waitingCount: async () => (await hr.api.countPunchReviews({})).rejectedPunches,
    accept: async (...args) => (await hr.api.acceptRejectedPunches({ body: keysOf(...args) })).results,
    dismiss: (punches) => hr.api.dismissRejectedPunches({ body: keysOf(punches) }),
  };
}

test('HR is told of punches that sync after a deactivation, and accepting them makes the day count', async () => {
  const { hr, ana, site, rejected, waitingCount, accept } = await companyWithAna();
  const day = ['17:00', '08:00'].map((time) => facePunch(`2026-12-07T${time}:00-03:00`));
  await hr.api.deactivatePerson({ params: ana });
  await sync(server, ana, day.slice(1));
  expect(await sync(server, ana, day)).toMatchObject([
    { error: 'person_inactive' },
    { error: 'person_inactive' },
  ]);
  expect(await waitingCount()).toBe(2);
  await server.mailSettled();
  expect(
    server.mailbox.sent.filter(({ to, subject }) => to === hr.email && /Rejected/.test(subject)),
  ).toMatchObject([{ subject: 'Rejected punches from Ana Souza' }]);

  const answer = [2, 1].map((nsr, index) => ({ id: day[index].id, nsr }));
  expect(await Promise.all([accept(day), accept(day)])).toEqual([answer, answer]);
  expect([await rejected(), await waitingCount()]).toEqual([[], 0]);
  expect(await sync(server, ana, day)).toEqual(answer);
  expect(await hr.api.getReceipt({ params: day[0] })).toMatchObject({
    at: day[0].at,
    siteId: site.id,
    flags: ['offline', 'accepted_by_hr'],
  });
  const days = await hr.api.listDays({ query: { personId: ana.id, from: '2026-12-07', to: '2026-12-07' } });
  expect(days.items).toMatchObject([{ status: 'ok', workedMin: 480 }]);
  expect(await verifyWholeLedger(hr)).toMatchObject({ soundUpTo: 2, fault: null });
});

test('a refused punch is listed in its person’s zone, as its receipt will be', async () => {
  const { hr, addEmployee, rejected, accept } = await companyWithAna();
  const timezone = 'America/Manaus';
  const manaus = await hr.api.createSchedule({ body: { ...weekdays(), timezone } });
  const iara = await addEmployee({ scheduleId: manaus.id });
  const punch = punchNow();
  await hr.api.deactivatePerson({ params: iara });
  await sync(server, iara, [punch]);
  expect(await rejected()).toMatchObject([{ timezone }]);
  await accept([punch], iara);
  expect(await hr.api.getReceipt({ params: punch })).toMatchObject({ timezone });
});

test('an ended session hands in its queue, even with a token that has since expired', async () => {
  const { hr, ana, rejected } = await companyWithAna();
  const phone = withToken(ana, ana.token());
  const [first, second] = [punchNow(), punchNow()];
  await hr.api.deactivatePerson({ params: ana });
  await hr.api.signOutEverywhere({ params: ana });
  expect(await sync(server, phone, [first])).toEqual([{ id: first.id, error: 'person_inactive' }]);
  server.clock.advance(40 * DAY_MS);
  expect(await sync(server, phone, [second])).toEqual([{ id: second.id, error: 'person_inactive' }]);
  expect(await rejected()).toMatchObject([{ id: second.id }, { id: first.id, state: 'waiting' }]);
  await expect(phone.api.getAccount({})).rejects.toMatchObject({ status: 401 });
});

test('a lost phone’s punch waits for HR, or for its owner to sign in again, and its QR code stays good', async () => {
  const company = await companyWithAna();
  const { hr, ana, rejected } = company;
  const punch = qrPunch(server.clock.now(), await (await pairCompanion(server, company)).nextCode());
  await hr.api.signOutEverywhere({ params: ana });
  expect(await sync(server, ana, [punch])).toMatchObject([{ error: 'session_ended' }]);
  expect(await rejected()).toMatchObject([{ state: 'waiting', siteName: 'Matriz' }]);

  expect(await sync(server, await actingAs(server, ana.id), [punch])).toMatchObject([{ nsr: 1 }]);
  expect(await rejected()).toEqual([]);
});

test('a hand-in token syncs and does nothing else', async () => {
  const { hr, ana } = await companyWithAna();
  const { token } = await ana.api.issueHandInToken({});
  for (const [name, route] of Object.entries(routes)) {
    if (route.access === 'public' || name === 'syncPunches') continue;
    const params = new Proxy({}, { get: () => ana.id });
    expect((await send(server.url, token, { route, params })).status, name).toBe(401);
  }
  const signedOut = withToken(ana, token);
  expect(await sync(server, signedOut, [punchNow()])).toMatchObject([{ nsr: 1 }]);
  server.clock.advance(31 * DAY_MS);
  await expect(sync(server, signedOut, [punchNow()])).rejects.toMatchObject({ code: 'session_expired' });
  await hr.api.deactivatePerson({ params: ana });
  expect(await sync(server, signedOut, [punchNow()])).toMatchObject([{ error: 'person_inactive' }]);
});

test('someone who is reactivated must sign in again', async () => {
  const { hr, ana } = await companyWithAna();
  await hr.api.reactivatePerson({ params: ana });
  await ana.api.getAccount({});
  await hr.api.deactivatePerson({ params: ana });
  await hr.api.reactivatePerson({ params: ana });
  await expect(ana.api.getAccount({})).rejects.toMatchObject({ code: 'signed_out' });
});

test('a face punch made during a block stays refused after the block is lifted, and HR can accept it', async () => {
  const { hr, ana, accept } = await companyWithAna();
  await blockFace(ana, server.clock.now());
  server.clock.advance(MINUTE_MS);
  const punch = punchNow({ offline: true });
  server.clock.advance(MINUTE_MS);
  await hr.api.unblockFace({ params: ana });
  expect(await sync(server, ana, [punch])).toMatchObject([{ error: 'face_blocked' }]);
  expect(await accept([punch])).toMatchObject([{ nsr: 1 }]);
});

test('a face punch made while consent was withdrawn is refused and listed, whatever happened before or after', async () => {
  const { hr, ana, rejected } = await companyWithAna();
  const erase = () => ana.api.eraseFace({ params: ana });
  const enroll = () => hr.api.enrollFace({ params: ana, body: { vector: EMPLOYEE_FACE, consent: true } });
  const punches = [punchNow()];
  for (const change of [erase, enroll, erase]) {
    server.clock.advance(MINUTE_MS);
    await change();
    punches.push(punchNow());
  }
  expect((await sync(server, ana, punches)).map(({ nsr, error }) => nsr ?? error)).toEqual([
    1,
    'face_not_enrolled',
    2,
    'face_not_enrolled',
  ]);
  expect(await rejected()).toHaveLength(2);
});

test('HR cannot accept a failed proof, even one of a deactivated person, nor a punch of someone with no number', async () => {
  const { hr, ana, accept, rejected, waitingCount } = await companyWithAna();
  const [good, ...bad] = [
    punchNow(),
    punchNow({ matchScore: 0.3 }),
    qrPunch(server.clock.now(), 'made up'),
    { id: '?' },
  ];
  await hr.api.deactivatePerson({ params: ana });
  await sync(server, ana, [good, ...bad]);
  expect(await waitingCount()).toBe(1);
  for (const punch of bad)
    await expect(accept([good, punch])).rejects.toMatchObject({ code: 'punch_not_acceptable' });
  await expect(accept([punchNow()])).rejects.toMatchObject({ status: 404 });
  expect(await rejected()).toHaveLength(4);

  const own = punchNow();
  await sync(server, hr, [own]);
  await expect(accept([own], hr)).rejects.toMatchObject({ code: 'pis_or_cpf_needed_to_accept' });
  await hr.api.updatePerson({ params: hr, body: { cpf: generateCpf() } });
  expect(await accept([own], hr)).toMatchObject([{ nsr: 1 }]);
});

test('a dismissed punch leaves the count, also when it is sent again, and can still be accepted', async () => {
  const { hr, ana, accept, dismiss, rejected, waitingCount } = await companyWithAna();
  const punch = punchNow();
  await hr.api.deactivatePerson({ params: ana });
  await sync(server, ana, [punch]);
  await dismiss([punch]);
  await sync(server, ana, [punch]);
  expect([await waitingCount(), await rejected({ state: 'waiting' })]).toEqual([0, []]);
  expect(await rejected()).toMatchObject([{ state: 'dismissed' }]);
  expect(await accept([punch])).toMatchObject([{ nsr: 1 }]);
});

test.each(['active', 'deactivated'])(
  'past the day’s limit, the new punches of someone %s get 429',
  async (state) => {
    const { hr, ana, addEmployee } = await companyWithAna();
    await ana.api.updatePreferences({ body: { notifyEmail: false } });
    const stored = punchNow();
    await sync(server, ana, [stored]);
    if (state === 'deactivated') await hr.api.deactivatePerson({ params: ana });
    const flood = Array.from({ length: MAX_PUNCHES_PER_DAY - 1 }, () => punchNow());
    while (flood.length > 0) await sync(server, ana, flood.splice(0, 500));

    const oneMore = punchNow();
    await expect(sync(server, ana, [oneMore])).rejects.toMatchObject({ status: 429 });
    expect(await sync(server, ana, [stored])).toMatchObject([{ nsr: 1 }]);
    expect(await sync(server, await addEmployee(), [punchNow()])).toMatchObject([
      { nsr: expect.any(Number) },
    ]);
    server.clock.advance(DAY_MS);
    expect(await sync(server, ana, [oneMore])).toHaveLength(1);
  },
);
