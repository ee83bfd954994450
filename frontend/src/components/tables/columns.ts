import type { CellValue } from '@batente/domain';
import type { ReactNode } from 'react';

export interface Column<Item> {
  key: string;
  title: string;
  /** Its least width. */
  width: number;
  /** Its share of the room that is left over. */
  grow?: number;
  /** For figures. */
  alignRight?: boolean;
  /** Left out, last first, when the window has no room for it. It is still exported. */
  optional?: boolean;
  /** Where leaving columns out is not enough, the last ones that have this title for it share one column. */
  foldsInto?: string;
  /** Those that share this column. Only `columnsThatFit` sets it. */
  folded?: Column<Item>[];
  /** What is sorted and exported, and what is shown unless there is a `render`. A column of buttons has none. */
  value?(item: Item): CellValue;
  render?(item: Item): ReactNode;
  /** Stands below the last row. */
  total?: string;
}

export interface SortOrder {
  key: string;
  descending: boolean;
}

/** What each part of a table needs in order to scroll sideways, which differs by platform. */
export type SidewaysStyles = Partial<Record<'frame' | 'list' | 'rows' | 'firstColumn', object>>;

export function widthOf<Item>(columns: Column<Item>[]): number {
  return columns.reduce((sum, { width }) => sum + width, 0);
}

/** The shared column is as wide as two, so it takes at least three. */
function foldToFit<Item>(columns: Column<Item>[], room: number, count = 3): Column<Item>[] {
  const foldable = columns.filter(({ foldsInto }) => foldsInto);
  const first = foldable.at(-count);
  if (!first?.foldsInto) return columns;
  const folded = foldable.slice(-count);
  const shared = { key: 'folded', title: first.foldsInto, width: 2 * first.width, grow: 6, folded };
  const fewer = columns.flatMap((column) =>
    column === first ? shared : folded.includes(column) ? [] : column,
  );
  return widthOf(fewer) <= room || count === foldable.length ? fewer : foldToFit(columns, room, count + 1);
}

export function columnsThatFit<Item>(columns: Column<Item>[], room: number): Column<Item>[] {
  if (widthOf(columns) <= room) return columns;
  const lastOptional = columns.findLast(({ optional }) => optional);
  if (!lastOptional) return foldToFit(columns, room);
  return columnsThatFit(
    columns.filter((column) => column !== lastOptional),
    room,
  );
}

// "Loja 2" comes before "Loja 10", "9:30" before "10:00", and "Álvaro" among the other As.
const collator = new Intl.Collator('pt-BR', { numeric: true, sensitivity: 'base' });

function compare(a: NonNullable<CellValue>, b: NonNullable<CellValue>): number {
  if (typeof a === 'number' && typeof b === 'number') return a - b;
  const textOf = (value: typeof a): string => (typeof value === 'object' ? value.date : String(value));
  return collator.compare(textOf(a), textOf(b));
}

/** Empty cells come last in both directions. */
export function sortItems<Item>(
  items: Item[],
  columns: Column<Item>[],
  order: SortOrder | undefined,
): Item[] {
  const column = columns.find(({ key }) => key === order?.key);
  if (!order || !column) return items;
  return items
    .map((item) => ({ item, value: column.value?.(item) ?? null }))
    .sort(({ value: a }, { value: b }) => {
      if (a === null || b === null) return Number(a === null) - Number(b === null);
      return order.descending ? compare(b, a) : compare(a, b);
    })
    .map(({ item }) => item);
}
