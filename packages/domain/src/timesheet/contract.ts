import { z } from 'zod';
import { LEAVE_KINDS } from './leave.ts';

export const DAY_ALERTS = [
  'left_early',
  'long_overtime',
  'short_break',
  'short_rest',
  'rest_day_work',
  'seventh_day',
  'trainee_overtime',
  'punch_during_leave',
] as const;
export type DayAlert = (typeof DAY_ALERTS)[number];

/** `night` is in reduced minutes. */
const overtimeAtRate = z.object({ percent: z.number(), day: z.number(), night: z.number() });
export type OvertimeAtRate = z.output<typeof overtimeAtRate>;

/** Payroll minutes, of a day or of a period. */
export const dayHours = z.object({
  /** The shift less its break. */
  expected: z.number(),
  /** Work inside the plan, with its night part reduced. */
  normal: z.number(),
  /** To be paid, lowest rate first. What went to the bank is not in it. */
  overtime: z.array(overtimeAtRate),
  /** All night work, which is already inside `normal` and `overtime`: on the clock, and with 52:30 as an hour. */
  nightClock: z.number(),
  nightReduced: z.number(),
  /** To be deducted. What the bank covered is not in it. */
  missing: z.number(),
  excused: z.number(),
  breakShort: z.number(),
  restShort: z.number(),
  bankCredit: z.number(),
  bankDebit: z.number(),
});
export type DayHours = z.output<typeof dayHours>;

const stretch = z.object({ start: z.string(), end: z.string(), minutes: z.number() });

/** How a day's hours came about. Times are in the day's zone. */
export const dayExplanation = z.object({
  /** Deducted without being punched. */
  preassignedBreak: stretch.nullable(),
  /** Small differences from the plan that were neither paid nor deducted. */
  toleratedExtraMin: z.number(),
  toleratedShortMin: z.number(),
  /** Work outside the plan, and planned time that was not worked, both before the bank. */
  overtime: z.array(stretch),
  missing: z.array(stretch),
  excused: z.array(stretch),
  night: z.array(stretch),
  /** The part of `night` that is after 05:00. */
  nightExtensionMin: z.number(),
  /** Overtime that arises only because reduced night hours overfill the normal day. */
  nightExcessMin: z.number(),
  breakDueMin: z.number(),
  longestPauseMin: z.number(),
  /** Since the last exit; null when a day with no work gave rest enough. */
  restMin: z.number().nullable(),
  /** Only on a holiday outside 12x36: normal hours that are paid double unless another day off is given. */
  holidayMin: z.number().optional(),
});
export type DayExplanation = z.output<typeof dayExplanation>;

/** What the timesheet adds to a day's record. */
export const dayFigures = z.object({
  hours: dayHours,
  alerts: z.array(z.enum(DAY_ALERTS)),
  explanation: dayExplanation,
  /** The kind is null for a caller who may not know it. The times are null for a whole day. */
  leave: z.array(
    z.object({
      kind: z.enum(LEAVE_KINDS).nullable(),
      fromTime: z.string().nullable(),
      toTime: z.string().nullable(),
    }),
  ),
  /** On an incomplete day, a punch so soon after another that it is probably a repeat. */
  likelyRepeatPunchId: z.string().nullable(),
  /** It is in a closed period, so its figures are the stored ones. */
  closed: z.boolean(),
});
export type DayFigures = z.output<typeof dayFigures>;

/** A work date as a phone keeps it, so that it needs no schedule. Moments are in minutes since 1970. */
export const clockDay = z.object({
  date: z.string(),
  zone: z.string(),
  startsAt: z.number(),
  /** Null when no work is expected, as on leave. */
  shift: z
    .object({ start: z.number(), end: z.number(), breakMin: z.number(), breakStart: z.number().nullable() })
    .nullable(),
  flexible: z.boolean(),
  /** The rota gave it other hours than the schedule's. */
  changed: z.literal(true).optional(),
  holiday: z.string().optional(),
  /** Only leave for the whole day. */
  leave: z.enum(LEAVE_KINDS).optional(),
  /** The entries and exits so far, after corrections. */
  counted: z.array(z.number()),
});
export type ClockDay = z.output<typeof clockDay>;
