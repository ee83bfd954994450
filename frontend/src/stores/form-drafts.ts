import { ignoreError, type KeyValueStorage, parseStored, removeByPrefix } from '@batente/client/offline';
import { z } from 'zod';

const PREFIX = 'form-draft:';

const formDraft = z.object({
  values: z.record(z.string(), z.unknown()),
  /** Kept with the values, so that sending them again after a restart is still the same write. */
  idempotencyKey: z.string(),
});
export type StoredDraft = z.output<typeof formDraft>;

export async function readDraft(storage: KeyValueStorage, name: string): Promise<StoredDraft | null> {
  return parseStored(formDraft, await storage.getItem(PREFIX + name).catch(ignoreError));
}

export async function keepDraft(storage: KeyValueStorage, name: string, draft: StoredDraft): Promise<void> {
  await storage.setItem(PREFIX + name, JSON.stringify(draft)).catch(ignoreError);
}

export async function forgetDraft(storage: KeyValueStorage, name: string): Promise<void> {
  await storage.removeItem(PREFIX + name).catch(ignoreError);
}

export const forgetDrafts = (storage: KeyValueStorage): Promise<void> => removeByPrefix(storage, PREFIX);
