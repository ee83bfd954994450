import { layout } from '@batente/ui';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { type DayCellProps, PLAN_HEIGHT, PLAN_STYLE, TIGHT_STYLE } from './day-cell-props';
import { grid } from './grid-layout';

export function DayCell({
  label,
  lines,
  tight,
  ink,
  fill,
  outline,
  ground,
  onPress,
  children,
}: DayCellProps): ReactNode {
  const look = {
    color: ink,
    backgroundColor: fill,
    borderColor: outline,
    lineHeight: PLAN_HEIGHT / lines.length,
  };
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
      <Text numberOfLines={2} maxFontSizeMultiplier={1.3} style={[PLAN_STYLE, tight && TIGHT_STYLE, look]}>
        {lines.join('\n')}
      </Text>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: layout.target, justifyContent: 'center' },
});
