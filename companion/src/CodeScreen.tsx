import { layout, useTheme } from '@batente/ui';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { CodeTile } from './CodeTile';
import { Countdown } from './Countdown';
import { Frame, useShape } from './Frame';
import type { Services } from './services';
import { StayAwake } from './StayAwake';
import { useTexts } from './texts';
import { useNewVersion } from './use-new-version';
import { useRotatingCode } from './use-rotating-code';
import { WallClock } from './WallClock';

interface Props {
  services: Services;
  token: string;
  /** The device was revoked, or made a shared clock. */
  onOutdated(): void;
  /** Stands below the instruction. */
  children: ReactNode;
}

export function CodeScreen({ services, token, onOutdated, children }: Props): ReactNode {
  const words = useTexts();
  const { colors } = useTheme();
  const { landscape, large } = useShape();
  const { state, place, sharedClock } = useRotatingCode(services, token);

  useNewVersion(services, true);

  const isOutdated = sharedClock || state.status === 'revoked';
  useEffect(() => {
    if (isOutdated) onOutdated();
  }, [isOutdated, onOutdated]);

  return (
    <Frame
      title={place?.siteName ?? 'Batente'}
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
    </Frame>
  );
}

const styles = StyleSheet.create({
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
