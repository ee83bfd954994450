import { type CycleShift, isAway, type RotaDay } from '@batente/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export interface RotaWords {
  /** "08:00–17:00" or "Day off". */
  hours(shift: CycleShift | null): string;
  /** All that a cell shows, for screen readers. */
  day(day: RotaDay, shift: CycleShift | null, warned: boolean): string;
}

export function useRotaWords(): RotaWords {
  const { t } = useTranslation('rota');
  return useMemo(() => {
    const dayOff = t('dayOff');
    const hours: RotaWords['hours'] = (shift) => (shift ? `${shift.start}–${shift.end}` : dayOff);
    return {
      hours,
      day: (day, shift, warned) =>
        [
          !isAway(day) && hours(shift),
          day.leave && t(`leave.${day.leave}`),
          day.holiday && t('holiday', { name: day.holiday }),
          day.changed && t('changed'),
          warned && t('warned'),
        ]
          .filter(Boolean)
          .join(', '),
    };
  }, [t]);
}
