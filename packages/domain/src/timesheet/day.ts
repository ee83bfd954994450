import type { Instant, Minutes } from '../time/calendar.ts';
import type { DayAlert, DayExplanation, DayHours } from './contract.ts';
import type { LeavePeriod } from './leave.ts';
import type { DayPunch, TimeMark } from './marks.ts';
import type { DatePlan } from './plan.ts';
import type { Span, Spans } from './spans.ts';

export const DAY_STATUSES = ['ok', 'late', 'absent', 'justified', 'off'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

/** A day's totals from another system's ACJEF. */
export interface ImportedTotals {
  date: string;
  /** "08:25" */
  firstEntry: string | null;
  /** Overtime included. */
  workedMin: Minutes;
  /** Absence and lateness. */
  missingMin: Minutes;
  hours: Pick<DayHours, 'normal' | 'overtime' | 'nightClock' | 'nightReduced'>;
  /** As the file gave them, to be written back on export. */
  acjefColumns: string;
}

type Stretches = 'overtime' | 'missing' | 'excused' | 'night';

/** `DayExplanation`, with moments in place of times. */
export type HoursBasis = Omit<DayExplanation, Stretches | 'preassignedBreak'> &
  Record<Stretches, Spans> & {
    preassignedBreak: Span | null;
    /** The part of `hours.normal` that is night work, reduced. */
    normalNightMin: Minutes;
  };

export interface TimesheetDay<P extends DayPunch = DayPunch> {
  day: number;
  date: string;
  plan: DatePlan;
  /** In time order. */
  marks: TimeMark<P>[];
  /** The marks that count: entry, exit, entry, exit… */
  counted: Instant[];
  /** Null while a scheduled day has no punch and has not ended. */
  status: DayStatus | null;
  lateMin: Minutes;
  /** On the clock: the pairs, less a pre-assigned break. */
  workedMin: Minutes;
  /** An entry has no exit. No time is invented for it. */
  incomplete: boolean;
  /** The date and its shift are both over, so an entry with no exit is no longer work in progress. */
  ended: boolean;
  /** False between contracts and before time-keeping starts, and before hiring unless the day was worked. */
  employed: boolean;
  /** An excuse or leave forgives the day's lateness. */
  excused: boolean;
  leave: readonly LeavePeriod[];
  /** When leave or an excuse lets the person be away from their shift. */
  timeOff: Spans;
  /** Stands in for punches on a day that has none. */
  importedTotals: ImportedTotals | null;
  hours: DayHours;
  basis: HoursBasis;
  alerts: DayAlert[];
  /** A Sunday that ends a week with a whole unjustified absence. */
  losesWeeklyRest: boolean;
  closed: boolean;
  /** They arrived after the day was closed, so they are in none of its figures. */
  latePunches: readonly P[];
}

/** A day without its payroll hours, which is all that a count of who came needs. */
export type AttendanceDay<P extends DayPunch = DayPunch> = Omit<
  TimesheetDay<P>,
  'hours' | 'basis' | 'alerts' | 'losesWeeklyRest'
>;
