import { randomUUID } from 'node:crypto';
import { ApiError, MINUTE_MS, type Page, type PageQuery } from '@batente/domain';
import { Lru } from 'toad-cache';

const MAX_LISTS = 10;

const openLists = new Lru<unknown[]>(MAX_LISTS, 10 * MINUTE_MS);

/**
 * Pages through a list that takes everyone's days to work out. The first page works it out afresh and keeps it for the
 * later ones; a process that lacks it works it out again. `key` must name the caller and all that shapes the list.
 */
export async function pageOfComputedList<Item>(
  key: unknown[],
  { cursor = `0:${randomUUID()}`, limit }: PageQuery,
  compute: () => Promise<Item[]>,
): Promise<Page<Item>> {
  const [, position, listId] = /^(\d+):(.+)$/.exec(cursor) ?? [];
  if (!position) throw new ApiError('invalid_request', { cursor: 'invalid' });
  const name = JSON.stringify([listId, ...key]);
  const list = (openLists.get(name) as Item[] | undefined) ?? (await compute());
  const end = Number(position) + limit;
  if (end < list.length) openLists.set(name, list);
  return {
    items: list.slice(Number(position), end),
    nextCursor: end < list.length ? `${end}:${listId}` : null,
    total: list.length,
  };
}
