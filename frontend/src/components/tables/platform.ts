import { layout } from '@batente/ui';
import type { SidewaysStyles } from './columns';

/** A tablet's rows are tapped, so they are as high as any other target. */
export const ROW_HEIGHT = layout.target;

export const arrowKeyProps = {};

export const stickyFooter = {};

export const isolatedRow = {};

export const focusMargins = {};

/** A native list scrolls only one way, so the frame around it scrolls the other. */
export const sidewaysStyles = (minWidth: number): SidewaysStyles => ({ frame: { minWidth } });
