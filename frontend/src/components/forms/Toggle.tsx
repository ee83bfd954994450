import { layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Quiet } from '../Quiet';
import { Checkable } from './Checkable';
import type { ControlProps } from './control-props';

/** A switch whose whole row can be tapped. */
export function Toggle({ label, hint, value, onChange, style }: ControlProps<boolean>): ReactNode {
  const { colors } = useTheme();
  const track = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <Checkable
      role="switch"
      label={label}
      checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.words}>
        <Text variant="bodyLarge">{label}</Text>
        {hint ? <Quiet>{hint}</Quiet> : null}
      </View>
      <View style={[styles.track, track, value && styles.on]}>
        <View style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }]} />
      </View>
    </Checkable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.gap,
    minHeight: layout.target,
    borderRadius: 4,
  },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderWidth: 2, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, borderRadius: 9 },
});
