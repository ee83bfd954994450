import type { IconName } from '@batente/ui';
import { StyleSheet } from 'react-native';

export const NAME_WIDTH = 160;

export interface RotaColumn {
  date: string;
  /** "Mon 07/12", for screen readers. */
  label: string;
  isToday: boolean;
  isWeekend: boolean;
}

export const MARKS = {
  vacation: 'beach',
  whole_day: 'account-minus-outline',
  some_hours: 'timer-sand',
  holiday: 'star-outline',
  warning: 'alert',
} satisfies Record<string, IconName>;

export const grid = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  /** On a phone the name stands above the days. */
  stackedRow: { borderBottomWidth: 1 },
  name: {
    width: NAME_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 4,
  },
  stackedName: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingTop: 6 },
  days: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, paddingHorizontal: 0.5 },
});
