import { ignoreError, type KeyValueStorage } from '@batente/client/offline';
import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('batente-companion', 'items');
let askedToPersist: Promise<unknown> | undefined;

/** A large site's templates would not fit in localStorage. */
export const disk: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem(key, value) {
    askedToPersist ??= navigator.storage.persist().catch(ignoreError);
    return set(key, value, store);
  },
  removeItem: (key) => del(key, store),
};
