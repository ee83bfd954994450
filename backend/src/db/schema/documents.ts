import { DOCUMENT_ACTIONS, type DocumentFields } from '@batente/domain';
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
    forNewHires: boolean().notNull().default(false),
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
    /** It came with an offer, and ends if that falls through. */
    byOffer: boolean().notNull().default(false),
    remindedOn: date(),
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
    // The `requestStatusOf` of its files, so that lists and counts need not read them.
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
    index('document_requests_by_item').on(table.itemId, table.hasFiles),
  ],
);

export const documentFiles = pgTable(
  'document_files',
  {
    /** The first page. */
    uploadId: uuid()
      .primaryKey()
      .references(() => uploads.id, { onDelete: 'cascade' }),
    moreUploadIds: uuid().array().notNull().default([]),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => documentRequests.id, { onDelete: 'cascade' }),
    state: text({ enum: ['submitted', 'accepted', 'rejected', 'replaced'] })
      .notNull()
      .default('submitted'),
    ocrFields: jsonb().$type<DocumentFields>().notNull(),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
    expiresOn: date(),
    comment: text(),
  },
  (table) => [index('document_files_by_request').on(table.requestId)],
);

/** What HR did with a file. */
export const documentEvents = pgTable(
  'document_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    uploadId: uuid()
      .notNull()
      .references(() => documentFiles.uploadId, { onDelete: 'cascade' }),
    action: text({ enum: DOCUMENT_ACTIONS }).notNull(),
    authorId: uuid().notNull(),
    at: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('document_events_by_file').on(table.uploadId)],
);
