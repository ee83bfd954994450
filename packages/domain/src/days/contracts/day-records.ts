import { z } from 'zod';
import { defineErrors } from '../../api/errors.ts';
import { id, isoDate, page, periodInOrder } from '../../api/fields.ts';
import { defineRoutes } from '../../api/route.ts';
import { PUNCH_FLAGS, PUNCH_METHODS } from '../../clock-in/contract.ts';
import { daysInPeriod } from '../../leaves/rules.ts';
import { dayFigures } from '../../timesheet/contract.ts';
import { DAY_STATUSES } from '../../timesheet/day.ts';
import { MARK_KINDS } from '../../timesheet/marks.ts';
import { justification } from './justifications.ts';

export const MAX_TIMELINE_DAYS = 366;

export const timelinePeriod = z
  .object({ from: isoDate, to: isoDate })
  .check(periodInOrder)
  .refine((period) => !(daysInPeriod(period) > MAX_TIMELINE_DAYS), { error: 'too_many_days', path: ['to'] });

const markedPunch = z.object({
  id,
  nsr: z.number().nullable(),
  at: z.string(),
  syncedAt: z.string().nullable(),
  method: z.enum(PUNCH_METHODS),
  siteId: id.nullable(),
  flags: z.array(z.enum(PUNCH_FLAGS)),
});
export type MarkedPunch = z.output<typeof markedPunch>;

const dayMark = z.object({
  /** "08:25", in the day's zone. */
  time: z.string(),
  /** 1 for a time on the calendar date after the work date, and -1 for one before. */
  dayOffset: z.number(),
  kind: z.enum(MARK_KINDS),
  /** A correction put this punch on this date. */
  moved: z.boolean(),
  /** Null for a time that a justification added. */
  punch: markedPunch.nullable(),
});
export type DayMark = z.output<typeof dayMark>;

export const dayRecord = dayFigures.extend({
  personId: id,
  personName: z.string(),
  date: z.string(),
  /** Null while a scheduled day has no punch and has not ended. */
  status: z.enum(DAY_STATUSES).nullable(),
  lateMin: z.number(),
  workedMin: z.number(),
  deductedBreakMin: z.number(),
  /** An entry has no exit. Until the day has `ended`, the person may simply be at work. */
  incomplete: z.boolean(),
  ended: z.boolean(),
  employed: z.boolean(),
  /** Only on the days before it. */
  timekeepingStartsOn: z.string().optional(),
  excused: z.boolean(),
  /** The minutes are an imported ACJEF's totals. */
  imported: z.boolean(),
  timezone: z.string(),
  shift: z.object({ start: z.string(), end: z.string(), breakMin: z.number() }).nullable(),
  /** Only the shift's length counts. */
  flexible: z.boolean(),
  /** With none, the first 8 hours are normal and nothing is missing. */
  hasSchedule: z.boolean(),
  holiday: z.string().nullable(),
  marks: z.array(dayMark),
  /** They arrived after the day was closed, and count only once it is reopened. */
  latePunches: z.array(z.object({ time: z.string(), punch: markedPunch })),
  justifications: z.array(justification),
});
export type DayRecord = z.output<typeof dayRecord>;

const dayQuery = z
  .object({
    personId: id.optional(),
    from: isoDate.optional(),
    to: isoDate.optional(),
    cursor: id.optional(),
  })
  .check(periodInOrder);
export type DayQuery = z.output<typeof dayQuery>;

export const dayRecordRoutes = defineRoutes({
  listDays: {
    method: 'GET',
    path: '/days',
    access: 'days.read',
    summary: `Day records in date order, for up to ${MAX_TIMELINE_DAYS} days (this month by default): the caller's own, or anyone's for HR`,
    query: dayQuery,
    response: page(dayRecord),
  },
});

export const dayRecordErrors = defineErrors({
  too_many_days: {
    en: `Choose a period of at most ${MAX_TIMELINE_DAYS} days.`,
    pt: `Escolha um período de até ${MAX_TIMELINE_DAYS} dias.`,
  },
});
