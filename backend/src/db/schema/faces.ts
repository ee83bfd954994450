import {
  type AnyPgColumn,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { people } from './people.ts';

export const faceTemplates = pgTable(
  'face_templates',
  {
    personId: uuid()
      .primaryKey()
      .references(() => people.id),
    encryptedVector: text().notNull(),
    engine: text(),
    consentedAt: timestamp({ withTimezone: true }).notNull(),
    /** When its owner agreed that shared clocks may hold it. */
    sharedClockConsentAt: timestamp({ withTimezone: true }),
    enrolledBy: uuid()
      .notNull()
      .references(() => people.id),
    /** The liveness prompt's misses since the last face punch, as a device last reported them. */
    misses: integer().notNull().default(0),
    /** The colleague whose template this one was very close to, until HR has looked into it. */
    lookalikeId: uuid().references((): AnyPgColumn => faceTemplates.personId, { onDelete: 'set null' }),
    lookalikeScore: doublePrecision(),
  },
  (table) => [index('face_templates_by_lookalike').on(table.lookalikeId)],
);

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
