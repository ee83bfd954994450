import { STAGES } from '@batente/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';
import { people } from './people.ts';

export const openings = pgTable(
  'openings',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    title: text().notNull(),
    places: integer().notNull().default(1),
    // Each of these four may have been archived since, and is then read as unset.
    teamId: uuid(),
    siteId: uuid(),
    scheduleId: uuid(),
    checklistId: uuid(),
    listed: boolean().notNull().default(false),
    closed: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('openings_by_company').on(table.companyId)],
);

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    openingId: uuid()
      .notNull()
      .references(() => openings.id),
    stage: text({ enum: STAGES }).notNull(),
    withdrawn: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    stageChangedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('applications_by_person').on(table.personId),
    index('applications_by_opening').on(table.openingId, table.stage),
    // Someone who was hired for an opening and left may apply for it again.
    uniqueIndex('applications_once')
      .on(table.personId, table.openingId)
      .where(sql`${table.stage} <> 'hired'`),
  ],
);
