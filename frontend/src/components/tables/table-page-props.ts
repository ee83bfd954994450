import type { ReactNode } from 'react';
import type { List } from '../../hooks/api';
import type { ListPageProps } from '../lists/ListPage';
import type { TableProps } from './Table';
import type { Sorting } from './TableHeader';

export interface TablePageProps<Item> extends TableProps<Item>, ListPageProps<Item> {
  list: List<Item>;
  /** Stands above the search on a phone too, where `children` come below it. */
  header?: ReactNode;
  search?: { label: string; value: string; onChange(text: string): void };
  filters?: ReactNode;
  /** Buttons for the whole list. */
  actions?: ReactNode;
  /** Buttons for the selected rows, in a bar below the list. */
  selectionActions?: ReactNode;
  /** "12 employees" */
  countText?: (count: number) => string;
  /** For a list that the server sorts. Without it, one that has loaded whole is sorted here. */
  sorting?: Sorting;
  /** The exported file's name, if it is not the label. Null for a list with an export of its own. */
  exportName?: string | null;
}
