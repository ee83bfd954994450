import { type CycleShift, EMPLOYEE_KINDS, type TermName } from '@batente/domain';
import { sql } from 'drizzle-orm';
import { boolean, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { establishments } from './companies.ts';
import { payRules } from './pay-rules.ts';
import { people } from './people.ts';
import { schedules } from './schedules.ts';
import { teams } from './teams.ts';

/**
 * A person's rows cover all dates with no gap or overlap, and each holds all the terms of its dates, so that a plain
 * join finds anyone's team or schedule on any date. Candidates have no rows.
 */
export const employmentTerms = pgTable(
  'employment_terms',
  {
    companyId: uuid().notNull(),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    effectiveOn: date().notNull(),
    /** The next row's `effectiveOn`, so not included. */
    until: date().notNull().default('infinity'),
    changed: text().array().$type<TermName[]>().notNull().default([]),
    hiredOn: date(),
    lastDay: date(),
    timekeepingStartsOn: date(),
    deactivated: boolean().notNull().default(false),
    kind: text({ enum: EMPLOYEE_KINDS }).notNull().default('regular'),
    establishmentId: uuid()
      .notNull()
      .references(() => establishments.id),
    teamId: uuid().references(() => teams.id),
    siteIds: uuid().array().notNull().default([]),
    scheduleId: uuid().references(() => schedules.id),
    cycleStartsOn: date(),
    payRulesId: uuid()
      .notNull()
      .references(() => payRules.id),
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.effectiveOn] }),
    index('employment_terms_by_company').on(table.companyId, table.until),
    index('employment_terms_by_team')
      .on(table.teamId, table.until)
      .where(sql`team_id is not null`),
  ],
);

/** Replaces one person's plan on one date. A null shift is a day off. */
export const shiftOverrides = pgTable(
  'shift_overrides',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id),
    date: date().notNull(),
    shift: jsonb().$type<CycleShift>(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.date] })],
);
