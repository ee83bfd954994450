import { fonts, useTheme } from '@batente/ui';
import type { CSSProperties } from 'react';

/** For the browser's own select and date inputs, inside an `Outline`. */
export function useBrowserInputStyle(error: string | undefined): CSSProperties {
  const { colors, dark } = useTheme();
  return {
    boxSizing: 'border-box',
    width: '100%',
    height: 48,
    padding: '0 8px 0 12px',
    border: 0,
    borderRadius: 8,
    outlineColor: error ? colors.error : colors.primary,
    background: colors.surface,
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    font: `16px ${fonts.regular}`,
  };
}
