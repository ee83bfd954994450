import { type ErrorCode, IMPORT_STATES, type ImportLists, type ImportTotals } from '@batente/domain';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';
import { people } from './people.ts';
import { bytea } from './uploads.ts';

export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    senderId: uuid()
      .notNull()
      .references(() => people.id),
    fileName: text().notNull(),
    pieceCount: integer().notNull(),
    /** The company had no employees when the file was sent, so every valid PIS in it is taken as one of its own. */
    movingIn: boolean().notNull(),
    state: text({ enum: IMPORT_STATES }).notNull(),
    failure: text().$type<ErrorCode>(),
    totals: jsonb().$type<ImportTotals>().notNull(),
    lists: jsonb().$type<ImportLists>().notNull(),
    /** Whose inspectors get the file. Null until it is committed, and for one from before files were kept. */
    establishmentIds: uuid().array(),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
  },
  (table) => [index('imports_by_time').on(table.companyId, table.createdAt, table.id)],
);

/** A file as it was sent, deflated piece by piece. Its import exists only once all of it has arrived. */
export const importPieces = pgTable(
  'import_pieces',
  {
    importId: uuid().notNull(),
    position: integer().notNull(),
    content: bytea().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.position] })],
);
