import { formatDateRange } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcknowledgements } from '../../hooks/timesheets';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';

/** Tells someone who gets no mail that a timesheet waits for their answer. */
export function TimesheetNotice(): ReactNode {
  const { t } = useTranslation('timesheets');
  const navigation = useScreenNavigation();
  const personId = useAccount().person.id;
  const [waiting] = useAcknowledgements({ personId, state: 'pending', limit: 1 }).data ?? [];
  if (!waiting) return null;
  const { closingId, from, to } = waiting;
  return (
    <Notice
      icon="file-sign"
      action={{
        kind: 'outlined',
        label: t('notice.action'),
        onPress: () => navigation.navigate('Timesheet', { closingId, personId }),
      }}
    >
      {t('notice.text', { period: formatDateRange(from, to) })}
    </Notice>
  );
}
