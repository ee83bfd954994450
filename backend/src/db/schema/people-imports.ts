import type { PeopleColumn, PeopleImport } from '@batente/domain';
import { jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';

type Outcome = Pick<
  PeopleImport,
  'added' | 'updated' | 'unchanged' | 'invitable' | 'timekeepingStartsOn' | 'errors' | 'idsWithoutEmail'
>;

/** A spreadsheet of employees. The commit replaces its cells with its outcome. */
export const peopleImports = pgTable('people_imports', {
  id: uuid().primaryKey().defaultRandom(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  fileName: text().notNull(),
  /** Encrypted, since the columns that are ignored may hold anything, such as salaries. */
  encryptedTable: text(),
  mapping: jsonb().$type<(PeopleColumn | null)[]>().notNull(),
  outcome: jsonb().$type<Outcome>(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
