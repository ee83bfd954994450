import { layout } from '@batente/ui';
import type { ReactNode } from 'react';
import { type DayCellProps, PLAN_HEIGHT, PLAN_STYLE, TIGHT_STYLE } from './day-cell-props';
import './DayCell.css';

/** The browser's own button, since a row of 31 Pressables takes longer to draw than scrolling allows. */
export function DayCell({
  label,
  lines,
  tight,
  ink,
  fill,
  outline,
  ground,
  isTabStop,
  onPress,
  children,
}: DayCellProps): ReactNode {
  const look = {
    color: ink,
    backgroundColor: fill,
    borderColor: outline,
    lineHeight: `${PLAN_HEIGHT / lines.length}px`,
  };
  return (
    <button
      type="button"
      className="rota-day"
      aria-label={label}
      tabIndex={isTabStop ? 0 : -1}
      onClick={onPress}
      style={{ minHeight: layout.target, backgroundColor: ground }}
    >
      <span style={{ ...PLAN_STYLE, ...(tight && TIGHT_STYLE), ...look }}>{lines.join('\n')}</span>
      {children}
    </button>
  );
}
