import { isLastLookBack, type Language, type LivenessProgress, livenessSteps } from '@batente/domain';
import { Icon, type IconName, layout, useTheme } from '@batente/ui';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FaceOval } from './FaceOval';
import { promptTexts } from './texts';
import type { PromptProgress } from './use-face-prompt';

type Message = Exclude<keyof typeof promptTexts.en, 'title'>;

const ICONS: Record<Message, IconName> = {
  starting: 'camera-outline',
  lookAhead: 'face-recognition',
  left: 'arrow-left-bold',
  right: 'arrow-right-bold',
  lookBack: 'face-recognition',
  lookBackAndClose: 'eye-off-outline',
  closeEyes: 'eye-off-outline',
  openEyes: 'eye-outline',
  checking: 'timer-sand',
  noFace: 'face-recognition',
  moreLight: 'lightbulb-outline',
  comeCloser: 'magnify-plus-outline',
  onePerson: 'account-outline',
  holdStill: 'cellphone',
  wrongSide: 'swap-horizontal',
  closeLonger: 'eye-off-outline',
};

const liveOf = (progress: PromptProgress): LivenessProgress | null =>
  typeof progress === 'object' ? progress : null;

function instructionOf(progress: PromptProgress): Message {
  if (typeof progress === 'string') return progress;
  if (isLastLookBack(progress)) return 'lookBackAndClose';
  return progress.step === 'turnHead' ? (progress.side ?? 'lookAhead') : progress.step;
}

/** How many of the round's steps are done, counting part of a turn. */
function stepsDone({ step, turn, turnsDone }: LivenessProgress): number {
  if (step === 'lookAhead') return 0;
  return 1 + 2 * turnsDone + { turnHead: turn, lookBack: 1, closeEyes: 0, openEyes: 1 }[step];
}

interface PartProps {
  progress: PromptProgress;
  language: Language;
}

export function PromptInstruction({ progress, language, large }: PartProps & { large?: boolean }): ReactNode {
  const words = promptTexts[language];
  const { colors } = useTheme();
  const instruction = instructionOf(progress);

  const spoken = words[liveOf(progress)?.hint ?? instruction];
  useEffect(() => {
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <View role="status" aria-live="assertive" style={[styles.instruction, large && { minHeight: 180 }]}>
      <Icon name={ICONS[instruction]} size={large ? 88 : 32} color={colors.primary} />
      <Text variant={large ? 'headlineLarge' : 'titleLarge'} style={styles.words}>
        {words[instruction]}
      </Text>
    </View>
  );
}

/** The oval, the arrow and any hint, to lay over a picture of 3 by 4. */
export function PromptOverlay({ progress, language }: PartProps): ReactNode {
  const { ink, fill } = useTheme().tones.warning;
  const live = liveOf(progress);
  return (
    <>
      <FaceOval
        turn={live?.turn ?? Number(progress === 'checking')}
        arrow={live?.step === 'turnHead' ? live.side : null}
      />
      <View aria-live="polite" style={styles.overlay}>
        {live?.hint && (
          <View style={[styles.hint, { backgroundColor: fill }]}>
            <Icon name={ICONS[live.hint]} size={22} color={ink} />
            <Text variant="titleMedium" style={[styles.words, { color: ink }]}>
              {promptTexts[language][live.hint]}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

export function PromptSteps({ progress, language }: PartProps): ReactNode {
  const { colors } = useTheme();
  const live = liveOf(progress);
  const steps = livenessSteps(live?.misses ?? 0);
  const done = live ? stepsDone(live) : progress === 'checking' ? steps.length : 0;
  return (
    <View
      role="progressbar"
      aria-label={promptTexts[language].title}
      aria-valuemax={steps.length}
      aria-valuenow={Math.floor(done)}
      style={styles.steps}
    >
      {steps.map((_step, index) => (
        <View key={index} style={[styles.step, { backgroundColor: colors.outlineVariant }]}>
          <View
            style={{
              width: `${Math.min(1, Math.max(0, done - index)) * 100}%`,
              backgroundColor: colors.primary,
            }}
          />
        </View>
      ))}
    </View>
  );
}

/** The parts in one column, around the camera's picture. */
export function FacePrompt({
  width,
  children,
  ...part
}: PartProps & { width: number; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.prompt}>
      <PromptInstruction {...part} />
      <View style={[styles.viewfinder, { width, backgroundColor: colors.frame }]}>
        {children}
        <PromptOverlay {...part} />
      </View>
      <View style={{ width }}>
        <PromptSteps {...part} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: 12 },
  // Room for two lines, so that the picture stays put from one instruction to the next.
  instruction: { alignItems: 'center', justifyContent: 'center', gap: 4, minHeight: 92, maxWidth: '100%' },
  words: { flexShrink: 1, textAlign: 'center' },
  viewfinder: { aspectRatio: 3 / 4, borderRadius: 24, overflow: 'hidden' },
  overlay: { position: 'absolute', left: 12, right: 12, bottom: 12 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
    borderRadius: layout.radius,
  },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
