import { sql } from 'drizzle-orm';
import { pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { people } from './people.ts';

/** A revoked badge stays, because a punch made with it earlier may still be on a shared clock. */
export const badges = pgTable(
  'badges',
  {
    /** The SHA-256 of its code, which is all that a shared clock is told. */
    digest: text().primaryKey(),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    /** Kept so that the same badge can be printed again. */
    encryptedCode: text().notNull(),
    issuedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    revokedAt: timestamp({ withTimezone: true, precision: 3 }),
  },
  (table) => [
    uniqueIndex('one_badge_a_person')
      .on(table.personId)
      .where(sql`revoked_at is null`),
  ],
);
