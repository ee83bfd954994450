import { layout } from '@batente/ui';
import type { KeyboardEvent } from 'react';

/** A mouse needs less room than a thumb. */
export const ROW_HEIGHT = matchMedia('(any-pointer: coarse)').matches ? layout.target : 36;

const ROW_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1, PageUp: -15, PageDown: 15 };

const controlsIn = (row: Element | undefined): HTMLElement[] => [
  ...(row?.querySelectorAll<HTMLElement>('[tabindex="0"]') ?? []),
];

/** The arrow and page keys move the focus to the same control of another row. */
export const arrowKeyProps = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = ROW_STEPS[event.key];
    if (!step) return;
    const focused = event.target as HTMLElement;
    const rows = [...event.currentTarget.querySelectorAll('[role=row]')];
    const index = rows.findIndex((row) => row.contains(focused));
    if (index < 0) return;

    const position = index === 0 ? 0 : controlsIn(rows[index]).indexOf(focused);
    const controls = controlsIn(rows[Math.min(Math.max(index + step, 0), rows.length - 1)]);
    const next = controls[position] ?? controls[0];
    if (!next) return;
    event.preventDefault();
    next.focus();
  },
};

export const stickyFooter = { position: 'sticky', bottom: 0 };
