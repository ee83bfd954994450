import { EventEmitter, once } from 'node:events';

// Receipts wait while punches are being synced, since mailing one costs far more than storing its punch.
// Each process counts its own syncs, because what the two compete for is its event loop.

const MAX_WAIT_MS = 1000;

const events = new EventEmitter().setMaxListeners(0);
let syncsInFlight = 0;

export async function trackSync<T>(sync: Promise<T>): Promise<T> {
  syncsInFlight++;
  try {
    return await sync;
  } finally {
    if (--syncsInFlight === 0) events.emit('idle');
  }
}

/** Waits for a moment with no sync in flight, but not so long that an unbroken rush stops the mail. */
export async function waitForSyncs(): Promise<void> {
  if (syncsInFlight === 0) return;
  await once(events, 'idle', { signal: AbortSignal.timeout(MAX_WAIT_MS) }).catch(() => undefined);
}
