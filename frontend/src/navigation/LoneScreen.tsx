import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useNavigationTheme } from './navigation-theme';

type Params = Record<string, string | undefined>;

const Stack = createNativeStackNavigator<{ Batente: Params | undefined }>();

/** Gives a web address to a screen that stands outside the drawer. */
export function LoneScreen({
  path,
  children,
}: {
  path: string;
  children(params: Params): ReactNode;
}): ReactNode {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={{ prefixes: ['batente://'], config: { screens: { Batente: path } } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Batente">{({ route }) => children(route.params ?? {})}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
