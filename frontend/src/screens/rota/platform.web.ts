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

const cellsIn = (row: Element): HTMLButtonElement[] => [...row.querySelectorAll('button')];

/** Tab stops once in each row. The arrow, page, Home and End keys move between the days. */
export const gridKeyProps = {
  onKeyDownCapture(event: KeyboardEvent<HTMLElement>): void {
    const [down, right] = STEPS[event.key] ?? [];
    if (down === undefined || right === undefined || event.altKey) return;
    const focused = event.target as HTMLButtonElement;
    const rows = [...event.currentTarget.querySelectorAll('[role=group]')].map(cellsIn);
    const row = rows.find((cells) => cells.includes(focused));
    if (!row) return;
    event.preventDefault();
    const column = rows.flatMap((cells) => cells[row.indexOf(focused)] ?? []);
    // A day outside the person's contract cannot take the focus.
    const line = (down ? column : row).filter(({ disabled }) => !disabled);
    const next = line[Math.min(Math.max(line.indexOf(focused) + down + right, 0), line.length - 1)];
    next?.focus({ preventScroll: true });
    next?.closest('[role=group]')?.scrollIntoView({ block: 'nearest' });
  },
};
