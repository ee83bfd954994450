import { Icon, type IconName, layout, Logo, useIsDesktop, useTheme } from '@batente/ui';
import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignOut } from '../hooks/account';
import { CountBadge } from './CountBadge';
import { useOpenScreens } from './open-screens';

interface ItemProps {
  icon: IconName;
  label: string;
  role: 'link' | 'button';
  active?: boolean;
  onPress(): void;
  children?: ReactNode;
}

function Item({ icon, label, role, active, onPress, children }: ItemProps): ReactNode {
  const { colors } = useTheme();
  const color = active ? colors.frame : colors.onFrame;
  return (
    <TouchableRipple
      role={role}
      aria-current={active ? 'page' : undefined}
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

export function DrawerContent({
  state,
  navigation,
  firstScreen,
}: DrawerContentComponentProps & { firstScreen: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const signOut = useSignOut();
  const screens = useOpenScreens();
  const container = use(NavigationContainerRefContext);
  const isDesktop = useIsDesktop();
  const isShown = useDrawerStatus() === 'open' || isDesktop;

  const bottomScreen = screens.find(({ name }) => name === state.routes[0]?.state?.routes[0]?.name);
  const activeName = bottomScreen?.parent ?? bottomScreen?.name ?? firstScreen;

  function open(name: string): void {
    navigation.closeDrawer();
    const stackKey = container?.getRootState()?.routes[0]?.state?.key;
    container?.dispatch({ ...CommonActions.reset({ index: 0, routes: [{ name }] }), target: stackKey });
  }

  const itemsOf = (group: string): ReactNode[] =>
    screens
      .flatMap(({ drawer, ...screen }) => (drawer?.group === group ? [{ ...screen, ...drawer }] : []))
      .sort((a, b) => a.order - b.order)
      .map(({ name, title, icon, useCount }) => (
        <Item
          key={name}
          role="link"
          icon={icon}
          label={title}
          active={name === activeName}
          onPress={() => open(name)}
        >
          {useCount && <CountBadge useCount={useCount} />}
        </Item>
      ));
  const management = itemsOf('management');

  // A closed drawer is only slid aside, where a keyboard or a screen reader would still reach it.
  if (!isShown) return null;
  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom + 8 }]}
    >
      <View style={styles.brand}>
        <Logo size={30} color={colors.onFrame} />
        <Text variant="titleLarge" style={{ color: colors.onFrame }}>
          Batente
        </Text>
      </View>
      {itemsOf('personal')}
      {management.length > 0 && (
        <Text variant="labelMedium" style={[styles.groupTitle, { color: colors.onFrame }]}>
          {t('management')}
        </Text>
      )}
      {management}
      <View style={styles.spacer} />
      {itemsOf('footer')}
      <Item role="button" icon="logout" label={t('signOut')} onPress={signOut} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  drawer: { flexGrow: 1, paddingHorizontal: 12 },
  brand: { height: 64, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  item: {
    minHeight: layout.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.gap,
    borderRadius: 22,
  },
  label: { flex: 1, fontSize: 15 },
  groupTitle: {
    paddingHorizontal: layout.gap,
    paddingTop: layout.gap,
    paddingBottom: 4,
    textTransform: 'uppercase',
    letterSpacing: 1,
  },
  spacer: { flexGrow: 1, minHeight: 8 },
});
