import { layout, Logo, useIsDesktop, useTheme } from '@batente/ui';
import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignOut } from '../hooks/account';
import { useAccount } from '../runtime/contexts';
import { CountBadge } from './CountBadge';
import { DrawerGroup, DrawerItem } from './DrawerItem';
import { FocusTrap } from './FocusTrap';
import { useOpenScreens } from './open-screens';

const FOLDING_GROUPS = [
  ['attendance', 'clock-check-outline'],
  ['payroll', 'calculator-variant-outline'],
  ['people', 'account-multiple-outline'],
  ['hiring', 'briefcase-search-outline'],
  ['company', 'domain'],
] as const;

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
  const isHr = useAccount().person.role === 'hr';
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

  const items = screens
    .flatMap(({ drawer, ...screen }) => (drawer ? [{ ...screen, ...drawer }] : []))
    .map((item) => ({ ...item, group: (isHr && item.groupForHr) || item.group }))
    .sort((a, b) => a.order - b.order);
  const activeGroup = items.find(({ name }) => name === activeName)?.group;
  const itemsOf = (group: string): typeof items => items.filter((item) => item.group === group);

  const linksOf = (group: string): ReactNode[] =>
    itemsOf(group).map(({ name, title, icon, useCount }) => (
      <DrawerItem
        key={name}
        role="link"
        icon={icon}
        label={title}
        active={name === activeName}
        onPress={() => open(name)}
      >
        {useCount && <CountBadge useCount={useCount} />}
      </DrawerItem>
    ));

  const management = FOLDING_GROUPS.map(([group, icon]) => {
    // A supervisor has too few items to fold.
    if (!isHr) return linksOf(group);
    const active = group === activeGroup;
    const badges = itemsOf(group).map(
      ({ name, useCount }) => useCount && <CountBadge key={name} useCount={useCount} />,
    );
    return (
      <DrawerGroup
        key={`${group} ${active}`}
        icon={icon}
        label={t(`drawerGroups.${group}`)}
        active={active}
        badges={badges}
      >
        {linksOf(group)}
      </DrawerGroup>
    );
  });

  // A closed drawer is only slid aside, where a keyboard or a screen reader would still reach it.
  if (!isShown) return null;
  const drawer = (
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
      {linksOf('personal')}
      {itemsOf('overview').length > 0 && (
        <Text variant="labelMedium" style={[styles.groupTitle, { color: colors.onFrame }]}>
          {t('management')}
        </Text>
      )}
      {linksOf('overview')}
      {management}
      <View style={styles.spacer} />
      {linksOf('footer')}
      <DrawerItem role="button" icon="logout" label={t('signOut')} onPress={signOut} />
    </ScrollView>
  );
  return isDesktop ? drawer : <FocusTrap>{drawer}</FocusTrap>;
}

const styles = StyleSheet.create({
  drawer: { flexGrow: 1, paddingHorizontal: 12 },
  brand: { height: 64, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  groupTitle: {
    paddingHorizontal: layout.gap,
    paddingTop: layout.gap,
    paddingBottom: 4,
    textTransform: 'uppercase',
    letterSpacing: 1,
  },
  spacer: { flexGrow: 1, minHeight: 8 },
});
