import { wallClock } from '@batente/domain';
import { useNow } from '@batente/ui';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useTexts } from './texts';
import type { Place } from './use-rotating-code';

/** The server's time in the company's zone, whatever the device's own clock says. */
export function WallClock({ place, large }: { place: Place; large: boolean }): ReactNode {
  const { locale } = useTexts();
  const { date, timeWithSeconds } = wallClock(place.timezone, useNow(250) + place.clockOffsetMs);
  const day = useMemo(
    () =>
      new Date(date).toLocaleDateString(locale, {
        timeZone: 'UTC',
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      }),
    [date, locale],
  );
  return (
    <View>
      <Text
        role="timer"
        variant="displayMedium"
        maxFontSizeMultiplier={1}
        style={[styles.line, large && styles.largeTime]}
      >
        {timeWithSeconds}
      </Text>
      <Text variant="bodyLarge" style={[styles.line, large && styles.largeDay]}>
        {day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  largeTime: { fontSize: 84, lineHeight: 100 },
  largeDay: { fontSize: 24, lineHeight: 32 },
});
