import { addDays, DAY_MINUTES, dayOfDate, minutesOfTime } from '../time/calendar.ts';
import { minutesBetween } from '../timesheet/cycle.ts';
import type { LeaveKind, LeavePeriod, TimeOff } from '../timesheet/leave.ts';

export const EMPLOYER_PAID_SICK_DAYS = 15;
const SICK_DAYS_ADD_UP_WITHIN = 60;

const USUAL_DAYS: Partial<Record<LeaveKind, number>> = {
  vacation: 30,
  maternity: 120,
  bereavement: 2,
  marriage: 3,
  blood_donation: 1,
};

export const daysInPeriod = ({ from, to }: { from: string; to: string }): number =>
  dayOfDate(to) - dayOfDate(from) + 1;

/** The length in calendar days that the law gives a kind of leave, if it gives one. An agreement may give more. */
export function usualLeaveDays(kind: LeaveKind, startsOn: string): number | undefined {
  if (kind !== 'paternity') return USUAL_DAYS[kind];
  // Law 15.371 lengthens it by steps. Its 20 days from 2029 depend on a fiscal target.
  if (startsOn >= '2028') return 15;
  return startsOn >= '2027' ? 10 : 5;
}

export function timesOffOverlap(a: TimeOff, b: TimeOff): boolean {
  if (a.to < b.from || b.to < a.from) return false;
  if (!a.fromTime || !a.toTime || !b.fromTime || !b.toTime) return true;
  // Hours may pass midnight, so each start is measured from the other round the clock.
  const apart = (minutesOfTime(b.fromTime) - minutesOfTime(a.fromTime) + DAY_MINUTES) % DAY_MINUTES;
  return (
    apart < minutesBetween(a.fromTime, a.toTime) || DAY_MINUTES - apart < minutesBetween(b.fromTime, b.toTime)
  );
}

/** Moving only one end of a leave alters only the days at that end, so the others may be closed already. */
export function datesAlteredByEdit(before: LeavePeriod, after: LeavePeriod): { from: string; to: string }[] {
  const isSameLeave = (['kind', 'fromTime', 'toTime'] as const).every(
    (field) => before[field] === after[field],
  );
  if (!isSameLeave || !timesOffOverlap(before, after)) return [before, after];
  const [firstStart, lastStart] =
    before.from < after.from ? [before.from, after.from] : [after.from, before.from];
  const [firstEnd, lastEnd] = before.to < after.to ? [before.to, after.to] : [after.to, before.to];
  return [
    { from: firstStart, to: addDays(lastStart, -1) },
    { from: addDays(firstEnd, 1), to: lastEnd },
  ].filter(({ from, to }) => from <= to);
}

const isSickLeave = ({ kind, fromTime }: LeavePeriod): boolean =>
  (kind === 'sick' || kind === 'work_accident') && fromTime === null;

/** The first date on which a person's earlier sick days still add up with a leave that starts on `from`. */
export const sickDaysCountFrom = (from: string): string => addDays(from, -SICK_DAYS_ADD_UP_WITHIN);

/** The first day of a sick leave that is past the 15 which the employer pays. Null if it ends before that. */
export function socialSecurityFrom(leave: LeavePeriod, otherLeave: readonly LeavePeriod[]): string | null {
  if (!isSickLeave(leave)) return null;
  const earlierDays = otherLeave
    .filter(
      (other) => isSickLeave(other) && other.to < leave.from && other.to >= sickDaysCountFrom(leave.from),
    )
    .reduce((sum, other) => sum + daysInPeriod(other), 0);
  const first = addDays(leave.from, Math.max(EMPLOYER_PAID_SICK_DAYS - earlierDays, 0));
  return first <= leave.to ? first : null;
}
