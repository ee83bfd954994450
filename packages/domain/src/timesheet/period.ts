import { type Instant, weekdayOf } from '../time/calendar.ts';
import { alertsOf } from './alerts.ts';
import { preassignedBreak } from './breaks.ts';
import type { DayHours } from './contract.ts';
import type { ImportedTotals, TimesheetDay } from './day.ts';
import { computeHours, type Cover, NO_BASIS, NO_HOURS, REST_BETWEEN_SHIFTS_MIN } from './hours.ts';
import { suspendsContract } from './leave.ts';
import type { DayPunch } from './marks.ts';
import { coversOn, daysWithStatuses, type TimesheetFacts } from './statuses.ts';
import { isWholeAbsence } from './totals.ts';

/** How many days before a date its weekly rules look at. */
export const WEEKLY_RULES_DAYS = 6;

function hoursOfImported({ hours, missingMin }: ImportedTotals, excused: boolean): DayHours {
  const expected = hours.normal + missingMin;
  return { ...NO_HOURS, ...hours, expected, [excused ? 'excused' : 'missing']: missingMin };
}

/** A Sunday that is not paid anyway, as in unpaid leave, has no rest pay to lose. */
function hasRestPay({ plan, leave }: TimesheetDay): boolean {
  const isUnpaid = leave.some(({ kind, fromTime }) => suspendsContract(kind) && fromTime === null);
  return plan.employed && plan.kind !== 'intern' && !isUnpaid;
}

/**
 * When the previous work ended, for the rest between shifts. That is yesterday's last mark or, if yesterday had none,
 * the last of the day before: Monday's shift of 24 hours may end on Tuesday evening.
 */
function lastMarkBefore(days: TimesheetDay[], index: number): Instant | undefined {
  const restFrom = (days[index]?.counted[0] ?? Infinity) - REST_BETWEEN_SHIFTS_MIN;
  return days[index - 1]?.counted.at(-1) ?? days[index - 2]?.counted.findLast((minute) => minute > restFrom);
}

/**
 * One person's days from `firstDay` to `lastDay`, as they stand at the minute `now`. The facts must reach
 * `WEEKLY_RULES_DAYS` further back.
 */
export function computeTimesheet<P extends DayPunch>(
  facts: TimesheetFacts<P>,
  firstDay: number,
  lastDay: number,
  now: Instant,
): TimesheetDay<P>[] {
  const days = daysWithStatuses(facts, firstDay - WEEKLY_RULES_DAYS, lastDay, now);
  let daysInARow = 0;
  let absentThisWeek = false;

  days.forEach((day, index) => {
    const { plan, counted, importedTotals } = day;
    const worked = counted.length > 0 || day.workedMin > 0;
    daysInARow = worked ? daysInARow + 1 : 0;
    // Before the period, hours matter only where they can show an absence.
    const needsHours = worked ? day.day >= firstDay : plan.shift !== null && day.employed;

    if (importedTotals) day.hours = hoursOfImported(importedTotals, day.excused);
    else if (needsHours && plan.kind !== 'exempt') {
      // Work after the last day is paid, and nothing more is expected.
      const covers: Cover[] =
        !day.employed && plan.shift ? [{ ...plan.shift, effect: 'suspended' }] : coversOn(facts, plan);
      const { hours, basis } = computeHours(day, covers, lastMarkBefore(days, index), now);
      day.hours = hours;
      day.basis = basis;
      day.alerts = alertsOf(day, daysInARow);
    }

    absentThisWeek ||= isWholeAbsence(day);
    if (weekdayOf(day.day) === 0) {
      day.losesWeeklyRest = absentThisWeek && hasRestPay(day);
      absentThisWeek = false;
    }
  });
  return days.slice(WEEKLY_RULES_DAYS);
}

/** The marks and pre-assigned breaks that `computeTimesheet` gives. The hours stay zero. */
export function daysWithBreaks<P extends DayPunch>(
  facts: TimesheetFacts<P>,
  firstDay: number,
  lastDay: number,
  now: Instant,
): TimesheetDay<P>[] {
  const days = daysWithStatuses(facts, firstDay, lastDay, now);
  for (const day of days) {
    const deducted = day.plan.kind === 'exempt' ? null : preassignedBreak(day.plan, day.counted);
    if (deducted) day.basis = { ...NO_BASIS, preassignedBreak: deducted };
  }
  return days;
}
