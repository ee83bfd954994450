import { addDays, addMonths } from '../time/calendar.ts';

/** Every month has this day. */
export const MAX_CUT_OFF_DAY = 28;

/** The payroll period that a date is in. A cut-off on the 20th gives the 21st to the 20th, and none the calendar month. */
export function payrollPeriodOf(date: string, cutOffDay: number | null): { from: string; to: string } {
  const endIn = (months: number): string => {
    const firstOfMonth = addMonths(`${date.slice(0, 8)}01`, months);
    return cutOffDay === null
      ? addDays(addMonths(firstOfMonth, 1), -1)
      : addDays(firstOfMonth, cutOffDay - 1);
  };
  const months = date > endIn(0) ? 1 : 0;
  return { from: addDays(endIn(months - 1), 1), to: endIn(months) };
}
