import type { LedgerChange } from '@batente/domain/legal-files';
import { sql } from 'drizzle-orm';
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

/** Ordinance 671's records 2, 5 and 6, which share the punches' NSRs. Append-only, like the punches. */
export const ledgerEvents = pgTable(
  'ledger_events',
  {
    companyId: uuid().notNull(),
    establishmentId: uuid().notNull(),
    nsr: integer().notNull(),
    at: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    /** Minutes east of UTC. */
    offsetMin: integer().notNull(),
    change: jsonb().$type<LedgerChange>().notNull(),
    /** The hash of its line and the seal of the punch before it. The ordinance's own chain leaves these records out. */
    seal: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.establishmentId, table.nsr] }),
    // An establishment's record has started once it has one of these.
    index('employer_events')
      .on(table.companyId)
      .where(sql`change->>'type' = 'employer'`),
    index('employee_events')
      .on(table.companyId, sql`(change->>'personId')`)
      .where(sql`change->>'type' = 'employee'`),
  ],
);

/** Each server process notes here that it is running, so that a time with none can be recorded afterwards. */
export const serverProcesses = pgTable('server_processes', {
  id: uuid().primaryKey(),
  seenAt: timestamp({ withTimezone: true }).notNull(),
  stopped: boolean().notNull(),
});
