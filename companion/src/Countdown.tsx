import { QR_ROTATION_MS } from '@batente/domain';
import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useTexts } from './texts';
import type { CodeState } from './use-rotating-code';

const SECONDS = Array.from({ length: QR_ROTATION_MS / 1000 }, (_, second) => second);

/** One bar for each second until the next code. */
export function Countdown({ state, large }: { state: CodeState; large: boolean }): ReactNode {
  const words = useTexts();
  const { colors } = useTheme();
  const secondsLeft = state.status === 'showing' ? state.secondsLeft : 0;
  return (
    <View role="timer" style={styles.countdown}>
      <View style={styles.bars}>
        {SECONDS.map((second) => (
          <View
            key={second}
            style={[
              styles.bar,
              { backgroundColor: second < secondsLeft ? colors.primary : colors.outlineVariant },
            ]}
          />
        ))}
      </View>
      <Text variant={large ? 'titleMedium' : 'labelLarge'} style={{ color: colors.onSurfaceVariant }}>
        {secondsLeft > 0 ? words.countdown(secondsLeft) : words.fetching}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', gap: 6 },
  bars: { flexDirection: 'row', gap: 4, width: '80%' },
  bar: { flex: 1, height: 8, borderRadius: 4 },
});
