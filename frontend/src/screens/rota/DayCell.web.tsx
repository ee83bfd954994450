import { layout } from '@batente/ui';
import type { ReactNode } from 'react';
import { type DayCellProps, planStyleOf } from './day-cell-props';
import './DayCell.css';

/** The browser's own button, since a row of 31 Pressables takes longer to draw than scrolling allows. */
export function DayCell(props: DayCellProps): ReactNode {
  const { label, lines, ground, isTabStop, onPress, children } = props;
  const style = planStyleOf(props);
  return (
    <button
      type="button"
      className="rota-day"
      aria-label={label}
      tabIndex={isTabStop ? 0 : -1}
      onClick={onPress}
      style={{ minHeight: layout.target, backgroundColor: ground }}
    >
      <span style={{ ...style, lineHeight: `${style.lineHeight}px` }}>{lines.join('\n')}</span>
      {children}
    </button>
  );
}
