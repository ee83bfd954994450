import { daysInPeriod, formatDateRange, type Leave, LEAVE_NAMES, type TimeOff } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/formats';

interface LeaveWords {
  /** A kind that the reader may not know is just "On leave". */
  kindName(kind: Leave['kind']): string;
  /** "20 days" or "08:00–10:00" */
  length(period: TimeOff): string;
  /** The dates, and any hours. */
  when(period: TimeOff): string;
}

export function useLeaveWords(): LeaveWords {
  const { t } = useTranslation('leaves');
  const language = useLanguage();
  const hoursOf = ({ fromTime, toTime }: TimeOff): string => (fromTime ? `${fromTime}–${toTime}` : '');
  return {
    kindName: (kind) => (kind ? LEAVE_NAMES[kind][language] : t('away')),
    length: (period) => hoursOf(period) || t('days', { count: daysInPeriod(period) }),
    when: (period) => `${formatDateRange(period.from, period.to)} ${hoursOf(period)}`.trim(),
  };
}
