import type { ScheduleCycle } from '@batente/domain';
import { boolean, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';

export const schedules = pgTable(
  'schedules',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index('schedules_by_company').on(table.companyId)],
);

export const scheduleVersions = pgTable(
  'schedule_versions',
  {
    scheduleId: uuid()
      .notNull()
      .references(() => schedules.id),
    effectiveOn: date().notNull(),
    hours: jsonb().$type<ScheduleCycle>().notNull(),
    changed: text().array().$type<(keyof ScheduleCycle)[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.scheduleId, table.effectiveOn] })],
);
