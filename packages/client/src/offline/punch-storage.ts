import { devicePunch, id } from '@batente/domain';
import { z } from 'zod';
import { type KeyValueStorage, parseStored } from './storage';

/** A shared clock's punches each name their person. */
const queuedPunch = devicePunch.extend({ personId: id.optional() });
export type QueuedPunch = z.output<typeof queuedPunch>;

/** Stored on people's phones, so every later version of the app must still read it. */
const queueEntry = z.object({
  format: z.literal(1),
  punch: queuedPunch,
  state: z.enum(['pending', 'synced', 'failed']),
  /** A fix may still be attached, so the punch is not sent just yet. */
  awaitingFix: z.boolean().optional(),
  nsr: z.number().optional(),
  error: z.string().optional(),
});
export type QueueEntry = z.output<typeof queueEntry>;

export interface PunchStorage {
  readAll(): Promise<QueueEntry[]>;
  write(entry: QueueEntry): Promise<void>;
  remove(entry: QueueEntry): Promise<void>;
}

/** One key for each punch, so that no write, whether early, failed or from another tab, can erase another punch. */
export function createPunchStorage(storage: KeyValueStorage, ownerId: string): PunchStorage {
  const prefix = `punch:${ownerId}:`;
  return {
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
      return texts.flatMap((text) => parseStored(queueEntry, text) ?? []);
    },
    // Parsing first means that nothing is called saved which could not be read back.
    write: async (entry) => storage.setItem(prefix + entry.punch.id, JSON.stringify(queueEntry.parse(entry))),
    remove: (entry) => storage.removeItem(prefix + entry.punch.id),
  };
}
