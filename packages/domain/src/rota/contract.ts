import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, isoDate, paragraph, periodInOrder } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { cycleShift } from '../schedules/contract.ts';
import { dayOfDate } from '../time/calendar.ts';
import { PLAN_WARNINGS } from './limits.ts';

export const MAX_ROTA_PEOPLE = 500;
export const MAX_ROTA_DAYS = 42;
const MAX_SHIFT_CHANGES = 500;

const rotaShift = z.object({
  start: z.string(),
  end: z.string(),
  breakMin: z.number(),
  breakStart: z.string().optional(),
});
export type RotaShift = z.output<typeof rotaShift>;

/** What does not apply is left out, which keeps a large team's month small. */
const rotaDay = z.object({
  /** A position in the rota's `shifts`. A day off has none. */
  shift: z.number().optional(),
  /** It differs from the person's schedule. */
  changed: z.literal(true).optional(),
  holiday: z.string().optional(),
  /** A rota names no kind of leave but vacation, whoever reads it. */
  leave: z.enum(['vacation', 'whole_day', 'some_hours']).optional(),
});
export type RotaDay = z.output<typeof rotaDay>;

const planWarning = z.object({
  code: z.enum(PLAN_WARNINGS),
  date: z.string(),
  planned: z.number(),
  limit: z.number(),
});

const rotaPerson = z.object({
  id,
  name: z.string(),
  jobTitle: z.string().nullable(),
  /** One for each date of the rota. Null outside the person's contract. */
  days: z.array(rotaDay.nullable()),
  warnings: z.array(planWarning),
});
export type RotaPerson = z.output<typeof rotaPerson>;

const rota = z.object({
  from: z.string(),
  to: z.string(),
  shifts: z.array(rotaShift),
  /** By name. There are fewer than `total` when that is over 500. */
  people: z.array(rotaPerson),
  total: z.number(),
});
export type Rota = z.output<typeof rota>;

const isShortEnough = (from = '', to = ''): boolean => !(dayOfDate(to) - dayOfDate(from) >= MAX_ROTA_DAYS);

const rotaQuery = z
  .object({
    from: isoDate,
    to: isoDate,
    teamId: id.optional(),
    siteId: id.optional(),
    search: paragraph(120).optional(),
  })
  .check(periodInOrder)
  .refine(({ from, to }) => isShortEnough(from, to), { error: 'rota_too_long', path: ['to'] });
export type RotaQuery = z.output<typeof rotaQuery>;

/** Null is a day off. */
export const shiftFields = z.object({ shift: cycleShift.nullable() });

const shiftChange = shiftFields.extend({ personId: id, date: isoDate });
export type ShiftChange = z.output<typeof shiftChange>;

/** The first and last of some dates. */
export function periodOfChanges(changes: { date: string }[]): { from: string; to: string } {
  const dates = changes.map(({ date }) => date).sort();
  return { from: dates[0] ?? '', to: dates.at(-1) ?? '' };
}

const shiftChanges = z.object({
  changes: z
    .array(shiftChange)
    .min(1)
    .max(MAX_SHIFT_CHANGES)
    .refine(
      (changes) => new Set(changes.map(({ personId, date }) => personId + date)).size === changes.length,
    )
    .refine((changes) => {
      const { from, to } = periodOfChanges(changes);
      return isShortEnough(from, to);
    }, 'rota_too_long'),
});

const rotaCheck = z.object({
  /** Those that the changes would bring about. */
  warnings: z.array(planWarning.extend({ personName: z.string() })),
  endedDays: z.number(),
});
export type RotaCheck = z.output<typeof rotaCheck>;

const personAndDate = z.object({ id, date: isoDate });

export const rotaRoutes = defineRoutes({
  getRota: {
    method: 'GET',
    path: '/rota',
    access: 'rota.read',
    summary: 'The planned shifts of a team, a site or everyone, and where they break the legal limits',
    query: rotaQuery,
    response: rota,
  },
  setShift: {
    method: 'PUT',
    path: '/people/:id/shifts/:date',
    access: 'rota.edit',
    summary: "Replace a person's plan on one date with a shift or a day off",
    params: personAndDate,
    body: shiftFields,
  },
  resetShift: {
    method: 'DELETE',
    path: '/people/:id/shifts/:date',
    access: 'rota.edit',
    summary: "Put a person's date back to what their schedule says",
    params: personAndDate,
  },
  changeShifts: {
    method: 'PUT',
    path: '/rota',
    access: 'rota.edit',
    summary: 'Replace several plans at once, as for a swap. All are saved, or none',
    body: shiftChanges,
  },
  checkShifts: {
    method: 'POST',
    path: '/rota/check',
    access: 'rota.edit',
    summary: 'The warnings that some changes would bring about. Nothing is saved',
    body: shiftChanges,
    response: rotaCheck,
  },
});

export const rotaErrors = defineErrors({
  rota_too_long: { en: 'Choose dates within six weeks.', pt: 'Escolha datas dentro de seis semanas.' },
  own_past_shift: {
    status: 403,
    en: 'Your own shifts up to today are changed by HR or another supervisor.',
    pt: 'Os seus próprios dias até hoje são alterados pelo RH ou por outro supervisor.',
  },
});
