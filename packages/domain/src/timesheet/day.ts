import type { DayPunch, DayStatus, ImportedTotals, MARK_KINDS } from '../days/compute-days.ts';
import type { Span } from '../days/work-calendar.ts';
import type { DayAlert, DayExplanation, DayHours } from './contract.ts';
import type { CorrectionCause } from './corrections.ts';
import type { LeaveKind, LeavePeriod } from './leave.ts';
import type { DatePlan } from './plan.ts';
import type { Instant, Minutes } from './spans.ts';

/** A time on a day: a punch, or a forgotten time that a justification added. */
export interface TimeMark<P extends DayPunch = DayPunch> {
  minute: Instant;
  /** Only entries and exits are counted. */
  kind: (typeof MARK_KINDS)[number];
  /** Null for an added time. */
  punch: P | null;
  /** Why it was added or disregarded. */
  cause: CorrectionCause | null;
  /** A correction put this punch on this date. */
  moved: boolean;
}

type Stretches = 'overtime' | 'missing' | 'excused' | 'night';

/** `DayExplanation`, with moments in place of times. */
export type HoursBasis = Omit<DayExplanation, Stretches | 'preassignedBreak'> &
  Record<Stretches, readonly Span[]> & { preassignedBreak: Span | null };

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
  /** False between contracts, and before hiring unless the day was worked. */
  employed: boolean;
  /** An excuse or leave forgives the day's lateness. */
  excused: boolean;
  leave: readonly LeavePeriod[];
  /** Stands in for punches on a day that has none. */
  importedTotals: ImportedTotals | null;
  hours: DayHours;
  basis: HoursBasis;
  alerts: DayAlert[];
  /** A Sunday that ends a week with a whole unjustified absence. */
  losesWeeklyRest: boolean;
  closed: boolean;
}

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
  /** `dates` are whole calendar days, and `minutes` the planned time covered by leave of some hours. */
  leave: { kind: LeaveKind; dates: string[]; minutes: Minutes }[];
}
