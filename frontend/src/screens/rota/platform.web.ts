import { layout } from '@batente/ui';
import type { KeyboardEvent } from 'react';

/** A mouse needs less room than a thumb, which lets a whole month fit on a laptop. */
export const MIN_CELL_WIDTH = matchMedia('(any-pointer: coarse)').matches ? layout.target : 25;

/** Rows, then columns. */
const STEPS: Record<string, [number, number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  PageUp: [-10, 0],
  PageDown: [10, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

const cellsIn = (row: Element): HTMLElement[] => [...row.querySelectorAll<HTMLElement>('button')];
const nearest = <T>(items: T[], index: number): T | undefined =>
  items[Math.min(Math.max(index, 0), items.length - 1)];

/** Tab stops once in each row. The arrow, page, Home and End keys move between the days. */
export const gridKeyProps = {
  onKeyDownCapture(event: KeyboardEvent<HTMLElement>): void {
    const [down, right] = STEPS[event.key] ?? [];
    if (down === undefined || right === undefined || event.altKey) return;
    const focused = event.target as HTMLElement;
    const rows = [...event.currentTarget.querySelectorAll('[role=group]')].map(cellsIn);
    const row = rows.findIndex((cells) => cells.includes(focused));
    const column = rows[row]?.indexOf(focused);
    if (column === undefined) return;
    event.preventDefault();
    const next = nearest(nearest(rows, row + down) ?? [], column + right);
    next?.focus({ preventScroll: true });
    next?.closest('[role=group]')?.scrollIntoView({ block: 'nearest' });
  },
};
