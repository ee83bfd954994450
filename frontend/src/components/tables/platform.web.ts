import { layout } from '@batente/ui';
import type { KeyboardEvent } from 'react';
import type { SidewaysStyles } from './columns';

/** A mouse needs less room than a thumb. */
export const ROW_HEIGHT = matchMedia('(any-pointer: coarse)').matches ? layout.target : 36;

/** Rows, then controls within a row. */
const STEPS: Record<string, [number, number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  PageUp: [-15, 0],
  PageDown: [15, 0],
  Home: [-Infinity, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

const controlsIn = (row: Element): HTMLElement[] => [...row.querySelectorAll<HTMLElement>('[tabindex="0"]')];

function controlFor({
  key,
  target,
  currentTarget: table,
}: KeyboardEvent<HTMLElement>): HTMLElement | undefined {
  // Tab would never get past a list that loads more as it scrolls.
  if (key === 'End') {
    const selectionBar = table.closest('[role=main]')?.querySelector(':scope > [role=region]:last-child');
    return selectionBar ? controlsIn(selectionBar)[0] : undefined;
  }
  const [down, right] = STEPS[key] ?? [];
  const rows = [...table.querySelectorAll('[role=row]')].map(controlsIn).filter(({ length }) => length > 0);
  const index = rows.findIndex((controls) => controls.includes(target as HTMLElement));
  const position = rows[index]?.indexOf(target as HTMLElement);
  if (down === undefined || right === undefined || position === undefined) return undefined;
  const controls = rows[Math.min(Math.max(index + down, 0), rows.length - 1)];
  return controls?.[position + right] ?? (down ? controls?.[0] : undefined);
}

/** The arrow and page keys move the focus between controls, Home to the top, and End to the selection's buttons. */
export const arrowKeyProps = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const next = event.altKey ? undefined : controlFor(event);
    if (!next) return;
    event.preventDefault();
    next.focus({ preventScroll: true });
    next.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  },
};

export const stickyFooter = { position: 'sticky', bottom: 0 };

/** Without it the browser paints every row again when one is added. */
export const isolatedRow = { contain: 'content' };

/** Keeps the row that has the focus from under the header and the totals. */
export const focusMargins = { scrollPaddingTop: '64px', scrollPaddingBottom: '64px' };

const PINNED = { position: 'sticky', left: 0, zIndex: 1, backgroundColor: 'inherit', boxShadow: 'inherit' };

/** The list itself scrolls both ways, so that its first column can stay in view. */
export const sidewaysStyles = (minWidth: number): SidewaysStyles => ({
  list: { overflowX: 'auto', scrollPaddingLeft: '40%' },
  rows: { minWidth },
  firstColumn: PINNED,
});
