import type { WorkingHours } from '@batente/domain';
import { boolean, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';
import { people } from './people.ts';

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
    hours: jsonb().$type<WorkingHours>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scheduleId, table.effectiveOn] })],
);

export const scheduleAssignments = pgTable(
  'schedule_assignments',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    effectiveOn: date().notNull(),
    scheduleId: uuid().references(() => schedules.id),
  },
  (table) => [primaryKey({ columns: [table.personId, table.effectiveOn] })],
);
