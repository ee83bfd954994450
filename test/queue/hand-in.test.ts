import { ApiError } from '@batente/domain';
import { expect, test } from 'vitest';
import { createHandIn } from '../../frontend/src/stores/hand-in.ts';
import { createFakeSecrets } from '../fakes/storage.ts';
import { createDevice } from './device.ts';

async function deviceWithQueuedPunch() {
  const device = createDevice();
  const { server, disk } = device;
  const secrets = createFakeSecrets();
  const session = { personId: server.employee.id };
  const open = (createApi = server.connect) =>
    createHandIn({ storage: disk, secrets, createApi, signedInId: () => session.personId });
  await open().keepToken(server.employee.id, server.tokenOf(server.employee));
  await device.openApp().add(device.nextPunch());
  return { ...device, secrets, open, signOut: () => (session.personId = undefined) };
}

test('a queue is handed in once its person has signed out, and then nothing of theirs is left to use', async () => {
  const { server, secrets, open, signOut } = await deviceWithQueuedPunch();
  const handIn = open();
  await handIn.sync();
  expect([server.punches, secrets.items.size]).toEqual([[], 1]);

  signOut();
  server.line.state = 'down';
  expect(await handIn.sync()).toEqual({ finished: false });
  expect(handIn.store.getState().entries).toMatchObject([{ state: 'pending' }]);
  server.line.state = 'up';
  expect(await handIn.sync()).toEqual({ finished: true });
  expect([server.punches.length, secrets.items.size, handIn.store.getState().entries]).toEqual([1, 0, []]);
});

test('a refused punch is shown across restarts until it is dismissed, and stays in its queue', async () => {
  const { server, secrets, open, openApp, signOut } = await deviceWithQueuedPunch();
  signOut();
  server.employee.active = false;
  await open().sync();
  const restarted = open();
  await restarted.sync();
  expect(restarted.store.getState().entries).toMatchObject([{ state: 'failed', error: 'person_inactive' }]);

  await restarted.dismiss();
  await restarted.sync();
  expect([restarted.store.getState().entries, secrets.items.size]).toEqual([[], 0]);
  const queue = openApp();
  await queue.sync();
  expect(queue.entries()).toMatchObject([{ state: 'failed' }]);
  await queue.confirm([{ id: queue.entries()[0].punch.id, nsr: 7 }]);
  expect(queue.entries()).toMatchObject([{ state: 'synced', nsr: 7 }]);
});

test.each([
  ['session_expired', true],
  ['too_many_punches', false],
  ['refused', false],
])('a call that is answered with %s leaves the punch pending and online', async (code, finished) => {
  const { open, signOut } = await deviceWithQueuedPunch();
  signOut();
  const handIn = open(() => ({ syncPunches: () => Promise.reject(new ApiError(code)) }));
  expect(await handIn.sync()).toEqual({ finished });
  expect(handIn.store.getState().entries).toMatchObject([{ state: 'pending', punch: { offline: false } }]);
});

test('a punch that an ended session handed in is sent again when its person signs in', async () => {
  const { server, open, openApp, signOut } = await deviceWithQueuedPunch();
  signOut();
  const syncPunches = async ({ body }) => ({ results: [{ id: body.punches[0].id, error: 'session_ended' }] });
  await open(() => ({ syncPunches })).sync();
  const queue = openApp();
  await queue.resume();
  await queue.sync();
  expect(server.punches).toHaveLength(1);
});
