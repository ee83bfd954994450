import { isDeepStrictEqual } from 'node:util';
import type { AuditAction } from '@batente/domain';
import { type Context, inTransaction } from '../context.ts';
import { batchesOf } from '../event-loop.ts';
import { type AuditDetails, insertAuditEntries } from '../repositories/audit.ts';
import { recordChanges } from './ledger/events.ts';

export interface Change {
  action: AuditAction;
  /** Whom it concerns. The log shows their current name, and erasing them empties the entry. */
  personId?: string;
  /** What names the record, such as a site's name or a date. Never a person's name. */
  subject?: string;
  before?: object | null;
  after?: object | null;
}

export type RecordChange = (change: Change) => void;

/** An actor, or a job with a null id. */
export interface Author {
  id: string | null;
  companyId: string;
}

/** The actions that can change what ordinance 671's records 2 and 5 say. */
const RECORDED_UNDER_671 = /^(person|company|establishment)\./;

const BOOKKEEPING_FIELDS = new Set(['id', 'companyId', 'personId', 'createdAt', 'sortName', 'searchText']);

function fieldsThatDiffer(side: Change['after'], otherSide: Change['after']): Record<string, unknown> | null {
  if (!side) return null;
  const other: Record<string, unknown> = { ...otherSide };
  return Object.fromEntries(
    Object.entries(side).filter(
      ([field, value]) =>
        !BOOKKEEPING_FIELDS.has(field) && !isDeepStrictEqual(value ?? null, other[field] ?? null),
    ),
  );
}

function toDetails({ action, personId, subject, before, after }: Change): AuditDetails {
  return {
    action,
    personId: personId ?? null,
    subject: subject ?? null,
    before: fieldsThatDiffer(before, after),
    after: fieldsThatDiffer(after, before),
  };
}

/**
 * The path of every change by HR or a supervisor: runs `work` in one transaction, and appends what it
 * recorded to the audit log in the same one. A change to many people records once for each of them.
 */
export function audited<T>(
  context: Context,
  { id: authorId, companyId }: Author,
  work: (context: Context, record: RecordChange) => Promise<T>,
): Promise<T> {
  return inTransaction(context, async (context) => {
    const entries: AuditDetails[] = [];
    const result = await work(context, (change) => entries.push(toDetails(change)));
    const authorship = { companyId, authorId, at: context.clock.now() };
    for (const batch of batchesOf(entries)) await insertAuditEntries(context.db, authorship, batch);
    const forLedger = entries.filter(({ action }) => RECORDED_UNDER_671.test(action));
    // A preview would hold the ledger's lock, and so the company's punches, for as long as it reads.
    if (forLedger.length > 0 && !context.willRollBack) {
      const personIds = forLedger.flatMap(({ personId }) => personId ?? []);
      await recordChanges(context, companyId, authorId, { personIds });
    }
    return result;
  });
}
