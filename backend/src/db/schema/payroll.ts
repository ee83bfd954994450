import type { PayrollSettings } from '@batente/domain';
import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';

/** A company with no row has the defaults. */
export const payrollSettings = pgTable('payroll_settings', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  settings: jsonb().$type<PayrollSettings>().notNull(),
});
