import { layout, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

interface Props {
  title?: string;
  /** A status stripe down the left side. */
  stripe?: Tone;
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, stripe, onPress, style, children }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const look = [styles.card, { backgroundColor: colors.surface }, stripe && styles.clipped, style];
  const content = (
    <>
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].ink }]} />}
      {title ? (
        <Text
          role={onPress ? undefined : 'heading'}
          aria-level={onPress ? undefined : 2}
          variant="titleMedium"
        >
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <TouchableRipple role="button" borderless onPress={() => onPress()} style={look}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    padding: layout.gap,
    borderRadius: layout.radius,
    boxShadow: '0 1px 3px rgba(8, 40, 64, 0.16)',
  },
  clipped: { overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
