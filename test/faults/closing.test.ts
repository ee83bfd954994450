import { addDays } from '@batente/domain';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../dev/server/ports.ts';
import { apiAt } from '../support/client.ts';
import { createInstallation } from '../support/production.ts';
import { eventually, ONE_MAIL_SENDER } from '../support/server.ts';

test('a closing whose process is killed in the middle of a step is finished by another', async () => {
  const installation = await createInstallation(ONE_MAIL_SENDER);
  onTestFinished(installation.stop);
  const { pool } = installation;
  const [first, second] = [installation.spawn(), installation.spawn({ PORT: String(await freePort()) })];
  await Promise.all([first.ready(), second.ready()]);
  const { hr, addEmployee } = await installation.createCompany();
  await Promise.all([1, 2, 3].map(() => addEmployee({ hiredOn: '2020-01-06', face: null })));
  const to = addDays(new Date().toISOString().slice(0, 10), -5);
  const period = { from: addDays(to, -29), to };
  const survivor = apiAt(second.url, () => hr.token);
  const totals = async () =>
    (await survivor.listClosingRows({ query: period })).items.map((row) => row.totals);
  const whileOpen = await totals();

  // The step stores its people, and then stalls before it can commit.
  const blocker = await pool.connect();
  await blocker.query(`
    select pg_advisory_lock(1);
    create function stall() returns trigger language plpgsql as 'begin perform pg_advisory_xact_lock(1); return new; end';
    create trigger stall before update on closings for each row when (new.state = 'closed') execute function stall()`);
  const { id, state } = await hr.api.closePeriod({ body: period });
  const stalled = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
  await eventually(async () => (await pool.query(stalled)).rowCount, 'the step to stall');
  await first.stop('SIGKILL');
  blocker.release(true);
  expect(state).toBe('closing');

  await expect
    .poll(() => survivor.getClosing({ params: { id } }), { timeout: 30_000 })
    .toMatchObject({ state: 'closed', storedCount: 3 });
  expect(await totals()).toEqual(whileOpen);
});
