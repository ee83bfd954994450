import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';

export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index('sites_by_company').on(table.companyId)],
);
