import { hash } from 'node:crypto';
import { MAX_PUNCHES_PER_DAY, MAX_PUNCHES_PER_SYNC } from '@batente/domain';
import { expect, onTestFinished, test } from 'vitest';
import { endAllSessions } from '../../backend/src/repositories/installation.ts';
import { pendingCount, startSharedClock, strandedCount } from '../../companion/src/clock/shared-clock.ts';
import { createVisitSteps } from '../../companion/src/clock/visit.ts';
import { EMPLOYEE_FACE, STRANGER_FACE } from '../../dev/standins/world.ts';
import { useServer } from '../api/use-server.ts';
import { createFakeStorage } from '../fakes/storage.ts';
import { actingAs, createCompany } from '../support/company.ts';
import { createLine } from '../support/line.ts';
import { eventually } from '../support/server.ts';
import { badgeOf, pairSharedClock } from '../support/shared-clock.ts';

const server = await useServer();

/** A tablet with the companion's own code, whose line can be down or lose the server's answers. */
async function createTablet(disk = createFakeStorage()) {
  const company = await createCompany(server);
  const { hr, addEmployee } = company;
  const ana = await addEmployee({ employeeNumber: '42' });
  await ana.api.agreeToSharedClocks({});
  const bruno = await addEmployee({ name: 'Bruno Lima', employeeNumber: '43', enrolled: false });
  const [anas, brunos] = [await badgeOf(server, company, ana), await badgeOf(server, company, bruno)];
  const device = await pairSharedClock(server, company);

  const line = createLine();
  const services = {
    createApi: () => line.to(device.api),
    encryptedStorage: disk,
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
  const punchesOnDisk = () => [...disk.items.keys()].filter((key) => key.startsWith('punch:')).length;
  return { hr, ana, bruno, anas, brunos, device, line, disk, punchesOnDisk, start, stored };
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

test('a badge that returns within a minute asks first, however many punches synced in between', async () => {
  const { ana, anas, brunos, start } = await createTablet();
  const tablet = await start();
  await tablet.identify(brunos);
  for (let made = 0; made < 12; made++) await tablet.record(ana.id, { method: 'badge', qrCode: anas });
  await tablet.queue.sync();
  expect(await tablet.identify(brunos)).toMatchObject({ stage: 'repeat' });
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

/** Returns how to let the day pass. */
async function reachDailyLimit({ id }) {
  const { pool } = server.context;
  await pool.query('insert into punch_intakes (person_id, since, count) values ($1, now(), $2)', [
    id,
    MAX_PUNCHES_PER_DAY,
  ]);
  return () => pool.query('delete from punch_intakes where person_id = $1', [id]);
}

test('someone over their daily limit holds up nobody, and their punches are sent again later', async () => {
  const { ana, bruno, brunos, line, start, stored } = await createTablet();
  const liftLimit = await reachDailyLimit(bruno);
  const tablet = await start();
  line.state = 'down';
  await Promise.all(
    Array.from({ length: MAX_PUNCHES_PER_SYNC }, () =>
      tablet.record(bruno.id, { method: 'badge', qrCode: brunos }),
    ),
  );
  await tablet.showFace('42', EMPLOYEE_FACE);
  await tablet.reconnect(async () => (await stored()).length > 0);
  expect(await stored()).toMatchObject([{ personId: ana.id }]);

  await liftLimit();
  await tablet.reconnect();
  expect((await stored()).at(-1)).toMatchObject({ personId: bruno.id, nsr: MAX_PUNCHES_PER_SYNC + 1 });
});

test.each(['companion_revoked', 'shared_clock_off'])(
  'a punch over the daily limit stays on the device until HR has it: %s',
  async (error) => {
    const { hr, bruno, brunos, device, line, punchesOnDisk, start } = await createTablet();
    const liftLimit = await reachDailyLimit(bruno);
    const tablet = await start();
    line.state = 'down';
    await tablet.identify(brunos);
    await (error === 'companion_revoked' ? device.revoke() : device.setMode(false));
    await tablet.reconnect(() => !tablet.store.getState().site);
    await tablet.queue.forgetAnswered();
    expect([punchesOnDisk(), tablet.store.getState().released]).toEqual([1, false]);

    await liftLimit();
    await tablet.reconnect(() => punchesOnDisk() === 0);
    expect((await hr.api.listRejectedPunches({ query: {} })).items).toMatchObject([
      { personName: 'Bruno Lima', error },
    ]);
  },
);

test('a punch outlasts a pairing with another company, is pointed out there, and reaches its own', async () => {
  const { bruno, brunos, line, disk, punchesOnDisk, start, stored } = await createTablet();
  const tablet = await start();
  line.state = 'down';
  await tablet.identify(brunos);
  tablet.stop();

  const other = await createTablet(disk);
  const lent = await other.start();
  await lent.reconnect(() => strandedCount(lent.queue.store.getState()) === 1);
  await other.device.revoke();
  await lent.reconnect(() => lent.store.getState().released);
  lent.stop();
  expect(punchesOnDisk()).toBe(1);

  line.state = 'up';
  await (await start()).reconnect();
  expect(await stored()).toMatchObject([{ personId: bruno.id }]);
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

test('HR can accept the badge punches that a clock took while the server was being restored', async () => {
  const { hr, brunos, line, start } = await createTablet();
  const tablet = await start();
  line.state = 'down';
  await endAllSessions(server.context.db, server.clock.now());
  await tablet.identify(brunos);
  await tablet.reconnect(() => tablet.store.getState().released);
  const { api } = await actingAs(server, hr.id);
  expect((await api.listRejectedPunches({ query: {} })).items).toMatchObject([{ state: 'waiting' }]);
});
