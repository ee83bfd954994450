import { PromptInstruction } from '@batente/camera';
import { ignoreError } from '@batente/client/offline';
import { Button, layout, Notice, useTheme } from '@batente/ui';
import { clockCorrection } from '@batente/domain';
import { type ReactNode, use, useEffect, useMemo } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { Frame, useShape } from '../Frame';
import type { Services } from '../services';
import { StayAwake } from '../StayAwake';
import { LanguageContext } from '../texts';
import { useNewVersion } from '../use-new-version';
import { WallClock } from '../WallClock';
import { CameraPane } from './CameraPane';
import { Greeting } from './Greeting';
import { NumberForm } from './NumberForm';
import { type ClockSite, pendingCount, type SharedClock } from './shared-clock';
import { useClockTexts } from './texts';
import { useVisit } from './use-visit';
import { VisitPanel } from './VisitPanel';

/** Longer than the gaps in a morning's queue. */
const IDLE_BEFORE_UPGRADE_MS = 60_000;

interface Props {
  services: Services;
  token: string;
  clock: SharedClock;
  site: ClockSite;
  /** These two stand at the foot while the clock waits for someone. */
  notice: ReactNode;
  children: ReactNode;
}

export function ClockScreen({ services, token, clock, site, notice, children }: Props): ReactNode {
  const words = useClockTexts();
  const language = use(LanguageContext);
  const { colors } = useTheme();
  const { width, height, landscape, large } = useShape();
  const controls = useVisit(clock, services);
  const { visit } = controls;
  const isWaiting = visit.stage === 'waiting';
  useNewVersion(services, isWaiting, IDLE_BEFORE_UPGRADE_MS);

  const online = useStore(clock.store, (state) => state.online);
  const waitingPunches = useStore(clock.queue.store, pendingCount);
  const offsetMs = useStore(clock.time.store, (state) => state.offsetMs);
  // The screen shows the time that a punch would get: corrected online, and the device's own offline.
  const place = { ...site, clockOffsetMs: online ? clockCorrection(offsetMs ?? 0) : 0 };

  const { people } = site.roster;
  const hasLetters = useMemo(
    () => people.some(({ employeeNumber }) => /\p{L}/u.test(employeeNumber ?? '')),
    [people],
  );
  const { faceEngine } = services;
  useEffect(() => {
    if (people.some(({ face }) => face)) void faceEngine.warmUp().catch(ignoreError);
  }, [faceEngine, people]);

  const instruction = (
    <>
      {isWaiting && (
        <>
          <WallClock place={place} large={large} />
          <Text
            variant={large ? 'headlineMedium' : 'titleMedium'}
            style={{ color: colors.primary, textAlign: 'center' }}
          >
            {words.showBadge}
          </Text>
        </>
      )}
      {visit.stage === 'face' && (
        <PromptInstruction progress={controls.progress} language={language} large={large} />
      )}
    </>
  );
  const cameraShare = visit.stage === 'face' ? 0.46 : large ? 0.36 : 0.3;
  const cameraWidth = landscape
    ? Math.min(width * 0.42, (height - (large ? 140 : 96)) * 0.75)
    : height * cameraShare * 0.75;

  return (
    <Frame title={site.siteName}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.body,
            landscape && styles.sideBySide,
            landscape && !large && styles.fromTop,
            large && { gap: landscape ? 48 : 24 },
          ]}
        >
          {!landscape && <View style={styles.column}>{instruction}</View>}
          <CameraPane camera={services.camera} controls={controls} width={cameraWidth} />
          <View style={[styles.column, landscape && { flex: 1 }]}>
            {landscape && instruction}
            {visit.stage === 'saved' && <Greeting clock={clock} place={place} visit={visit} />}
            <VisitPanel controls={controls} services={services} token={token} />
            {isWaiting && <NumberForm hasLetters={hasLetters} onTyped={controls.onTyped} />}
            {isWaiting && !online && (
              <Notice tone="warning" icon="cloud-off-outline">
                {waitingPunches > 0 ? `${words.offline} ${words.waiting(waitingPunches)}` : words.offline}
              </Notice>
            )}
            {isWaiting && notice}
            <StayAwake />
            {isWaiting && (
              <View style={styles.foot}>
                <Button kind="text" icon="qrcode" onPress={controls.showCode}>
                  {words.usePhone}
                </Button>
                {children}
              </View>
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: layout.gap },
  sideBySide: { flexDirection: 'row' },
  // On a phone on its side the words may scroll, and a centred camera would be cut off.
  fromTop: { alignItems: 'flex-start' },
  column: { gap: 12, width: '100%', maxWidth: 520 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
