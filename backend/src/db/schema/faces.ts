import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { people } from './people.ts';

export const faceTemplates = pgTable('face_templates', {
  personId: uuid()
    .primaryKey()
    .references(() => people.id),
  encryptedVector: text().notNull(),
  engine: text(),
  consentedAt: timestamp({ withTimezone: true }).notNull(),
  enrolledBy: uuid()
    .notNull()
    .references(() => people.id),
});

/** The attempts already counted, so that one that is reported twice counts once. */
export const faceAttempts = pgTable(
  'face_attempts',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.id] })],
);

export const faceBlocks = pgTable(
  'face_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    startedAt: timestamp({ withTimezone: true }).notNull(),
    /** When it lapses, or when HR lifted it. */
    endsAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('face_blocks_by_person').on(table.personId)],
);

/** While a person had no template. Another device may still hold a copy, and its face punches of that time are refused. */
export const faceErasures = pgTable(
  'face_erasures',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id),
    erasedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    enrolledAgainAt: timestamp({ withTimezone: true, precision: 3 }),
  },
  (table) => [index('face_erasures_by_person').on(table.personId)],
);
