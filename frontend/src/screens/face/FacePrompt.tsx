import { LIVENESS_STEPS, type LivenessStep } from '@batente/domain';
import { Icon, type IconName, layout, useTheme } from '@batente/ui';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { StatusChip } from '../../components/StatusChip';
import { useServices } from '../../runtime/contexts';
import type { CameraHandle } from '../../services/services';
import { type PromptOptions, useFacePrompt } from './use-face-prompt';

const STEP_ICONS: Record<LivenessStep, IconName> = {
  lookAhead: 'face-recognition',
  turnHead: 'arrow-left-right',
  lookBack: 'face-recognition',
  closeEyes: 'eye-closed',
  openEyes: 'eye-outline',
};
const FRAME_WITH_OVAL_HOLE = 'M0 0h300v400H0ZM40 195a110 145 0 1 0 220 0a110 145 0 1 0-220 0Z';
const ROOM_FOR_WORDS = 250;

/** The camera with an oval, one instruction at a time and the progress through them. */
export function FacePrompt(options: PromptOptions): ReactNode {
  const { t } = useTranslation('face');
  const { colors, tones } = useTheme();
  const { FacePreview } = useServices().camera;
  const window = useWindowDimensions();
  const camera = useRef<CameraHandle>(null);
  const progress = useFacePrompt(camera, options);

  const live = typeof progress === 'object' ? progress : null;
  const stepsDone = live
    ? LIVENESS_STEPS.indexOf(live.step) + (live.step === 'turnHead' ? live.turn : 0)
    : progress === 'checking'
      ? LIVENESS_STEPS.length
      : 0;
  const width = Math.max(
    180,
    Math.min(window.width - 2 * layout.gap, (window.height - ROOM_FOR_WORDS) * 0.75, 420),
  );
  const oval = { cx: 150, cy: 195, rx: 110, ry: 145, fill: 'none' };

  return (
    <View style={styles.prompt}>
      <View role="status" aria-live="assertive" style={styles.instruction}>
        {live && <Icon name={STEP_ICONS[live.step]} size={28} color={colors.primary} />}
        <Text variant="titleLarge" style={styles.words}>
          {typeof progress === 'object' ? t(`steps.${progress.step}`) : t(progress)}
        </Text>
      </View>
      <View style={[styles.viewfinder, { width, backgroundColor: colors.frame }]}>
        <FacePreview ref={camera} />
        <Svg viewBox="0 0 300 400" width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
          <Path d={FRAME_WITH_OVAL_HOLE} fillRule="evenodd" fill={colors.backdrop} />
          <Ellipse {...oval} stroke={live?.hint ? tones.warning.fill : colors.onFrame} strokeWidth={3} />
        </Svg>
        <View aria-live="polite" style={styles.overlay}>
          {live?.hint && (
            <StatusChip tone="warning" icon="lightbulb-outline">
              {t(`hints.${live.hint}`)}
            </StatusChip>
          )}
          {live?.step === 'turnHead' && !live.hint && (
            <StatusChip
              tone="info"
              icon="arrow-left-right"
            >{`${t('turnProgress')} ${Math.round(live.turn * 10) * 10}%`}</StatusChip>
          )}
        </View>
      </View>
      <View
        role="progressbar"
        aria-label={t('checkTitle')}
        aria-valuemax={LIVENESS_STEPS.length}
        aria-valuenow={Math.floor(stepsDone)}
        style={[styles.steps, { width }]}
      >
        {LIVENESS_STEPS.map((step, index) => (
          <View key={step} style={[styles.step, { backgroundColor: colors.outlineVariant }]}>
            <View
              style={{ flex: Math.max(0, Math.min(1, stepsDone - index)), backgroundColor: colors.primary }}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: 12 },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 56, maxWidth: '100%' },
  words: { flexShrink: 1, textAlign: 'center' },
  viewfinder: { aspectRatio: 3 / 4, borderRadius: 24, overflow: 'hidden' },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 12, alignItems: 'center' },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
