import { Icon, Spinner, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import { useTexts } from './texts';
import type { CodeState } from './use-rotating-code';

/** Readers want four blank squares around a code, and ours is 33 squares wide. */
const QUIET_ZONE = 4 / 33;

/** The largest square that fits, with the code or the reason why there is none. */
export function CodeTile({ state }: { state: CodeState }): ReactNode {
  const words = useTexts();
  const { colors, tones } = useTheme();
  const [side, setSide] = useState(0);

  function content(): ReactNode {
    if (state.status === 'showing') {
      // Black on white in dark mode too, since many cameras cannot read an inverted code.
      return (
        <View role="img" aria-label={words.qrCode}>
          <QRCode value={state.code} size={side} quietZone={side * QUIET_ZONE} />
        </View>
      );
    }
    if (state.status !== 'offline') return <Spinner label={words.fetching} large />;
    return (
      <View role="alert" style={styles.offline}>
        <Icon name="cloud-off-outline" size={side / 4} color={tones.warning.ink} />
        <Text variant="headlineSmall" style={styles.centered}>
          {words.offlineTitle}
        </Text>
        <Text variant="bodyLarge" style={styles.centered}>
          {words.offline}
        </Text>
      </View>
    );
  }

  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) => setSide(Math.floor(Math.min(layout.width, layout.height)))}
    >
      {side > 0 && (
        <View style={[styles.tile, { width: side, height: side, backgroundColor: colors.surface }]}>
          {content()}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tile: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: 24,
    overflow: 'hidden',
    boxShadow: '0 4px 16px rgba(8, 40, 64, 0.14)',
  },
  offline: { alignItems: 'center', gap: 8, padding: 24 },
  centered: { textAlign: 'center' },
});
