import {
  type Api,
  ApiError,
  type DevicePunch,
  MAX_PUNCHES_PER_SYNC,
  type Punch,
  UNSTORED_REFUSALS,
} from '@batente/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreError } from './storage';
import { wasSetBackSince } from './device-clock';
import { createSerialQueue } from './serial-queue';
import type { PunchStorage, QueuedPunch, QueueEntry } from './punch-storage';

export const FIX_WAIT_MS = 10_000;
/** Enough for Clock to know the day's punches if the signal drops just after a sync. */
const SYNCED_KEPT = 10;

export type Position = Pick<DevicePunch, 'lat' | 'lng' | 'accuracyM' | 'mockLocation'>;

export interface PunchQueue {
  /** A mirror of what is stored, oldest first. */
  store: StoreApi<{ entries: QueueEntry[] }>;
  /** Resolves once the punch is on the device or, failing that, on the server. Rejects if it is on neither. */
  add(punch: QueuedPunch, lateFix?: Promise<Position | null>): Promise<void>;
  /** Sends what is pending, oldest first. Rejects when it should be tried again. */
  sync(): Promise<void>;
  retry(punchId: string): Promise<void>;
  /** Sends again what was refused only because an earlier session had ended. */
  resume(): Promise<void>;
  /** Takes note of punches that the server lists, since HR may have accepted one that had failed. */
  confirm(listed: Pick<Punch, 'id' | 'nsr'>[]): Promise<void>;
  /** Erases every punch that the server has stored, with an NSR or as a rejected one. */
  forgetAnswered(): Promise<void>;
}

interface Options {
  storage: PunchStorage;
  api: Pick<Api, 'syncPunches'>;
  /** Frees space on the device for a punch that did not fit. */
  makeRoom?(): Promise<void>;
  onReadyToSend?(): void;
  onAnswered?(entries: QueueEntry[]): void;
}

const oldestFirst = (a: QueueEntry, b: QueueEntry): number => Date.parse(a.punch.at) - Date.parse(b.punch.at);

function stillAwaitsFix({ awaitingFix, punch }: QueueEntry): boolean {
  return awaitingFix === true && Math.abs(Date.now() - Date.parse(punch.at)) < FIX_WAIT_MS;
}

/** The server moves an online punch by the clock's present error, which is wrong once the clock has been reset. */
function asSent({ punch }: QueueEntry): DevicePunch {
  return { ...punch, offline: punch.offline || wasSetBackSince(Date.parse(punch.at)) };
}

export function createPunchQueue({ storage, api, makeRoom, onReadyToSend, onAnswered }: Options): PunchQueue {
  const store = createStore<{ entries: QueueEntry[] }>(() => ({ entries: [] }));
  const known = new Map<string, QueueEntry>();
  const serially = createSerialQueue();
  const inState = (state: QueueEntry['state']): QueueEntry[] =>
    store.getState().entries.filter((entry) => entry.state === state);

  function mirror(entries: QueueEntry[]): void {
    for (const entry of entries) known.set(entry.punch.id, entry);
    store.setState({ entries: [...known.values()].sort(oldestFirst) });
  }

  /** If this write fails the older entry stays on the device, and sending a punch twice is harmless. */
  async function update(entries: QueueEntry[]): Promise<void> {
    mirror(entries);
    await Promise.all(entries.map((entry) => storage.write(entry).catch(ignoreError)));
  }

  /**
   * Takes in what an earlier run or another tab stored, and returns the ids that may now be sent.
   * A punch added during the read waits for the next one, which will also find any older punch of another tab.
   */
  async function reload(): Promise<Set<string>> {
    const knownBefore = [...known.keys()];
    const stored = await storage.readAll();
    const isNews = (entry: QueueEntry): boolean => {
      const own = known.get(entry.punch.id);
      return !own || (own.state !== 'synced' && (entry.state === 'synced' || own.awaitingFix === true));
    };
    mirror(stored.filter(isNews));
    return new Set([...knownBefore, ...stored.map((entry) => entry.punch.id)]);
  }

  async function send(batch: QueueEntry[]): Promise<QueueEntry[]> {
    const body = { sentAt: new Date().toISOString(), punches: batch.map(asSent) };
    const results = new Map((await api.syncPunches({ body })).results.map((result) => [result.id, result]));
    return batch.map(({ format, punch }): QueueEntry => {
      const result = results.get(punch.id);
      if (!result) throw new ApiError('server_error');
      if ('nsr' in result) return { format, punch, state: 'synced', nsr: result.nsr };
      const { error } = result;
      return { format, punch, state: UNSTORED_REFUSALS.includes(error) ? 'pending' : 'failed', error };
    });
  }

  async function sendPending(ids: Set<string>): Promise<void> {
    const pending = inState('pending').filter((entry) => ids.has(entry.punch.id));
    const firstHeld = pending.findIndex(stillAwaitsFix);
    const ready = firstHeld === -1 ? pending : pending.slice(0, firstHeld);
    if (ready.length === 0) return;

    const answered = await send(ready.slice(0, MAX_PUNCHES_PER_SYNC)).catch(async (error: unknown) => {
      if (error instanceof ApiError && error.code === 'unreachable') {
        const madeOffline = ready.filter(({ punch }) => !punch.offline);
        await update(
          madeOffline.map((entry) => ({
            ...entry,
            awaitingFix: false,
            punch: { ...entry.punch, offline: true },
          })),
        );
      }
      throw error;
    });
    await update(answered);
    onAnswered?.(answered);
    await sendPending(new Set(ready.slice(answered.length).map(({ punch }) => punch.id)));
  }

  async function drop(entries: QueueEntry[]): Promise<void> {
    for (const entry of entries) {
      await storage.remove(entry).then(() => known.delete(entry.punch.id), ignoreError);
    }
    mirror([]);
  }

  const sync = (): Promise<void> =>
    serially(async () => {
      await sendPending(await reload());
      await drop(inState('synced').slice(0, -SYNCED_KEPT));
    });

  /** The last resort for a punch that the device cannot store. Older punches still go first. */
  async function saveOnServerAlone(entry: QueueEntry): Promise<void> {
    const stillHeld = await sync().then(
      () => inState('pending'),
      () => [],
    );
    const answered = await send([...stillHeld, entry]);
    const taken = answered.at(-1)?.state === 'synced';
    await update(taken ? answered : answered.slice(0, -1));
    onAnswered?.(answered);
    if (!taken) throw new Error('Neither the device nor the server took the punch.');
  }

  async function attachFix(punchId: string, lateFix: Promise<Position | null>): Promise<void> {
    const position = await lateFix;
    const entry = known.get(punchId);
    if (entry?.state !== 'pending') return;
    const inTime = stillAwaitsFix(entry) ? position : null;
    await update([{ ...entry, punch: { ...entry.punch, ...inTime }, awaitingFix: false }]);
    onReadyToSend?.();
  }

  async function requeue(isChosen: (entry: QueueEntry) => boolean): Promise<void> {
    const chosen = inState('failed').filter(isChosen);
    if (chosen.length === 0) return;
    await update(chosen.map((entry) => ({ ...entry, state: 'pending', error: undefined })));
    onReadyToSend?.();
  }

  return {
    store,
    sync,
    async add(punch, lateFix) {
      const entry: QueueEntry = { format: 1, punch, state: 'pending', awaitingFix: Boolean(lateFix) };
      try {
        await storage
          .write(entry)
          .catch(() => Promise.resolve(makeRoom?.()).then(() => storage.write(entry)));
      } catch {
        return saveOnServerAlone(entry);
      }
      mirror([known.get(punch.id) ?? entry]);
      if (lateFix) void attachFix(punch.id, lateFix);
      onReadyToSend?.();
    },
    forgetAnswered: () => serially(() => drop([...inState('synced'), ...inState('failed')])),
    retry: (punchId) => requeue(({ punch }) => punch.id === punchId),
    resume: () => serially(reload).then(() => requeue(({ error }) => error === 'session_ended')),
    async confirm(listed) {
      const accepted = inState('failed').flatMap(({ format, punch }): QueueEntry[] => {
        const nsr = listed.find(({ id }) => id === punch.id)?.nsr;
        return nsr ? [{ format, punch, state: 'synced', nsr }] : [];
      });
      if (accepted.length > 0) await update(accepted);
    },
  };
}
