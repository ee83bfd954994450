import { type CellValue, formatDate } from '@batente/domain';
import { fonts, Icon, type IconName, layout, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Checkable } from '../forms/Checkable';
import type { Column } from './columns';
import { ROW_HEIGHT } from './platform';

export function textOfCell(value: CellValue | undefined): string {
  return value && typeof value === 'object' ? formatDate(value.date) : String(value ?? '');
}

type ColumnSize = Pick<Column<unknown>, 'width' | 'grow'>;

export function sizeOfColumn({ width, grow = 0 }: ColumnSize): ViewStyle {
  return { flexBasis: width, flexGrow: grow, flexShrink: grow, minWidth: 0 };
}

/** A row's check box and first cell, which stay in view together. */
export function FirstColumn({
  column = { width: 0 },
  check,
  style,
  children,
}: {
  column: ColumnSize | undefined;
  check: ReactNode;
  style: object | undefined;
  children: ReactNode;
}): ReactNode {
  const width = column.width + (check ? layout.target : 0);
  return (
    <View style={[cellStyles.row, sizeOfColumn({ width, grow: column.grow }), style]}>
      {check}
      {children}
    </View>
  );
}

export function CellText({
  tone,
  strong,
  children,
}: {
  tone?: Tone;
  strong?: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].ink : colors.onSurface;
  return (
    <Text numberOfLines={2} style={[cellStyles.text, strong && cellStyles.strong, { color }]}>
      {children}
    </Text>
  );
}

interface CellButtonProps {
  icon: IconName;
  /** Says which row it acts on, since every row has the same button. */
  label: string;
  tone?: Tone;
  onPress(): void;
  children?: string;
}

/** A button that is no higher than its row. */
export function CellButton({ icon, label, tone, onPress, children }: CellButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].ink : colors.primary;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => onPress()}
      style={cellStyles.control}
    >
      <>
        <Icon name={icon} color={color} />
        {children ? <Text style={[cellStyles.text, cellStyles.strong, { color }]}>{children}</Text> : null}
      </>
    </TouchableRipple>
  );
}

export function CheckIcon({ checked }: { checked: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={checked ? colors.primary : undefined}
    />
  );
}

interface CheckCellProps {
  role: 'cell' | 'columnheader';
  label: string;
  checked: boolean;
  onPress(): void;
}

export function CheckCell({ role, ...checkbox }: CheckCellProps): ReactNode {
  return (
    <View role={role} style={cellStyles.check}>
      <Checkable role="checkbox" {...checkbox} style={cellStyles.control}>
        <CheckIcon checked={checkbox.checked} />
      </Checkable>
    </View>
  );
}

export const cellStyles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: ROW_HEIGHT },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    outlineOffset: -2,
  },
  right: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  chips: { flexShrink: 1, gap: 4, paddingVertical: 3 },
  text: {
    flexShrink: 1,
    marginVertical: 3,
    fontFamily: fonts.regular,
    fontSize: 14,
    lineHeight: 18,
    fontVariant: ['tabular-nums'],
  },
  strong: { fontFamily: fonts.semibold },
  check: { width: layout.target, justifyContent: 'center' },
  control: {
    minWidth: layout.target,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 8,
    outlineOffset: -2,
  },
});
