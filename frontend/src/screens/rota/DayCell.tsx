import { layout } from '@batente/ui';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { type DayCellProps, planStyleOf } from './day-cell-props';
import { grid } from './grid-layout';

export function DayCell(props: DayCellProps): ReactNode {
  const { label, lines, ground, onPress, children } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        grid.cell,
        styles.cell,
        { backgroundColor: ground, opacity: pressed ? 0.5 : 1 },
      ]}
    >
      <Text numberOfLines={2} maxFontSizeMultiplier={1.3} style={planStyleOf(props)}>
        {lines.join('\n')}
      </Text>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: layout.target, justifyContent: 'center' },
});
