import { canClockIn, formatDate, isBlocked, type Person } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { StatusChip } from '../../components/StatusChip';

function FaceChip({ person, now }: { person: Person; now: number }): ReactNode {
  const { t } = useTranslation('employees');
  if (isBlocked({ blockedUntil: person.faceBlockedUntil }, now))
    return (
      <StatusChip tone="error" icon="lock-outline">
        {t('face.blocked')}
      </StatusChip>
    );
  if (person.faceEnrolledAt)
    return (
      <StatusChip tone="success" icon="face-recognition">
        {t('face.enrolled')}
      </StatusChip>
    );
  return (
    <StatusChip tone="warning" icon="face-recognition">
      {t('face.missing')}
    </StatusChip>
  );
}

export function EmployeeChips({ person, now }: { person: Person; now: number }): ReactNode {
  const { t } = useTranslation(['employees', 'employment', 'common']);
  return (
    <Row style={{ flexShrink: 1, gap: 4, paddingVertical: 2 }}>
      {person.role === 'hr' && (
        <StatusChip tone="info" icon="shield-account-outline">
          {t('common:roles.hr')}
        </StatusChip>
      )}
      {person.lastDay && (
        <StatusChip tone={person.active ? 'warning' : 'neutral'} icon="account-arrow-right-outline">
          {t(person.active ? 'employment:dismiss.leaves' : 'employment:dismiss.left', {
            date: formatDate(person.lastDay),
          })}
        </StatusChip>
      )}
      {!person.active && !person.lastDay && (
        <StatusChip tone="neutral" icon="account-off-outline">
          {t('deactivated')}
        </StatusChip>
      )}
      {person.active && canClockIn(person) && !person.scheduleId && person.kind !== 'exempt' && (
        <StatusChip tone="warning" icon="calendar-alert">
          {t('noSchedule')}
        </StatusChip>
      )}
      {person.active && canClockIn(person) && <FaceChip person={person} now={now} />}
    </Row>
  );
}
