import { afterEach, expect, test, vi } from 'vitest';
import { ON_SITE } from '../../dev/standins/world.ts';
import { createDevice } from './device.ts';

const NO_LOCATION = { lat: null, lng: null, accuracyM: null };

afterEach(() => void vi.useRealTimers());

async function deviceWithTwoQueued() {
  const device = createDevice();
  const [a, b, c] = [device.nextPunch(), device.nextPunch(), device.nextPunch()];
  const earlierRun = device.openApp();
  await earlierRun.add(a);
  await earlierRun.add(b);
  return { ...device, c, allIds: [a.id, b.id, c.id] };
}

test('a punch made before storage has loaded joins the stored ones, also after a restart', async () => {
  const { openApp, c, allIds, idsOnServer } = await deviceWithTwoQueued();
  await openApp().add(c);
  await openApp().sync();
  expect(idsOnServer()).toEqual(allIds);
});

test('a failed read is not written over', async () => {
  const { openApp, disk, c, allIds, idsOnServer } = await deviceWithTwoQueued();
  const app = openApp();
  disk.faults.failingReads = 1;
  await expect(app.sync()).rejects.toThrow();
  await app.add(c);
  await app.sync();
  expect(idsOnServer()).toEqual(allIds);
});

test('with storage full, a punch counts as saved only if the server takes it', async () => {
  const { openApp, disk, server, c, allIds, idsOnServer, nextPunch } = await deviceWithTwoQueued();
  const app = openApp();
  disk.faults.failingWrites = Infinity;
  await app.add(c);
  expect(idsOnServer()).toEqual(allIds);

  server.line.state = 'down';
  await expect(app.add(nextPunch())).rejects.toThrow();
  expect(app.entries().map(({ punch }) => punch.id)).toEqual(allIds);
});

test('a lost answer leaves the punch pending, and resending gives one punch', async () => {
  const { openApp, server, nextPunch } = createDevice();
  const app = openApp();
  await app.add(nextPunch());
  server.line.state = 'losingReplies';
  await expect(app.sync()).rejects.toThrow();
  expect(app.entries()).toMatchObject([{ state: 'pending' }]);

  server.line.state = 'up';
  await app.sync();
  expect(app.entries()).toMatchObject([{ state: 'synced', nsr: 1 }]);
  expect(server.punches).toHaveLength(1);
});

test('a refused punch is kept as failed and holds up no other', async () => {
  const { openApp, nextPunch } = createDevice();
  const app = openApp();
  await app.add(nextPunch({ matchScore: 0.5 }));
  await app.add(nextPunch());
  await app.sync();

  const restarted = openApp();
  await restarted.sync();
  expect(restarted.entries()).toMatchObject([
    { state: 'failed', error: 'face_mismatch' },
    { state: 'synced', nsr: 1 },
  ]);
});

test('a failed punch is sent again only on request', async () => {
  const { openApp, server, nextPunch } = createDevice();
  const [app, punch] = [openApp(), nextPunch()];
  await app.add(punch);
  server.employee.active = false;
  await app.sync();
  server.employee.active = true;
  await app.sync();
  expect(server.punches).toEqual([]);

  await app.retry(punch.id);
  await app.sync();
  expect(server.punches).toMatchObject([{ id: punch.id, at: punch.at }]);
});

test('a fix that comes within 10 s is attached before sending', async () => {
  const { openApp, server, nextPunch } = createDevice();
  const app = openApp();
  let deliverFix;
  await app.add(nextPunch(NO_LOCATION), new Promise((resolve) => (deliverFix = resolve)));
  await Promise.all([app.sync(), openApp().sync()]);
  expect(server.punches).toEqual([]);

  deliverFix(ON_SITE);
  await vi.waitFor(() =>
    app.sync().then(() => expect(server.punches).toMatchObject([{ ...ON_SITE, flags: [] }])),
  );
});

test('when location never answers, the punch keeps the moment that the face passed', async () => {
  vi.setSystemTime('2026-12-07T08:09:58-03:00');
  const { openApp, server, nextPunch } = createDevice();
  await openApp().add(
    nextPunch({ ...NO_LOCATION, at: new Date().toISOString() }),
    new Promise(() => undefined),
  );
  vi.setSystemTime('2026-12-07T08:10:09-03:00');
  await openApp().sync();
  expect(server.punches).toMatchObject([{ at: '2026-12-07T11:09:58.000Z', flags: ['no_location'] }]);
});

test('a clock that is reset before the first sending does not move the punch', async () => {
  vi.setSystemTime('2026-12-07T08:00:00-03:00');
  const { openApp, server, nextPunch } = createDevice();
  const punch = nextPunch();
  await openApp().add(punch);
  vi.setSystemTime('2020-01-01T00:00:00Z');
  await openApp().sync();
  expect(server.punches).toMatchObject([{ at: punch.at, offline: true }]);
});

test('a damaged entry is left alone and stops nothing', async () => {
  const { openApp, disk, server, idsOnServer, allIds } = await deviceWithTwoQueued();
  const key = `punch:${server.employee.id}:damaged`;
  disk.items.set(key, '{"format":1,"pun');
  await openApp().sync();
  expect(idsOnServer()).toEqual(allIds.slice(0, 2));
  expect(disk.items.has(key)).toBe(true);
});

test('a queue longer than one request is sent whole and in order, and then frees its room', async () => {
  const { openApp, disk, nextPunch, idsOnServer } = createDevice();
  const app = openApp();
  const punches = Array.from({ length: 520 }, () => nextPunch());
  for (const punch of punches) await app.add(punch);
  await app.sync();
  expect(idsOnServer()).toEqual(punches.map(({ id }) => id));
  expect(disk.items.size).toBe(10);
});
