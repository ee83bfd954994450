import type { DocumentFields } from '@batente/domain';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies } from './companies.ts';
import { people } from './people.ts';
import { uploads } from './uploads.ts';

// Checklists and their items are archived and never deleted, since the files sent for them go by their names.

export const checklists = pgTable(
  'checklists',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    archived: boolean().notNull().default(false),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
  },
  (table) => [index('checklists_by_company').on(table.companyId)],
);

export const checklistItems = pgTable(
  'checklist_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    checklistId: uuid()
      .notNull()
      .references(() => checklists.id),
    position: integer().notNull(),
    docType: text().notNull(),
    searchText: text().notNull(),
    required: boolean().notNull(),
    validityDays: integer(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index('checklist_items_by_checklist').on(table.checklistId)],
);

export const checklistAssignments = pgTable(
  'checklist_assignments',
  {
    checklistId: uuid()
      .notNull()
      .references(() => checklists.id),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.checklistId, table.personId] })],
);

export const documentRequests = pgTable(
  'document_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    itemId: uuid()
      .notNull()
      .references(() => checklistItems.id),
    archived: boolean().notNull().default(false),
    hasFiles: boolean().notNull().default(false),
    // The `documentStanding` of its files, so that lists and counts need not read them.
    state: text({ enum: ['pending', 'submitted', 'accepted'] })
      .notNull()
      .default('pending'),
    uploadId: uuid(),
    validThrough: date(),
    comment: text(),
    /** The expiry date that the person was last mailed about. */
    remindedOf: date(),
  },
  (table) => [
    unique('document_requests_once').on(table.personId, table.itemId),
    index('document_requests_by_state').on(table.companyId, table.state, table.validThrough),
  ],
);

export const documentFiles = pgTable(
  'document_files',
  {
    uploadId: uuid()
      .primaryKey()
      .references(() => uploads.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => documentRequests.id, { onDelete: 'cascade' }),
    state: text({ enum: ['submitted', 'accepted', 'rejected'] })
      .notNull()
      .default('submitted'),
    ocrFields: jsonb().$type<DocumentFields>().notNull(),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
    expiresOn: date(),
    comment: text(),
    reviewerId: uuid(),
    reviewedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index('document_files_by_request').on(table.requestId)],
);
