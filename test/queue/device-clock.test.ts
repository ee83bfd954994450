import { loadDeviceClock } from '@batente/client/offline';
import { afterEach, expect, test, vi } from 'vitest';
import { createFakeStorage } from '../fakes/storage.ts';

afterEach(() => void vi.useRealTimers());

test.each([
  ['right', 0, 0],
  ['40 minutes slow', 2_400_000, 2_398_000],
  ['40 minutes fast', -2_400_000, -2_387_000],
])('an answer that took 15 s still tells that a clock is %s', async (_state, offsetMs, learnt) => {
  vi.setSystemTime('2026-12-07T08:00:00-03:00');
  const clock = await loadDeviceClock(createFakeStorage());
  clock.compareWithServer(new Date(Date.now() - 2000 + offsetMs).toISOString(), Date.now() - 15_000);
  expect(clock.store.getState().offsetMs).toBe(learnt);
});
