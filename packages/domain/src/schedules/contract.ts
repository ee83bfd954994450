import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { clearable, clockTime, id, idParams, isoDate, line, page } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { DAY_MINUTES, minutesOfTime } from '../time/calendar.ts';
import { timezone } from '../time/zones.ts';

const shift = z.object({ weekday: z.int().min(0).max(6), start: clockTime, end: clockTime });
export type Shift = z.output<typeof shift>;

/** A shift whose end is not after its start ends the next day. */
export function shiftLength({ start, end }: Pick<Shift, 'start' | 'end'>): number {
  const length = minutesOfTime(end) - minutesOfTime(start);
  return length > 0 ? length : length + DAY_MINUTES;
}

const workingHours = z.object({
  days: z.array(shift),
  breakMin: z.number(),
  toleranceMin: z.number(),
  /** Null follows the company's. */
  timezone: z.string().nullable(),
});
export type WorkingHours = z.output<typeof workingHours>;

/** The hours that hold for a person from a date on; null while they have no schedule. */
export const scheduleTerm = z.object({ effectiveOn: z.string(), hours: workingHours.nullable() });
export type ScheduleTerm = z.output<typeof scheduleTerm>;

const schedule = workingHours.extend({ id, name: z.string(), effectiveOn: z.string() });
export type Schedule = z.output<typeof schedule>;

export const scheduleFields = z
  .object({
    name: line(100),
    days: z
      .array(shift)
      .min(1, 'no_work_days')
      .max(7)
      .refine((days) => new Set(days.map((day) => day.weekday)).size === days.length, 'repeated_weekday'),
    breakMin: z.int('invalid_break').min(0).max(480),
    toleranceMin: z.int('invalid_tolerance').min(0).max(120),
    timezone: clearable(timezone),
    effectiveOn: clearable(isoDate),
  })
  .refine(({ days, breakMin }) => !days.some((day) => shiftLength(day) <= breakMin), {
    error: 'break_fills_shift',
    path: ['breakMin'],
  });
export type ScheduleFields = z.output<typeof scheduleFields>;

export const scheduleRoutes = defineRoutes({
  listSchedules: {
    method: 'GET',
    path: '/schedules',
    access: 'company.manage',
    summary: "All of the company's schedules, each with its latest hours",
    response: page(schedule),
  },
  createSchedule: {
    method: 'POST',
    path: '/schedules',
    access: 'company.manage',
    status: 201,
    summary: 'Add a schedule. Weekday 0 is Sunday',
    body: scheduleFields,
    response: schedule,
  },
  updateSchedule: {
    method: 'PUT',
    path: '/schedules/:id',
    access: 'company.manage',
    summary: 'Change a schedule from `effectiveOn` (today by default). Earlier days stay as they were',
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
});

export const scheduleErrors = defineErrors({
  no_work_days: { en: 'Choose at least one working day.', pt: 'Escolha pelo menos um dia de trabalho.' },
  repeated_weekday: { en: 'A weekday appears twice.', pt: 'Um dia da semana aparece duas vezes.' },
  invalid_break: { en: 'The break lasts 0 to 480 minutes.', pt: 'O intervalo dura de 0 a 480 minutos.' },
  invalid_tolerance: { en: 'The tolerance is 0 to 120 minutes.', pt: 'A tolerância é de 0 a 120 minutos.' },
  break_fills_shift: {
    en: 'The break must be shorter than every shift.',
    pt: 'O intervalo precisa ser menor que cada jornada.',
  },
});
