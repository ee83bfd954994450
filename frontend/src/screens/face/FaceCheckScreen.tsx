import type { LiveFace } from '@batente/camera';
import type { FaceVector } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useFaceCheck } from '../../hooks/face-check';
import { useFaceReadiness } from '../../hooks/faces';
import { useClockSetup } from '../../hooks/punches';
import type { ScreenProps } from '../../navigation/screen';
import { FaceCheckGate } from '../clock/FaceCheckGate';
import { usePunchProblems } from '../clock/punch-problems';
import { FaceAttempts, type Setback } from './FaceAttempts';

export function FaceCheckScreen({ navigation }: ScreenProps<'FaceCheck'>): ReactNode {
  const { t } = useTranslation('face');
  // The setup carries the server's counts of mismatches and misses, which a new device must know before its first check.
  const setup = useClockSetup();
  const readiness = useFaceReadiness();
  const { locationDenied, prompt, clockIn } = useFaceCheck();
  const problems = usePunchProblems();

  async function conclude(template: FaceVector, face: LiveFace): Promise<Setback | undefined> {
    const outcome = await clockIn(template, face);
    if ('problem' in outcome) return problems[outcome.problem];
    if ('attemptsLeft' in outcome) {
      const text = t('mismatch.text', { count: outcome.attemptsLeft });
      return { icon: 'account-question-outline', title: t('mismatch.title'), text };
    }
    navigation.replace('Receipt', { id: outcome.punchId });
  }

  return (
    <Page>
      <QueryView query={setup}>
        {() => (
          <FaceCheckGate status={readiness.status} locationDenied={locationDenied}>
            {readiness.status === 'ready' && (
              <FaceAttempts {...prompt} onLiveFace={(face) => conclude(readiness.template.vector, face)} />
            )}
            <Button kind="text" onPress={() => navigation.replace('ScanQr')} style={{ alignSelf: 'center' }}>
              {t('cannotTurn')}
            </Button>
          </FaceCheckGate>
        )}
      </QueryView>
    </Page>
  );
}
