import { fonts } from '@batente/ui';
import type { ReactNode } from 'react';

export interface DayCellProps {
  label: string;
  /** One or two. */
  lines: string[];
  /** The lines are long for the cell, as "17:24" is in a month. */
  tight: boolean;
  ink: string;
  fill: string | undefined;
  /** The dashed line around a changed day. */
  outline: string;
  ground: string | undefined;
  isTabStop: boolean;
  onPress(): void;
  /** Icons that lie over the cell. */
  children: ReactNode;
}

export const PLAN_HEIGHT = 30;
export const PLAN_STYLE = {
  fontFamily: fonts.semibold,
  fontSize: 11,
  textAlign: 'center',
  paddingTop: 2,
  paddingBottom: 2,
  borderRadius: 6,
  borderWidth: 1,
  borderStyle: 'dashed',
} as const;
export const TIGHT_STYLE = { fontSize: 9, letterSpacing: -0.4 };
