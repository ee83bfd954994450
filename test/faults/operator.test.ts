import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import journal from '../../backend/migrations/meta/_journal.json' with { type: 'json' };
import { inClientTransaction } from '../../backend/src/db/connection.ts';
import { freePort } from '../../dev/server/ports.ts';
import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { projectPath } from '../../scripts/expo.ts';
import { apiAt } from '../support/client.ts';
import { uniqueEmail } from '../support/company.ts';
import { createThrowawayDatabase } from '../support/database.ts';
import { verifyWholeLedger } from '../support/ledger.ts';
import { createInstallation } from '../support/production.ts';
import { facePunch } from '../support/punches.ts';
import { eventually, ONE_MAIL_SENDER } from '../support/server.ts';

vi.setConfig({ testTimeout: 150_000, hookTimeout: 150_000 });

const installation = await createInstallation({ ...ONE_MAIL_SENDER, LOG_LEVEL: 'debug' });
afterAll(() => installation.stop());
const { pool, smtp, settings } = installation;
const first = installation.spawn();
const behindProxy = installation.spawn({ PORT: await freePort(), TRUSTED_PROXIES: 'loopback' });

let company: Awaited<ReturnType<typeof installation.createCompany>>;
let ana: Awaited<ReturnType<typeof installation.signIn>>;
beforeAll(async () => {
  await Promise.all([first.ready(), behindProxy.ready()]);
  company = await installation.createCompany();
  ana = await installation.signIn((await company.addEmployee()).email);
});

async function punchAt(url: string) {
  const body = { sentAt: new Date().toISOString(), punches: [facePunch(new Date())] };
  return (await apiAt(url, () => ana.token).syncPunches({ body })).results[0];
}

test('two processes that start at once on an empty database migrate it once', async () => {
  const { rowCount } = await pool.query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
  expect((await punchAt(first.url)).nsr + 1).toBe((await punchAt(behindProxy.url)).nsr);
});

test.concurrent.for([
  [
    'settings are missing or weak',
    { SMTP_URL: '', APP_SECRET: 'hunter2' },
    /SMTP_URL is not set.\nAPP_SECRET must be/,
  ],
  [
    'the database is not there',
    { DATABASE_URL: `${settings.DATABASE_URL}_absent` },
    /DATABASE_URL cannot be used: .*_absent/,
  ],
  ['the port is taken', {}, /PORT cannot be used: .*EADDRINUSE/],
  ['the secret is another one', { APP_SECRET: randomBytes(32).toString('hex') }, /APP_SECRET is not the one/],
])('the start stops and says why when %s', async ([, changes, message], { expect }) => {
  const server = installation.spawn(changes);
  expect(await server.exitCode).toBe(1);
  expect(server.logs()).toMatch(message);
  expect(server.logs()).not.toMatch(/hunter2|postgres:\/\/|\n\s+at /);
});

test('a mistyped secret stops the start also when no face is enrolled', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const empty = { DATABASE_URL: database.url, PORT: await freePort() };
  const server = installation.spawn(empty);
  await server.ready();
  await server.stop();
  const mistyped = installation.spawn({ ...empty, APP_SECRET: `${settings.APP_SECRET}x` });
  await expect(mistyped.ready()).rejects.toThrow(/APP_SECRET is not the one/);
});

test("only a trusted proxy is believed about the caller's address", async () => {
  for (const [server, ip] of [
    [first, '127.0.0.1'],
    [behindProxy, '203.0.113.7'],
  ] as const) {
    await fetch(`${server.url}/api/company`, { headers: { 'x-forwarded-for': '203.0.113.7' } });
    const [line] = await eventually(() => server.logs().match(/.*"GET \/api\/company"\}/), 'a log line');
    expect(JSON.parse(line)).toMatchObject({ level: 'info', status: 401, ip });
  }
});

test('mail that is refused for good is given up, and mail that is refused for now is tried again', async () => {
  const [gone, full] = [uniqueEmail('gone'), uniqueEmail('full')];
  smtp.refusals.set(gone, 550).set(full, 452);
  for (const email of [gone, full]) await company.addEmployee({ email });
  await eventually(() => smtp.turnedAway.includes(full), 'the first try');
  smtp.refusals.delete(full);

  await installation.takeMail(full, /Batente/);
  const queued = "select from graphile_worker.jobs where task_identifier = 'sendLetter'";
  await eventually(async () => (await pool.query(queued)).rowCount === 0, 'an empty queue');
  expect(smtp.turnedAway.filter((address) => address === gone)).toHaveLength(1);
  expect(installation.logs()).toContain(`Mail to ${gone} was given up`);
});

test('the logs name a failure, and hold no code, token, template, secret or search', async () => {
  const { id } = await company.addEmployee({ face: null });
  await company.hr.api.listPeople({ query: { search: 'Guimaraes' } });
  await ana.api.getFaceTemplate({ params: { id: ana.id } });
  await pool.query(`alter table face_templates add constraint disk_fault check (person_id <> '${id}')`);
  const enrollment = company.hr.api.enrollFace({
    params: { id },
    body: { vector: EMPLOYEE_FACE, consent: true },
  });
  await expect(enrollment).rejects.toMatchObject({ status: 500, code: 'server_error' });
  await eventually(() => /disk_fault.*PUT \/api\/people\/:id\/face failed/.test(first.logs()), 'the failure');

  const logs = installation.logs().replace(/"(pid|hostname)":[^,]+/g, '');
  const secrets = [ana.code, ana.token, company.hr.code, company.hr.token, settings.APP_SECRET];
  for (const secret of [...secrets, String(EMPLOYEE_FACE[0]), 'Guimaraes'])
    expect(logs).not.toContain(secret);
  expect(logs, 'nothing encrypted').not.toMatch(/[\w+/]{200}/);
});

test.skipIf(!which.sync('pg_dump', { nothrow: true }))(
  'a dump restored elsewhere is whole, its seals verify, and the last step ends every session',
  async () => {
    const { id, nsr } = await punchAt(first.url);
    const [folder, elsewhere] = await Promise.all([
      mkdtemp(join(tmpdir(), 'batente-')),
      createThrowawayDatabase(),
    ]);
    onTestFinished(async () => void (await Promise.all([rm(folder, { recursive: true }), elsewhere.drop()])));
    const [run, file] = [promisify(execFile), join(folder, 'batente.dump')];
    await run('pg_dump', ['--format=custom', `--file=${file}`, settings.DATABASE_URL]);
    const env = { ...process.env, ...settings, DATABASE_URL: elsewhere.url };
    const endSessions = () => run('npm', ['run', 'end-sessions'], { env, cwd: projectPath() });
    await expect(endSessions()).rejects.toThrow('Restore the backup into it first');
    await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${elsewhere.url}`, file]);

    const restored = installation.spawn({ DATABASE_URL: elsewhere.url, PORT: await freePort() });
    await restored.ready();
    const [asAna, asHr] = [ana, company.hr].map(({ token }) => apiAt(restored.url, () => token));
    expect(await asAna.getReceipt({ params: { id } })).toEqual(await ana.api.getReceipt({ params: { id } }));
    expect((await asAna.getFaceTemplate({ params: { id: ana.id } })).vector).toEqual(EMPLOYEE_FACE);
    expect(await punchAt(restored.url)).toMatchObject({ nsr: nsr + 1 });
    await installation.takeMail(ana.email, new RegExp(`NSR ${nsr + 1}$`));
    expect(await verifyWholeLedger({ api: asHr })).toMatchObject({ soundUpTo: nsr + 1, fault: null });
    await expect(run('psql', ['--command=delete from punches', elsewhere.url])).rejects.toThrow(
      'never changed',
    );

    // As if the manager had signed out everywhere, and in again, after the dump.
    const laterToken = installation.tokens.forPerson({
      id: company.hr.id,
      role: 'hr',
      companyId: company.company.id,
      sessionEpoch: 1,
    });
    expect((await endSessions()).stderr).not.toContain('error handlers');
    for (const api of [asAna, asHr, apiAt(restored.url, () => laterToken)])
      await expect(api.getAccount({})).rejects.toMatchObject({ status: 401 });
    await restored.stop();
  },
);

test('a stopping process takes no new connection, finishes the punch in flight and exits with 0', async () => {
  const [inFlight] = await inClientTransaction(pool, async (client) => {
    await client.query('select from nsr_counters for update');
    const punch = punchAt(behindProxy.url);
    const waiting =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    await eventually(async () => (await pool.query(waiting)).rowCount, 'the punch to wait for the lock');
    for (const signal of ['SIGTERM', 'SIGINT'] as const) void behindProxy.stop(signal);
    const refuses = () =>
      fetch(`${behindProxy.url}/api/health`).then(
        () => false,
        () => true,
      );
    await eventually(refuses, 'the port to close');
    return [punch];
  });
  expect(await inFlight).toHaveProperty('nsr');
  expect(await behindProxy.exitCode).toBe(0);
});
