import { type JudgedPunch, PUNCH_FLAGS, PUNCH_METHODS, type PunchFlag, type Site } from '@batente/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies, establishments } from './companies.ts';
import { people } from './people.ts';

/** The end of an establishment's chain. A branch gets its row with its first record. */
export const nsrCounters = pgTable('nsr_counters', {
  establishmentId: uuid()
    .primaryKey()
    .references(() => establishments.id),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  lastNsr: integer().notNull().default(0),
  lastSeal: text().notNull().default(''),
});

/** Append-only: a trigger refuses every update, delete and truncation. */
export const punches = pgTable(
  'punches',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().notNull(),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    /** Null for an imported punch. */
    establishmentId: uuid(),
    nsr: integer(),
    at: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    /** What the device's clock read, when the server corrected it. */
    deviceAt: timestamp({ withTimezone: true, precision: 3 }),
    timezone: text().notNull(),
    method: text({ enum: PUNCH_METHODS }).notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    site: jsonb().$type<Site>(),
    outsideSite: boolean().notNull().default(false),
    livenessPassed: boolean().notNull().default(false),
    matchScore: doublePrecision(),
    offline: boolean().notNull().default(false),
    syncedAt: timestamp({ withTimezone: true }),
    deviceId: text().notNull(),
    flags: text().array().$type<PunchFlag[]>().notNull().default([]),
    sealedText: text(),
    seal: text(),
    /** For an imported punch, the employer and recorder whose NSR it carries. */
    recorder: text(),
  },
  (table) => [
    uniqueIndex('punches_by_nsr')
      .on(table.companyId, table.establishmentId, table.nsr)
      .where(sql`method <> 'import'`),
    uniqueIndex('imported_punches_by_nsr')
      .on(table.recorder, table.nsr, table.companyId)
      .where(sql`recorder is not null`),
    // Days are computed from this index alone, without reading the rows.
    index('punches_by_person').on(table.personId, table.at, table.method, table.deviceId),
    index('punches_by_time').on(table.companyId, table.at),
    index('flagged_punches_by_time')
      .on(table.companyId, table.at)
      .where(sql`flags <> '{}'`),
    index('late_punches_by_arrival')
      .on(table.companyId, table.syncedAt)
      .where(sql`flags @> '{late_sync}'`),
    // A rare flag would otherwise be looked for among all the offline punches.
    ...PUNCH_FLAGS.map((flag) =>
      index(`${flag}_punches_by_time`)
        .on(table.companyId, table.at)
        .where(sql.raw(`flags @> '{${flag}}'`)),
    ),
  ],
);

/**
 * The names and numbers on a person's punches in one establishment, from an NSR until the next row.
 * Receipts and files read these, so no later edit changes them. Append-only, like the punches.
 */
export const sealedIdentities = pgTable(
  'sealed_identities',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id),
    establishmentId: uuid().notNull(),
    fromNsr: integer().notNull(),
    personName: text().notNull(),
    pis: text(),
    cpf: text(),
    employerName: text().notNull(),
    cnpj: text().notNull(),
    address: text().notNull(),
    recorderNumber: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.establishmentId, table.fromNsr] }),
    index('sealed_identities_by_establishment').on(table.establishmentId),
  ],
);

/** How many new punches a person has sent in the 24 hours from `since`. */
export const punchIntakes = pgTable('punch_intakes', {
  personId: uuid().primaryKey(),
  since: timestamp({ withTimezone: true, precision: 3 }).notNull(),
  count: integer().notNull(),
});

export const rejectedPunches = pgTable(
  'rejected_punches',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id),
    /** As the device sent it, which for a malformed punch need not be a UUID. */
    id: text().notNull(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    error: text().notNull(),
    at: timestamp({ withTimezone: true }),
    method: text({ enum: PUNCH_METHODS }),
    receivedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    /** The punch as it will be sealed if HR accepts it. Null when HR cannot. */
    judged: jsonb().$type<JudgedPunch>(),
    dismissedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.id] }),
    index('rejected_punches_by_time').on(table.companyId, table.receivedAt),
  ],
);
