import { Icon, type IconName, layout, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

interface ItemProps {
  icon: IconName;
  label: string;
  role: 'link' | 'button';
  active?: boolean;
  expanded?: boolean;
  onPress(): void;
  children?: ReactNode;
}

export function DrawerItem({ icon, label, role, active, expanded, onPress, children }: ItemProps): ReactNode {
  const { colors } = useTheme();
  const color = active ? colors.frame : colors.onFrame;
  return (
    <TouchableRipple
      role={role}
      aria-current={active ? 'page' : undefined}
      aria-expanded={expanded}
      borderless
      onPress={onPress}
      style={[styles.item, active && { backgroundColor: colors.onFrame }]}
    >
      <>
        <Icon name={icon} size={22} color={color} />
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
        {children}
      </>
    </TouchableRipple>
  );
}

interface GroupProps {
  icon: IconName;
  label: string;
  /** It holds the screen in use, and so starts open. */
  active: boolean;
  /** Shown while it is folded. */
  badges: ReactNode;
  children: ReactNode;
}

export function DrawerGroup({ icon, label, active, badges, children }: GroupProps): ReactNode {
  const { colors } = useTheme();
  const [open, setOpen] = useState(active);
  return (
    <>
      <DrawerItem role="button" icon={icon} label={label} expanded={open} onPress={() => setOpen(!open)}>
        {!open && badges}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color={colors.onFrame} />
      </DrawerItem>
      {open && (
        <View role="group" aria-label={label} style={styles.group}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: layout.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.gap,
    borderRadius: 22,
  },
  label: { flex: 1, fontSize: 15 },
  group: { paddingLeft: 20 },
});
