import { type DayChange, type DayNotice, JUSTIFICATION_REASONS, JUSTIFICATION_STATES } from '@batente/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';
import { people } from './people.ts';

export const justifications = pgTable(
  'justifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    /** The person themselves, or HR on their behalf. Null when imported. */
    authorId: uuid().references(() => people.id),
    date: date().notNull(),
    /** The same as `date` for one day. */
    endDate: date().notNull(),
    reason: text({ enum: JUSTIFICATION_REASONS }).notNull(),
    text: text().notNull(),
    attachments: uuid().array().notNull().default([]),
    /** What it does to the days while it is approved. */
    changes: jsonb().$type<DayChange[]>().notNull().default([]),
    state: text({ enum: JUSTIFICATION_STATES }).notNull().default('pending'),
    reviewerId: uuid().references(() => people.id),
    comment: text().notNull().default(''),
    /** Its writer was told that their supervisor could read it. All others were written for HR alone. */
    sharedWithSupervisor: boolean().notNull().default(false),
    /** It came from an AFDT, already approved. */
    imported: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
    /** When it was approved, rejected or withdrawn. */
    decidedAt: timestamp({ withTimezone: true }),
    annulledById: uuid().references(() => people.id),
    annulledAt: timestamp({ withTimezone: true }),
    annulmentComment: text().notNull().default(''),
    /** Shared by the justifications that one correction for many people made. */
    batchId: uuid(),
  },
  (table) => [
    index('justifications_by_person').on(table.personId, table.endDate),
    index('justifications_by_state').on(table.companyId, table.state, table.createdAt),
    index('justifications_by_batch')
      .on(table.companyId, table.batchId)
      .where(sql`batch_id is not null`),
  ],
);

/** The company's own. National holidays are computed. */
export const holidays = pgTable(
  'holidays',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    date: date().notNull(),
    name: text().notNull(),
    siteIds: uuid().array().notNull().default([]),
    everySite: boolean().notNull().default(true),
  },
  (table) => [unique('holiday_exists').on(table.companyId, table.date, table.name)],
);

/** Day totals from an imported ACJEF, shown on days that have no punches. */
export const importedDayTotals = pgTable(
  'imported_day_totals',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id),
    date: date().notNull(),
    firstEntry: text(),
    workedMin: integer().notNull(),
    missingMin: integer().notNull(),
    acjefColumns: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.date] })],
);

/** The notices already dealt with. Whichever process inserts a row sends its mail. */
export const dayNotices = pgTable(
  'day_notices',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id),
    date: date().notNull(),
    kind: text().$type<DayNotice | 'summary' | 'reminder'>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.personId, table.kind] })],
);
