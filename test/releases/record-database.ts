// Records the demo company's database as the fixture of the version in package.json.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { addDays } from '@batente/domain';
import sharp from 'sharp';
import { seedDemoCompany } from '../../dev/seed/index.ts';
import { version } from '../../package.json';
import { projectPath } from '../../scripts/expo.ts';
import { afd, clockFile, importFile, JOSE } from '../support/clock-files.ts';
import { blockFace } from '../support/ledger.ts';
import { pairCompanion } from '../support/qr.ts';
import { screenTour } from '../support/screen-tour.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
await seedDemoCompany(server.context);
const tour = await screenTour(server);
const [hr, employee] = [tour.hr.who, tour.employee.who];
await importFile(
  hr,
  clockFile([afd.header(), afd.employee(1, JOSE), afd.punch(2, '07 08:00'), afd.punch(3, '07 17:00')]),
);
await pairCompanion(server, { hr, site: (await hr.api.listSites({})).items[0] });
await blockFace(employee, server.clock.now());
await server.mailSettled();
// The demo's pictures would make up nine tenths of the fixture.
const thumbnail = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();
await server.context.pool.query("update uploads set content = $1 where mime_type = 'image/jpeg'", [
  thumbnail,
]);

const now = server.clock.now().toISOString();
const period = { personId: employee.id, from: addDays(now.slice(0, 10), -60), to: now.slice(0, 10) };
const calls = [
  [hr, 'listPeople', { query: { role: 'any' } }],
  [hr, 'listSites', {}],
  [hr, 'listSchedules', {}],
  [hr, 'listPunches', { query: { limit: 500 } }],
  [hr, 'listDays', { query: period }],
  [hr, 'listJustifications', { query: {} }],
  [hr, 'listCandidates', { query: {} }],
  [hr, 'listDocuments', { query: {} }],
  [hr, 'listImports', { query: {} }],
  [employee, 'getMyProfile', {}],
  [employee, 'getFaceTemplate', { params: { id: employee.id } }],
] as const;
const reads = await Promise.all(
  calls.map(async ([who, route, input]) => ({
    token: who.token(),
    route,
    input,
    answer: await who.api[route](input),
  })),
);

const { DATABASE_URL, APP_SECRET } = server.context.settings;
const folder = projectPath('test/fixtures', version);
// The backslash lines are meant for psql, and the test sends the dump as plain SQL.
const dump = execFileSync('pg_dump', ['--no-owner', '--rows-per-insert=500', DATABASE_URL], {
  encoding: 'utf8',
  maxBuffer: 1e8,
}).replace(/^\\.*/gm, '');
mkdirSync(folder, { recursive: true });
writeFileSync(`${folder}/database.sql.gz`, gzipSync(dump));
writeFileSync(
  `${folder}/answers.json.gz`,
  gzipSync(JSON.stringify({ now, APP_SECRET, hrId: hr.id, employeeId: employee.id, reads })),
);
await server.stop();
