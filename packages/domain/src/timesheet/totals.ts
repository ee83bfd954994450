import type { Minutes } from '../time/calendar.ts';
import { plannedMinutes } from './breaks.ts';
import type { DayHours } from './contract.ts';
import type { TimesheetDay } from './day.ts';
import { NO_HOURS } from './hours.ts';
import { type LeaveKind, type LeavePeriod, spanOfTimeOff, suspendsContract } from './leave.ts';
import { addOvertime } from './overtime.ts';
import { intersectSpans, lengthOfSpans } from './spans.ts';

/** The sums of one person's days. */
export interface TimesheetTotals {
  hours: DayHours;
  workedMin: Minutes;
  /** Those that nothing forgives. */
  lateMin: Minutes;
  /** Whole days to deduct, and how much of `hours.missing` they are. */
  absentDates: string[];
  absentMin: Minutes;
  incompleteDates: string[];
  lostRestDates: string[];
  workedHolidays: { date: string; minutes: Minutes }[];
  /** `dates` are whole calendar days, and `minutes` the planned time that leave of some hours took. */
  leave: { kind: LeaveKind; dates: string[]; minutes: Minutes }[];
}

/** The late minutes that no approval forgives. */
export const unexcusedLateMin = (day: Pick<TimesheetDay, 'excused' | 'lateMin'>): Minutes =>
  day.excused ? 0 : day.lateMin;

export const endedIncomplete = (day: Pick<TimesheetDay, 'incomplete' | 'ended'>): boolean =>
  day.incomplete && day.ended;

/**
 * All of a working day is to be deducted: an absence, or a day of disciplinary suspension. A day with some hours of
 * unpaid leave is not, since payroll deducts those hours as leave.
 */
export function isWholeAbsence({ ended, counted, workedMin, hours, leave }: TimesheetDay): boolean {
  if (!ended || counted.length > 0 || workedMin > 0 || hours.missing === 0) return false;
  return hours.missing === hours.expected && !leave.some(({ kind }) => suspendsContract(kind));
}

export const isUnjustifiedAbsence = (day: TimesheetDay): boolean =>
  isWholeAbsence(day) && day.leave.length === 0;

export function sumHours(all: readonly DayHours[]): DayHours {
  const sum: DayHours = { ...NO_HOURS, overtime: [] };
  for (const hours of all) {
    sum.expected += hours.expected;
    sum.normal += hours.normal;
    sum.nightClock += hours.nightClock;
    sum.nightReduced += hours.nightReduced;
    sum.missing += hours.missing;
    sum.excused += hours.excused;
    sum.breakShort += hours.breakShort;
    sum.restShort += hours.restShort;
    sum.bankCredit += hours.bankCredit;
    sum.bankDebit += hours.bankDebit;
    for (const rate of hours.overtime) addOvertime(sum.overtime, rate);
  }
  return sum;
}

/** A note for 09:00–14:00 takes 4 hours of an office day, since the break was not to be worked. */
function minutesTaken({ plan, hours, basis }: TimesheetDay, kind: LeaveKind, leave: LeavePeriod[]): Minutes {
  if (!plan.shift) return 0;
  if (suspendsContract(kind)) return plannedMinutes(plan.shift) - hours.expected;
  const covered = leave.map((period) => spanOfTimeOff(period, plan));
  return lengthOfSpans(intersectSpans([...basis.excused, ...basis.missing], covered));
}

function sumLeave(days: readonly TimesheetDay[]): TimesheetTotals['leave'] {
  const byKind = new Map<LeaveKind, TimesheetTotals['leave'][number]>();
  for (const day of days.filter(({ leave }) => leave.length > 0)) {
    for (const kind of new Set(day.leave.map((period) => period.kind))) {
      const total = byKind.get(kind) ?? { kind, dates: [], minutes: 0 };
      byKind.set(kind, total);
      const ofKind = day.leave.filter((period) => period.kind === kind);
      if (ofKind.some(({ fromTime }) => fromTime === null)) total.dates.push(day.date);
      else total.minutes += minutesTaken(day, kind, ofKind);
    }
  }
  return [...byKind.values()];
}

export function timesheetTotals(days: readonly TimesheetDay[]): TimesheetTotals {
  const datesOf = (some: TimesheetDay[]): string[] => some.map(({ date }) => date);
  const absences = days.filter(isWholeAbsence);
  return {
    hours: sumHours(days.map(({ hours }) => hours)),
    workedMin: days.reduce((sum, day) => sum + day.workedMin, 0),
    lateMin: days.reduce((sum, day) => sum + unexcusedLateMin(day), 0),
    absentDates: datesOf(absences),
    absentMin: absences.reduce((sum, day) => sum + day.hours.missing, 0),
    incompleteDates: datesOf(days.filter(endedIncomplete)),
    lostRestDates: datesOf(days.filter((day) => day.losesWeeklyRest)),
    workedHolidays: days.flatMap(({ date, basis: { holidayMin } }) =>
      holidayMin ? { date, minutes: holidayMin } : [],
    ),
    leave: sumLeave(days),
  };
}
