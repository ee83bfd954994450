import { afterEach, expect, test, vi } from 'vitest';
import { writeOnce } from './double-tap';

afterEach(() => vi.useRealTimers());

test('a repeat shares the answer, unless it comes later or after another write', async () => {
  vi.useFakeTimers();
  const sender = {};
  let writes = 0;
  const tap = (key: string) => writeOnce(sender, key, async () => ++writes);

  expect(await Promise.all([tap('on'), tap('on')])).toEqual([1, 1]);
  vi.advanceTimersByTime(300);
  expect([await tap('on'), await tap('off'), await tap('on')]).toEqual([1, 2, 3]);
  vi.advanceTimersByTime(1000);
  expect(await tap('on')).toBe(4);
});

test('a write that failed can be tried again at once', async () => {
  const sender = {};
  await expect(writeOnce(sender, 'save', () => Promise.reject(new Error('offline')))).rejects.toThrow();
  expect(await writeOnce(sender, 'save', async () => 'saved')).toBe('saved');
});
