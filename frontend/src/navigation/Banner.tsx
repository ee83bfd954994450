import { Button, Icon, type IconName, layout, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

interface Props {
  tone: Tone;
  icon: IconName;
  children: string;
  action?: { label: string; onPress(): void };
}

/** A strip below the header, for something that concerns the whole app. */
export function Banner({ tone, icon, children, action }: Props): ReactNode {
  const { ink, fill } = useTheme().tones[tone];
  return (
    <View role="status" style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="labelMedium" style={[styles.text, { color: ink }]}>
        {children}
      </Text>
      {action && (
        <Button kind="text" tone={tone === 'error' ? tone : undefined} onPress={action.onPress}>
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: layout.gap,
  },
  text: { flexShrink: 1, paddingVertical: 6 },
});
