import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** A write that came with an Idempotency-Key, kept for a while so that sending it again changes nothing. */
export const idempotentWrites = pgTable('idempotent_writes', {
  /** A keyed hash of the caller, the route and the key. */
  id: text().primaryKey(),
  inputDigest: text().notNull(),
  /** Null while the write is being handled, and for good if its process ended meanwhile. */
  encryptedAnswer: text(),
  startedAt: timestamp({ withTimezone: true }).notNull(),
});
