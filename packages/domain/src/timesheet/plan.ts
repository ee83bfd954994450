import { dateOfDay, DAY_MINUTES, type Instant, type Minutes, minutesOfTime } from '../time/calendar.ts';
import { fromWallMinute } from '../time/zones.ts';
import {
  breakOfShift,
  type CycleShift,
  minutesBetween,
  type Regime,
  type ScheduleCycle,
  shiftInCycle,
} from './cycle.ts';
import type { PayRules } from './pay-rules.ts';
import type { Span } from './spans.ts';

/** Someone who is `exempt` from time-keeping has no planned hours and no payroll hours. */
export const EMPLOYEE_KINDS = ['regular', 'apprentice', 'intern', 'exempt'] as const;
export type EmployeeKind = (typeof EMPLOYEE_KINDS)[number];

/** All that planning needs of a person's employment. It holds until the next one; the first also covers earlier dates. */
export interface PlanTerms {
  effectiveOn: string;
  /** False before hiring, before time-keeping starts and between contracts. */
  employed: boolean;
  /** Another contract begins on `effectiveOn`, which may be the day after the last one ended. */
  rehired?: boolean;
  /** Only on the dates before it. */
  timekeepingStartsOn?: string;
  kind: EmployeeKind;
  zone: string;
  /** They decide which local holidays are the person's. */
  siteIds: string[];
  schedule: ScheduleCycle | null;
  cycleStartsOn: string | null;
  payRules: PayRules;
}

/** Replaces one person's plan on one date, a holiday included. A null shift is a day off. */
export interface ShiftOverride {
  date: string;
  shift: CycleShift | null;
}

export interface PlannedShift extends Span {
  breakMin: Minutes;
  /** Only a split shift has one. */
  breakStart: Instant | null;
}

/** What is planned for a work date, before any leave. */
export interface DatePlan {
  date: string;
  zone: string;
  /** Null on a rest day, on a holiday that is not worked, and with no schedule. */
  shift: PlannedShift | null;
  /** Null with no schedule. */
  regime: Regime | null;
  /** The holiday's name. */
  holiday: string | null;
  /** The schedule has a shift on this date, before any holiday or change to the rota. */
  scheduled: boolean;
  overridden: boolean;
  employed: boolean;
  /** No contract has begun yet, and no start of time-keeping is awaited. */
  beforeHiring: boolean;
  /** Only on the dates before it. Work on them is paid, but none is expected. */
  timekeepingStartsOn?: string;
  kind: EmployeeKind;
  /** What is deducted when no break is punched, on a rest day too. */
  preassignedBreakMin: Minutes;
  toleranceMin: Minutes;
  payRules: PayRules;
  /** The date's midnight. */
  startsAt: Instant;
  /** When both the date and its shift are over. */
  endsAt: Instant;
}

function placeShift(shift: CycleShift, scheduleBreakMin: Minutes, zone: string, day: number): PlannedShift {
  const start = day * DAY_MINUTES + minutesOfTime(shift.start);
  const { end, breakStart } = shift;
  return {
    start: fromWallMinute(zone, start),
    end: fromWallMinute(zone, start + minutesBetween(shift.start, end)),
    breakMin: breakOfShift(shift, scheduleBreakMin),
    breakStart: breakStart ? fromWallMinute(zone, start + minutesBetween(shift.start, breakStart)) : null,
  };
}

export function planDate(
  { terms, beforeHiring }: { terms: PlanTerms; beforeHiring: boolean },
  day: number,
  holidayOn: (date: string, siteIds: string[]) => string | null,
  override?: ShiftOverride,
): DatePlan {
  const date = dateOfDay(day);
  const holiday = holidayOn(date, terms.siteIds);
  const { zone, employed, kind, payRules } = terms;
  const schedule = kind === 'exempt' ? null : terms.schedule;
  const overridden = override !== undefined && kind !== 'exempt';
  const inCycle = schedule && shiftInCycle(schedule, terms.cycleStartsOn, day);
  const usual = holiday === null || schedule?.worksHolidays ? inCycle : null;
  const hours = overridden ? override.shift : usual;
  const scheduleBreakMin = schedule?.breakMin ?? 0;
  const shift = hours && placeShift(hours, scheduleBreakMin, zone, day);
  const nextMidnight = fromWallMinute(zone, (day + 1) * DAY_MINUTES);
  return {
    date,
    zone,
    shift,
    regime: schedule?.regime ?? (overridden ? 'fixed' : null),
    holiday,
    scheduled: inCycle !== null,
    overridden,
    employed,
    beforeHiring,
    timekeepingStartsOn: terms.timekeepingStartsOn,
    kind,
    preassignedBreakMin: schedule?.breakPreassigned === false ? 0 : (shift?.breakMin ?? scheduleBreakMin),
    toleranceMin: schedule?.toleranceMin ?? 0,
    payRules,
    startsAt: fromWallMinute(zone, day * DAY_MINUTES),
    endsAt: Math.max(nextMidnight, shift?.end ?? nextMidnight),
  };
}
