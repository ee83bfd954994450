import { addDays, addMonths, firstOfMonth } from '../time/calendar.ts';
import type { Closing } from './contract.ts';

type Period = Pick<Closing, 'from' | 'to'>;

/** Every month has this day. */
export const MAX_CUT_OFF_DAY = 28;

/** The payroll period that a date is in. A cut-off on the 20th gives the 21st to the 20th, and none the calendar month. */
export function payrollPeriodOf(date: string, cutOffDay: number | null): Period {
  const endIn = (months: number): string => {
    const monthStart = addMonths(firstOfMonth(date), months);
    return cutOffDay === null ? addDays(addMonths(monthStart, 1), -1) : addDays(monthStart, cutOffDay - 1);
  };
  const months = date > endIn(0) ? 1 : 0;
  return { from: addDays(endIn(months - 1), 1), to: endIn(months) };
}

/** The closed period that a date is in, or else as much of its payroll period as the closed ones leave. */
export function periodAround(date: string, cutOffDay: number | null, closed: readonly Period[]): Period {
  let { from, to } = payrollPeriodOf(date, cutOffDay);
  for (const other of closed) {
    if (other.from <= date && date <= other.to) return { from: other.from, to: other.to };
    if (from <= other.to && other.to < date) from = addDays(other.to, 1);
    if (date < other.from && other.from <= to) to = addDays(other.from, -1);
  }
  return { from, to };
}

/** The dates between a period and the closed one before it, which no payroll file has. */
export function gapBefore({ from }: Period, closed: readonly Period[]): Period | null {
  const closedThrough = closed
    .map(({ to }) => to)
    .sort()
    .findLast((to) => to < from);
  const to = addDays(from, -1);
  return closedThrough && closedThrough < to ? { from: addDays(closedThrough, 1), to } : null;
}

/** Those that were not reopened, of an establishment or of the whole company that it is part of. */
export function activeClosings<Each extends Pick<Closing, 'state' | 'establishmentId'>>(
  closings: readonly Each[],
  establishmentId?: string | null,
): Each[] {
  return closings.filter(
    (each) =>
      each.state !== 'reopened' &&
      (!establishmentId || [null, establishmentId].includes(each.establishmentId)),
  );
}
