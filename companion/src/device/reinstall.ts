import type { SecretStore } from '@batente/client';
import { ignoreError, type KeyValueStorage } from '@batente/client/offline';

const INSTALLED_KEY = 'companion-installed';

async function forgetEarlierPairing(secrets: SecretStore, storage: KeyValueStorage): Promise<void> {
  if (await storage.getItem(INSTALLED_KEY)) return;
  // 1.0.0 left no mark in either place, so an upgrade keeps its pairing.
  if (await secrets.read(INSTALLED_KEY)) await secrets.remove('companion-token');
  await storage.setItem(INSTALLED_KEY, 'true');
  await secrets.write(INSTALLED_KEY, 'true');
}

/** An iPad's keychain outlives the app, and the token in it would fetch a site's face templates for the next owner. */
export function unpairedOnReinstall(secrets: SecretStore, storage: KeyValueStorage): SecretStore {
  const checked = forgetEarlierPairing(secrets, storage).catch(ignoreError);
  return { ...secrets, read: (key) => checked.then(() => secrets.read(key)) };
}
