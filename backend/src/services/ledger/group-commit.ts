import { setImmediate as nextTurn } from 'node:timers/promises';
import { ApiError } from '@batente/domain';
import { databaseErrorIn } from '../../db/connection.ts';

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface GroupCommitOptions<Item, Result> {
  /** Commits the items of one key together, and answers in their order. An `Error` refuses one item alone. */
  commit(key: string, items: Item[]): Promise<(Result | Error)[]>;
  weightOf(item: Item): number;
  maxWeight: number;
  /** Past this many waiting items of one key, more are turned away at once. */
  maxWaiting: number;
}

/** Values that our code or the database could not take, as opposed to a database that is away. */
const causedByData = (error: unknown): boolean =>
  error instanceof RangeError ||
  error instanceof TypeError ||
  /^2[23]/.test(databaseErrorIn(error)?.code ?? '');

const ANSWERS_PER_TURN = 4;

/** Written all at once, the replies would leave the database idle until the last. This lets the next commit go on between them. */
async function answer<Result>(batch: Waiter<unknown, Result>[], results: (Result | Error)[]): Promise<void> {
  for (const [index, result] of results.entries()) {
    if (index > 0 && index % ANSWERS_PER_TURN === 0) await nextTurn();
    if (result instanceof Error) batch[index]?.reject(result);
    else batch[index]?.resolve(result);
  }
}

/**
 * Keeps one commit in flight for each key. Whatever arrives meanwhile forms the next batch,
 * so a lone request never waits and a rush shares its round trips and its flush to disk.
 */
export function createGroupCommit<Item, Result>(
  options: GroupCommitOptions<Item, Result>,
): (key: string, item: Item) => Promise<Result> {
  const queues = new Map<string, Waiter<Item, Result>[]>();

  async function settle(key: string, batch: Waiter<Item, Result>[]): Promise<void> {
    try {
      const results = await options.commit(
        key,
        batch.map((waiter) => waiter.item),
      );
      void answer(batch, results);
    } catch (error) {
      if (batch.length === 1 || !causedByData(error)) return batch.forEach((waiter) => waiter.reject(error));
      // One item's data must not fail the others: halve the batch until that item stands alone.
      const half = Math.ceil(batch.length / 2);
      await settle(key, batch.slice(0, half));
      await settle(key, batch.slice(half));
    }
  }

  async function drain(key: string, queue: Waiter<Item, Result>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      let weight = 0;
      const overflow = queue.findIndex(({ item }) => (weight += options.weightOf(item)) > options.maxWeight);
      await settle(key, queue.splice(0, overflow === -1 ? queue.length : Math.max(overflow, 1)));
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key);
      if (!queue) void drain(key, [{ item, resolve, reject }]);
      else if (queue.length < options.maxWaiting) queue.push({ item, resolve, reject });
      else reject(new ApiError('unreachable'));
    });
}
