import type { CompanyZones } from '@batente/domain';
import { sql } from 'drizzle-orm';
import { boolean, integer, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  legalName: text().notNull(),
  cnpj: text().notNull(),
  timezone: text().notNull(),
  formerZones: jsonb().$type<CompanyZones['formerZones']>().notNull().default([]),
  allowNoLocation: boolean().notNull().default(true),
  /** The last day of each payroll period. Null is the month's last. */
  cutOffDay: integer(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** The company is its own first establishment, which has the company's id, name and CNPJ. */
export const establishments = pgTable(
  'establishments',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    legalName: text().notNull(),
    cnpj: text().notNull(),
    address: text().notNull().default(''),
  },
  // Partial for the same reason as the unique indexes of people.
  (table) => [
    uniqueIndex('cnpj_taken')
      .on(table.companyId, table.cnpj)
      .where(sql`cnpj is not null`),
  ],
);
