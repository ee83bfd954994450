import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { waitForBurstToEnd } from './bursts.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

/** How many of 50 requests, one in each pass, go on before the last has come. */
async function countEarlyStarts(msBetween: number) {
  let started = 0;
  const requests = [];
  for (let index = 0; index < 50; index++) {
    requests.push(waitForBurstToEnd().then(() => started++));
    vi.advanceTimersByTime(msBetween);
    await setImmediate();
  }
  const early = started;
  await Promise.all(requests);
  return early;
}

test('no request of a burst goes on until all have come', async () => {
  expect(await countEarlyStarts(1)).toBe(0);
});

test('in a stream that never pauses, each goes on after a second', async () => {
  expect(await countEarlyStarts(100)).toBeGreaterThanOrEqual(39);
});
