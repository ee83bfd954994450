import type { FaceVector } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraGate } from '../../components/CameraGate';
import { EmptyState, type EmptyStateProps } from '../../components/layouts/EmptyState';
import { FacePrompt } from './FacePrompt';
import type { PromptOptions, PromptOutcome } from './use-face-prompt';

export type Setback = Omit<EmptyStateProps, 'action'>;

interface Props extends Pick<PromptOptions, 'photosToEmbed'> {
  /** Answers with what went wrong, or with nothing once it has left the screen. */
  onLiveFace(vectors: FaceVector[]): Promise<Setback | undefined>;
}

/** The prompt, and between tries the reason why another is needed. */
export function FaceAttempts({ photosToEmbed, onLiveFace }: Props): ReactNode {
  const { t } = useTranslation(['face', 'common']);
  const [setback, setSetback] = useState<Setback>();

  async function conclude(outcome: PromptOutcome): Promise<void> {
    if (typeof outcome === 'object') setSetback(await onLiveFace(outcome.vectors));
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
        <FacePrompt photosToEmbed={photosToEmbed} onOutcome={conclude} />
      )}
    </CameraGate>
  );
}
