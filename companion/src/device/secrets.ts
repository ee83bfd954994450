import { secureStore } from '@batente/client';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { unpairedOnReinstall } from './reinstall';

export const secrets = unpairedOnReinstall(secureStore, new SQLiteStorage('installation'));
