import { useState } from 'react';
import type { List } from '../../hooks/api';
import { useMessages } from '../../hooks/messages';

export interface Selection {
  /** The keys of the selected rows. */
  keys: ReadonlySet<string>;
  set(keys: Iterable<string>): void;
  toggle(key: string): void;
}

const NONE: ReadonlySet<string> = new Set();

/** It empties when `filters` change, so that an action never reaches rows that have left the list. */
export function useSelection(filters: unknown): Selection {
  const listId = JSON.stringify(filters);
  const [state, setState] = useState({ listId, keys: NONE });
  if (state.listId !== listId) setState({ listId, keys: NONE });

  const { keys } = state;
  const set = (selected: Iterable<string>): void => setState({ listId, keys: new Set(selected) });
  return {
    keys,
    set,
    toggle: (key) => set(keys.has(key) ? [...keys].filter((each) => each !== key) : [...keys, key]),
  };
}

/** Adds every row of the list to the selection, those of pages that have not loaded too. */
export function useSelectAll<Item>({
  list,
  keyOf,
  selection,
}: {
  list: List<Item>;
  keyOf(item: Item): string;
  selection?: Selection;
}): () => void {
  const { showError } = useMessages();
  async function selectAll(): Promise<void> {
    const all = (list.loadMore ? await list.readAll?.() : undefined) ?? list.data ?? [];
    selection?.set([...selection.keys, ...all.map(keyOf)]);
  }
  return () => void selectAll().catch(showError);
}
