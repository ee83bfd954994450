import { type ClockDay, LEAVE_NAMES, MINUTE_MS, minuteOf, wallClock } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../hooks/api';
import { useClockSetup } from '../../hooks/punches';
import { useServerNow, useToday } from '../../hooks/time';
import { useFormats, useLanguage } from '../../i18n/formats';

/** The person's own days from today on, and last night's while it lasts. They are kept for clocking in offline. */
export function useComingDays(): Loadable<ClockDay[]> {
  const today = useToday();
  const now = minuteOf(useServerNow());
  const { data, error, isFetching, refetch } = useClockSetup();
  const days = data?.days.filter(({ date, shift }) => date >= today || (shift && shift.end > now));
  return { data: days, error, isFetching, refetch };
}

/** "08:00–17:00", "Day off", or the name of the leave or holiday. */
export function usePlanText(): (day: ClockDay) => string {
  const { t } = useTranslation('rota');
  const { duration } = useFormats();
  const language = useLanguage();
  return ({ shift, zone, flexible, leave, holiday }) => {
    const timeOf = (minute: number): string => wallClock(zone, minute * MINUTE_MS).time;
    if (leave) return LEAVE_NAMES[leave][language];
    if (!shift) return holiday ? t('holiday', { name: holiday }) : t('dayOff');
    if (flexible) return t('mine.flexible', { time: duration(shift.end - shift.start - shift.breakMin) });
    return `${timeOf(shift.start)}–${timeOf(shift.end)}`;
  };
}
