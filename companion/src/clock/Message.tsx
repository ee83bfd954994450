import { Icon, type IconName, layout, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useShape } from '../Frame';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

/** An outcome, large enough to be read while walking away. */
export function Message({ tone, icon, title, text, children }: Props): ReactNode {
  const { ink, fill } = useTheme().tones[tone];
  const { large } = useShape();
  const line = { color: ink, textAlign: 'center', maxWidth: '100%' } as const;
  return (
    <View role="alert" style={[styles.message, { backgroundColor: fill }]}>
      <Icon name={icon} size={large ? 72 : 40} color={ink} />
      <Text variant={large ? 'headlineLarge' : 'titleLarge'} style={line}>
        {title}
      </Text>
      <Text variant="bodyLarge" style={[line, large && styles.largeText]}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 4, padding: layout.gap, borderRadius: 24 },
  largeText: { fontSize: 20, lineHeight: 28 },
});
