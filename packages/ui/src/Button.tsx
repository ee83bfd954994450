import { createContext, type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { layout, useIsDesktop, useTheme } from './theme';
import { useFocusAfterBusy } from './use-focus-after-busy';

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

const FillsLine = createContext(false);

/** A card's buttons. On a phone they fill each line that they wrap onto, so that no ragged stack is left. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <FillsLine value={!useIsDesktop()}>
      <View style={styles.row}>{children}</View>
    </FillsLine>
  );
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
  const fillsLine = use(FillsLine);
  const accent = disabled ? colors.surfaceDisabled : tone ? tones[tone].ink : colors.primary;
  const ink = disabled ? colors.onSurfaceDisabled : kind === 'filled' ? colors.onPrimary : accent;
  return (
    <TouchableRipple
      ref={useFocusAfterBusy(busy)}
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
        fillsLine && styles.filling,
        style,
      ]}
    >
      <View
        style={[
          styles.content,
          kind === 'text' && styles.compact,
          kind === 'outlined' && styles.underOutline,
          large && styles.large,
        ]}
      >
        {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={large ? 24 : 20} color={ink} />}
        <Text variant={large ? 'titleLarge' : 'titleSmall'} style={[styles.label, { color: ink }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  filling: { flexGrow: 1 },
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
  underOutline: { marginVertical: -1 },
  large: { minHeight: 60 },
  label: { flexShrink: 1, textAlign: 'center' },
});
