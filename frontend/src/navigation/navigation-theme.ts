import { useTheme } from '@batente/ui';
import { DefaultTheme, type Theme } from '@react-navigation/native';

export function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  const { primary, background, surface, onSurface, outlineVariant, error } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary,
      background,
      card: surface,
      text: onSurface,
      border: outlineVariant,
      notification: error,
    },
  };
}
