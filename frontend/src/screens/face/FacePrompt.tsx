import { type FaceHint, LIVENESS_STEPS, type LivenessStep } from '@batente/domain';
import { Icon, type IconName, layout, useTheme } from '@batente/ui';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { StatusChip } from '../../components/StatusChip';
import { useServices } from '../../runtime/contexts';
import type { CameraHandle } from '../../services/services';
import { FaceOval } from './FaceOval';
import { type PromptOptions, useFacePrompt } from './use-face-prompt';

const ICONS: Record<LivenessStep | FaceHint | 'starting' | 'checking', IconName> = {
  starting: 'camera-outline',
  lookAhead: 'face-recognition',
  turnHead: 'arrow-left-right',
  lookBack: 'face-recognition',
  closeEyes: 'eye-closed',
  openEyes: 'eye-outline',
  checking: 'timer-sand',
  noFace: 'face-recognition',
  moreLight: 'lightbulb-outline',
  comeCloser: 'magnify-plus-outline',
  onePerson: 'account-outline',
  holdStill: 'cellphone',
};
const ROOM_FOR_WORDS = 260;

/** The camera with an oval, one instruction at a time and the progress through them. */
export function FacePrompt(options: PromptOptions): ReactNode {
  const { t } = useTranslation('face');
  const { colors, tones } = useTheme();
  const { FacePreview } = useServices().camera;
  const window = useWindowDimensions();
  const camera = useRef<CameraHandle>(null);
  const progress = useFacePrompt(camera, options);

  const live = typeof progress === 'object' ? progress : null;
  const instruction = typeof progress === 'object' ? t(`steps.${progress.step}`) : t(progress);
  const hint = live?.hint && t(`hints.${live.hint}`);
  const spoken = hint ?? instruction;
  useEffect(() => {
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  function shareDone(step: LivenessStep): number {
    if (!live) return Number(progress === 'checking');
    if (step === 'turnHead' && live.step === step) return live.turn;
    return Number(LIVENESS_STEPS.indexOf(step) < LIVENESS_STEPS.indexOf(live.step));
  }
  const width = Math.max(
    180,
    Math.min(window.width - 2 * layout.gap, (window.height - ROOM_FOR_WORDS) * 0.75, 420),
  );

  return (
    <View style={styles.prompt}>
      <View role="status" aria-live="assertive" style={styles.instruction}>
        <Icon
          name={ICONS[typeof progress === 'object' ? progress.step : progress]}
          size={32}
          color={colors.primary}
        />
        <Text variant="titleLarge" style={styles.words}>
          {instruction}
        </Text>
      </View>
      <View style={[styles.viewfinder, { width, backgroundColor: colors.frame }]}>
        <FacePreview ref={camera} />
        <FaceOval turn={shareDone('turnHead')} />
        <View style={styles.overlay}>
          <View aria-live="polite">
            {live?.hint && (
              <View style={[styles.hint, { backgroundColor: tones.warning.fill }]}>
                <Icon name={ICONS[live.hint]} size={22} color={tones.warning.ink} />
                <Text variant="titleMedium" style={[styles.words, { color: tones.warning.ink }]}>
                  {hint}
                </Text>
              </View>
            )}
          </View>
          {live?.step === 'turnHead' && !hint && (
            <View style={styles.centred}>
              <StatusChip
                tone="info"
                icon="arrow-left-right"
              >{`${t('turnProgress')} ${Math.round(live.turn * 100)}%`}</StatusChip>
            </View>
          )}
        </View>
      </View>
      <View
        role="progressbar"
        aria-label={t('checkTitle')}
        aria-valuemax={LIVENESS_STEPS.length}
        aria-valuenow={LIVENESS_STEPS.filter((step) => shareDone(step) === 1).length}
        style={[styles.steps, { width }]}
      >
        {LIVENESS_STEPS.map((step) => (
          <View key={step} style={[styles.step, { backgroundColor: colors.outlineVariant }]}>
            <View style={{ width: `${shareDone(step) * 100}%`, backgroundColor: colors.primary }} />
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
  centred: { alignItems: 'center' },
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
