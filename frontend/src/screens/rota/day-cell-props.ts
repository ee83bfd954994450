import { fonts } from '@batente/ui';
import type { CSSProperties, ReactNode } from 'react';
import type { TextStyle } from 'react-native';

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

const PLAN_HEIGHT = 30;
const PLAN_STYLE = {
  fontFamily: fonts.semibold,
  fontSize: 11,
  textAlign: 'center',
  paddingTop: 2,
  paddingBottom: 2,
  borderRadius: 6,
  borderWidth: 1,
  borderStyle: 'dashed',
} as const;
const TIGHT_STYLE = { fontSize: 9, letterSpacing: -0.4 };

/** The style of a cell's text, in properties that a phone and a browser share. */
export function planStyleOf({ lines, tight, ink, fill, outline }: DayCellProps): TextStyle & CSSProperties {
  return {
    ...PLAN_STYLE,
    ...(tight && TIGHT_STYLE),
    color: ink,
    backgroundColor: fill,
    borderColor: outline,
    lineHeight: PLAN_HEIGHT / lines.length,
  };
}
