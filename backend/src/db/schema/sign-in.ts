import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { people } from './people.ts';

/** An address, known or not, so that all are throttled alike; and the keyed hash of the network that asked. */
const addressFromNetwork = { email: text().notNull(), network: text().notNull() };

/** Each network has its own code for an address, so a stranger's requests never replace the owner's. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    ...addressFromNetwork,
    codeDigest: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    requests: integer().notNull(),
    throttleEndsAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.network] })],
);

/** The wrong codes of the last day. */
export const signInFailures = pgTable(
  'sign_in_failures',
  { ...addressFromNetwork, at: timestamp({ withTimezone: true }).notNull() },
  (table) => [
    index('sign_in_failures_by_email').on(table.email),
    index('sign_in_failures_by_network').on(table.network, table.at),
  ],
);

/** Where an address has signed in. Failures elsewhere do not lock it out there. */
export const knownNetworks = pgTable(
  'known_networks',
  { ...addressFromNetwork, signedInAt: timestamp({ withTimezone: true }).notNull() },
  (table) => [primaryKey({ columns: [table.email, table.network] })],
);

export const activationCodes = pgTable('activation_codes', {
  personId: uuid()
    .primaryKey()
    .references(() => people.id, { onDelete: 'cascade' }),
  codeDigest: text().notNull().unique('activation_codes_by_code'),
  /** So that HR can show or print it again. */
  encryptedCode: text().notNull(),
  /** The person's when it was made. Whatever ends their sessions ends the code too. */
  sessionEpoch: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
