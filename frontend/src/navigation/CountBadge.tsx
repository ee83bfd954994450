import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

export function CountBadge({ useCount }: { useCount(): number | undefined }): ReactNode {
  const { colors } = useTheme();
  const count = useCount();
  if (!count) return null;
  return (
    <Text
      variant="labelSmall"
      maxFontSizeMultiplier={1.2}
      style={[styles.badge, { backgroundColor: colors.error, color: colors.onError }]}
    >
      {count > 99 ? '99+' : count}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    lineHeight: 20,
    paddingHorizontal: 6,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
