import { afterAll, expect, test } from 'vitest';
import { freePort } from '../../dev/server/ports.ts';
import { OPERATOR_SETTINGS } from '../../dev/server/settings.ts';
import { linesOf } from '../support/clock-files.ts';
import { start671, verifyWholeLedger } from '../support/ledger.ts';
import { createInstallation } from '../support/production.ts';
import { ONE_MAIL_SENDER } from '../support/server.ts';

const installation = await createInstallation({ ...OPERATOR_SETTINGS, ...ONE_MAIL_SENDER });
afterAll(() => installation.stop());

async function start(changes = {}) {
  const server = installation.spawn(changes);
  await server.ready();
  return server;
}

test('only a time with no process running is recorded as an outage, from when the last one was seen', async () => {
  const first = await start();
  const { company, hr } = await installation.createCompany();
  await start671(hr, company);
  const date = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
  const events = async () =>
    linesOf(await hr.api.exportAfd({ query: { from: date(-2), to: date(1), layout: '671' } }))
      .filter((line) => line[9] === '6')
      .map((line) => [line.slice(34), Math.round((Date.now() - Date.parse(line.slice(10, 34))) / 3_600_000)]);

  const second = await start({ PORT: await freePort() });
  await first.stop();
  await second.stop();
  const third = await start();
  expect(await events()).toEqual([
    ['08', 0],
    ['07', 0],
  ]);

  await third.stop('SIGKILL');
  await installation.pool.query("update server_processes set seen_at = seen_at - interval '5 hours'");
  await start();
  expect((await events()).slice(2)).toEqual([
    ['08', 5],
    ['07', 0],
  ]);
  expect(await verifyWholeLedger(hr)).toMatchObject({ soundUpTo: 6, fault: null });
}, 300_000);
