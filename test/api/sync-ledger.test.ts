import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCompany, facePunch, type Member, sync } from '../support/company.ts';
import { verifyWholeLedger } from '../support/ledger.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { pool } = server.context;

const punchNow = (changes = {}) => facePunch(server.clock.now(), changes);
const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const nsrsOf = (answers: { nsr?: number }[][]) => answers.map(([{ nsr }]) => nsr!).sort((a, b) => a - b);

async function receiptsOf(...members: Member[]) {
  await server.mailSettled();
  return server.mailbox.sent
    .filter(({ to, subject }) => members.some(({ email }) => email === to) && subject.includes('NSR'))
    .map(({ subject }) => Number(subject.split(' ').at(-1)))
    .sort((a, b) => a - b);
}

test('a punch whose answer was lost keeps its NSR and its data, and gets one receipt', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  const punch = punchNow();
  const answer = [{ id: punch.id, nsr: 1 }];
  expect(await Promise.all(upTo(4).map(() => sync(server, ana, [punch])))).toEqual(Array(4).fill(answer));

  const resent = { ...punch, id: punch.id.toUpperCase(), offline: true, at: '2026-01-01T00:00:00Z' };
  expect(await sync(server, ana, [resent, resent])).toEqual([...answer, ...answer]);
  expect((await ana.api.listPunches({ query: {} })).items).toMatchObject([{ at: punch.at, offline: false }]);
  expect(await receiptsOf(ana)).toEqual([1]);
});

test('twenty simultaneous punches in each of two companies get NSRs 1 to 20 and a receipt each', async () => {
  const companies = await Promise.all([createCompany(server), createCompany(server)]);
  const staffs = await Promise.all(
    companies.map(({ addEmployee }) => Promise.all(upTo(20).map(() => addEmployee()))),
  );
  const answers = await Promise.all(
    staffs.map((staff) => Promise.all(staff.map((member) => sync(server, member, [punchNow()])))),
  );
  for (const [index, { hr }] of companies.entries()) {
    expect(nsrsOf(answers[index])).toEqual(upTo(20));
    expect(await receiptsOf(...staffs[index])).toEqual(upTo(20));
    expect(await verifyWholeLedger(hr)).toMatchObject({ soundUpTo: 20, fault: null });
  }
});

test('a queue is numbered oldest first and answered in the order sent', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  const times = ['2026-12-07T13:00:00-03:00', '2026-12-07T15:00:00Z', '2026-12-07T08:00:00-03:00'];
  const punches = times.map((at) => punchNow({ at }));
  expect(await sync(server, ana, punches)).toEqual(
    [3, 2, 1].map((nsr, index) => ({ id: punches[index].id, nsr })),
  );
});

test('500 punches go in one call, 501 do not, and none is mailed with notifications off', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  await ana.api.updatePreferences({ body: { notifyEmail: false } });
  const punches = upTo(501).map(() => facePunch('2026-12-07T11:00:00Z'));
  await expect(sync(server, ana, punches)).rejects.toMatchObject({
    status: 400,
    fields: { punches: 'too_long' },
  });
  expect((await sync(server, ana, punches.slice(1))).map(({ nsr }) => nsr)).toEqual(upTo(500));
  expect(await receiptsOf(ana)).toEqual([]);
});

test('after a dismissal a stored punch keeps its NSR, and a queued one is refused and listed for HR', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const [stored, queued] = [punchNow(), punchNow()];
  await sync(server, ana, [stored]);
  await hr.api.deactivatePerson({ params: { id: ana.id } });

  expect(await sync(server, ana, [stored, queued])).toEqual([
    { id: stored.id, nsr: 1 },
    { id: queued.id, error: 'person_inactive' },
  ]);
  expect((await hr.api.listRejectedPunches({ query: {} })).items).toMatchObject([
    { id: queued.id, personName: 'Ana Souza', error: 'person_inactive', at: queued.at, method: 'face' },
  ]);
});

test('a phone that was signed out takes no NSR, and holds up nobody in its batch', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const [ana, bruno] = await Promise.all([addEmployee(), addEmployee()]);
  await hr.api.signOutEverywhere({ params: { id: ana.id } });
  const answers = await Promise.allSettled(
    [bruno, ana, bruno].map((member) => sync(server, member, [punchNow()])),
  );
  expect(answers).toMatchObject([
    { status: 'fulfilled' },
    { value: [{ error: 'session_ended' }] },
    { status: 'fulfilled' },
  ]);
  expect(await verifyWholeLedger(hr)).toMatchObject({ lastNsr: 2, fault: null });
});

test("another person's id is a conflict, in this company or another, and their punch is untouched", async () => {
  const { addEmployee } = await createCompany(server);
  const [ana, colleague] = await Promise.all([addEmployee(), addEmployee()]);
  const outsider = await (await createCompany(server)).addEmployee();
  const punch = punchNow();
  await sync(server, ana, [punch]);
  for (const other of [colleague, outsider])
    expect(await sync(server, other, [punch])).toEqual([{ id: punch.id, error: 'id_conflict' }]);

  await sync(server, colleague, [
    punchNow({ personId: ana.id, nsr: 77, flags: [], lat: 0, outsideSite: false }),
  ]);
  expect((await ana.api.listPunches({ query: {} })).items).toMatchObject([{ id: punch.id, nsr: 1 }]);
  expect((await colleague.api.listPunches({ query: {} })).items).toMatchObject([
    { nsr: 2, outsideSite: true },
  ]);
});

test("an employee reads none of a colleague's punches", async () => {
  const { addEmployee } = await createCompany(server);
  const [ana, bruno] = await Promise.all([addEmployee(), addEmployee()]);
  const [{ id }] = await sync(server, ana, [punchNow()]);
  await expect(bruno.api.listPunches({ query: { personId: ana.id } })).rejects.toMatchObject({ status: 403 });
  await expect(bruno.api.getReceipt({ params: { id } })).rejects.toMatchObject({ status: 403 });
  expect((await bruno.api.listPunches({ query: {} })).items).toEqual([]);
});

test('a malformed punch holds up neither its own queue nor anyone else', async () => {
  const { addEmployee } = await createCompany(server);
  const [ana, bruno] = await Promise.all([addEmployee(), addEmployee()]);
  const malformed = [
    { deviceId: 'phone\u0000' },
    { deviceId: '\ud83d' },
    { id: 'not-a-uuid' },
    { at: '2026-02-30T08:00:00Z' },
    { at: '2026-12-07 08:00' },
    { lat: 91 },
    { matchScore: '0.9' },
    { method: 'fingerprint' },
  ].map(punchNow);
  const [own, ...others] = await Promise.all([
    sync(server, ana, [punchNow(), ...malformed]),
    ...upTo(5).map(() => sync(server, bruno, [punchNow()])),
  ]);
  expect(own.slice(1)).toEqual(malformed.map(({ id }) => ({ id, error: 'invalid_punch' })));
  expect(nsrsOf([own, ...others])).toEqual(upTo(6));
});

test('whatever a field holds, the punch gets an NSR or an error and the ledger stays sound', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await ana.api.updatePreferences({ body: { notifyEmail: false } });
  const moment = fc.date({ min: new Date(0), max: new Date('2199-12-31'), noInvalidDate: true });
  const field = fc.constantFrom(...Object.keys(punchNow()).slice(1), 'qrCode', 'clockOffsetMs', 'collector');
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double(), fc.string({ unit: 'binary' }));
  const changes = fc.oneof(
    fc.dictionary(field, value, { maxKeys: 2 }),
    fc.record({ at: moment, accuracyM: fc.double({ min: 0 }), lat: fc.double({ min: -90, max: 90 }) }),
    fc.record({ method: fc.constant('qr'), qrCode: fc.string(), clockOffsetMs: fc.maxSafeInteger() }),
  );
  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(changes, { minLength: 20, maxLength: 50 }), moment, async (all, sentAt) => {
      const punches = all.map(punchNow);
      const results = await sync(server, ana, punches, sentAt);
      expect(results.map(({ id }) => id)).toEqual(punches.map(({ id }) => id));
      accepted += results.filter((result) => 'nsr' in result).length;
    }),
    { numRuns: 40 },
  );
  expect(accepted).toBeGreaterThan(100);
  expect(await verifyWholeLedger(hr)).toMatchObject({ soundUpTo: accepted, fault: null });
});

test('a commit that fails leaves no punch, no gap and no receipt', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  // Refusals are the last thing that the transaction writes.
  await pool.query("alter table rejected_punches add constraint breaks check (id <> 'breaks')");
  const punch = punchNow();
  await expect(sync(server, ana, [punch, { id: 'breaks' }])).rejects.toMatchObject({ status: 500 });
  expect(await receiptsOf(ana)).toEqual([]);
  expect(await sync(server, ana, [punchNow()])).toMatchObject([{ nsr: 1 }]);
  expect(await sync(server, ana, [punch])).toMatchObject([{ nsr: 2 }]);
});

test('a punch is taken while other requests hold every connection', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  const held = await Promise.all(upTo(pool.options.max).map(() => pool.connect()));
  const results = await sync(server, ana, [punchNow()]).finally(() =>
    held.forEach((client) => client.release()),
  );
  expect(results).toMatchObject([{ nsr: 1 }]);
});

test.each([
  "update punches set at = at - interval '1 hour'",
  'delete from punches',
  'truncate punches cascade',
  'truncate people cascade',
  'insert into punches select * from punches on conflict (id) do update set offline = true',
])('the database refuses "%s"', async (statement) => {
  await expect(pool.query(statement)).rejects.toThrow('Punches are never changed or deleted.');
});

test('a punch that says nothing of a fake location is taken, and moves the company’s counter', async () => {
  const { hr, addEmployee } = await createCompany(server);
  await sync(server, await addEmployee(), [facePunch(new Date(), { mockLocation: null })]);
  expect(await hr.api.getCompany({})).toMatchObject({ nsrCounter: 1 });
});
