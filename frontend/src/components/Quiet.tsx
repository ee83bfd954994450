import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

/** Secondary text. */
export function Quiet({ centered, children }: { centered?: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      variant="bodyMedium"
      style={{
        color: colors.onSurfaceVariant,
        flexShrink: 1,
        minWidth: 0,
        textAlign: centered ? 'center' : undefined,
      }}
    >
      {children}
    </Text>
  );
}
