import { wallClock } from '@batente/domain';
import { useNow } from '@batente/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormats } from '../../i18n/formats';

/** Ticks by itself, so that the rest of the screen is not drawn again each second. */
export function LiveClock({ zone, correctionMs }: { zone: string; correctionMs: number }): ReactNode {
  const { longDate } = useFormats();
  const { date, timeWithSeconds } = wallClock(zone, useNow(1000) + correctionMs);
  return (
    <View style={{ alignItems: 'center', justifyContent: 'center', flexGrow: 1, maxHeight: 220 }}>
      <Text
        role="timer"
        variant="displayLarge"
        maxFontSizeMultiplier={1.2}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {timeWithSeconds}
      </Text>
      <Text variant="bodyLarge" style={{ textAlign: 'center' }}>
        {longDate(date)}
      </Text>
    </View>
  );
}
