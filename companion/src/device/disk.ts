import type { KeyValueStorage } from '@batente/client/offline';
import Storage from 'expo-sqlite/kv-store';

/** A large site's templates pass the 2 MB that AsyncStorage can read back on Android. */
export const disk: KeyValueStorage = Storage;
