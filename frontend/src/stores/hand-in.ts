import type { SecretStore } from '@batente/client';
import {
  createPunchQueue,
  createPunchStorage,
  createSerialQueue,
  ignoreError,
  type KeyValueStorage,
  parseStored,
  type QueueEntry,
} from '@batente/client/offline';
import { type Api, ApiError } from '@batente/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const KEY_PREFIX = 'hand-in:';
/** The person's own queue may have got these answers just before the screens closed. */
const SESSION_ENDINGS = ['session_ended', 'person_inactive'];

const tokenKey = (personId: string): string => `hand-in.${personId}`;
/** The punches that were still pending when their person's session ended. */
const leftIds = z.array(z.string());

export async function forgetHandInToken(secrets: SecretStore, personId: string): Promise<void> {
  await secrets.remove(tokenKey(personId)).catch(ignoreError);
}

export interface HandIn {
  /** What people who are no longer signed in left on the device and the server has not accepted, oldest first. */
  store: StoreApi<{ entries: QueueEntry[] }>;
  /** Keeps a token that can only sync, for when the person's session ends. */
  keepToken(personId: string, token: string): Promise<void>;
  /** Sends the queues of everyone but the person who is signed in. */
  sync(): Promise<{ finished: boolean }>;
  /** Stops showing the refused punches. They stay in their person's queue. */
  dismiss(): Promise<void>;
}

interface Options {
  storage: KeyValueStorage;
  secrets: SecretStore;
  createApi(currentToken: () => string | null): Pick<Api, 'syncPunches'>;
  signedInId(): string | undefined;
}

/** Hands in the punches of sessions that have ended, so that a dismissal or a sign-out loses none. */
export function createHandIn({ storage, secrets, createApi, signedInId }: Options): HandIn {
  const store: HandIn['store'] = createStore(() => ({ entries: [] as QueueEntry[] }));
  const serially = createSerialQueue();

  async function signedOutIds(): Promise<string[]> {
    return (await storage.getAllKeys())
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length))
      .filter((personId) => personId !== signedInId());
  }

  async function readLeftEntries(personId: string): Promise<QueueEntry[]> {
    const ids = parseStored(leftIds, await storage.getItem(KEY_PREFIX + personId)) ?? [];
    const entries = await createPunchStorage(storage, personId).readAll();
    return entries.filter(
      ({ state, punch, error = '' }) =>
        state === 'pending' ||
        (state === 'failed' && (ids.includes(punch.id) || SESSION_ENDINGS.includes(error))),
    );
  }

  /** Shows what is left, and erases each token that has nothing more to send. Returns who has pending punches. */
  async function review(): Promise<string[]> {
    const shown: QueueEntry[] = [];
    const waitingIds: string[] = [];
    for (const personId of await signedOutIds()) {
      const entries = await readLeftEntries(personId);
      shown.push(...entries);
      if (entries.some(({ state }) => state === 'pending')) waitingIds.push(personId);
      else await secrets.remove(tokenKey(personId));
      const [key, ids] = [KEY_PREFIX + personId, entries.map(({ punch }) => punch.id)];
      await (ids.length > 0 ? storage.setItem(key, JSON.stringify(ids)) : storage.removeItem(key)).catch(
        ignoreError,
      );
    }
    store.setState({ entries: shown.sort((a, b) => Date.parse(a.punch.at) - Date.parse(b.punch.at)) });
    return waitingIds;
  }

  /** False when another try can send more. */
  async function sendQueueOf(personId: string): Promise<boolean> {
    const token = await secrets.read(tokenKey(personId));
    const queue = createPunchQueue({
      storage: createPunchStorage(storage, personId),
      api: createApi(() => token),
    });
    try {
      await queue.sync();
    } catch (error) {
      // The token has expired while its person can still sign in, which sends the queue.
      if (error instanceof ApiError && error.status === 401) return true;
      throw error;
    }
    return queue.store.getState().entries.every(({ state }) => state !== 'pending');
  }

  return {
    store,
    keepToken: (personId, token) =>
      serially(async () => {
        await storage.setItem(KEY_PREFIX + personId, '[]');
        await secrets.write(tokenKey(personId), token);
      }),
    sync: () =>
      serially(async () => {
        const outcomes = await Promise.allSettled((await review()).map(sendQueueOf));
        if (outcomes.length > 0) await review();
        return { finished: outcomes.every((outcome) => outcome.status === 'fulfilled' && outcome.value) };
      }),
    dismiss: () =>
      serially(async () => {
        const waitingIds = await review();
        for (const personId of await signedOutIds()) {
          if (!waitingIds.includes(personId)) await storage.removeItem(KEY_PREFIX + personId);
        }
        await review();
      }),
  };
}
