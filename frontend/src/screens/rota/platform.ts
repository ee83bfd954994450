import { layout } from '@batente/ui';

export const MIN_CELL_WIDTH = layout.target;

export const gridKeyProps = {};
