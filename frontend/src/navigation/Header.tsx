import { useIsDesktop, useTheme } from '@batente/ui';
import { DrawerActions, StackActions } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { HEADER_HEIGHT } from '../components/layouts/Page';
import { useAccount } from '../runtime/contexts';
import { AccountMenu } from './AccountMenu';
import { ConnectionBanner } from './ConnectionBanner';
import { CountBadge } from './CountBadge';
import { NewVersionBanner } from './NewVersionBanner';
import { HOME_SCREENS, useOpenScreens } from './open-screens';

export function Header({ navigation, route, options, back }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const screens = useOpenScreens();
  const home = HOME_SCREENS[useAccount().person.role];

  const parent = screens.find(({ name }) => name === route.name)?.parent;
  const useCount = screens.find(({ drawer }) => drawer?.useCount)?.drawer?.useCount;

  function goBack(): void {
    if (back) navigation.goBack();
    else navigation.dispatch(StackActions.replace(screens.find(({ name }) => name === parent)?.name ?? home));
  }

  return (
    <View role="banner">
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.frame, paddingTop: top, minHeight: HEADER_HEIGHT + top },
        ]}
      >
        {back || parent ? (
          <IconButton icon="arrow-left" label={t('back')} color={colors.onFrame} onPress={goBack} />
        ) : (
          !isDesktop && (
            <View>
              <IconButton
                icon="menu"
                label={t('menu')}
                color={colors.onFrame}
                onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
              />
              <View style={styles.count}>{useCount && <CountBadge useCount={useCount} />}</View>
            </View>
          )
        )}
        <Text role="heading" variant="titleLarge" style={[styles.title, { color: colors.onFrame }]}>
          {options.title}
        </Text>
        <AccountMenu />
      </View>
      <ConnectionBanner />
      <NewVersionBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  title: { flex: 1, paddingHorizontal: 8, paddingVertical: 4, fontSize: 20 },
  count: { position: 'absolute', top: 0, left: 24, pointerEvents: 'none' },
});
