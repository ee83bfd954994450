import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons only accompany words, so screen readers skip them. The box holds its place while the font loads. */
export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? colors.onSurfaceVariant} />
    </View>
  );
}
