import { ignoreError, type KeyValueStorage, parseStored } from '@batente/client/offline';
import { LANGUAGES } from '@batente/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const KEY = 'preferences';

const preferences = z.object({
  language: z.enum([...LANGUAGES, 'system']),
  appearance: z.enum(['system', 'light', 'dark']),
  /** On unless false. Absent until the phone has been asked to allow notifications. */
  shiftReminders: z.boolean().optional(),
  installHintSeen: z.boolean().optional(),
});
export type Preferences = z.output<typeof preferences>;

/** What belongs to the device rather than to whoever is signed in. */
export async function loadPreferences(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  const stored = parseStored(preferences, await storage.getItem(KEY).catch(ignoreError));
  const store = createStore<Preferences>(() => stored ?? { language: 'system', appearance: 'system' });
  store.subscribe((state) => void storage.setItem(KEY, JSON.stringify(state)).catch(ignoreError));
  return store;
}
