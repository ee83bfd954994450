import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { afterAll, expect, test } from 'vitest';
import { inClientTransaction } from '../../backend/src/db/connection.ts';
import { freePort } from '../../dev/server/ports.ts';
import { OPERATOR_SETTINGS } from '../../dev/server/settings.ts';
import { apiAt } from '../support/client.ts';
import { addBranch, start671, verifyWholeLedger } from '../support/ledger.ts';
import { createInstallation } from '../support/production.ts';
import { facePunch } from '../support/punches.ts';
import { eventually } from '../support/server.ts';
import { createPhones } from './phones.ts';

const PEOPLE = 24;

const installation = await createInstallation(OPERATOR_SETTINGS);
afterAll(() => installation.stop());
const { pool, smtp, settings } = installation;
const ports = [settings.PORT, await freePort()];

const countOf = async (rows: string, values?: unknown[]) =>
  (await pool.query(`select from ${rows}`, values)).rowCount!;

const SERVERS_CONNECTIONS =
  "pg_stat_activity where datname = current_database() and application_name = 'batente'";
const MAIL = "graphile_worker.jobs where task_identifier like 'send%'";

async function start(index: number) {
  const server = installation.spawn({ PORT: ports[index] });
  await server.ready();
  return server;
}

/** Lets the queue do all that it can do now, then moves its waits and stale locks a minute into the past. */
async function passOneMinute() {
  const busy = `${MAIL} and (locked_at > now() - interval '3 seconds'
    or locked_at is null and run_at not between now() and now() + interval '1 minute')`;
  await eventually(async () => (await countOf(busy)) === 0, 'the queue to rest', 30_000);
  await pool.query(
    `update graphile_worker._private_jobs
     set run_at = run_at - interval '1 minute', locked_at = locked_at - interval '1 minute'`,
  );
}

const cutConnections = () => pool.query(`select pg_terminate_backend(pid) from ${SERVERS_CONNECTIONS}`);

const waitForLockIn = (statement: string) =>
  eventually(
    () => countOf(`${SERVERS_CONNECTIONS} and wait_event_type = 'Lock' and query ~ $1`, [statement]),
    `"${statement}" to wait for a lock`,
  );

/** The queue's worst moment, which is too short to hit by chance. */
const cutWhileJobsAreTickedOff = () =>
  inClientTransaction(pool, async (client) => {
    // On a slow machine every job may have failed already, and be waiting for its next try.
    await pool.query(
      `update graphile_worker._private_jobs set run_at = now() where id in (
         select id from graphile_worker._private_jobs where locked_at is null limit 50 for update skip locked)`,
    );
    const running = `select from graphile_worker._private_jobs
      where locked_at > now() and id in (select id from ${MAIL}) for update skip locked`;
    await eventually(async () => (await client.query(running)).rowCount, 'a running job');
    await waitForLockIn('last_error');
    await cutConnections();
  });

test('no punch or receipt is lost when processes die or freeze, connections are cut and SMTP is down', async () => {
  const servers = await Promise.all([start(0), start(1)]);
  const { company, hr, addEmployee } = await installation.createCompany();
  const establishments = [company, await addBranch(hr)];
  const staff = await Promise.all(
    Array.from({ length: PEOPLE }, (_, index) =>
      addEmployee({ cpf: generateCpf(), establishmentId: establishments[index % 2].id }),
    ),
  );
  for (const establishment of establishments) await start671(hr, establishment);
  const tokens = staff.map((person) => installation.tokens.forPerson({ ...person, sessionEpoch: 0 }));
  const phones = createPhones(
    tokens,
    servers.map(({ url }) => url),
    // HR renames, renumbers and transfers people all through each wave. An edit that meets a fault is simply lost.
    async (turn) => {
      const establishmentId = establishments[Math.floor(turn / 3) % 2].id;
      const body = [{ name: `Pessoa ${turn}` }, { cpf: generateCpf() }, { establishmentId }][turn % 3];
      const api = apiAt(servers[turn % 2].url, () => hr.token);
      await api.updatePerson({ params: staff[(turn * 7) % PEOPLE], body }).catch(() => undefined);
    },
  );

  // One process is killed, and the other carries on.
  await phones.wave(() => servers[0].stop('SIGKILL'));
  servers[0] = await start(0);
  await phones.wave(cutConnections);

  // A process freezes just as it gets the company's lock.
  const [frozenPunch] = await inClientTransaction(pool, async (client) => {
    await client.query('select from nsr_counters for update');
    const delivery = phones.deliver(tokens[0], facePunch(new Date()), 0);
    await waitForLockIn('nsr_counters');
    process.kill(servers[0].pid, 'SIGSTOP');
    return [delivery];
  });
  await phones.deliver(tokens[1], facePunch(new Date()), 1);
  process.kill(servers[0].pid, 'SIGCONT');
  await frozenPunch;

  // SMTP goes down, and both processes are killed while they hold receipts.
  await smtp.stop();
  await phones.wave(async () => {
    await eventually(async () => (await countOf(`${MAIL} and locked_by is not null`)) > 5, 'locked receipts');
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    expect(await countOf(`${MAIL} and locked_by is not null`)).toBeGreaterThan(0);
    // As after hours of outage: the queue's own next wait would be six hours.
    await pool.query('update graphile_worker._private_jobs set attempts = 100');
    servers.splice(0, 2, ...(await Promise.all([start(0), start(1)])));
  });
  await phones.wave(cutWhileJobsAreTickedOff);
  await eventually(
    () => countOf(`${MAIL} and attempts > 100 and locked_by is null`),
    'a receipt to fail again',
  );

  // Three minutes of ageing and four waits of at most 30 s make the five minutes.
  await smtp.restart();
  for (let minute = 0; minute < 3; minute++) await passOneMinute();
  await eventually(async () => (await countOf(MAIL)) === 0, 'every receipt', 30_000);

  const { rows: stored } = await pool.query(
    'select punches.id, nsr, seal, email from punches join people on people.id = person_id order by nsr',
  );
  const made = phones.tally.made + 2;
  expect(phones.tally.retries).toBeGreaterThan(0);
  expect(stored).toHaveLength(made);
  const pairsOf = (punches: typeof phones.answers) => new Set(punches.map(({ id, nsr }) => `${id} ${nsr}`));
  expect(pairsOf(phones.answers)).toEqual(pairsOf(stored));
  expect(await countOf("ledger_events where change->>'operation' in ('A', 'E')")).toBeGreaterThan(10);
  for (const { id } of establishments) {
    const { rows } = await pool.query(
      `select nsr from punches where establishment_id = $1
       union all select nsr from ledger_events where establishment_id = $1 order by nsr`,
      [id],
    );
    expect(rows).toEqual(rows.map((_, index) => ({ nsr: index + 1 })));
    expect(await verifyWholeLedger(hr, 0, id)).toMatchObject({ soundUpTo: rows.length, fault: null });
  }

  const unmailed = stored.filter(
    ({ email, seal }) => !smtp.received.some(({ to, text }) => to === email && text.includes(seal)),
  );
  expect(unmailed).toEqual([]);
  // Neither process had died of the cuts.
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
}, 300_000);
