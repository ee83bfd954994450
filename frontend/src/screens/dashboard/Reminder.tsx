import type { AttendanceEntry } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { CellButton } from '../../components/tables/cells';
import { useRemind } from './use-remind';

interface Props {
  entry: AttendanceEntry;
  canRemind: boolean;
  inTable?: boolean;
}

/** The button that reminds one person, or why there is none. */
export function Reminder({ entry: { personId, personName, contact }, canRemind, inTable }: Props): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'remind' });
  const button = {
    ...useRemind({ personIds: [personId] }),
    label: `${t('single')}: ${personName}`,
    children: t('single'),
  };

  if (contact?.reminder === 'sent')
    return (
      <StatusChip tone="info" icon="email-check-outline">
        {t('done')}
      </StatusChip>
    );
  if (!contact || !canRemind) return null;
  if (contact.reminder === 'no_mail')
    return (
      <StatusChip tone="neutral" icon="email-off-outline">
        {t('noMail')}
      </StatusChip>
    );
  return inTable ? <CellButton {...button} /> : <Button kind="outlined" {...button} />;
}
