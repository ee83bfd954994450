import { UPLOAD_TYPES } from '@batente/domain';
import { sql } from 'drizzle-orm';
import { boolean, customType, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { people } from './people.ts';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    mimeType: text({ enum: UPLOAD_TYPES }).notNull(),
    content: bytea().notNull(),
    /** Whether a justification or a document holds it. */
    claimed: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('uploads_by_person').on(table.personId, table.createdAt),
    index('uploads_unclaimed')
      .on(table.createdAt)
      .where(sql`not ${table.claimed}`),
  ],
);
