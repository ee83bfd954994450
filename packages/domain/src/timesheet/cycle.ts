import { DAY_MINUTES, dayOfDate, minutesOfTime, weekdayOf } from '../time/calendar.ts';

export const MAX_CYCLE_DAYS = 84;

/** Article 71 of the labour code asks for the long break only past 6 hours. */
export const MAX_WORK_WITHOUT_BREAK_MIN = 360;

export const REGIMES = ['fixed', '12x36', 'flexible'] as const;
export type Regime = (typeof REGIMES)[number];

/** A shift on the wall clock. One whose end is not after its start ends the next day. */
export interface CycleShift {
  /** "08:00" */
  start: string;
  end: string;
  /** Without one, a shift of over 6 hours has the schedule's break and a shorter one has none. */
  breakMin?: number | null;
  /** A split shift's break starts at a fixed time. */
  breakStart?: string | null;
}

/** One version of a schedule. */
export interface ScheduleCycle {
  /** In a flexible one only a shift's length counts, and nobody is late. */
  regime: Regime;
  /** Null is a rest day. */
  cycle: (CycleShift | null)[];
  /** The cycle is Sunday to Saturday for everyone. Any other starts on a date that each person has. */
  weekly: boolean;
  breakMin: number;
  /** The break need not be punched. */
  breakPreassigned: boolean;
  worksHolidays: boolean;
  toleranceMin: number;
  /** Null follows the company's. */
  timezone: string | null;
}

/** The minutes from one time of day to the next time that the clock reads the other: 1 to 1,440. */
export function minutesBetween(start: string, end: string): number {
  const length = minutesOfTime(end) - minutesOfTime(start);
  return length > 0 ? length : length + DAY_MINUTES;
}

export function breakOfShift(shift: CycleShift, scheduleBreakMin: number): number {
  const isLong = minutesBetween(shift.start, shift.end) > MAX_WORK_WITHOUT_BREAK_MIN;
  return shift.breakMin ?? (isLong ? scheduleBreakMin : 0);
}

/** What a cycle has on a day. It also runs backwards from its start. */
export function shiftInCycle(
  { cycle, weekly }: Pick<ScheduleCycle, 'cycle' | 'weekly'>,
  cycleStartsOn: string | null,
  day: number,
): CycleShift | null {
  if (weekly) return cycle[weekdayOf(day)] ?? null;
  const sinceStart = day - (cycleStartsOn === null ? 0 : dayOfDate(cycleStartsOn));
  return cycle.at(sinceStart % cycle.length) ?? null;
}
