import { Icon, type IconName, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

export function StatusChip({
  tone,
  icon,
  children,
}: {
  tone: Tone;
  icon: IconName;
  children: string;
}): ReactNode {
  const { ink, fill } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <Icon name={icon} size={15} color={ink} />
      <Text variant="labelMedium" style={{ color: ink, flexShrink: 1 }}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: 8,
  },
});
