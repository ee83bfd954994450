import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A bar from 0 to 100. Its value is always written beside it, so screen readers skip it. */
export function Meter({
  value,
  color,
  height = 8,
}: {
  value: number;
  color?: string;
  height?: number;
}): ReactNode {
  const { colors } = useTheme();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colors.outlineVariant }]}>
      <View style={[shape, { width: `${value}%`, backgroundColor: color ?? colors.primary }]} />
    </View>
  );
}
