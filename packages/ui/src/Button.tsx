import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator, Text, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { layout, useTheme } from './theme';

interface Props {
  children: string;
  onPress(): void;
  kind?: 'filled' | 'outlined' | 'text';
  tone?: 'success' | 'error';
  icon?: IconName;
  large?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share one word. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's own button, its words wrap, which long Portuguese labels and large text need. */
export function Button({
  children,
  onPress,
  kind = 'filled',
  tone,
  icon,
  large,
  busy,
  disabled,
  label,
  style,
}: Props): ReactNode {
  const { colors, tones } = useTheme();
  const accent = disabled ? colors.surfaceDisabled : tone ? tones[tone].ink : colors.primary;
  const ink = disabled ? colors.onSurfaceDisabled : kind === 'filled' ? colors.onPrimary : accent;
  return (
    <TouchableRipple
      role="button"
      aria-label={label ?? children}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      borderless
      style={[
        styles.button,
        kind === 'filled' && { backgroundColor: accent },
        kind === 'outlined' && { borderColor: accent, borderWidth: 1 },
        style,
      ]}
    >
      <View style={[styles.content, kind === 'text' && styles.compact, large && styles.large]}>
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={ink} />
        ) : (
          icon && <Icon name={icon} size={large ? 24 : 20} color={ink} />
        )}
        <Text variant={large ? 'titleLarge' : 'titleSmall'} style={[styles.label, { color: ink }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: layout.radius, justifyContent: 'center', maxWidth: '100%' },
  content: {
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: layout.target, paddingHorizontal: 12 },
  large: { minHeight: 60 },
  label: { flexShrink: 1, textAlign: 'center' },
});
