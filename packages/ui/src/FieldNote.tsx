import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { useTheme } from './theme';

/** The line below a field: its error or, while there is none, its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  const { colors } = useTheme();
  if (!error && !hint) return null;
  return (
    <Text
      variant="bodySmall"
      role={error ? 'alert' : undefined}
      style={{
        color: error ? colors.error : colors.onSurfaceVariant,
        fontSize: 13,
        paddingHorizontal: 12,
        paddingVertical: 4,
      }}
    >
      {error ?? hint}
    </Text>
  );
}
