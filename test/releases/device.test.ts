import { createPunchStorage, loadDeviceClock, loadFaceGate } from '@batente/client/offline';
import { DAY_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { readTemplate } from '../../frontend/src/stores/face-template.ts';
import { createHandIn } from '../../frontend/src/stores/hand-in.ts';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';
import { createDevice } from '../queue/device.ts';
import { apiAt } from '../support/client.ts';
import { readFixture, restoreDatabase, setTime, storedNsrs, VERSIONS, VERSIONS_SINCE_2 } from './fixtures.ts';

/** Read without the app's code, oldest first. */
const pendingPunches = (storage: Record<string, string>, prefix = 'punch:') =>
  Object.entries(storage)
    .flatMap(([key, text]) => (key.startsWith(prefix) ? JSON.parse(text) : []))
    .flatMap(({ state, punch }) => (state === 'pending' ? punch : []))
    .sort((a, b) => a.at.localeCompare(b.at));

test.each(VERSIONS)('the queue of %s opens whole a month later, and syncs once', async (version) => {
  const { personId, storage } = readFixture(version, 'device.json');
  const pending = pendingPunches(storage, `punch:${personId}`);
  setTime(Date.parse(pending[0].at) + 30 * DAY_MS);
  const { server, disk, openApp } = createDevice();
  server.employee.id = personId;
  for (const [key, value] of Object.entries(storage)) disk.items.set(key, value);
  await openApp().sync();
  expect(server.punches).toMatchObject(
    pending.map(({ id, at, lat }) => ({
      id,
      at: expect.stringContaining(at.slice(0, 16)),
      flags: lat === null ? ['offline', 'no_location', 'late_sync'] : ['offline', 'late_sync'],
    })),
  );

  // With nothing left to send, a sync needs no server.
  server.line.state = 'down';
  const restarted = openApp();
  await restarted.sync();
  expect(restarted.entries().map(({ state }) => state)).toEqual(['synced', 'failed', 'synced', 'synced']);
});

test.each(VERSIONS)('the face template of %s opens', async (version) => {
  const { personId, secrets } = readFixture(version, 'device.json');
  const template = await readTemplate(createFakeSecrets(secrets), personId);
  expect(template?.vector).toEqual(EMPLOYEE_FACE.map(Math.fround));
});

test.each(VERSIONS)('the counts of mismatches and misses of %s open', async (version) => {
  const stored = readFixture(version, 'device.json');
  const storage = createFakeStorage(stored.storage);
  const { store } = await loadFaceGate({
    storage,
    personId: stored.personId,
    clock: await loadDeviceClock(storage),
  });
  expect(store.getState()).toMatchObject({
    gate: { mismatches: 1 },
    unreported: [{ matched: false }],
    ...(VERSIONS_SINCE_2.includes(version) ? { misses: 2, mirrored: true } : { misses: 0, mirrored: false }),
  });
});

test.each(VERSIONS_SINCE_2)(
  'a device of %s hands in each punch once, with nobody signed in',
  async (version) => {
    const stored = readFixture(version, 'device.json');
    const server = await (await restoreDatabase(version)).upgrade();
    const before = await storedNsrs(server);
    const pendingIds = pendingPunches(stored.storage).map(({ id }) => id);
    expect(pendingIds.map((id) => before.has(id))).toEqual([true, false, false]);

    const [storage, secrets] = [createFakeStorage(stored.storage), createFakeSecrets(stored.secrets)];
    const createApi = (token) => apiAt(server.url, token);
    const handIn = createHandIn({ storage, secrets, createApi, signedInId: () => undefined });
    expect(await handIn.sync()).toEqual({ finished: true });

    const after = await storedNsrs(server);
    expect([...after.keys()].filter((id) => !before.has(id)).sort()).toEqual(pendingIds.slice(1).sort());
    const entries = await createPunchStorage(storage, stored.personId).readAll();
    expect(entries.map(({ nsr }) => nsr)).toEqual(entries.map(({ punch }) => after.get(punch.id)));
    expect([...secrets.items.keys()]).toEqual(['face-template']);
  },
);
