import { z } from 'zod';
import { defineErrors } from '../../api/errors.ts';
import { id, idParams, isoDate, line, page } from '../../api/fields.ts';
import { defineRoutes } from '../../api/route.ts';

const holiday = z.object({
  /** Null for a national holiday. */
  id: id.nullable(),
  date: z.string(),
  name: z.string(),
  siteIds: z.array(id),
});
export type Holiday = z.output<typeof holiday>;

export const newHoliday = z.object({
  date: isoDate,
  name: line(100),
  /** Empty gives it to everyone. */
  siteIds: z.array(id).max(500).default([]),
});
export type NewHoliday = z.output<typeof newHoliday>;

export const holidayRoutes = defineRoutes({
  listHolidays: {
    method: 'GET',
    path: '/holidays',
    access: 'company.manage',
    summary: "The national holidays and the company's own in a year, this one by default",
    query: z.object({ year: z.coerce.number<number>().int().min(1900).max(2199).optional() }),
    response: page(holiday),
  },
  createHoliday: {
    method: 'POST',
    path: '/holidays',
    access: 'company.manage',
    status: 201,
    summary: 'Add a holiday for everyone, or for the people of some sites',
    body: newHoliday,
    response: holiday,
  },
  deleteHoliday: {
    method: 'DELETE',
    path: '/holidays/:id',
    access: 'company.manage',
    summary: "Delete one of the company's own holidays",
    params: idParams,
  },
});

export const holidayErrors = defineErrors({
  holiday_exists: {
    status: 409,
    field: 'name',
    en: 'This date already has a holiday with this name.',
    pt: 'Esta data já tem um feriado com este nome.',
  },
});
