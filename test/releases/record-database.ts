// Records the fixtures of the version in package.json: a database, and a phone and a shared clock that belong to it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { addDays } from '@batente/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { todayAt } from '../../backend/src/services/access.ts';
import { OPERATOR_SETTINGS } from '../../dev/server/settings.ts';
import { version } from '../../package.json';
import { projectPath } from '../../scripts/expo.ts';
import { useServer } from '../api/use-server.ts';
import { eventually } from '../support/server.ts';
import { answerTo } from './answers.ts';
import { fillDatabase } from './fill-database.ts';
import { recordDevice } from './record-device.ts';
import { recordSharedClock } from './record-shared-clock.ts';

/** Any other empty table stops the recording, so that a new one cannot be forgotten. */
const MAY_BE_EMPTY = ['day_notices', 'imported_day_totals', 'pairing_offers', 'spent_qr_codes'];

const server = await useServer({ variables: OPERATOR_SETTINGS });
const { pool, settings } = server.context;

function callsToRecord({ hr, employee, branch, atSite, atBranch, closing }) {
  const today = todayAt(server.context, hr.company);
  const personId = employee.id;
  const { id, from, to } = closing;
  // Today's figures are left out, since they move while a test runs.
  const recently = { from: addDays(today, -60), to: addDays(today, -1) };
  return [
    [hr, 'listPeople', { query: { role: 'any' } }],
    [hr, 'listTerms', { params: { id: personId } }],
    [hr, 'listEstablishments', {}],
    [hr, 'getRecord671', { params: { id: branch.id } }],
    [hr, 'listTeams', {}],
    [hr, 'listPayRules', {}],
    [hr, 'listSites', {}],
    [hr, 'listSchedules', {}],
    [hr, 'getRota', { query: { from: addDays(today, 1), to: addDays(today, 7) } }],
    [hr, 'listPunches', { query: { limit: 500 } }],
    [hr, 'listRejectedPunches', { query: {} }],
    [hr, 'getSharedClockStatus', { params: { id: atSite.at(-1).id } }],
    [hr, 'listDays', { query: { personId, ...recently } }],
    [hr, 'listJustifications', { query: {} }],
    [hr, 'listCorrections', { query: {} }],
    [hr, 'listLeaves', { query: {} }],
    [hr, 'getBank', { params: { personId }, query: { on: recently.to } }],
    [hr, 'listClosings', {}],
    [hr, 'listClosingRows', { query: { from, to } }],
    [hr, 'listDays', { query: { from, to } }],
    [hr, 'listAcknowledgements', { query: { closingId: id } }],
    [hr, 'getPayrollSettings', {}],
    [hr, 'summarizePayroll', { params: { id } }],
    [hr, 'exportPayroll', { params: { id }, query: {} }],
    [hr, 'listOpenings', {}],
    [hr, 'listCandidates', { query: {} }],
    [hr, 'listDocuments', { query: {} }],
    [hr, 'listImports', { query: {} }],
    [hr, 'listAuditEntries', { query: { personId } }],
    [employee, 'getMyProfile', {}],
    [employee, 'getFaceTemplate', { params: { id: personId } }],
    ...[employee, atBranch[0]].map((who) => [
      who,
      'getClosedTimesheet',
      { params: { id, personId: who.id } },
    ]),
  ].map(([who, route, input]) => ({ token: who.token(), route, input }));
}

async function emptyTables() {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const empty = [];
  for (const { tablename } of rows.filter(({ tablename }) => !MAY_BE_EMPTY.includes(tablename))) {
    if ((await pool.query(`select from ${tablename} limit 1`)).rowCount === 0) empty.push(tablename);
  }
  return empty;
}

function dumpDatabase() {
  // The backslash lines are meant for psql, and the test sends the dump as plain SQL.
  return execFileSync('pg_dump', ['--no-owner', '--rows-per-insert=500', settings.DATABASE_URL], {
    encoding: 'utf8',
    maxBuffer: 1e8,
  }).replace(/^\\.*/gm, '');
}

test(`the fixtures of ${version} are recorded`, async () => {
  const company = await fillDatabase(server);
  const { hr, employee, activationCode } = company;
  const device = await recordDevice(server, hr, company.atBranch);
  const sharedClock = await recordSharedClock(server, company, company.atSite);
  await eventually(
    async () => (await pool.query('select from graphile_worker.jobs where run_at <= now()')).rowCount === 0,
    'the background jobs',
  );
  // The demo's pictures would make up nine tenths of the fixture.
  const thumbnail = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  await pool.query("update uploads set content = $1 where mime_type = 'image/jpeg'", [thumbnail]);

  const now = server.clock.now().toISOString();
  const reads = [];
  for (const call of callsToRecord(company))
    reads.push({ ...call, answer: await answerTo(server.url, call) });
  expect(await emptyTables(), 'tables that fill-database.ts must fill').toEqual([]);
  const { APP_SECRET } = settings;
  const answers = {
    now,
    APP_SECRET,
    OPERATOR_SETTINGS,
    hrId: hr.id,
    employeeId: employee.id,
    activationCode,
    reads,
  };

  const folder = projectPath('test/fixtures', version);
  // It fails if the folder exists, so a released fixture is never overwritten.
  mkdirSync(folder);
  writeFileSync(`${folder}/database.sql.gz`, gzipSync(dumpDatabase()));
  writeFileSync(`${folder}/answers.json.gz`, gzipSync(JSON.stringify(answers)));
  writeFileSync(`${folder}/device.json`, `${JSON.stringify(device, null, 2)}\n`);
  writeFileSync(`${folder}/shared-clock.json`, `${JSON.stringify(sharedClock, null, 2)}\n`);
});
