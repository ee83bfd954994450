import { layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

export function Fieldset({ legend, children }: { legend: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="group"
      style={[styles.group, { borderColor: colors.outlineVariant, backgroundColor: colors.surface }]}
    >
      <Text role="heading" aria-level={2} variant="titleSmall" style={{ color: colors.primary }}>
        {legend}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12, padding: layout.gap, borderWidth: 1, borderRadius: layout.radius },
});
