import { Icon, type IconName, layout } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
}

export function IconButton({ icon, label, onPress, color }: Props): ReactNode {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.target,
    height: layout.target,
    borderRadius: layout.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
