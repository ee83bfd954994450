import { loadDeviceClock, loadFaceGate } from '@batente/client/offline';
import { expect, test } from 'vitest';
import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { readTemplate } from '../../frontend/src/stores/face-template.ts';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';
import stored from '../fixtures/1.0.0/device.json';
import { createDevice } from '../queue/device.ts';

// The fixture is what version 1.0.0 left on a device. It is never edited: later versions must read it as it is.

test('the queue of 1.0.0 opens whole and syncs', async () => {
  const { server, disk, openApp } = createDevice();
  server.employee.id = stored.personId;
  for (const [key, value] of Object.entries(stored.storage)) disk.items.set(key, value);
  const app = openApp();
  await app.sync();

  expect(server.punches.map(({ at, flags }) => [at.slice(0, 16), flags])).toEqual([
    ['2026-12-07T16:00', ['offline', 'late_sync']],
    ['2026-12-07T20:00', ['offline', 'no_location', 'late_sync']],
  ]);
  expect(app.entries().map(({ state }) => state)).toEqual(['synced', 'failed', 'synced', 'synced']);
});

test('the face template of 1.0.0 opens', async () => {
  const template = await readTemplate(createFakeSecrets(stored.secrets), stored.personId);
  expect(template?.vector).toEqual(EMPLOYEE_FACE.map(Math.fround));
});

test('the count of mismatches of 1.0.0 opens', async () => {
  const storage = createFakeStorage(stored.storage);
  const { store } = await loadFaceGate({
    storage,
    personId: stored.personId,
    clock: await loadDeviceClock(storage),
  });
  expect(store.getState()).toMatchObject({ gate: { mismatches: 1 }, unreported: [{ matched: false }] });
});
