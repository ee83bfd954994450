import { FieldNote, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { ControlProps } from './control-props';

/** Dresses a picker like Paper's outlined text input. */
export function Outline({
  label,
  error,
  hint,
  style,
  children,
}: Omit<ControlProps<never>, 'value' | 'onChange'> & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.outline },
        ]}
      >
        {children}
        <View aria-hidden style={styles.label}>
          <View style={[styles.notch, { backgroundColor: colors.surface }]} />
          <Text
            variant="bodySmall"
            numberOfLines={1}
            style={{ color: error ? colors.error : colors.onSurfaceVariant }}
          >
            {label}
          </Text>
        </View>
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginTop: 6, minHeight: 50, justifyContent: 'center', borderWidth: 1, borderRadius: 8 },
  label: {
    position: 'absolute',
    top: -9,
    left: 10,
    paddingHorizontal: 4,
    maxWidth: '90%',
    pointerEvents: 'none',
  },
  // It starts at the border, since the colour above that is a card's or the page's.
  notch: { position: 'absolute', top: 7, right: 0, bottom: 0, left: 0 },
});
