import { Icon, type IconName, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

/** Its words are drawn with a capital, since many are written to stand inside a sentence too. */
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
  const [initial = ''] = children;
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <Icon name={icon} size={15} color={ink} />
      <Text variant="labelMedium" style={{ color: ink, flexShrink: 1 }}>
        <NativeText style={styles.capital}>{initial}</NativeText>
        {children.slice(initial.length)}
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
  capital: { textTransform: 'uppercase' },
});
