import { formatDate, isBlocked, type Person, wallClock } from '@batente/domain';
import { Button, ButtonRow, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '../../components/forms/Toggle';
import { Card } from '../../components/layouts/Card';
import { Quiet } from '../../components/Quiet';
import { useUnblockFace } from '../../hooks/faces';
import { useMessages } from '../../hooks/messages';
import { useUpdatePerson } from '../../hooks/people';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { EraseFaceButton } from '../face/EraseFaceButton';

export function FaceCard({ person, now }: { person: Person; now: number }): ReactNode {
  const { t } = useTranslation('employees');
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  const { company } = useAccount();
  const updatePerson = useUpdatePerson();
  const unblock = useUnblockFace();
  const params = { id: person.id };
  const { faceEnrolledAt, faceBlockedUntil: blockedUntil } = person;

  function dateAndTime(moment: string): { date: string; time: string } {
    const { date, time } = wallClock(company.timezone, moment);
    return { date: formatDate(date), time };
  }
  return (
    <Card title={t('face.title')}>
      {blockedUntil && isBlocked({ blockedUntil }, now) && (
        <Notice
          tone="error"
          action={{
            label: t('face.unblock'),
            busy: unblock.isPending,
            onPress: () => unblock.mutate({ params }, { onSuccess: () => showToast(t('face.unblocked')) }),
          }}
        >
          {t('face.blockedText', dateAndTime(blockedUntil))}
        </Notice>
      )}
      <Quiet>
        {faceEnrolledAt ? t('face.enrolledOn', dateAndTime(faceEnrolledAt)) : t('face.missingText')}
      </Quiet>
      <Toggle
        label={t('face.allowSelf')}
        hint={t('face.allowSelfHint')}
        value={person.selfEnrollmentAllowed}
        onChange={(selfEnrollmentAllowed) => updatePerson.mutate({ params, body: { selfEnrollmentAllowed } })}
      />
      <ButtonRow>
        <Button
          kind={faceEnrolledAt ? 'outlined' : 'filled'}
          icon="face-recognition"
          onPress={() => navigation.navigate('FaceEnrollment', { personId: person.id })}
        >
          {t(faceEnrolledAt ? 'face.enrollAgain' : 'face.enroll')}
        </Button>
        {faceEnrolledAt && <EraseFaceButton personId={person.id} />}
      </ButtonRow>
    </Card>
  );
}
