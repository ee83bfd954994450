import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written at the first start. */
export const installation = pgTable('installation', {
  onlyRow: boolean().primaryKey().default(true),
  /** Encrypted with APP_SECRET, so that a start with another one is noticed. */
  secretCheck: text().notNull(),
});
