import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { themes } from './theme';
import { useReducedMotion } from './use-reduced-motion';

const settings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

interface Props {
  appearance?: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance = 'system', children }: Props): ReactNode {
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const look = themes[appearance === 'system' ? systemAppearance : appearance];
  const scale = useReducedMotion() ? 0 : 1;
  const theme = useMemo(() => ({ ...look, animation: { scale } }), [look, scale]);
  const [fontsLoaded, fontError] = useFonts({ Nunito_400Regular, Nunito_600SemiBold, Nunito_700Bold });
  if (!fontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaperProvider theme={theme} settings={settings}>
        <StatusBar style="light" />
        {/* PaperProvider drops the animation scale of a theme that it is given. */}
        <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
