import type { SiteHistory } from '@batente/domain';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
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
    createdAt: timestamp({ withTimezone: true, precision: 3 }),
    /** A punch that arrives late is judged by the site as it was when the punch was made. */
    formerVersions: jsonb().$type<SiteHistory['formerVersions']>().notNull().default([]),
  },
  (table) => [index('sites_by_company').on(table.companyId)],
);
