import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Meter } from './Meter';

export function ScoreBar({
  label,
  score,
  color,
}: {
  label: string;
  score: number;
  color?: string;
}): ReactNode {
  return (
    <View style={{ gap: 4 }}>
      <View style={{ flexDirection: 'row', alignItems: 'flex-end', gap: 8 }}>
        <Text variant="labelLarge" style={{ flex: 1 }}>
          {label}
        </Text>
        <Text variant="titleSmall">{score.toFixed()}</Text>
      </View>
      <Meter value={score} color={color} />
    </View>
  );
}
