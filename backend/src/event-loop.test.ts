import { expect, test } from 'vitest';
import { mapYielding } from './event-loop.ts';

test('other work runs between the slow steps of a long list', async () => {
  let otherWorkRan = false;
  setImmediate(() => (otherWorkRan = true));
  const seen = await mapYielding(['a', 'b'], (item, index) => {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
    return [item, index, otherWorkRan];
  });
  expect(seen).toEqual([
    ['a', 0, false],
    ['b', 1, true],
  ]);
});
