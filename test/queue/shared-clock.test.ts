import { hash } from 'node:crypto';
import { ApiError } from '@batente/domain';
import { expect, onTestFinished, test } from 'vitest';
import { pendingCount, startSharedClock } from '../../companion/src/clock/shared-clock.ts';
import { createVisitSteps } from '../../companion/src/clock/visit.ts';
import { EMPLOYEE_FACE, STRANGER_FACE } from '../../dev/standins/world.ts';
import { useServer } from '../api/use-server.ts';
import { createFakeStorage } from '../fakes/storage.ts';
import { createCompany } from '../support/company.ts';
import { eventually } from '../support/server.ts';
import { badgeOf, pairSharedClock } from '../support/shared-clock.ts';

const server = await useServer();

/** A tablet with the companion's own code, whose line can be down or lose the server's answers. */
async function createTablet() {
  const company = await createCompany(server);
  const { hr, addEmployee } = company;
  const ana = await addEmployee({ employeeNumber: '42' });
  await ana.api.agreeToSharedClocks({});
  const bruno = await addEmployee({ name: 'Bruno Lima', employeeNumber: '43', enrolled: false });
  const [anas, brunos] = [await badgeOf(server, company, ana), await badgeOf(server, company, bruno)];
  const device = await pairSharedClock(server, company);

  const line = { state: 'up' as 'up' | 'down' | 'losesAnswers' };
  const api = new Proxy(device.api, {
    get: (target, route) => async (input) => {
      const answer = line.state === 'down' ? null : await target[route](input);
      if (line.state !== 'up' || !answer) throw new ApiError('unreachable');
      return answer;
    },
  });
  const services = {
    createApi: () => api,
    encryptedStorage: createFakeStorage(),
    newId: () => crypto.randomUUID(),
    sha256: async (text: string) => hash('sha256', text),
    watchNetwork: () => () => undefined,
    faceEngine: { name: 'any' },
  };

  async function start() {
    const clock = await startSharedClock(services, device.token);
    onTestFinished(clock.stop);
    const steps = createVisitSteps(clock, services);
    clock.refresh();
    await eventually(() => clock.store.getState().site, 'the roster');
    return {
      ...clock,
      ...steps,
      async showFace(given: string, face: number[]) {
        const { visitor, template } = await steps.identify(given);
        const check = { misses: visitor.gate.store.getState().misses, abruptTurns: false };
        return steps.byFace(visitor, template, { faces: [face, face, face], check, mirrored: false });
      },
      async reconnect(isSettled = (): unknown => pendingCount(clock.queue.store.getState()) === 0) {
        line.state = 'up';
        clock.refresh();
        await eventually(isSettled, 'the sync');
      },
    };
  }
  const stored = async () => (await hr.api.listPunches({ query: {} })).items.sort((a, b) => a.nsr! - b.nsr!);
  return { hr, ana, bruno, anas, brunos, device, line, disk: services.encryptedStorage, start, stored };
}

test('punches made offline, across a restart and with lost answers each get one NSR, under their own person', async () => {
  const { ana, bruno, brunos, line, start, stored } = await createTablet();
  const before = await start();
  line.state = 'losesAnswers';
  expect(await before.identify(brunos)).toMatchObject({ stage: 'saved', firstName: 'Bruno' });
  await eventually(() => !before.store.getState().online, 'the failed sync');
  line.state = 'down';
  (await before.gates.of(ana.id)).keepMisses(2);
  before.stop();

  const after = await start();
  expect(await after.showFace('042', EMPLOYEE_FACE)).toMatchObject({ stage: 'saved', firstName: 'Ana' });
  await after.reconnect();
  expect(await stored()).toMatchObject([
    { nsr: 1, personId: bruno.id, method: 'badge' },
    { nsr: 2, personId: ana.id, method: 'face', flags: expect.arrayContaining(['face_misses']) },
  ]);
});

test('a number alone makes no punch, and a badge shown twice in a minute asks first', async () => {
  const { brunos, start } = await createTablet();
  const tablet = await start();
  expect(await tablet.identify('43')).toMatchObject({ problem: 'needsBadge' });
  expect(await tablet.identify('44')).toMatchObject({ problem: 'unknownNumber' });
  await tablet.identify(brunos);
  const again = await tablet.identify(brunos);
  expect([again.stage, tablet.queue.store.getState().entries.length]).toEqual(['repeat', 1]);
  expect(await tablet.prove(again.visitor)).toMatchObject({ stage: 'saved' });
});

test('a badge with another’s face blocks at the third try, offline too, until HR lifts it', async () => {
  const { hr, ana, anas, line, start, stored } = await createTablet();
  const tablet = await start();
  line.state = 'down';
  for (const outcome of [{ attemptsLeft: 2 }, { attemptsLeft: 1 }, { problem: 'blocked' }])
    expect(await tablet.showFace(anas, STRANGER_FACE)).toMatchObject(outcome);
  expect(await tablet.identify('42')).toMatchObject({ problem: 'blocked' });

  await tablet.reconnect(async () => (await hr.api.listBlockedPeople({ query: {} })).items.length === 1);
  expect(await stored()).toEqual([]);
  await hr.api.unblockFace({ params: ana });
  await tablet.reconnect(async () => (await tablet.identify('42')).stage === 'face');
});

test('someone over their daily limit holds up nobody, and their punch is sent again later', async () => {
  const { ana, bruno, brunos, line, start, stored } = await createTablet();
  await server.context.pool.query(
    'insert into punch_intakes (person_id, since, count) values ($1, now(), 2000)',
    [bruno.id],
  );
  const tablet = await start();
  line.state = 'down';
  await tablet.identify(brunos);
  await tablet.showFace('42', EMPLOYEE_FACE);
  await tablet.reconnect();
  expect(await stored()).toMatchObject([{ personId: ana.id }]);

  tablet.stop();
  await server.context.pool.query('delete from punch_intakes where person_id = $1', [bruno.id]);
  await start();
  await eventually(async () => (await stored())[1]?.personId === bruno.id, 'the punch');
});

test('a revoked badge is refused as soon as the clock has heard', async () => {
  const { hr, bruno, brunos, start } = await createTablet();
  const tablet = await start();
  const { site } = tablet.store.getState();
  await hr.api.revokeBadge({ params: bruno });
  await tablet.reconnect(() => tablet.store.getState().site !== site);
  expect(await tablet.identify(brunos)).toMatchObject({ problem: 'unknownBadge' });
});

test('a revoked clock hands in its queue, and then holds nothing of anyone', async () => {
  const { hr, anas, brunos, device, line, disk, start } = await createTablet();
  const tablet = await start();
  line.state = 'down';
  await tablet.showFace(anas, STRANGER_FACE);
  await tablet.identify(brunos);
  await device.revoke();

  await tablet.reconnect(() => tablet.store.getState().released);
  expect((await hr.api.listRejectedPunches({ query: {} })).items).toMatchObject([
    { personName: 'Bruno Lima', error: 'companion_revoked' },
  ]);
  expect([...disk.items.keys()]).toEqual(['device-clock']);
});
