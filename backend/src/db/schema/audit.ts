import type { AuditAction } from '@batente/domain';
import { bigint, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';
import { people } from './people.ts';

/** Append-only by a trigger, which also empties the entries about a person when that person is erased. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    at: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    /** Null when a job made the change. */
    authorId: uuid(),
    action: text().$type<AuditAction>().notNull(),
    personId: uuid().references(() => people.id, { onDelete: 'set null' }),
    subject: text(),
    before: jsonb().$type<Record<string, unknown>>(),
    after: jsonb().$type<Record<string, unknown>>(),
  },
  (table) => [
    index('audit_by_date').on(table.companyId, table.at, table.id),
    index('audit_by_person').on(table.personId, table.at, table.id),
    index('audit_by_author').on(table.authorId, table.at, table.id),
  ],
);
