import { DAY_MS, MINUTE_MS } from '@batente/domain';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import { expect, onTestFinished, test } from 'vitest';
import { SITE_CENTRE } from '../../dev/standins/world.ts';
import { COMPANY, createCompany, facePunch, sync } from '../support/company.ts';
import { addBranch, BRANCH, tamper, verifyWholeLedger } from '../support/ledger.ts';
import { pairCompanion, qrPunch } from '../support/qr.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

const CAMPINAS = { name: 'Campinas', lat: -22.9056, lng: -47.0608, radiusM: 100 };
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

const punchNow = (changes = {}) => facePunch(server.clock.now(), changes);
const asFrozen = ({ revision: _revision, ...site }) => site;

function companyOnMonday() {
  server.clock.set('2026-12-07T08:00:00-03:00');
  return createCompany(server);
}

async function receiptOf(member, punch) {
  await sync(server, member, [punch]);
  return member.api.getReceipt({ params: punch });
}

async function afdLines(hr, query = {}) {
  const { bytes } = await hr.api.exportAfd({ query: { ...DECEMBER, ...query } });
  return Buffer.from(bytes).toString('latin1').trimEnd().split('\r\n');
}

test('receipts and the AFD keep the names and numbers that were sealed', async () => {
  const { hr, addEmployee } = await companyOnMonday();
  const [ana, bruno] = [await addEmployee({ cpf: generateCpf() }), await addEmployee({ name: 'Bruno Lima' })];
  const receipts = [await receiptOf(ana, punchNow()), await receiptOf(bruno, punchNow())];
  const monday = async () => (await afdLines(hr, { to: '2026-12-07' })).map((line) => line.slice(0, 220));
  const lines = await monday();

  const edit = (params, body) => hr.api.updatePerson({ params, body });
  const cpf = generateCpf();
  await edit(ana, { pis: generatePis(), cpf, name: 'Ana Prado' });
  await edit(bruno, { pis: ana.pis });
  await edit(ana, { pis: bruno.pis });
  await hr.api.updateCompany({ body: { legalName: 'Nova Padaria', cnpj: BRANCH.cnpj } });
  const { settings } = server.context;
  const { RECORDER_NUMBER } = settings;
  onTestFinished(() => void Object.assign(settings, { RECORDER_NUMBER }));
  settings.RECORDER_NUMBER = '1'.repeat(17);

  server.clock.advance(DAY_MS);
  expect(await receiptOf(ana, punchNow())).toMatchObject({
    personName: 'Ana Prado',
    pis: bruno.pis,
    cpf,
    employer: { legalName: 'Nova Padaria', cnpj: BRANCH.cnpj },
    recorderNumber: '1'.repeat(17),
  });
  for (const receipt of receipts) expect(await hr.api.getReceipt({ params: receipt })).toEqual(receipt);
  expect(await monday()).toEqual(lines);
  expect((await afdLines(hr)).slice(1, -1).map((line) => line.slice(23))).toEqual([
    ana.pis,
    bruno.pis,
    bruno.pis,
  ]);
  expect(await verifyWholeLedger(hr)).toMatchObject({ soundUpTo: 3, fault: null });
});

test.each([
  ['moves it', (hr, site) => hr.api.updateSite({ params: site, body: { ...CAMPINAS, name: 'Nova' } })],
  ['deletes it', (hr, site) => hr.api.deleteSite({ params: site })],
])('an offline punch on site is judged by the site as it was, though HR then %s', async (_change, change) => {
  const { hr, site, addEmployee } = await companyOnMonday();
  const branch = await hr.api.createSite({ body: CAMPINAS });
  const staff = [await addEmployee(), await addEmployee({ siteIds: [site.id, branch.id] })];
  const queued = staff.map(() => punchNow({ offline: true }));
  server.clock.advance(10 * MINUTE_MS);
  await change(hr, site);

  for (const [index, member] of staff.entries()) {
    expect(await receiptOf(member, queued[index])).toMatchObject({
      site: asFrozen(site),
      outsideSite: false,
      flags: ['offline'],
    });
    expect(await receiptOf(member, punchNow())).toMatchObject({ outsideSite: true });
  }
});

test('a site that is added after an offline punch does not count for it', async () => {
  const { hr, site, addEmployee } = await companyOnMonday();
  const ana = await addEmployee();
  const punch = punchNow({ lat: CAMPINAS.lat, lng: CAMPINAS.lng });
  server.clock.advance(10 * MINUTE_MS);
  await hr.api.createSite({ body: CAMPINAS });
  expect(await receiptOf(ana, punch)).toMatchObject({ siteId: site.id, outsideSite: true });
});

test.each([
  ['there', { lat: CAMPINAS.lat, lng: CAMPINAS.lng }, ['outside_site', 'site_not_allowed']],
  ['with no location', { lat: null, lng: null }, ['no_location', 'site_not_allowed']],
  ['from their own site', SITE_CENTRE, ['site_not_allowed']],
])(
  'someone who scans the code of a site that is not theirs %s is flagged at that site',
  async (_place, place, flags) => {
    const { hr, site, addEmployee } = await companyOnMonday();
    const ana = await addEmployee({ siteIds: [site.id] });
    const other = await hr.api.createSite({ body: CAMPINAS });
    const code = await (await pairCompanion(server, { hr, site: other })).nextCode();
    expect(await receiptOf(ana, qrPunch(server.clock.now(), code, place))).toMatchObject({
      site: asFrozen(other),
      flags,
    });
  },
);

test('a punch that is over 3 days late is kept and flagged, and HR finds it on the day that it arrived', async () => {
  const { hr, addEmployee } = await companyOnMonday();
  const ana = await addEmployee();
  const times = ['2025-02-03T07:00', '2025-02-03T21:00', '2026-12-04T08:30'];
  await sync(
    server,
    ana,
    times.map((time) => facePunch(`${time}:00-03:00`, { offline: true })),
  );

  const today = { from: '2026-12-07', to: '2026-12-07' };
  for (const flag of ['any', 'any_but_offline', 'late_sync']) {
    expect((await hr.api.listPunches({ query: { ...today, flag } })).items).toMatchObject([
      { at: '2025-02-04T00:00:00.000Z', flags: ['offline', 'late_sync'] },
      { at: '2025-02-03T10:00:00.000Z' },
    ]);
  }
  // The third punch was only offline, which the dashboard does not count.
  expect(await hr.api.getRecentAttendance({ query: {} })).toMatchObject({ flaggedPunches: 2 });
});

test('each establishment has its own NSRs, seals, receipts and AFD, and a punch goes to the one of its date', async () => {
  const { company, hr, addEmployee } = await companyOnMonday();
  const branch = await addBranch(hr);
  const [ana, bruno] = [await addEmployee(), await addEmployee({ establishmentId: branch.id })];
  await Promise.all([sync(server, ana, [punchNow()]), sync(server, bruno, [punchNow()])]);
  const queued = punchNow({ offline: true });
  server.clock.advance(DAY_MS);
  await hr.api.updatePerson({ params: ana, body: { establishmentId: branch.id } });
  const moved = punchNow();
  expect(await sync(server, ana, [queued, moved])).toMatchObject([{ nsr: 2 }, { nsr: 2 }]);

  expect((await receiptOf(ana, queued)).employer).toMatchObject({ cnpj: COMPANY.cnpj });
  expect((await receiptOf(ana, moved)).employer).toEqual(BRANCH);
  const [header, ...records] = await afdLines(hr, { establishmentId: branch.id });
  expect(header).toContain(BRANCH.cnpj);
  expect(records.slice(0, -1)).toEqual([
    `00000000130712202608000${bruno.pis}`,
    `00000000230812202608000${ana.pis}`,
  ]);

  await tamper(server.context.pool, 'update punches set offline = true where id = $1', [moved.id]);
  expect(await verifyWholeLedger(hr, 0, company.id)).toMatchObject({ soundUpTo: 2, fault: null });
  expect(await verifyWholeLedger(hr, 0, branch.id)).toMatchObject({ fault: { kind: 'altered', nsr: 2 } });

  const { hr: outsider } = await createCompany(server);
  await expect(verifyWholeLedger(outsider, 0, branch.id)).rejects.toMatchObject({ status: 404 });
  await expect(afdLines(outsider, { establishmentId: branch.id })).rejects.toMatchObject({ status: 404 });
});
