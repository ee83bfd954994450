import { useWindowDimensions } from 'react-native';
// Importing MD3LightTheme or MD3DarkTheme would bring all of Paper into the bundle.
import { DefaultTheme, type MD3Theme, useTheme as usePaperTheme } from 'react-native-paper';

export const fonts = { regular: 'Nunito_400Regular', semibold: 'Nunito_600SemiBold', bold: 'Nunito_700Bold' };

export const layout = {
  gap: 16,
  radius: 12,
  target: 44,
  columnWidth: 820,
  desktopFrom: 768,
  tablesFrom: 1024,
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

interface Palette {
  frame: string;
  primary: string;
  onPrimary: string;
  page: string;
  card: string;
  text: string;
  outline: string;
  rule: string;
  /** `ink` reads on `fill`, on a card and on the page. */
  tones: Record<Tone, { ink: string; fill: string }>;
}

const light: Palette = {
  frame: '#0077B6',
  primary: '#00689F',
  onPrimary: '#FFFFFF',
  page: '#F5F9FC',
  card: '#FFFFFF',
  text: '#17232B',
  outline: '#71828F',
  rule: '#D5E0E8',
  tones: {
    neutral: { ink: '#4A5A66', fill: '#E7EEF3' },
    info: { ink: '#004B74', fill: '#D6EAFA' },
    success: { ink: '#146C37', fill: '#D7F2DF' },
    warning: { ink: '#7A4F00', fill: '#FDECC8' },
    error: { ink: '#B3261E', fill: '#FBE4E2' },
  },
};

const dark: Palette = {
  frame: '#0B4F78',
  primary: '#8ECDFF',
  onPrimary: '#00344F',
  page: '#10181E',
  card: '#1A252D',
  text: '#E1E8ED',
  outline: '#8798A5',
  rule: '#33424D',
  tones: {
    neutral: { ink: '#B3C1CC', fill: '#28353F' },
    info: { ink: '#C8E6FF', fill: '#12405E' },
    success: { ink: '#86D99F', fill: '#143D23' },
    warning: { ink: '#F5C26B', fill: '#44310B' },
    error: { ink: '#FFB4AB', fill: '#55201C' },
  },
};

type Theme = MD3Theme & Pick<Palette, 'tones'> & { colors: { frame: string; onFrame: string } };

// Each weight of Nunito is a family of its own, so a weight is chosen by family and never by `fontWeight`.
function familyOf(variant: string): string {
  if (variant.startsWith('label')) return fonts.semibold;
  return /^(display|headline|title)/.test(variant) ? fonts.bold : fonts.regular;
}

function createTheme(palette: Palette): Theme {
  const { frame, primary, onPrimary, page, card, text, outline, rule, tones } = palette;
  const typeScale = Object.entries(DefaultTheme.fonts).map(([variant, font]) => [
    variant,
    { ...font, fontFamily: familyOf(variant), fontWeight: 'normal', letterSpacing: 0 },
  ]);
  return {
    ...DefaultTheme,
    dark: palette === dark,
    tones,
    fonts: Object.fromEntries(typeScale),
    colors: {
      ...DefaultTheme.colors,
      frame,
      onFrame: '#FFFFFF',
      primary,
      onPrimary,
      primaryContainer: tones.info.fill,
      onPrimaryContainer: tones.info.ink,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: tones.info.fill,
      onSecondaryContainer: tones.info.ink,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: tones.info.fill,
      onTertiaryContainer: tones.info.ink,
      error: tones.error.ink,
      onError: card,
      errorContainer: tones.error.fill,
      onErrorContainer: tones.error.ink,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: tones.neutral.fill,
      onSurfaceVariant: tones.neutral.ink,
      surfaceDisabled: rule,
      onSurfaceDisabled: outline,
      outline,
      outlineVariant: rule,
      inverseSurface: text,
      inverseOnSurface: page,
      inversePrimary: tones.info.fill,
      backdrop: 'rgba(8, 20, 28, 0.55)',
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const themes = { light: createTheme(light), dark: createTheme(dark) };

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= layout.desktopFrom;
}
