import { TIMESHEET_ANSWERS } from '@batente/domain';
import { bigint, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { closings } from './closings.ts';
import { people } from './people.ts';

const ofOneTimesheet = {
  closingId: uuid()
    .notNull()
    .references(() => closings.id),
  personId: uuid()
    .notNull()
    .references(() => people.id),
  hash: text().notNull(),
};

/** The version of a timesheet that a closing put before its person. */
export const issuedTimesheets = pgTable(
  'issued_timesheets',
  { ...ofOneTimesheet, mailedAt: timestamp({ withTimezone: true }) },
  (table) => [primaryKey({ columns: [table.closingId, table.personId] })],
);

/** Only ever added to. The latest answer to a hash stands, also for a later closing that gives the same hash. */
export const timesheetAnswers = pgTable(
  'timesheet_answers',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ...ofOneTimesheet,
    answer: text({ enum: TIMESHEET_ANSWERS }).notNull(),
    comment: text().notNull().default(''),
    /** The person, or whoever recorded their signature on paper. */
    authorId: uuid()
      .notNull()
      .references(() => people.id),
    at: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('timesheet_answers_by_hash').on(table.personId, table.hash, table.id)],
);
