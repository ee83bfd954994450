import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { fileOf } from '../support/client.ts';
import { afd, clockFile, importFile, INES, JOSE, linesOf } from '../support/clock-files.ts';
import { createCompany, createEmptyCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { hasSamples, samplePath } from '../support/samples.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

/** Times are São Paulo's, in December 2026 unless they have their own year and month. */
function punchAt(member, ...times: string[]) {
  server.clock.set('2027-01-06T09:00-03:00');
  const moments = times.map((time) => `${time.padStart(16, '2026-12-').replace(' ', 'T')}-03:00`);
  return sync(
    server,
    member,
    moments.map((moment) => facePunch(moment, { offline: true })),
  );
}
const december = (first: string, last = first) => ({
  query: { from: `2026-12-${first}`, to: `2026-12-${last}` },
});

const marksOf = (afdt) =>
  linesOf(afdt)
    .slice(1, -1)
    .map((line) => `${line.slice(10, 12)} ${line.slice(18, 22)} ${line.slice(50).trimEnd()}`);
const shiftsOf = (acjef) =>
  linesOf(acjef)
    .filter((line) => line[9] === '3')
    .map((line) => line.slice(22));
const UNUSED = '00000000D';

async function approve(hr, member, body) {
  const { id } = await member.api.createJustification({ body });
  await hr.api.approveJustification({ params: { id }, body: {} });
}

describe('a late day with overtime, then an absence', async () => {
  const { hr, addEmployee } = await createCompany(server, { legalName: 'PADARIA SÃO JOÃO LTDA' });
  await punchAt(
    await addEmployee(JOSE),
    ...['08:25', '12:00', '13:00', '18:00'].map((time) => `2027-01-04 ${time}`),
  );
  const period = { query: { from: '2027-01-04', to: '2027-01-05' } };
  const [raw, afdt, acjef] = await Promise.all([
    hr.api.exportAfd(period),
    hr.api.exportAfdt(period),
    hr.api.exportAcjef(period),
  ]);

  test('gives the known bytes', () => {
    const sha256 = ({ bytes }) => createHash('sha256').update(bytes).digest('hex');
    expect(sha256(afdt)).toBe('2287168ebeb4c27d9a33e606b06dc84cea302c37880db10ffe9bf82280ce194d');
    expect(sha256(acjef)).toBe('92d49a04f7d4a3ca368ee86ec9dcd0f9fcde35d0e3ba916fad831520e057e686');
    expect(raw).toMatchObject({
      name: 'AFD99999999999999999.txt',
      mimeType: 'text/plain; charset=iso-8859-1',
    });
    expect(linesOf(raw)).toEqual([
      `0000000001111222333000181000000000000${'PADARIA SÃO JOÃO LTDA'.padEnd(150)}999999999999999990401202705012027060120270900`,
      '0000000013040120270825012345678900',
      '0000000023040120271200012345678900',
      '0000000033040120271300012345678900',
      '0000000043040120271800012345678900',
      '9999999990000000000000000040000000000000000009',
    ]);
  });

  test.skipIf(!hasSamples)('equals the sample files', () => {
    const sample = (kind) => readFileSync(samplePath('time-records/export', `${kind}-1510.txt`));
    expect(Buffer.from(afdt.bytes)).toEqual(sample('afdt'));
    expect(Buffer.from(acjef.bytes)).toEqual(sample('acjef'));
    const headerAndPunches = (file) =>
      linesOf(file)
        .filter((line) => /[13]/.test(line[9]))
        .map((line) => line.slice(9));
    expect(headerAndPunches(raw)).toEqual(headerAndPunches({ bytes: sample('afd') }));
  });
});

test('the AFD has the company’s own punches of the period, by NSR, each in its worker’s zone', async () => {
  const { hr, addEmployee } = await createCompany(server, { cnpj: '12.ABC.345/01DE-35' });
  const manaus = await hr.api.createSchedule({ body: { ...weekdays(), timezone: 'America/Manaus' } });
  await punchAt(
    await addEmployee({ pis: null, cpf: JOSE.cpf, scheduleId: manaus.id }),
    '07 00:59',
    '07 01:00',
    '09 00:59',
  );
  await punchAt(await addEmployee(INES), '08 23:59', '09 00:00');
  await punchAt(await (await createCompany(server)).addEmployee(), '07 08:00');
  await importFile(hr, clockFile([afd.punch(1, '07 08:00', `0${INES.pis}`)]));

  const [header, ...records] = linesOf(await hr.api.exportAfd(december('07', '08')));
  expect(header.slice(11, 25)).toBe('12ABC34501DE35');
  expect(records).toEqual([
    afd.punch(2, '07 00:00', `9${JOSE.cpf}`),
    afd.punch(3, '08 23:59', `9${JOSE.cpf}`),
    afd.punch(4, '08 23:59', `0${INES.pis}`),
    afd.trailer(0, 3, 0, 0),
  ]);
  const summary = await hr.api.summarizeExport({ query: { kind: 'afd', ...december('07', '08').query } });
  expect(summary.items).toMatchObject([{ punches: 3 }]);
});

test('approved corrections reach the AFDT and ACJEF, never the AFD, and survive a move to another company', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const jose = await addEmployee(JOSE);
  const [, , wrong] = await punchAt(
    jose,
    '07 08:00',
    '07 08:01',
    '07 10:00',
    '07 17:00',
    '08 08:30',
    '09 08:00',
  );
  const week = december('07', '10');
  const rawBefore = linesOf(await hr.api.exportAfd(week)).slice(1);
  await approve(hr, jose, {
    date: '2026-12-07',
    reason: 'other',
    text: 'Bati por\nengano',
    disregardedPunchId: wrong.id,
  });
  await approve(hr, jose, { date: '2026-12-08', reason: 'medical', text: 'Enxaqueca', addedTime: '11:30' });
  await approve(hr, jose, { date: '2026-12-10', reason: 'personal' });

  const afdt = await hr.api.exportAfdt(week);
  // The digit before the direction is the last of the recorder's number.
  expect(marksOf(afdt)).toEqual([
    ...['07 0800 9E01O', '07 0801 9D00OMarcação repetida', '07 1000 9D00OBati por engano'],
    ...['07 1200 0S01P', '07 1300 0E02P', '07 1700 9S02O'],
    ...['08 0830 9E01O', '08 1130 0S01IMotivo de saúde', '09 0800 9E01O'],
  ]);
  expect(shiftsOf(await hr.api.exportAcjef(week))).toEqual([
    `071220260800000108000000${UNUSED.repeat(4)}000010000`,
    `081220260830000103000000${UNUSED.repeat(4)}000010000`,
    `091220260800000100000000${UNUSED.repeat(4)}080010000`,
    `10122026    000100000000${UNUSED.repeat(4)}000010000`,
  ]);
  expect(linesOf(await hr.api.exportAfd(week)).slice(1)).toEqual(rawBefore);
  expect((await hr.api.summarizeExport({ query: { kind: 'afdt', ...week.query } })).items).toEqual([
    {
      punches: 6,
      incompleteCount: 1,
      incompleteDays: [{ personId: jose.id, name: JOSE.name, date: '2026-12-09' }],
    },
  ]);

  const file = fileOf('afdt.txt', afdt.bytes);
  expect(await hr.api.previewImport({ body: file })).toMatchObject({
    rows: 0,
    corrections: 0,
    skipped: 7,
    errors: [],
  });
  const other = await createCompany(server);
  await other.addEmployee(JOSE);
  expect(await importFile(other.hr, file)).toMatchObject({
    kind: 'afdt',
    rows: 6,
    corrections: 2,
    warnings: [],
  });
  expect(marksOf(await other.hr.api.exportAfdt(week))).toEqual(marksOf(afdt));
});

test('the ACJEF codes each set of hours, keeps a night whole, and its totals survive a move', async () => {
  const { hr, addEmployee } = await createCompany(server);
  await hr.api.createSchedule({ body: weekdays('06:00', '14:00') });
  const nights = await hr.api.createSchedule({ body: { ...weekdays('22:00', '04:00'), breakMin: 0 } });
  await punchAt(await addEmployee({ ...JOSE, scheduleId: nights.id }), '11 22:00', '12 05:30');
  await punchAt(await addEmployee({ ...INES, hiredOn: '2026-12-12' }), '12 22:00', '12 22:42');

  const acjef = await hr.api.exportAcjef(december('11', '13'));
  expect(linesOf(acjef).slice(1, 3)).toEqual([
    '000000002200010800170012001300',
    '000000003200022200040000000000',
  ]);
  expect(shiftsOf(acjef)).toEqual([
    `12122026220000000000000000481000N${UNUSED.repeat(3)}000010000`,
    `11122026220000020000065101430500N${UNUSED.repeat(3)}000010000`,
  ]);

  const other = (await createEmptyCompany(server)).hr;
  const file = fileOf('acjef.txt', acjef.bytes);
  expect(await importFile(other, file)).toMatchObject({
    kind: 'acjef',
    rows: 0,
    days: 2,
    peopleCount: 2,
    errors: [],
  });
  expect(await importFile(other, file)).toMatchObject({ days: 0, skipped: 2, warnings: [] });
  const withoutCode = (shift: string) => shift.slice(0, 12) + shift.slice(16);
  expect(shiftsOf(await other.api.exportAcjef(december('11', '13'))).map(withoutCode)).toEqual(
    shiftsOf(acjef).map(withoutCode),
  );
});

test('someone who is still at work has missed only the time before their entry', async () => {
  const { hr, addEmployee } = await createCompany(server);
  await punchAt(await addEmployee(), '07 08:25', '07 12:00', '07 13:00');
  server.clock.set('2026-12-07T16:00-03:00');
  expect(shiftsOf(await hr.api.exportAcjef(december('07')))).toEqual([
    `071220260825000103350000${UNUSED.repeat(4)}002510000`,
  ]);
});

test('an ACJEF imported back changes no day, and its absences can still be excused', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const jose = await addEmployee(JOSE);
  await punchAt(jose, '07 08:25', '07 17:00');
  await approve(hr, jose, { date: '2026-12-08', reason: 'medical' });
  const period = december('07', '09');
  const acjef = await hr.api.exportAcjef(period);
  await importFile(hr, fileOf('acjef.txt', acjef.bytes));
  expect(shiftsOf(await hr.api.exportAcjef(period))).toEqual(shiftsOf(acjef));
  const { items } = await jose.api.listDays(period);
  expect(items.map(({ status }) => status)).toEqual(['late', 'justified', 'absent']);

  await approve(hr, jose, { date: '2026-12-09', reason: 'medical' });
  expect(shiftsOf(await hr.api.exportAcjef(december('09')))).toEqual([
    `09122026    000100000000${UNUSED.repeat(4)}000010000`,
  ]);
});

test('lateness counts in history from before the day that its worker was added', async () => {
  const { hr, addEmployee } = await createCompany(server);
  server.clock.set('2026-12-15T09:00-03:00');
  await addEmployee({ ...JOSE, hiredOn: '2026-12-15' });
  await importFile(hr, clockFile([afd.punch(1, '07 08:25'), afd.punch(2, '07 17:00')]));
  expect(shiftsOf(await hr.api.exportAcjef(december('07', '08')))).toEqual([
    `071220260825000107350000${UNUSED.repeat(4)}002510000`,
  ]);
});

test('a period is counted month by month, and is at most a year', async () => {
  const { hr, addEmployee } = await createCompany(server);
  await punchAt(await addEmployee(), '01 08:00', '02 08:00', '02 17:00');
  const query = { kind: 'afdt', from: '2026-11-01', to: '2026-12-31' };
  expect(await hr.api.summarizeExport({ query })).toMatchObject({
    items: [{ punches: 1 }],
    nextCursor: '2026-12-02',
  });
  expect(await hr.api.summarizeExport({ query: { ...query, cursor: '2026-12-02' } })).toMatchObject({
    items: [{ punches: 2 }],
    nextCursor: null,
  });

  await expect(hr.api.exportAfd({ query: { from: '2025-01-01', to: '2026-12-31' } })).rejects.toMatchObject({
    fields: { to: 'export_period_too_long' },
  });
  await expect(hr.api.exportAfdt(december('09', '08'))).rejects.toMatchObject({
    fields: { to: 'invalid_period' },
  });
});
