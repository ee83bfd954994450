import { useIsDesktop, useTheme } from '@batente/ui';
import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
  type NavigatorScreenParams,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '../components/layouts/CrashBoundary';
import { useAccount } from '../runtime/contexts';
import { DrawerContent } from './DrawerContent';
import { Header } from './Header';
import { useNavigationTheme } from './navigation-theme';
import { HOME_SCREENS, useOpenScreens } from './open-screens';
import { takeOpeningAddress } from './opening-address';
import type { ScreenName } from './screen';
import { type ScreenParams, screens } from './screens';
import { useBackToHome, useResumeInterruptedPick } from './use-phone-navigation';

type DrawerParams = { Main: NavigatorScreenParams<ScreenParams> };

const Drawer = createDrawerNavigator<DrawerParams>();
const Stack = createNativeStackNavigator<ScreenParams>();

const paths = Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
const linking: LinkingOptions<DrawerParams> = {
  prefixes: ['batente://'],
  config: { screens: { Main: { screens: paths } } },
};

// All screens share one stack, which a drawer item starts afresh: a screen that was left holds no camera or timer.
function ScreenStack({ firstScreen }: { firstScreen: ScreenName }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      // A slow save may end after its screen was left. It must not then replace the screen that is in use.
      UNSTABLE_router={(stack) => ({
        getStateForAction: (state, action, options) =>
          action.source && state.routes.every(({ key }) => key !== action.source)
            ? state
            : stack.getStateForAction(state, action, options),
      })}
      screenOptions={{ header: (props) => <Header {...props} /> }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      {useOpenScreens().map(({ name, title, component }) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}

// Memoised, or each new read of the account would draw the drawer and the header again.
export const MainNavigator = memo(function MainNavigator({
  firstScreen,
}: {
  firstScreen?: ScreenName;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDesktop = useIsDesktop();
  const home = HOME_SCREENS[useAccount().person.role];
  const [openingState] = useState(() => getStateFromPath(takeOpeningAddress() ?? '', linking.config));
  const container = useNavigationContainerRef<DrawerParams>();
  useBackToHome(container);

  return (
    <NavigationContainer
      ref={container}
      onReady={useResumeInterruptedPick(container)}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={firstScreen ? undefined : openingState}
      documentTitle={{ formatter: (options) => [options?.title, 'Batente'].filter(Boolean).join(' · ') }}
    >
      <Drawer.Navigator
        drawerContent={(props) => <DrawerContent {...props} firstScreen={firstScreen ?? home} />}
        screenOptions={{
          headerShown: false,
          drawerType: isDesktop ? 'permanent' : 'front',
          drawerStyle: { width: 288, backgroundColor: colors.frame, borderRightWidth: 0 },
          overlayColor: colors.backdrop,
          overlayAccessibilityLabel: t('closeMenu'),
        }}
      >
        <Drawer.Screen name="Main">{() => <ScreenStack firstScreen={firstScreen ?? home} />}</Drawer.Screen>
      </Drawer.Navigator>
    </NavigationContainer>
  );
});
