import type { PayRules } from '@batente/domain';
import { boolean, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';

/** A company's default pay rules have the company's id. */
export const payRules = pgTable(
  'pay_rules',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index('pay_rules_by_company').on(table.companyId)],
);

export const payRuleVersions = pgTable(
  'pay_rule_versions',
  {
    payRulesId: uuid()
      .notNull()
      .references(() => payRules.id),
    effectiveOn: date().notNull(),
    rules: jsonb().$type<PayRules>().notNull(),
    changed: text().array().$type<(keyof PayRules)[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.payRulesId, table.effectiveOn] })],
);
