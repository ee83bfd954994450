import type { Opening } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';

const LOOKS = {
  open: { icon: 'door-open', tone: 'info' },
  filled: { icon: 'check-circle-outline', tone: 'success' },
  closed: { icon: 'door-closed', tone: 'neutral' },
} as const;

export function statusOf({ closed, counts, places }: Opening): keyof typeof LOOKS {
  if (closed) return 'closed';
  return counts.hired >= places ? 'filled' : 'open';
}

export function OpeningChip({ opening }: { opening: Opening }): ReactNode {
  const { t } = useTranslation('hiring');
  const status = statusOf(opening);
  return <StatusChip {...LOOKS[status]}>{t(`statuses.${status}`)}</StatusChip>;
}
