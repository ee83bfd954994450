import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. Any call may fail. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Null for a value that is absent or damaged. */
export function parseStored<T>(schema: z.ZodType<T>, text: string | null): T | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

/** For `.catch()` on a read or write that the app can do without. */
export const ignoreError = (): null => null;

export async function removeByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = (await storage.getAllKeys().catch(ignoreError))?.filter((key) => key.startsWith(prefix)) ?? [];
  await Promise.all(keys.map((key) => storage.removeItem(key).catch(ignoreError)));
}
