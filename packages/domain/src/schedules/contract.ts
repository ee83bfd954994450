import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { clearable, clockTime, id, idParams, isoDate, line, page, versionDate } from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';
import { timezone } from '../time/zones.ts';
import {
  breakOfShift,
  type CycleShift,
  MAX_CYCLE_DAYS,
  minutesBetween,
  REGIMES,
} from '../timesheet/cycle.ts';

const breakMin = z.int('invalid_break').min(0).max(480);

const shiftTimes = z.object({
  start: clockTime,
  end: clockTime,
  breakMin: breakMin.nullish(),
  breakStart: clockTime.nullish(),
});

const breakFitsShift = [
  z.refine<CycleShift>(({ start, end, breakMin }) => !breakMin || !(minutesBetween(start, end) <= breakMin), {
    error: 'break_fills_shift',
    path: ['breakMin'],
  }),
  z.refine<CycleShift>(
    ({ start, end, breakMin, breakStart }) =>
      !breakStart || (breakMin && minutesBetween(start, breakStart) + breakMin < minutesBetween(start, end)),
    { error: 'break_outside_shift', path: ['breakStart'] },
  ),
];

export const cycleShift = shiftTimes.check(...breakFitsShift);

const shift = shiftTimes.extend({ weekday: z.int().min(0).max(6) }).check(...breakFitsShift);
export type Shift = z.output<typeof shift>;

const scheduleVersion = z.object({
  /** Empty for a schedule that has a `cycle`. */
  days: z.array(shift),
  breakMin: z.number(),
  toleranceMin: z.number(),
  /** Null follows the company's. */
  timezone: z.string().nullable(),
  effectiveOn: z.string(),
  regime: z.enum(REGIMES),
  /** Null for a weekly schedule. */
  cycle: z.array(shiftTimes.nullable()).nullable(),
  breakPreassigned: z.boolean(),
  worksHolidays: z.boolean(),
});
export type ScheduleVersion = z.output<typeof scheduleVersion>;

const schedule = scheduleVersion.extend({
  id,
  name: z.string(),
  versions: z.array(scheduleVersion),
  revision,
});
export type Schedule = z.output<typeof schedule>;

export const scheduleFields = z
  .object({
    name: line(100),
    regime: z.enum(REGIMES).optional(),
    days: z
      .array(shift)
      .max(7)
      .refine((days) => new Set(days.map((day) => day.weekday)).size === days.length, 'repeated_weekday')
      .optional(),
    /** In place of `days`. Null is a rest day. */
    cycle: z
      .array(cycleShift.nullable())
      .max(MAX_CYCLE_DAYS, 'invalid_cycle')
      .refine((cycle) => cycle.some(Boolean), 'no_work_days')
      .nullish(),
    /** For the shifts of over 6 hours that have none of their own. */
    breakMin,
    breakPreassigned: z.boolean().optional(),
    /** By default only 12x36 does. */
    worksHolidays: z.boolean().optional(),
    toleranceMin: z.int('invalid_tolerance').min(0).max(120),
    timezone: clearable(timezone),
    effectiveOn: clearable(versionDate),
    revision,
  })
  .refine(({ days, cycle }) => cycle || days?.length, { error: 'no_work_days', path: ['days'] })
  .refine(({ days, cycle }) => !(cycle && days?.length), { error: 'days_and_cycle', path: ['cycle'] })
  .refine(
    ({ days = [], cycle, breakMin }) =>
      !(cycle ?? days).some(
        (day) =>
          day && day.breakMin == null && minutesBetween(day.start, day.end) <= breakOfShift(day, breakMin),
      ),
    { error: 'break_fills_shift', path: ['breakMin'] },
  );
export type ScheduleFields = z.output<typeof scheduleFields>;

export const scheduleRoutes = defineRoutes({
  listSchedules: {
    method: 'GET',
    path: '/schedules',
    access: 'company.manage',
    summary: "All of the company's schedules, each with today's hours and its versions",
    response: page(schedule),
  },
  createSchedule: {
    method: 'POST',
    path: '/schedules',
    access: 'company.manage',
    status: 201,
    summary: 'Add a schedule of weekdays, where 0 is Sunday, or of a cycle',
    body: scheduleFields,
    response: schedule,
  },
  updateSchedule: {
    method: 'PUT',
    path: '/schedules/:id',
    access: 'company.manage',
    summary: 'Change a schedule from `effectiveOn` (today by default). Earlier days and later changes stay',
    params: idParams,
    body: scheduleFields,
    response: schedule,
  },
  deleteSchedule: {
    method: 'DELETE',
    path: '/schedules/:id',
    access: 'company.manage',
    summary: 'Archive a schedule. Whoever follows it keeps it until given another',
    params: idParams,
  },
  deleteScheduleVersion: {
    method: 'DELETE',
    path: '/schedules/:id/versions/:date',
    access: 'company.manage',
    summary: 'Remove the version that starts on a date, so that the one before goes on',
    params: idParams.extend({ date: isoDate }),
  },
});

export const scheduleErrors = defineErrors({
  no_work_days: { en: 'Choose at least one working day.', pt: 'Escolha pelo menos um dia de trabalho.' },
  repeated_weekday: { en: 'A weekday appears twice.', pt: 'Um dia da semana aparece duas vezes.' },
  invalid_cycle: { en: 'A cycle has 1 to 84 days.', pt: 'Um ciclo tem de 1 a 84 dias.' },
  days_and_cycle: {
    en: 'A schedule has either weekdays or a cycle.',
    pt: 'Uma escala tem dias da semana ou um ciclo, não os dois.',
  },
  break_outside_shift: {
    en: 'A break at a fixed time needs a length, and must fall inside the shift.',
    pt: 'O intervalo com hora marcada precisa de duração e deve caber na jornada.',
  },
  invalid_break: { en: 'The break lasts 0 to 480 minutes.', pt: 'O intervalo dura de 0 a 480 minutos.' },
  invalid_tolerance: { en: 'The tolerance is 0 to 120 minutes.', pt: 'A tolerância é de 0 a 120 minutos.' },
  break_fills_shift: {
    en: 'The break must be shorter than every shift.',
    pt: 'O intervalo precisa ser menor que cada jornada.',
  },
});
