import { EventEmitter, once } from 'node:events';

// Sending a receipt costs many times what storing its punch does, and nobody stands waiting for it.
// The count is the process's own, like the event loop that the two compete for.

const LONGEST_WAIT_MS = 1000;

const lulls = new EventEmitter().setMaxListeners(0);
let syncsInFlight = 0;

export async function withRightOfWay<T>(sync: Promise<T>): Promise<T> {
  syncsInFlight++;
  try {
    return await sync;
  } finally {
    if (--syncsInFlight === 0) lulls.emit('lull');
  }
}

/** Waits for a moment with no sync in flight, but not so long that an unbroken rush stops the mail. */
export async function giveWayToSyncs(): Promise<void> {
  if (syncsInFlight === 0) return;
  await once(lulls, 'lull', { signal: AbortSignal.timeout(LONGEST_WAIT_MS) }).catch(() => undefined);
}
