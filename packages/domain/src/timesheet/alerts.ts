import type { Instant } from '../time/calendar.ts';
import type { DayAlert } from './contract.ts';
import type { TimesheetDay } from './day.ts';
import { isRestDay, TOLERANCE_PER_PUNCH_MIN } from './differences.ts';
import { spanOfTimeOff } from './leave.ts';
import { isTrainee, MAX_OVERTIME_MIN, overtimeMinutes } from './overtime.ts';
import type { Spans } from './spans.ts';

export const MAX_DAYS_IN_A_ROW = 6;

const isInside = (spans: Spans, minute: Instant): boolean =>
  spans.some(({ start, end }) => start < minute && minute < end);

/** `daysInARow` counts the dates worked without a gap, this one included. */
export function alertsOf(
  { plan, counted, incomplete, leave, hours, basis }: TimesheetDay,
  daysInARow: number,
): DayAlert[] {
  if (counted.length === 0) return [];
  const alerts: DayAlert[] = [];
  const extraMin = overtimeMinutes(hours.overtime) + hours.bankCredit;
  // After a late arrival even a last minute is missing, but that is not leaving early.
  const missesTheEnd = basis.missing.some(
    ({ start, end }) => end === plan.shift?.end && end - start > TOLERANCE_PER_PUNCH_MIN,
  );
  const leaveSpans = leave.map((period) => spanOfTimeOff(period, plan));

  if (
    plan.shift &&
    missesTheEnd &&
    !incomplete &&
    plan.regime !== 'flexible' &&
    !isInside(leaveSpans, plan.shift.end - 1)
  )
    alerts.push('left_early');
  if (extraMin > MAX_OVERTIME_MIN && !isRestDay(plan)) alerts.push('long_overtime');
  if (hours.breakShort > 0) alerts.push('short_break');
  if (hours.restShort > 0) alerts.push('short_rest');
  if (isRestDay(plan)) alerts.push('rest_day_work');
  if (daysInARow > MAX_DAYS_IN_A_ROW) alerts.push('seventh_day');
  if (extraMin > 0 && isTrainee(plan)) alerts.push('trainee_overtime');
  if (counted.some((minute) => isInside(leaveSpans, minute))) alerts.push('punch_during_leave');
  return alerts;
}

/** The status `ok` only says that the person was not late. */
export function isOnTime({
  status,
  hours,
  alerts,
}: Pick<TimesheetDay, 'status' | 'hours' | 'alerts'>): boolean {
  return status === 'ok' && hours.missing + hours.bankDebit === 0 && alerts.length === 0;
}
