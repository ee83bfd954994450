import { setImmediate } from 'node:timers/promises';

/** A punch takes several turns of the event loop, and at each it waits for whatever else is running. */
const MAX_TURN_MS = 4;
const BATCH_SIZE = 500;

let turnBegan = 0;

/** Await it at each step of a long loop. Every few milliseconds it lets other requests run. */
export async function yieldToRequests(): Promise<void> {
  if (performance.now() - turnBegan < MAX_TURN_MS) return;
  await setImmediate();
  turnBegan = performance.now();
}

/** `Array.map` for a list that may be as long as a company's staff. */
export async function mapYielding<Item, Result>(
  items: Item[],
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length > 0) await yieldToRequests();
    results.push(convert(item, results.length));
  }
  return results;
}

/** Cuts a long list up for queries: a statement's parameters and rows are converted in one go, while punches wait. */
export function batchesOf<Item>(items: Item[], size = BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
