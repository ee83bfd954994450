import { layout } from '@batente/ui';

/** A tablet's rows are tapped, so they are as high as any other target. */
export const ROW_HEIGHT = layout.target;

export const arrowKeyProps = {};

export const stickyFooter = {};
