import { routes } from '@batente/domain';
import { expect, test } from 'vitest';
import { send } from '../support/client.ts';
import { createCompany } from '../support/company.ts';
import { pairCompanion } from '../support/qr.ts';
import { pairSharedClock } from '../support/shared-clock.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const company = await createCompany(server);
const owner = await company.addEmployee();
const revoked = await pairSharedClock(server, company);
await revoked.revoke();

const DEVICE_ROUTES = ['issueQrCode', 'checkInSharedClock', 'syncSharedClock', 'reportSharedClockAttempts'];
const body = { sentAt: new Date().toISOString(), waitingPunches: 0, punches: [], attempts: [] };

test.each([
  ['a shared clock', [201, 200, 200, 200], await pairSharedClock(server, company)],
  ['a device that shows codes', [201, 200, 403, 403], await pairCompanion(server, company)],
  ['a revoked shared clock', [401, 401, 200, 401], revoked],
  [
    'another company’s shared clock',
    [201, 200, 200, 404],
    await pairSharedClock(server, await createCompany(server)),
  ],
])('%s gets %j from the devices’ routes, and 401 from all others', async (_kind, statuses, { token }) => {
  const [answers, expected] = [{}, {}];
  for (const [name, route] of Object.entries(routes).filter(([, { access }]) => access !== 'public')) {
    const response = await send(server.url, token, {
      route: { ...route, path: route.path.replace(/:\w+/g, owner.id) },
      body: DEVICE_ROUTES.includes(name) ? body : undefined,
    });
    await response.text();
    answers[name] = response.status;
    expected[name] = statuses[DEVICE_ROUTES.indexOf(name)] ?? 401;
  }
  expect(answers).toEqual(expected);
});
