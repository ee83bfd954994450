import { readFileSync } from 'node:fs';
import { DAY_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { legalFileJobs } from '../../backend/src/jobs/legal-files.ts';
import { fileOf } from '../support/client.ts';
import {
  afd,
  clockFile,
  importFile,
  INES,
  JOSE,
  mark,
  STRANGER_PIS,
  treated,
} from '../support/clock-files.ts';
import { createCompany, createEmptyCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { dayOf } from '../support/days.ts';
import { hasSamples, samplePath } from '../support/samples.ts';
import { eventually } from '../support/server.ts';
import { useServer } from './use-server.ts';

const server = await useServer({ variables: { LOG_LEVEL: 'silent' } });
const { pool } = server.context;

const THREE_PUNCHES = [afd.punch(1, '07 08:00'), afd.punch(2, '07 12:00'), afd.punch(3, '07 13:00')];
const CLOCK_FILE = clockFile([afd.header(), ...THREE_PUNCHES, afd.trailer(0, 3, 0, 0)]);

async function companyOfJose() {
  server.clock.set('2026-12-15T09:00-03:00');
  const company = await createCompany(server);
  const jose = await company.addEmployee(JOSE);
  const preview = (lines: string[]) => company.hr.api.previewImport({ body: clockFile(lines) });
  return { ...company, jose, preview };
}

const storedIn = async (company) =>
  (await pool.query('select * from punches where company_id = $1 order by at', [company.id])).rows;

test.skipIf(!hasSamples)('each sample file gives its expected preview', async () => {
  const sample = (name) => readFileSync(samplePath('time-records/import', name));
  const { employees, files } = JSON.parse(sample('expected.json'));
  const { hr, addEmployee } = await createCompany(server);
  for (const employee of employees) await addEmployee(employee);
  for (const [name, { note, ...expected }] of Object.entries(files)) {
    const { rows, errors, skipped } = await hr.api.previewImport({ body: fileOf(name, sample(name)) });
    expect({ punches: rows, errorLines: errors.map(({ line }) => line), skipped }, name).toEqual(expected);
  }
});

test('each clock numbers from 1', async () => {
  const { company, hr, jose } = await companyOfJose();
  const punchNow = async () => (await sync(server, jose, [facePunch(server.clock.now())]))[0].nsr;
  expect([await punchNow(), await punchNow(), await punchNow()]).toEqual([1, 2, 3]);

  expect(await importFile(hr, CLOCK_FILE)).toMatchObject({
    state: 'committed',
    rows: 3,
    skipped: 0,
    errors: [],
    warnings: [],
  });
  expect(await importFile(hr, CLOCK_FILE)).toMatchObject({ rows: 0, skipped: 3, errors: [], warnings: [] });
  expect(await punchNow()).toBe(4);
  expect((await storedIn(company))[0]).toMatchObject({
    nsr: 1,
    method: 'import',
    at: new Date('2026-12-07T11:00Z'),
    device_id: '00099000010000001',
  });
  expect((await hr.api.listImports({ query: {} })).items).toMatchObject([{ rows: 0 }, { rows: 3 }]);
  await server.mailSettled();
  expect(
    server.mailbox.sent.filter(({ to, subject }) => to === jose.email && /NSR/.test(subject)),
  ).toHaveLength(4);
});

test('late records go through the day rules', async () => {
  const { hr, jose } = await companyOfJose();
  expect(await dayOf(jose, 8)).toMatchObject({ status: 'absent' });
  await importFile(hr, clockFile([afd.punch(1, '08 08:47'), afd.punch(2, '08 17:00')]));
  expect(await dayOf(jose, 8)).toMatchObject({ status: 'late', lateMin: 37 });
});

test('a time is read in its worker’s zone', async () => {
  const { company, hr, addEmployee } = await createCompany(server);
  const manaus = await hr.api.createSchedule({ body: { ...weekdays(), timezone: 'America/Manaus' } });
  await addEmployee({ ...JOSE, scheduleId: manaus.id });
  await importFile(hr, clockFile([afd.punch(1, '07 08:00', `9${JOSE.cpf}`)]));
  expect(await storedIn(company)).toMatchObject([
    { at: new Date('2026-12-07T12:00Z'), timezone: 'America/Manaus' },
  ]);
});

test('a file is not doubled after its worker’s zone has changed', async () => {
  const { hr } = await createEmptyCompany(server);
  const file = clockFile(THREE_PUNCHES);
  await importFile(hr, file);
  const [jose] = (await hr.api.listPeople({ query: { search: JOSE.pis } })).items;
  const manaus = await hr.api.createSchedule({ body: { ...weekdays(), timezone: 'America/Manaus' } });
  await hr.api.updatePerson({ params: jose, body: { scheduleId: manaus.id } });
  expect(await importFile(hr, file)).toMatchObject({ rows: 0, skipped: 3 });
});

test('a PIS is known if an employee has it or the file declares it anywhere', async () => {
  const { hr, preview, addCandidate } = await companyOfJose();
  await addCandidate({ cpf: '52998224725' });
  const workers = [
    `0${INES.pis}`,
    `0${STRANGER_PIS}`,
    '012345678901',
    '111111111111',
    '952998224725',
    `${INES.pis} `,
  ];
  const job = await preview([
    afd.header(),
    ...workers.map((worker, index) => afd.punch(index, `0${9 - index} 08:00`, worker)),
    afd.employee(9, INES),
  ]);
  expect(job).toMatchObject({ state: 'preview', rows: 2, people: [INES], errorCount: 4 });
  expect(job.errors).toEqual([3, 4, 5, 6].map((line) => ({ line, code: 'unknown_pis' })));

  const search = async () => (await hr.api.listPeople({ query: { search: INES.pis } })).items;
  expect(await search()).toEqual([]);
  await hr.api.commitImport({ params: job });
  expect(await search()).toMatchObject([{ ...INES, role: 'employee', email: null, hiredOn: '2026-12-04' }]);
});

test('a company that is moving in knows every valid PIS, in each file previewed before its first commit', async () => {
  const { hr } = await createEmptyCompany(server);
  const second = await hr.api.previewImport({
    body: clockFile([afd.punch(7, '08 08:00'), afd.punch(8, '08 08:00', `0${INES.pis}`)]),
  });
  expect(await importFile(hr, CLOCK_FILE)).toMatchObject({
    rows: 3,
    people: [{ name: 'PIS 123.45678.90-0' }],
  });
  expect(await hr.api.commitImport({ params: second })).toMatchObject({
    rows: 2,
    people: [{ pis: INES.pis }],
    errors: [],
  });
});

test('an NSR is unique only within its recorder, and a duplicate that differs is listed', async () => {
  const { hr, preview } = await companyOfJose();
  await importFile(hr, CLOCK_FILE);
  const differing = ({ warnings }) =>
    warnings.filter(({ code }) => code === 'different_duplicate').map(({ line }) => line);
  const lines = [
    afd.punch(1, '07 08:00'),
    afd.punch(2, '08 08:00'),
    afd.punch(4, '07 08:00'),
    afd.punch(4, '09 08:00'),
  ];

  const sameClock = await preview([afd.header(), ...lines]);
  expect([sameClock.rows, sameClock.skipped, differing(sameClock)]).toEqual([1, 3, [3, 5]]);
  const otherClock = await preview([afd.header('00099000010000002'), ...lines]);
  expect([otherClock.rows, otherClock.skipped, differing(otherClock)]).toEqual([2, 2, [5]]);

  const placeholder = afd.header('9'.repeat(17));
  await importFile(hr, clockFile([placeholder, afd.punch(50, '10 08:00')]));
  expect(
    await preview([placeholder, afd.punch(50, '11 08:00'), placeholder, afd.punch(50, '14 08:00')]),
  ).toMatchObject({ rows: 2, skipped: 0 });
});

test('the company’s own AFD adds nothing to it', async () => {
  const { hr, jose } = await companyOfJose();
  await sync(
    server,
    jose,
    ['05', '40'].map((second) => facePunch(`2026-12-07T11:00:${second}Z`, { offline: true })),
  );
  const { bytes } = await hr.api.exportAfd({ query: { from: '2026-12-01', to: '2026-12-31' } });
  expect(await importFile(hr, fileOf('afd.txt', bytes))).toMatchObject({ rows: 0, skipped: 2, warnings: [] });
  expect(await importFile((await createEmptyCompany(server)).hr, fileOf('afd.txt', bytes))).toMatchObject({
    rows: 2,
    skipped: 0,
  });
});

test('an AFDT mends the punches that its AFD brought, by person and minute', async () => {
  const { hr, jose } = await companyOfJose();
  await importFile(hr, CLOCK_FILE);
  const afdt = clockFile(
    treated(
      mark('07 08:00', 'D00O', 'Duplicada'),
      mark('07 08:00', 'E01O'),
      mark('07 12:00', 'D00O', 'Engano \\N "1"'),
      mark('07 13:00', 'S01O'),
      mark('07 14:00', 'E02O'),
      mark('07 17:00', 'S02I', 'Esqueceu'),
    ),
  );
  expect(await importFile(hr, afdt)).toMatchObject({ rows: 1, corrections: 2, skipped: 4 });
  expect(await importFile(hr, afdt)).toMatchObject({ rows: 0, corrections: 0, skipped: 6 });
  expect(await importFile(hr, clockFile([afd.punch(4, '07 14:00')]))).toMatchObject({ rows: 0, skipped: 1 });
  expect(await dayOf(jose, 7)).toMatchObject({ workedMin: 480, incomplete: false });
});

test('an overlapping AFDT does not bring back the corrections that HR annulled', async () => {
  const { hr, jose } = await companyOfJose();
  const marks = [
    mark('07 08:00', 'E01O'),
    mark('07 15:20', 'D00O', 'Engano'),
    mark('07 18:20', 'S01I', 'Esqueceu'),
  ];
  await importFile(hr, clockFile(treated(...marks)));
  const { rows: imported } = await pool.query('select id from justifications where person_id = $1', [
    jose.id,
  ]);
  for (const params of imported)
    await hr.api.annulJustification({ params, body: { comment: 'Saiu às 15:20' } });
  const { workedMin } = await dayOf(jose, 7);

  const longer = clockFile(treated(...marks, mark('08 08:00', 'E01O')));
  expect(await importFile(hr, longer)).toMatchObject({ rows: 1, corrections: 0 });
  expect(await dayOf(jose, 7)).toMatchObject({ workedMin });
});

test('an ACJEF’s totals show only on days with no punches', async () => {
  const { hr, jose } = await companyOfJose();
  await importFile(hr, CLOCK_FILE);
  const shift = (day: string) =>
    `30${JOSE.pis}${day}122026082500010735000001000500D${'00000000D'.repeat(3)}002510000`;
  await importFile(hr, clockFile(treated(shift('07'), shift('08'))));
  expect(await dayOf(jose, 7)).toMatchObject({ workedMin: 240 });
  expect(await dayOf(jose, 8)).toMatchObject({ workedMin: 515, status: 'late' });
});

test('commits that are repeated or simultaneous add each punch once', async () => {
  const { company, hr } = await createEmptyCompany(server);
  const [first, second] = await Promise.all(
    [1, 2].map(() => hr.api.previewImport({ body: clockFile(THREE_PUNCHES) })),
  );
  const answers = await Promise.all(
    [first, second, first, second].map((params) => hr.api.commitImport({ params })),
  );
  expect(answers.map(({ state, rows }) => `${state} ${rows}`).sort()).toEqual(
    [0, 0, 3, 3].map((rows) => `committed ${rows}`),
  );
  expect(await hr.api.commitImport({ params: first })).toEqual(answers[0]);
  expect(await storedIn(company)).toHaveLength(3);
});

test('a commit that breaks off adds nothing', async () => {
  const { company, hr } = await createEmptyCompany(server);
  const params = await hr.api.previewImport({ body: CLOCK_FILE });
  // The commit adds its people and punches, and then waits for this lock.
  const blocker = await pool.connect();
  await blocker.query('begin; lock imported_day_totals');
  const commit = hr.api.commitImport({ params }).catch((error) => error);
  const cancel = `select pg_cancel_backend(pid) from pg_stat_activity
    where $1 = any(pg_blocking_pids(pid)) and query like '%insert into imported_day_totals%'`;
  await eventually(
    async () => (await pool.query(cancel, [blocker.processID])).rowCount,
    'the commit to wait',
  );
  blocker.release(true);

  expect(await commit).toMatchObject({ status: 409, code: 'import_failed' });
  expect(await storedIn(company)).toEqual([]);
  expect(await importFile(hr, CLOCK_FILE)).toMatchObject({ rows: 3, peopleCount: 1 });
});

test('a commit whose process died is taken up again, and a stale preview is forgotten', async () => {
  const { company, hr, preview } = await companyOfJose();
  const [orphan, stale] = [await preview(THREE_PUNCHES), await preview(THREE_PUNCHES)];
  await pool.query("update imports set state = 'committing' where id = $1", [orphan.id]);
  server.clock.advance(DAY_MS + 1000);
  await legalFileJobs.forgetStalePreviews.run(server.context);
  await legalFileJobs.resumeImports.run(server.context);

  await eventually(
    async () => (await hr.api.getImport({ params: orphan })).state === 'committed',
    'the commit',
  );
  expect(await storedIn(company)).toHaveLength(3);
  await expect(hr.api.commitImport({ params: stale })).rejects.toMatchObject({ status: 404 });
  const kept = await pool.query('select import_id from import_pieces where import_id = any($1)', [
    [orphan.id, stale.id],
  ]);
  expect(kept.rows).toEqual([{ import_id: orphan.id }]);
});

test('a file of many pieces is counted whole, and its errors are listed up to a limit', async () => {
  const { preview } = await companyOfJose();
  const workers = [`0${JOSE.pis}`, `0${STRANGER_PIS}`, '0'];
  const job = await preview(
    Array.from({ length: 21_000 }, (_, nsr) => afd.punch(nsr, '07 08:00', workers[nsr % 3])),
  );
  expect(job).toMatchObject({ rows: 7000, skipped: 0, errorCount: 14_000 });
  expect(job.errors.slice(998)).toEqual([
    { line: 1499, code: 'unknown_pis' },
    { line: 1500, code: 'bad_length' },
  ]);
});
