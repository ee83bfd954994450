import { type AttendanceEntry, type DayStatus, endedIncomplete, unexcusedLateMin } from '@batente/domain';
import type { IconName, Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { useFormats } from '../../i18n/formats';

const LOOKS: Record<DayStatus, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'success', icon: 'check-circle-outline' },
  late: { tone: 'warning', icon: 'clock-alert-outline' },
  absent: { tone: 'error', icon: 'close-circle-outline' },
  justified: { tone: 'info', icon: 'text-box-check-outline' },
  off: { tone: 'neutral', icon: 'sofa-outline' },
};

/** How a day stands, for a `Row`. */
export function DayChips({
  day,
  holiday,
}: {
  day: Omit<AttendanceEntry, 'times'>;
  holiday?: string | null;
}): ReactNode {
  const { t } = useTranslation('timeline');
  const { duration } = useFormats();
  const { status } = day;
  const lateMin = unexcusedLateMin(day);
  return (
    <>
      {holiday ? (
        <StatusChip tone="neutral" icon="calendar-star">
          {t('holiday', { name: holiday })}
        </StatusChip>
      ) : (
        status && status !== 'late' && <StatusChip {...LOOKS[status]}>{t(`statuses.${status}`)}</StatusChip>
      )}
      {lateMin > 0 && (
        <StatusChip {...LOOKS.late}>{t('statuses.late', { time: duration(lateMin) })}</StatusChip>
      )}
      {endedIncomplete(day) && (
        <StatusChip tone="warning" icon="alert-outline">
          {t('incomplete')}
        </StatusChip>
      )}
      {day.imported && (
        <StatusChip tone="neutral" icon="file-import-outline">
          {t('importedTotals')}
        </StatusChip>
      )}
    </>
  );
}
