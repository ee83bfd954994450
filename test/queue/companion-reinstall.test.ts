import { expect, test } from 'vitest';
import { unpairedOnReinstall } from '../../companion/src/device/reinstall.ts';
import { createFakeSecrets, createFakeStorage } from '../fakes/storage.ts';

test('a companion stays paired through an upgrade, a restart and a failed read, but not a reinstall', async () => {
  const keychain = createFakeSecrets({ 'companion-token': 'paired' });
  const storage = createFakeStorage();
  const tokenAtStart = (storage) => unpairedOnReinstall(keychain, storage).read('companion-token');

  expect(await tokenAtStart(storage)).toBe('paired');
  expect(await tokenAtStart(storage)).toBe('paired');
  storage.faults.failingReads = 1;
  expect(await tokenAtStart(storage)).toBe('paired');
  expect(await tokenAtStart(createFakeStorage())).toBeNull();
});
