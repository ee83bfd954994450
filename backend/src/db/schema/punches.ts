import { PUNCH_FLAGS, PUNCH_METHODS, type PunchFlag, type Site } from '@batente/domain';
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
import { companies } from './companies.ts';
import { people } from './people.ts';

/** The end of a company's chain of punches. Whoever appends to the chain locks this row first. */
export const nsrCounters = pgTable('nsr_counters', {
  companyId: uuid()
    .primaryKey()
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
    nsr: integer(),
    at: timestamp({ withTimezone: true, precision: 3 }).notNull(),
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
      .on(table.companyId, table.nsr)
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
    // A rare flag would otherwise be looked for among all the offline punches.
    ...PUNCH_FLAGS.map((flag) =>
      index(`${flag}_punches_by_time`)
        .on(table.companyId, table.at)
        .where(sql.raw(`flags @> '{${flag}}'`)),
    ),
  ],
);

/** Each CPF or PIS under which a person's punches were sealed, so that correcting one does not look like tampering. */
export const sealedWorkerIds = pgTable(
  'sealed_worker_ids',
  {
    personId: uuid()
      .notNull()
      .references(() => people.id),
    workerId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.workerId] })],
);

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
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.id] }),
    index('rejected_punches_by_time').on(table.companyId, table.receivedAt),
  ],
);
