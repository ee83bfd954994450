import { expect, onTestFinished, test, vi } from 'vitest';
import { logFailure } from './logging.ts';

test('reasons that come in turn are each logged once in ten seconds, and the repeats are counted', () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const lines = [];
  const log = { error: ({ stack, repeats }) => lines.push([stack, repeats]) };

  for (let turn = 0; turn < 50; turn++)
    logFailure(log, 'A sync failed', turn % 2 ? 'write EPIPE' : 'read ECONNRESET');
  vi.advanceTimersByTime(10_000);
  logFailure(log, 'A sync failed', 'write EPIPE');

  expect(lines).toEqual([
    ['read ECONNRESET', 0],
    ['write EPIPE', 0],
    ['write EPIPE', 48],
  ]);
});
