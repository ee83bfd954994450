import { Button, Icon, type IconName, layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface AddAction {
  label: string;
  icon?: IconName;
  onPress(): void;
}

/** A list's main button on a desktop. */
export function AddButton({ label, icon = 'plus', onPress }: AddAction): ReactNode {
  return (
    <Button icon={icon} onPress={onPress}>
      {label}
    </Button>
  );
}

/** A list's main button on a phone. */
export function FloatingAddButton({ label, icon = 'plus', onPress }: AddAction): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => onPress()}
      style={[styles.floating, { backgroundColor: colors.primary, bottom: bottom + layout.gap }]}
    >
      <Icon name={icon} size={26} color={colors.onPrimary} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: layout.gap,
    padding: 15,
    borderRadius: 16,
    boxShadow: '0 3px 8px rgba(8, 40, 64, 0.35)',
  },
});
