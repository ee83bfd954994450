import { DAY_MS, MINUTE_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { createCompany, sync } from '../support/company.ts';
import { pairCompanion, qrPunch } from '../support/qr.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

async function atTheGate() {
  const company = await createCompany(server);
  const [ana, companion] = await Promise.all([
    company.addEmployee({ enrolled: false }),
    pairCompanion(server, company),
  ]);
  const { code, serverTime } = await companion.api.issueQrCode({});
  const after = (ms) => new Date(Date.parse(serverTime) + ms);
  return { ...company, ana, companion, code, after };
}

const verdictOn = (who, code, scannedAt?) =>
  who.api.verifyQrCode({ body: { code, scannedAt } }).then(
    () => 'good',
    (error) => error.code,
  );
const outcomes = async (who, punches, sentAt?) =>
  (await sync(server, who, punches, sentAt)).map(({ nsr, error }) => nsr ?? error);

test('checking a code does not spend it; syncing does, once for each person', async () => {
  const { ana, code, after, site, addEmployee } = await atTheGate();
  const bruno = await addEmployee();
  expect(await ana.api.verifyQrCode({ body: { code } })).toMatchObject({
    siteId: site.id,
    siteName: 'Matriz',
  });
  expect(await verdictOn(ana, code)).toBe('good');

  const punch = qrPunch(after(1000), code, { lat: null, lng: null });
  expect(await outcomes(ana, [punch])).toEqual([1]);
  expect(await verdictOn(ana, code)).toBe('qr_used');
  expect(await outcomes(ana, [punch, qrPunch(after(2000), code)])).toEqual([1, 'qr_used']);
  expect((await ana.api.listPunches({ query: {} })).items).toMatchObject([
    { method: 'qr', siteId: site.id, flags: ['no_location'] },
  ]);

  expect(await verdictOn(bruno, code)).toBe('good');
  expect(await outcomes(bruno, [qrPunch(after(3000), code)])).toEqual([2]);
});

test('of several uses in one queue or in requests sent together, one becomes a punch', async () => {
  const { ana, companion, code, after } = await atTheGate();
  expect(await outcomes(ana, [qrPunch(after(2000), code), qrPunch(after(1000), code)])).toEqual([
    'qr_used',
    1,
  ]);

  const next = await companion.nextCode();
  const together = await Promise.all(
    [1, 2, 3, 4].map(() => outcomes(ana, [qrPunch(server.clock.now(), next)])),
  );
  expect(together.flat().sort()).toEqual([2, 'qr_used', 'qr_used', 'qr_used']);
});

test('expiry is judged at the scan, even when the sync comes days later', async () => {
  const { ana, code, after } = await atTheGate();
  server.clock.advance(5 * DAY_MS);
  const scannedAfter = (ms) => [qrPunch(after(ms), code, { offline: true, clockOffsetMs: 0 })];
  expect(await outcomes(ana, scannedAfter(30_001))).toEqual(['qr_expired']);
  expect(await outcomes(ana, scannedAfter(30_000))).toEqual([1]);
  expect((await ana.api.listPunches({ query: {} })).items).toMatchObject([
    { at: after(30_000).toISOString(), flags: ['offline', 'late_sync'] },
  ]);
});

test('a fast phone does not expire a good code, and a slow one does not revive an old one', async () => {
  const { ana, code, after } = await atTheGate();
  const fromPhoneAheadBy = async (ms) => {
    const deviceTime = new Date(server.clock.now().getTime() + ms);
    return [
      await verdictOn(ana, code, deviceTime),
      ...(await outcomes(ana, [qrPunch(deviceTime, code)], deviceTime)),
    ];
  };
  expect(await fromPhoneAheadBy(10 * MINUTE_MS)).toEqual(['good', 1]);
  server.clock.set(after(10 * MINUTE_MS));
  expect(await fromPhoneAheadBy(-10 * MINUTE_MS)).toEqual(['qr_expired', 'qr_expired']);
});

test('a code older than 30 seconds does not verify', async () => {
  const { ana, code, after } = await atTheGate();
  server.clock.set(after(30_001));
  await expect(ana.api.verifyQrCode({ body: { code } })).rejects.toMatchObject({
    status: 410,
    code: 'qr_expired',
  });
});

test('a clock set back and restored while offline is given away by the code', async () => {
  const { ana, code, after } = await atTheGate();
  const backdated = qrPunch(after(-40 * MINUTE_MS), code, { offline: true, clockOffsetMs: 0 });
  expect(await outcomes(ana, [backdated])).toEqual([1]);
  expect((await ana.api.listPunches({ query: {} })).items[0].flags).toEqual(['offline', 'clock_suspect']);
});

test("another company's code, a missing one and a code with any character changed are refused", async () => {
  const { code: foreign } = await atTheGate();
  const { ana, code, after } = await atTheGate();
  const altered = [...code].map(
    (character, at) => code.slice(0, at) + (character === 'A' ? 'B' : 'A') + code.slice(at + 1),
  );
  const respelled = [code.toLowerCase(), code.replace(/:(\w+:\w+)$/, ':0$1')];
  const forgeries = [foreign, ...respelled, 'https://example.test/menu', null, ...altered];

  const results = await outcomes(
    ana,
    [...forgeries, code].map((each) => qrPunch(after(1000), each)),
  );
  expect(results).toEqual([...forgeries.map(() => 'qr_invalid'), 1]);
  for (const forgery of [foreign, ...respelled, altered.at(-1)])
    expect(await verdictOn(ana, forgery)).toBe('qr_invalid');
});

test.each([
  ['its companion is revoked', ({ companion }) => companion.revoke()],
  ['its site is deleted', ({ hr, site }) => hr.api.deleteSite({ params: { id: site.id } })],
])('when %s, a code is refused if scanned after and good if scanned before', async (_case, end) => {
  const gate = await atTheGate();
  const { ana, code, after } = gate;
  server.clock.set(after(5000));
  await end(gate);

  expect(await verdictOn(ana, code)).toBe('qr_revoked');
  const scannedAt = (moment) => [qrPunch(moment, code, { clockOffsetMs: 0 })];
  expect(await outcomes(ana, scannedAt(server.clock.now()))).toEqual(['qr_revoked']);
  expect(await outcomes(ana, scannedAt(after(4000)))).toEqual([1]);
});
