import fc from 'fast-check';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createGroupCommit } from './group-commit.ts';

const MAX_WEIGHT = 10;

const badValue = Object.assign(new pg.DatabaseError('bad value', 0, 'error'), { code: '22021' });
const POISONS = { poisonsDatabase: badValue, poisonsCode: new RangeError('Invalid time value') };

const calls = fc
  .array(
    fc.record({
      key: fc.constantFrom('a', 'b'),
      weight: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: MAX_WEIGHT + 2 })),
      kind: fc.constantFrom('good', 'good', 'good', 'refused', ...Object.keys(POISONS)),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((items) => items.map((item, id) => ({ ...item, id })));

test('in any order of events each good call commits once, in turn, and gets its own answer', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), calls, async (scheduler, items) => {
      const [arrived, committed, breaches] = [[], [], []];
      const busy = new Set();
      const submit = createGroupCommit({
        maxWeight: MAX_WEIGHT,
        maxWaiting: Infinity,
        weightOf: (item) => item.weight,
        async commit(key, batch) {
          const weight = batch.reduce((sum, item) => sum + item.weight, 0);
          if (busy.has(key)) breaches.push('two commits of one key at once');
          if (batch.some((item) => item.key !== key)) breaches.push('mixed keys');
          if (batch.length > 1 && weight > MAX_WEIGHT) breaches.push('too heavy');
          busy.add(key);
          await scheduler.schedule(Promise.resolve());
          busy.delete(key);
          const poisoned = batch.find((item) => item.kind in POISONS);
          if (poisoned) throw POISONS[poisoned.kind];
          committed.push(...batch.filter((item) => item.kind === 'good'));
          return batch.map((item) => (item.kind === 'good' ? item.id : new Error('refused')));
        },
      });

      async function call(item) {
        await scheduler.schedule(Promise.resolve());
        arrived.push(item);
        const answer = await submit(item.key, item).catch(() => 'failed');
        if (answer !== 'failed' && !committed.includes(item)) breaches.push('answered before its commit');
        return answer;
      }
      const answers = await scheduler.waitFor(Promise.all(items.map(call)));

      expect(breaches).toEqual([]);
      expect(answers).toEqual(items.map((item) => (item.kind === 'good' ? item.id : 'failed')));
      for (const key of ['a', 'b']) {
        const expected = arrived.filter((item) => item.key === key && item.kind === 'good');
        expect(committed.filter((item) => item.key === key)).toEqual(expected);
      }
    }),
  );
});

function recording(commit: (batch: number[]) => Promise<number[]>, maxWaiting = Infinity) {
  const batches: number[][] = [];
  const submit = createGroupCommit<number, number>({
    maxWeight: MAX_WEIGHT,
    maxWaiting,
    weightOf: () => 1,
    commit: (_key, batch) => commit(batches[batches.push(batch) - 1]),
  });
  const submitAll = (items: number[]) =>
    Promise.all(items.map((item) => submit('a', item).catch((error) => error.code ?? error.message)));
  return { batches, submitAll };
}

test('a lone call does not wait, and those that arrive meanwhile share one commit', async () => {
  const { batches, submitAll } = recording(async (batch) => batch);
  await submitAll([1, 2, 3, 4]);
  expect(batches).toEqual([[1], [2, 3, 4]]);
});

test('a database that is away fails a batch once, and the next call works', async () => {
  const { batches, submitAll } = recording(async (batch) => {
    if (batch.includes(2)) throw new Error('away');
    return batch;
  });
  expect(await submitAll([1, 2, 3])).toEqual([1, 'away', 'away']);
  expect(await submitAll([4])).toEqual([4]);
  expect(batches).toEqual([[1], [2, 3], [4]]);
});

test('calls past the limit are turned away at once', async () => {
  const { submitAll } = recording(async (batch) => batch, 2);
  expect(await submitAll([1, 2, 3, 4])).toEqual([1, 2, 3, 'unreachable']);
});
