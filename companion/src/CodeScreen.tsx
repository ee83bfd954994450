import type { ErrorCode } from '@batente/domain';
import { layout, Logo, useTheme } from '@batente/ui';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeTile } from './CodeTile';
import { Countdown } from './Countdown';
import type { Services } from './services';
import { StayAwake } from './StayAwake';
import { useTexts } from './texts';
import { useRotatingCode } from './use-rotating-code';
import { WallClock } from './WallClock';

interface Props {
  services: Services;
  token: string;
  onRevoked(reason: ErrorCode): void;
  /** Stands below the instruction. */
  children: ReactNode;
}

const TABLET_FROM = 600;

export function CodeScreen({ services, token, onRevoked, children }: Props): ReactNode {
  const words = useTexts();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { state, place } = useRotatingCode(services, token);

  const leave = useEffectEvent(onRevoked);
  const revokedFor = state.status === 'revoked' ? state.reason : null;
  useEffect(() => {
    if (revokedFor) leave(revokedFor);
  }, [revokedFor]);

  const landscape = width > height;
  const large = Math.min(width, height) >= TABLET_FROM;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <SafeAreaView
        role="banner"
        edges={['top', 'left', 'right']}
        style={[styles.header, { backgroundColor: colors.frame }]}
      >
        <View>
          <Logo size={large ? 44 : 28} color={colors.onFrame} />
        </View>
        <Text
          role="heading"
          variant={large ? 'displaySmall' : 'titleLarge'}
          numberOfLines={2}
          style={{ color: colors.onFrame, flexShrink: 1 }}
        >
          {place?.siteName ?? 'Batente'}
        </Text>
      </SafeAreaView>
      <SafeAreaView
        role="main"
        edges={['bottom', 'left', 'right']}
        style={[styles.body, landscape && styles.sideBySide, large && styles.roomy]}
      >
        <CodeTile state={state} />
        <ScrollView
          style={landscape ? styles.beside : styles.below}
          contentContainerStyle={[styles.words, large && { gap: layout.gap }]}
        >
          <Countdown state={state} large={large} />
          {place && <WallClock place={place} large={large} />}
          <Text
            variant={large ? 'titleLarge' : 'titleSmall'}
            style={{ color: colors.primary, textAlign: 'center' }}
          >
            {state.status === 'offline' ? words.meanwhile : words.howTo}
          </Text>
          <StayAwake />
          {children}
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12, padding: 14 },
  body: { flex: 1, gap: layout.gap, padding: layout.gap },
  roomy: { gap: 24, padding: 32 },
  sideBySide: { flexDirection: 'row' },
  beside: { flexGrow: 0, width: '42%' },
  below: { flexGrow: 0, maxHeight: '55%' },
  words: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
  },
});
