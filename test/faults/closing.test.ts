import { addDays } from '@batente/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createInstallation } from '../support/production.ts';

test('a closing whose process is killed in the middle of a step is finished by the next one', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.stop);
  const { pool } = installation;
  const first = installation.spawn();
  await first.ready();
  const { hr, addEmployee } = await installation.createCompany();
  await Promise.all([1, 2, 3].map(() => addEmployee({ hiredOn: '2020-01-06', face: null })));
  const to = addDays(new Date().toISOString().slice(0, 10), -5);
  const period = { from: addDays(to, -29), to };
  const totals = async () => (await hr.api.listClosingRows({ query: period })).items.map((row) => row.totals);
  const whileOpen = await totals();

  // The step stores its people, and then stalls before it can commit.
  const blocker = await pool.connect();
  await blocker.query(`
    select pg_advisory_lock(1);
    create function stall() returns trigger language plpgsql as 'begin perform pg_advisory_xact_lock(1); return new; end';
    create trigger stall before update on closings for each row when (new.state = 'closed') execute function stall()`);
  const { id, state } = await hr.api.closePeriod({ body: period });
  await first.stop('SIGKILL');
  blocker.release(true);
  expect(state).toBe('closing');

  await installation.spawn().ready();
  await expect
    .poll(() => hr.api.getClosing({ params: { id } }), { timeout: 30_000 })
    .toMatchObject({ state: 'closed', storedCount: 3 });
  expect(await totals()).toEqual(whileOpen);
});
