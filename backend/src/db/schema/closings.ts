import {
  type BankEntry,
  type BankState,
  CLOSING_STATES,
  MANUAL_BANK_KINDS,
  type PayrollTotals,
} from '@batente/domain';
import { date, index, integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { companies, establishments } from './companies.ts';
import { people } from './people.ts';
import { bytea } from './uploads.ts';

export const closings = pgTable(
  'closings',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Null for the whole company. */
    establishmentId: uuid().references(() => establishments.id),
    from: date('from_date').notNull(),
    to: date('to_date').notNull(),
    state: text({ enum: CLOSING_STATES }).notNull().default('closing'),
    peopleCount: integer().notNull().default(0),
    storedCount: integer().notNull().default(0),
    openItemCount: integer().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => people.id),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    reopenedAt: timestamp({ withTimezone: true }),
    comment: text().notNull().default(''),
  },
  (table) => [index('closings_by_company').on(table.companyId, table.to)],
);

/** What a closing settled of a bank: its entries since the closing before, and what they left. */
export interface SettledBank {
  /** The first date whose hours it took in, which may be before the period. */
  since: string;
  entries: (BankEntry & { id?: string; reason?: string })[];
  state: BankState;
}

/** Enough of a closed period's punches to tell, without unpacking its days, whether any arrived since. */
export interface ClosedPunches {
  /** For each date. */
  counts: number[];
  first: number | null;
  last: number | null;
  /** No punch can join the period unless one arrives from the minute `since` to before `until`. */
  since: number;
  until: number;
  total: number;
}

/** One person in one closing. The row is made empty, and filled when the closing gets to them. Reopening deletes it. */
export const closedTimesheets = pgTable(
  'closed_timesheets',
  {
    closingId: uuid()
      .notNull()
      .references(() => closings.id),
    // No foreign key: checking one would wait for an edit of the person, which may itself be waiting for the closing.
    personId: uuid().notNull(),
    totals: jsonb().$type<PayrollTotals>(),
    /** `TimesheetDay[]` as gzipped JSON. */
    days: bytea(),
    punches: jsonb().$type<ClosedPunches>(),
    /** Null with no bank, and when a later period had been closed first. */
    bank: jsonb().$type<SettledBank>(),
  },
  (table) => [
    primaryKey({ columns: [table.closingId, table.personId] }),
    index('closed_timesheets_by_person').on(table.personId),
  ],
);

const waiverTable = (name: string) =>
  pgTable(
    name,
    {
      personId: uuid()
        .notNull()
        .references(() => people.id),
      date: date().notNull(),
    },
    (table) => [primaryKey({ columns: [table.personId, table.date] })],
  );

/** The Sundays whose rest pay HR keeps in spite of an absence. */
export const restWaivers = waiverTable('rest_waivers');

/** The holidays whose work is made up for with another day off, and so is not paid double. */
export const holidayWaivers = waiverTable('holiday_waivers');

/** What HR enters in an hour bank. The other entries are computed from the days. */
export const bankEntries = pgTable(
  'bank_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    date: date().notNull(),
    kind: text({ enum: MANUAL_BANK_KINDS }).notNull(),
    minutes: integer().notNull(),
    expiresOn: date(),
    reason: text().notNull(),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [index('bank_entries_by_person').on(table.personId, table.date)],
);
