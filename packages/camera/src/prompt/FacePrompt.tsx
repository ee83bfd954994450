import { type Language, type LivenessProgress, livenessSteps } from '@batente/domain';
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
  closeEyes: 'eye-closed',
  openEyes: 'eye-outline',
  checking: 'timer-sand',
  noFace: 'face-recognition',
  moreLight: 'lightbulb-outline',
  comeCloser: 'magnify-plus-outline',
  onePerson: 'account-outline',
  holdStill: 'cellphone',
  wrongSide: 'swap-horizontal',
  closeLonger: 'eye-closed',
};

function instructionOf(progress: PromptProgress): Message {
  if (typeof progress === 'string') return progress;
  return progress.step === 'turnHead' ? (progress.side ?? 'lookAhead') : progress.step;
}

/** How many of the round's steps are done, counting part of a turn. */
function stepsDone({ step, turn, turnsDone }: LivenessProgress): number {
  if (step === 'lookAhead') return 0;
  return 1 + 2 * turnsDone + { turnHead: turn, lookBack: 1, closeEyes: 0, openEyes: 1 }[step];
}

interface Props {
  progress: PromptProgress;
  language: Language;
  /** Of the picture. */
  width: number;
  /** The camera's picture. */
  children: ReactNode;
}

/** The camera with an oval, one instruction at a time and the progress through them. */
export function FacePrompt({ progress, language, width, children }: Props): ReactNode {
  const words = promptTexts[language];
  const { colors, tones } = useTheme();
  const live = typeof progress === 'object' ? progress : null;
  const instruction = instructionOf(progress);

  const spoken = words[live?.hint ?? instruction];
  useEffect(() => {
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  const steps = livenessSteps(live?.misses ?? 0);
  const done = live ? stepsDone(live) : progress === 'checking' ? steps.length : 0;
  return (
    <View style={styles.prompt}>
      <View role="status" aria-live="assertive" style={styles.instruction}>
        <Icon name={ICONS[instruction]} size={32} color={colors.primary} />
        <Text variant="titleLarge" style={styles.words}>
          {words[instruction]}
        </Text>
      </View>
      <View style={[styles.viewfinder, { width, backgroundColor: colors.frame }]}>
        {children}
        <FaceOval turn={live?.turn ?? Math.sign(done)} arrow={live?.step === 'turnHead' ? live.side : null} />
        <View aria-live="polite" style={styles.overlay}>
          {live?.hint && (
            <View style={[styles.hint, { backgroundColor: tones.warning.fill }]}>
              <Icon name={ICONS[live.hint]} size={22} color={tones.warning.ink} />
              <Text variant="titleMedium" style={[styles.words, { color: tones.warning.ink }]}>
                {words[live.hint]}
              </Text>
            </View>
          )}
        </View>
      </View>
      <View
        role="progressbar"
        aria-label={words.title}
        aria-valuemax={steps.length}
        aria-valuenow={Math.floor(done)}
        style={[styles.steps, { width }]}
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
