import { type CellValue, formatDate } from '@batente/domain';
import { Icon, type IconName, layout, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Checkable } from '../forms/Checkable';
import type { Column } from './columns';
import { ROW_HEIGHT } from './platform';

export function textOfCell(value: CellValue | undefined): string {
  return value && typeof value === 'object' ? formatDate(value.date) : String(value ?? '');
}

export function sizeOfColumn<Item>({ width, grow = 0 }: Column<Item>): ViewStyle {
  return { flexBasis: width, flexGrow: grow, minWidth: 0 };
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
  const { tones } = useTheme();
  return (
    <Text
      variant={strong ? 'labelLarge' : 'bodyMedium'}
      numberOfLines={2}
      style={[cellStyles.text, tone && { color: tones[tone].ink }]}
    >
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
        {children ? (
          <Text variant="labelLarge" style={{ color }}>
            {children}
          </Text>
        ) : null}
      </>
    </TouchableRipple>
  );
}

interface CheckCellProps {
  role: 'cell' | 'columnheader';
  label: string;
  checked: boolean;
  onPress(): void;
}

export function CheckCell({ role, ...checkbox }: CheckCellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role={role} style={cellStyles.check}>
      <Checkable role="checkbox" {...checkbox} style={cellStyles.control}>
        <Icon
          name={checkbox.checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={checkbox.checked ? colors.primary : undefined}
        />
      </Checkable>
    </View>
  );
}

export const cellStyles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: ROW_HEIGHT },
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8 },
  right: { justifyContent: 'flex-end' },
  text: { flexShrink: 1, lineHeight: 18, marginVertical: 3, fontVariant: ['tabular-nums'] },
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
  },
});
