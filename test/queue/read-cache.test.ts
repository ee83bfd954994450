import { QueryClient } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';
import { keepReads, restoreReads } from '../../frontend/src/stores/read-cache.ts';
import { createFakeStorage } from '../fakes/storage.ts';

afterEach(() => void vi.useRealTimers());

test('after a full device has made room for a punch, it still opens Clock with no network', async () => {
  vi.useFakeTimers();
  const disk = createFakeStorage();
  let room = Infinity;
  const storage = {
    ...disk,
    setItem: (key: string, value: string) =>
      value.length > room ? Promise.reject(new Error('The storage is full.')) : disk.setItem(key, value),
  };
  const queries = new QueryClient({ defaultOptions: { queries: { meta: { keepOffline: true } } } });
  const reads = keepReads(storage, queries, 'ana');
  queries.setQueryData(['getAccount'], {});
  queries.setQueryData(['getClockSetup'], {});
  queries.setQueryData(['listDays'], 'x'.repeat(10_000));
  await vi.runAllTimersAsync();

  room = 10_000;
  await reads.makeRoom();
  expect(disk.items.size).toBe(0);
  await vi.runAllTimersAsync();

  const restarted = new QueryClient();
  await restoreReads(storage, restarted, 'ana');
  expect(restarted.getQueriesData({}).flatMap(([key]) => key)).toEqual(['getAccount', 'getClockSetup']);
});
