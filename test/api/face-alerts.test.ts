import { DAY_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { EMPLOYEE_AT_CAMERA, faceOf } from '../../dev/standins/world.ts';
import { createCompany, facePunch, sync } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const daysAgo = (days: number) => new Date(server.clock.now().getTime() - days * DAY_MS);

test('two misses or abrupt turns flag a punch, and HR sees who has three such punches in 30 days', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const [ana, bruno] = [await addEmployee(), await addEmployee({ name: 'Bruno Lima' })];
  const checked = (misses: number, abruptTurns = false, at = server.clock.now()) =>
    facePunch(at, { faceCheck: { misses, abruptTurns } });

  await sync(server, ana, [checked(0), checked(1), checked(2), checked(0, true), checked(9, true)]);
  await sync(server, bruno, [checked(2), checked(2), checked(2, false, daysAgo(31))]);

  const { items } = await hr.api.listPunches({ query: { personId: ana.id } });
  expect(items.sort((a, b) => a.nsr! - b.nsr!).map(({ flags }) => flags)).toEqual([
    [],
    [],
    ['face_misses'],
    ['face_abrupt'],
    ['face_misses', 'face_abrupt'],
  ]);
  expect((await hr.api.getFaceAlerts({})).doubtful).toEqual([
    { id: ana.id, name: 'Ana Souza', doubtfulPunches: 3, punches: 5 },
  ]);
});

test('HR sees a device that several of its own people used lately', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const [ana, bruno] = [await addEmployee(), await addEmployee({ name: 'Bruno Lima' })];
  const outsider = await (await createCompany(server)).addEmployee();
  const on = (deviceId: string, days = 0) => facePunch(daysAgo(days), { deviceId });

  await sync(server, ana, [on('anas'), on('anas', 1), on('sold', 40)]);
  await sync(server, bruno, [on('anas', 2), on('sold')]);
  await sync(server, outsider, [on('anas'), on('sold')]);

  expect((await hr.api.getFaceAlerts({})).sharedDevices).toEqual([
    {
      deviceId: 'anas',
      people: [
        { id: ana.id, name: 'Ana Souza', punches: 2 },
        { id: bruno.id, name: 'Bruno Lima', punches: 1 },
      ],
    },
  ]);
});

test('a template like a colleague’s is reported until either changes or HR dismisses it', async () => {
  await (await createCompany(server)).addEmployee();
  const { hr, addEmployee } = await createCompany(server);
  const [ana, bruno] = [await addEmployee(), await addEmployee({ name: 'Bruno Lima', enrolled: false })];
  const enroll = ({ id }, vector: number[]) =>
    hr.api.enrollFace({ params: { id }, body: { vector, consent: true } });
  const reported = async () => (await hr.api.getFaceAlerts({})).lookalikes;

  await enroll(bruno, faceOf(5));
  await enroll(bruno, faceOf(5));
  expect(await reported()).toEqual([]);

  await enroll(bruno, EMPLOYEE_AT_CAMERA);
  expect(await reported()).toMatchObject([{ person: { id: bruno.id }, colleague: { name: 'Ana Souza' } }]);
  expect(await hr.api.countPunchReviews({})).toMatchObject({ lookalikes: 1 });

  for (const settle of [
    () => hr.api.dismissLookalike({ params: { id: bruno.id } }),
    () => enroll(ana, faceOf(6)),
    () => ana.api.eraseFace({ params: { id: ana.id } }),
  ]) {
    await enroll(ana, EMPLOYEE_AT_CAMERA);
    await enroll(bruno, EMPLOYEE_AT_CAMERA);
    expect(await reported()).toHaveLength(1);
    await settle();
    expect(await reported()).toEqual([]);
  }
});

test('misses that one device reports are known to the next', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  const report = (counts: object) =>
    ana.api.reportFaceAttempts({
      body: { sentAt: server.clock.now().toISOString(), attempts: [], ...counts },
    });

  await report({ misses: 7 });
  await report({});
  expect(await ana.api.getClockSetup({})).toMatchObject({ faceMisses: 7, faceGate: { blockedUntil: null } });
  await report({ misses: 0 });
  expect(await ana.api.getClockSetup({})).toMatchObject({ faceMisses: 0 });
});
