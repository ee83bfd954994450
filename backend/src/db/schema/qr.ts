import { boolean, index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';
import { sites } from './sites.ts';

const ofOneSite = {
  id: uuid().primaryKey().defaultRandom(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  siteId: uuid()
    .notNull()
    .references(() => sites.id),
};

/** A pairing code that waits to be typed. Its row becomes the companion's, under the same id. */
export const pairingOffers = pgTable('pairing_offers', {
  ...ofOneSite,
  codeDigest: text().notNull().unique('pairing_offers_by_code'),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** A revoked companion stays, because a punch scanned from it earlier may still be on someone's phone. */
export const companions = pgTable(
  'companions',
  {
    ...ofOneSite,
    name: text().notNull(),
    lastSeenAt: timestamp({ withTimezone: true }).notNull(),
    revokedAt: timestamp({ withTimezone: true }),
    /** People clock in on it, instead of scanning a code from it. */
    sharedClock: boolean().notNull().default(false),
    /** Outlives that mode, so that the punches that it still holds can be handed in. */
    everSharedClock: boolean().notNull().default(false),
    /** The punches that it held unsent when it was last heard from. */
    waitingPunches: integer().notNull().default(0),
  },
  (table) => [index('companions_by_company').on(table.companyId)],
);

/** Codes are signed and not stored, so only one that became a punch takes a row. */
export const spentQrCodes = pgTable(
  'spent_qr_codes',
  {
    expiresAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    companionId: uuid().notNull(),
    personId: uuid().notNull(),
    punchId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.expiresAt, table.companionId, table.personId] })],
);
