import {
  type CameraHandle,
  FacePrompt,
  type LiveFace,
  type PromptOptions,
  type PromptOutcome,
  useFacePrompt,
} from '@batente/camera';
import { layout } from '@batente/ui';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CameraGate } from '../../components/CameraGate';
import { EmptyState, type EmptyStateProps } from '../../components/layouts/EmptyState';
import { useLanguage } from '../../i18n/formats';
import { useServices } from '../../runtime/contexts';

export type Setback = Omit<EmptyStateProps, 'action'>;

const ROOM_FOR_WORDS = 300;

function RunningPrompt(options: Pick<PromptOptions, 'start' | 'onMisses' | 'onOutcome'>): ReactNode {
  const { camera, faceEngine, watchMotion } = useServices();
  const language = useLanguage();
  const window = useWindowDimensions();
  const handle = useRef<CameraHandle>(null);
  const progress = useFacePrompt({ camera: handle, faceEngine, watchMotion, ...options });
  const roomyWidth = Math.min(window.width - 2 * layout.gap, (window.height - ROOM_FOR_WORDS) * 0.75, 420);
  return (
    <FacePrompt progress={progress} language={language} width={Math.max(180, roomyWidth)}>
      <camera.FacePreview ref={handle} />
    </FacePrompt>
  );
}

interface Props extends Pick<PromptOptions, 'start' | 'onMisses'> {
  /** Answers with what went wrong, or with nothing once it has left the screen. */
  onLiveFace(face: LiveFace): Promise<Setback | undefined>;
}

/** The prompt, and between tries the reason why another is needed. */
export function FaceAttempts({ onLiveFace, ...options }: Props): ReactNode {
  const { t } = useTranslation(['face', 'common']);
  const [setback, setSetback] = useState<Setback>();

  async function conclude(outcome: PromptOutcome): Promise<void> {
    if (typeof outcome === 'object') setSetback(await onLiveFace(outcome));
    else setSetback({ icon: 'face-recognition', title: t(`${outcome}.title`), text: t(`${outcome}.text`) });
  }

  return (
    <CameraGate>
      {setback ? (
        <EmptyState
          {...setback}
          action={{ label: t('common:retry'), onPress: () => setSetback(undefined) }}
        />
      ) : (
        <RunningPrompt {...options} onOutcome={conclude} />
      )}
    </CameraGate>
  );
}
