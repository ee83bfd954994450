import { LEAVE_KINDS } from '@batente/domain';
import { date, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';
import { people } from './people.ts';

export const leaves = pgTable(
  'leaves',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    authorId: uuid().references(() => people.id),
    kind: text({ enum: LEAVE_KINDS }).notNull(),
    /** Both dates are included. */
    from: date('from_date').notNull(),
    to: date('to_date').notNull(),
    /** "HH:MM", for leave that covers only some hours of one day. */
    fromTime: text(),
    toTime: text(),
    note: text().notNull().default(''),
    attachments: uuid().array().notNull().default([]),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
    cancelledAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index('leaves_by_person').on(table.personId, table.to),
    index('leaves_by_company').on(table.companyId, table.to),
  ],
);
