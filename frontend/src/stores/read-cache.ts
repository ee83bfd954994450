import { ignoreError, type KeyValueStorage } from '@batente/client/offline';
import type { Account, ClockSetup } from '@batente/domain';
import { dehydrate, type DehydratedState, hydrate, type QueryClient } from '@tanstack/react-query';

const KEY = 'cached-reads';
/** Raise this when an answer changes shape, so that a new app does not draw an old one. */
const FORMAT = 2;
// Storage holds about 5 MB in all, and the queue of punches must always find room.
const MAX_CHARACTERS = 800_000;
const WRITE_DELAY_MS = 200;
const NEEDED_TO_CLOCK_IN: unknown[] = ['getAccount', 'getClockSetup', 'faceTemplate', 'deviceLocation'];

export const isNeededToClockIn = ([name]: readonly unknown[]): boolean => NEEDED_TO_CLOCK_IN.includes(name);

type CachedRead = DehydratedState['queries'][number];

function withinBudget(reads: CachedRead[]): CachedRead[] {
  const rank = (read: CachedRead): number =>
    isNeededToClockIn(read.queryKey) ? Number.MAX_SAFE_INTEGER : read.state.dataUpdatedAt;
  let used = 0;
  return reads
    .sort((a, b) => rank(b) - rank(a))
    .filter((read) => (used += JSON.stringify(read).length) <= MAX_CHARACTERS);
}

/** A phone that is updated and then opened offline must still clock in, so two answers get what they lacked. */
function keptOfFirstFormat(reads: CachedRead[]): CachedRead[] {
  return reads.flatMap((read) => {
    const withFields = (fields: Partial<Account | ClockSetup>): CachedRead => ({
      ...read,
      state: { ...read.state, data: { ...(read.state.data as object), ...fields } },
    });
    if (read.queryKey[0] === 'getClockSetup') return withFields({ days: [], faceMisses: 0 });
    if (read.queryKey[0] !== 'getAccount') return [];
    const { person } = read.state.data as Account;
    return withFields({ person: { ...person, displayName: person.name }, supervises: false, hasBank: false });
  });
}

export async function restoreReads(
  storage: KeyValueStorage,
  queries: QueryClient,
  personId: string,
): Promise<void> {
  try {
    const stored = JSON.parse((await storage.getItem(KEY)) ?? '{}');
    if (stored.personId !== personId) return;
    if (stored.format === FORMAT) hydrate(queries, { queries: stored.reads });
    if (stored.format === 1) hydrate(queries, { queries: keptOfFirstFormat(stored.reads) });
  } catch {
    // The reads are fetched again.
  }
}

interface KeptReads {
  /** Gives their room to a punch that did not fit, and keeps what still fits a moment later. */
  makeRoom(): Promise<void>;
  stop(): void;
}

/** Keeps the latest answers on the device, for when the server cannot be reached. */
export function keepReads(storage: KeyValueStorage, queries: QueryClient, personId: string): KeptReads {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  const store = (reads: CachedRead[]): Promise<void> =>
    storage.setItem(KEY, JSON.stringify({ format: FORMAT, personId, reads }));

  function write(): void {
    timer = undefined;
    const { queries: answered } = dehydrate(queries, {
      shouldDehydrateQuery: (query) => query.meta?.keepOffline === true && query.state.data !== undefined,
    });
    const reads = answered.map((read): CachedRead => ({
      ...read,
      state: { ...read.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
    }));
    const needed = reads.filter(({ queryKey }) => isNeededToClockIn(queryKey));
    void store(withinBudget(reads))
      .catch(() => (stopped ? undefined : store(needed)))
      .catch(ignoreError);
  }

  function writeSoon(): void {
    if (!stopped) timer ??= setTimeout(write, WRITE_DELAY_MS);
  }

  const unsubscribe = queries.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && ['success', 'setState'].includes(event.action.type)) writeSoon();
  });
  return {
    makeRoom: () => forgetReads(storage).then(writeSoon),
    stop() {
      stopped = true;
      unsubscribe();
      clearTimeout(timer);
    },
  };
}

export async function forgetReads(storage: KeyValueStorage): Promise<void> {
  await storage.removeItem(KEY).catch(ignoreError);
}
