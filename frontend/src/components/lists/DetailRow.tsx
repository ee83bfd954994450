import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant, maxWidth: '50%' }}>
        {label}
      </Text>
      <Text variant="labelLarge" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16 },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
