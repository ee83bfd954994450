import { useState } from 'react';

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
