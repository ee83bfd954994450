import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createWorkLimit } from './work-limit.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Each piece of work takes a second. Gives the callers in the order of starting, and each outcome. */
async function run(limits: Parameters<typeof createWorkLimit>[0], callers: string) {
  const limit = createWorkLimit(limits);
  let started = '';
  const outcomes = [...callers].map((caller) =>
    limit(caller, () => {
      started += caller;
      return new Promise((resolve) => setTimeout(resolve, 1000, 'done'));
    }).catch(({ code }) => code),
  );
  await vi.runAllTimersAsync();
  return { started, outcomes: await Promise.all(outcomes) };
}

test("one caller's backlog does not stand in front of another caller", async () => {
  const { started } = await run({ total: 1, perCaller: 1, maxWaitMs: 9000 }, 'aaaaab');
  expect(started).toBe('abaaaa');
});

test('work that waited too long is refused and never starts', async () => {
  expect(await run({ total: 2, perCaller: 2, maxWaitMs: 1500 }, 'abcde')).toEqual({
    started: 'abcd',
    outcomes: ['done', 'done', 'done', 'done', 'server_busy'],
  });
});

test('work that fails frees its place', async () => {
  const limit = createWorkLimit({ total: 1, perCaller: 1, maxWaitMs: 1000 });
  await expect(limit('a', () => Promise.reject(new Error('damaged')))).rejects.toThrow('damaged');
  expect(await limit('a', async () => 'done')).toBe('done');
});
