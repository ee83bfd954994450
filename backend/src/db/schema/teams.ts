import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';

/** Who is in a team on a date is one of their employment terms. */
export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    supervisorIds: uuid().array().notNull().default([]),
    archived: boolean().notNull().default(false),
  },
  (table) => [index('teams_by_company').on(table.companyId)],
);
