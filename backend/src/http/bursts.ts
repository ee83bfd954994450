import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';

/** A burst has ended when the event loop makes this many passes with no new request. */
const QUIET_PASSES = 8;
const MAX_WAIT_MS = 1000;

const waiting = new PQueue({ concurrency: 1 });
let quietPasses = 0;

/**
 * Node accepts one connection in each pass of its event loop, and would work on every request of a burst before it
 * accepted the punch behind them. Costly requests wait here while more keep coming, and then go on one by one.
 */
export function waitForBurstToEnd(): Promise<void> {
  const deadline = performance.now() + MAX_WAIT_MS;
  quietPasses = 0;
  return waiting.add(async () => {
    for (quietPasses = 0; quietPasses < QUIET_PASSES && performance.now() < deadline; quietPasses++)
      await setImmediate();
  });
}
