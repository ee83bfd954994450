import { type FaceVector, MATCH_THRESHOLD, matchScore, MAX_MISMATCHES } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useFaceReadiness } from '../../hooks/faces';
import { useClockSetup } from '../../hooks/punches';
import { useRecordPunch } from '../../hooks/record-punch';
import type { ScreenProps } from '../../navigation/screen';
import { usePersonRuntime, useServices } from '../../runtime/contexts';
import { FaceCheckGate } from '../clock/FaceCheckGate';
import { usePunchProblems } from '../clock/punch-problems';
import { FaceAttempts, type Setback } from './FaceAttempts';

export function FaceCheckScreen({ navigation }: ScreenProps<'FaceCheck'>): ReactNode {
  const { t } = useTranslation('face');
  const { newId } = useServices();
  const { faceGate, syncNow } = usePersonRuntime();
  // The setup carries the server's count of mismatches, which a new device must know before its first check.
  const setup = useClockSetup();
  const readiness = useFaceReadiness();
  const { locationDenied, record } = useRecordPunch();
  const problems = usePunchProblems();

  async function clockIn(template: FaceVector, vectors: FaceVector[]): Promise<Setback | undefined> {
    // The face before the prompt and the face after it must both be the person's.
    const score = Math.min(...vectors.map((vector) => matchScore(template, vector)));
    const matched = score >= MATCH_THRESHOLD;
    faceGate.count({ id: newId(), matched });
    if (!matched) {
      syncNow();
      const count = MAX_MISMATCHES - faceGate.store.getState().gate.mismatches;
      return {
        icon: 'account-question-outline',
        title: t('mismatch.title'),
        text: t('mismatch.text', { count }),
      };
    }
    const outcome = await record({ method: 'face', matchScore: score });
    if ('problem' in outcome) return problems[outcome.problem];
    navigation.replace('Receipt', { id: outcome.punchId });
  }

  function content(): ReactNode {
    return (
      <FaceCheckGate status={readiness.status} locationDenied={locationDenied}>
        {readiness.status === 'ready' && (
          <FaceAttempts
            photosToEmbed="firstAndLast"
            onLiveFace={(vectors) => clockIn(readiness.template.vector, vectors)}
          />
        )}
      </FaceCheckGate>
    );
  }
  return (
    <Page>
      <QueryView query={setup}>{content}</QueryView>
    </Page>
  );
}
