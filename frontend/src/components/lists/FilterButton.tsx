import { Icon, type IconName, layout, useIsDesktop, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

/** Shows a filter's value, and opens the dialog that changes it. */
export function FilterButton({
  icon,
  name,
  value,
  unset,
  onPress,
}: {
  icon: IconName;
  name: string;
  value: string;
  /** It lets everything through, and shows only its name to save room. */
  unset?: boolean;
  onPress(): void;
}): ReactNode {
  const { ink, fill } = useTheme().tones[unset ? 'neutral' : 'info'];
  const hasRoomForIcon = useIsDesktop();
  return (
    <TouchableRipple
      role="button"
      aria-label={`${name}: ${value}`}
      borderless
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, gap: hasRoomForIcon ? 6 : 0 }]}
    >
      <>
        {hasRoomForIcon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="labelLarge" style={{ color: ink, flexShrink: 1 }}>
          {unset ? name : value}
        </Text>
        <Icon name="menu-down" color={ink} />
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: layout.target,
    paddingVertical: 4,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: 10,
  },
});
