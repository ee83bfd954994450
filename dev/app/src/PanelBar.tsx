import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { Text, TouchableRipple } from 'react-native-paper';
import { useScene } from './scene';

export function PanelBar({ onPress }: { onPress(): void }): ReactNode {
  const { colors } = useTheme();
  if (!useScene((scene) => scene.showPanel)) return null;
  return (
    <TouchableRipple
      role="button"
      onPress={onPress}
      style={{ alignItems: 'center', padding: 6, backgroundColor: colors.inverseSurface }}
    >
      <Text variant="labelMedium" style={{ color: colors.inverseOnSurface }}>
        Dev panel
      </Text>
    </TouchableRipple>
  );
}
