import { z } from 'zod';
import { defineErrors } from '../../api/errors.ts';
import { minutesBetween } from '../../timesheet/cycle.ts';

/** 22:00–06:00 is a night, while 10:00–08:00 is two times that were swapped. */
const MAX_OVERNIGHT_MIN = 14 * 60;

interface SomeHours {
  fromTime?: string | null;
  toTime?: string | null;
}

/** For `.check()` on an object that may cover only some hours: both times or neither, and then one day only. */
export function hoursOfOneDay<Dates>(
  isOneDay: (dates: Dates) => boolean,
): z.core.$ZodCheck<Dates & SomeHours> {
  return z.superRefine<Dates & SomeHours>((fields, context) => {
    const { fromTime, toTime } = fields;
    const refuse = (field: keyof SomeHours, message: string): void =>
      context.addIssue({ code: 'custom', message, path: [field] });
    if (!fromTime && !toTime) return;
    if (!fromTime || !toTime) refuse(fromTime ? 'toTime' : 'fromTime', 'required');
    else if (toTime <= fromTime && minutesBetween(fromTime, toTime) > MAX_OVERNIGHT_MIN)
      refuse('toTime', 'hours_backwards');
    else if (!isOneDay(fields)) refuse('toTime', 'hours_of_several_days');
  });
}

export const someHoursErrors = defineErrors({
  hours_of_several_days: {
    en: 'Hours can be given for a single day only.',
    pt: 'Só é possível informar horários para um único dia.',
  },
  hours_backwards: {
    en: 'The end must come after the start.',
    pt: 'O fim precisa vir depois do início.',
  },
});
