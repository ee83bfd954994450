import type { LiveFace } from '@batente/camera';
import { ApiError, templateFrom } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { Fact } from '../../components/lists/Fact';
import { useEnrollFace, useWarmFaceEngine } from '../../hooks/faces';
import { useMessages } from '../../hooks/messages';
import { usePerson } from '../../hooks/people';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount, usePersonRuntime, useServices } from '../../runtime/contexts';
import { FaceAttempts, type Setback } from './FaceAttempts';

export function FaceEnrollmentScreen({ navigation, route }: ScreenProps<'FaceEnrollment'>): ReactNode {
  const { t } = useTranslation('face');
  const { showToast, describe } = useMessages();
  const { faceEngine } = useServices();
  const { faceGate } = usePersonRuntime();
  const enrollFace = useEnrollFace();
  const [consented, setConsented] = useState(false);
  useWarmFaceEngine(true);

  const self = useAccount().person;
  const employeeId = route.params?.personId;
  const employee = usePerson(employeeId).data;
  const leave = (): void =>
    employeeId ? navigation.popTo('Employee', { id: employeeId }) : navigation.popTo('Clock');

  async function enroll({ faces, mirrored }: LiveFace): Promise<Setback | undefined> {
    const vector = templateFrom(faces);
    if (!vector)
      return {
        icon: 'account-multiple-outline',
        title: t('differentFaces.title'),
        text: t('differentFaces.text'),
      };
    try {
      await enrollFace.mutateAsync({
        params: { id: employeeId ?? self.id },
        body: { vector, consent: true, sharedClockConsent: true, engine: faceEngine.name },
      });
    } catch (error) {
      // Each try takes new photos, so a repeat never equals the try that was saved.
      if (!(error instanceof ApiError && error.code === 'earlier_send_saved'))
        return { icon: 'alert-circle-outline', title: t('enrollmentFailed'), text: describe(error) };
    }
    if ((employeeId ?? self.id) === self.id) faceGate.store.setState({ mirrored });
    showToast(t('enrolled'));
    leave();
  }

  if (consented) {
    return (
      <Page>
        <FaceAttempts start={{ misses: 0, mirrored: null }} onLiveFace={enroll} />
      </Page>
    );
  }
  return (
    <Page heading={employeeId ? employee?.displayName : self.displayName}>
      <Card title={t('consent.title')}>
        <Fact icon="face-recognition">{t('consent.purpose')}</Fact>
        <Fact icon="lock-outline">{t('consent.stored')}</Fact>
        <Fact icon="tablet">{t('consent.sharedClock')}</Fact>
        <Fact icon="scale-balance">{t('consent.rights')}</Fact>
      </Card>
      <Button onPress={() => setConsented(true)}>{t('consent.accept')}</Button>
      <Button kind="text" onPress={leave}>
        {t('consent.decline')}
      </Button>
    </Page>
  );
}
