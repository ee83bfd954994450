import { z } from 'zod';
import { id, isoDate, page, pageQuery, periodInOrder } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';

/** Only the fields that changed, with names in place of ids. */
const changedFields = z.record(z.string(), z.unknown()).nullable();

const auditEntry = z.object({
  id: z.number(),
  at: z.string(),
  /** Null when the server made the change by itself. */
  authorId: id.nullable(),
  /** Null too for an author who has since been erased. */
  authorName: z.string().nullable(),
  /** What was done to what, such as `site.changed`. */
  action: z.string(),
  personId: id.nullable(),
  personName: z.string().nullable(),
  subject: z.string().nullable(),
  before: changedFields,
  after: changedFields,
});
export type AuditEntry = z.output<typeof auditEntry>;

const auditQuery = pageQuery
  .extend({
    personId: id.optional(),
    authorId: id.optional(),
    from: isoDate.optional(),
    to: isoDate.optional(),
  })
  .check(periodInOrder);
export type AuditQuery = z.output<typeof auditQuery>;

export const auditRoutes = defineRoutes({
  listAuditEntries: {
    method: 'GET',
    path: '/audit-log',
    access: 'audit.read',
    summary: 'Who changed what, latest first',
    query: auditQuery,
    response: page(auditEntry),
  },
});
