import { afterAll, expect, test } from 'vitest';
import { createInstallation } from '../support/production.ts';
import { facePunch } from '../support/punches.ts';
import { eventually } from '../support/server.ts';
import { relayTo } from './database-line.ts';
import { createPhones } from './phones.ts';

const installation = await createInstallation();
afterAll(() => installation.stop());

test('a server outlives its database, reports it unhealthy, and takes punches and sends mail once it is back', async () => {
  const line = await relayTo(installation.settings.DATABASE_URL);
  const server = installation.spawn({ DATABASE_URL: line.url });
  await server.ready();
  const ana = await (await installation.createCompany()).addEmployee();
  const token = installation.tokens.forPerson({ ...ana, sessionEpoch: 0 });
  const phones = createPhones([token], [server.url]);
  const health = async () => (await fetch(`${server.url}/api/health`)).status;

  line.goDown();
  const delivery = phones.deliver(token, facePunch(new Date()), 0);
  await eventually(() => phones.tally.retries >= 10, 'the phone to be turned away');
  expect(await health()).toBe(503);
  expect(server.logs().match(/sync failed/g)!.length, 'repeats are not logged one by one').toBeLessThan(10);

  line.comeBack();
  await delivery;
  expect(phones.answers).toMatchObject([{ nsr: 1 }]);
  expect(await health()).toBe(200);
  await installation.takeMail(ana.email, /NSR 1$/);
  expect(await server.stop()).toBe(0);
}, 150_000);
