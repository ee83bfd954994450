import {
  type AttendanceEntry,
  type DayStatus,
  endedIncomplete,
  isOnTime,
  overtimeMinutes,
  unexcusedLateMin,
} from '@batente/domain';
import type { IconName, Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { useFormats } from '../../i18n/formats';
import { useLeaveWords } from '../leaves/leave-words';

const LOOKS: Record<DayStatus, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'success', icon: 'check-circle-outline' },
  late: { tone: 'warning', icon: 'clock-alert-outline' },
  absent: { tone: 'error', icon: 'close-circle-outline' },
  justified: { tone: 'info', icon: 'text-box-check-outline' },
  off: { tone: 'neutral', icon: 'sofa-outline' },
};

interface Chip {
  tone: Tone;
  icon: IconName;
  words: string;
}

interface Props {
  day: Omit<AttendanceEntry, 'times'>;
  holiday?: string | null;
  /** For where the day's hours are already shown beside it. */
  withoutHours?: boolean;
}

/** Says how a day stands, in a few short phrases. */
export function useDayChips(): (props: Props) => Chip[] {
  const { t } = useTranslation(['timeline', 'employment']);
  const { duration } = useFormats();
  const { kindName } = useLeaveWords();

  return ({ day, holiday, withoutHours }) => {
    const { status, hours, leave } = day;
    const chips: Chip[] = [];
    const add = (tone: Tone, icon: IconName, words: string): unknown => chips.push({ tone, icon, words });
    const addTime = (
      tone: Tone,
      icon: IconName,
      name: 'overtime' | 'night' | 'missing' | 'bank',
      minutes: number,
      sign = '',
    ): unknown =>
      minutes > 0 && !withoutHours && add(tone, icon, t(`chips.${name}`, { time: sign + duration(minutes) }));

    const isAway = leave.some(({ fromTime }) => fromTime === null);
    const goesWithoutSaying = {
      ok: !isOnTime(day) || endedIncomplete(day) || Boolean(day.timekeepingStartsOn),
      late: true,
      absent: false,
      justified: leave.length > 0,
      off: isAway || Boolean(holiday ?? day.timekeepingStartsOn) || day.alerts.includes('rest_day_work'),
    };
    if (day.timekeepingStartsOn) add('neutral', 'calendar-start', t('employment:timekeeping.before'));
    if (holiday) add('neutral', 'calendar-star', t('holiday', { name: holiday }));
    for (const { kind, fromTime, toTime } of leave)
      add(
        'info',
        'account-arrow-right-outline',
        fromTime ? `${kindName(kind)} ${fromTime}–${toTime}` : kindName(kind),
      );
    if (status && !goesWithoutSaying[status])
      chips.push({ ...LOOKS[status], words: t(`statuses.${status}`) });
    const lateMin = unexcusedLateMin(day);
    if (lateMin > 0) chips.push({ ...LOOKS.late, words: t('statuses.late', { time: duration(lateMin) }) });
    if (endedIncomplete(day)) add('warning', 'alert-outline', t('incomplete'));

    addTime('error', 'clock-minus-outline', 'missing', status === 'absent' ? 0 : hours.missing);
    addTime('info', 'clock-plus-outline', 'overtime', overtimeMinutes(hours.overtime));
    addTime('info', 'bank-outline', 'bank', hours.bankCredit, '+');
    addTime('info', 'bank-outline', 'bank', hours.bankDebit, '−');
    addTime('neutral', 'weather-night', 'night', hours.nightReduced);
    for (const alert of day.alerts) add('warning', 'alert-outline', t(`alerts.${alert}`));
    if (day.imported) add('neutral', 'file-import-outline', t('importedTotals'));
    return chips;
  };
}

/** How a day stands, for a `Row`. */
export function DayChips(props: Props): ReactNode {
  return useDayChips()(props).map(({ words, ...look }, index) => (
    <StatusChip key={index} {...look}>
      {words}
    </StatusChip>
  ));
}
