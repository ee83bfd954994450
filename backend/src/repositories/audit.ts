import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { auditEntries } from '../db/schema/audit.ts';

type AuditRow = typeof auditEntries.$inferSelect;
type Authorship = Pick<AuditRow, 'companyId' | 'authorId' | 'at'>;
export type AuditDetails = Omit<AuditRow, 'id' | keyof Authorship>;

/** The entries travel as one parameter, so a change to thousands of people is still one statement. */
export async function insertAuditEntries(
  db: Database,
  { companyId, authorId, at }: Authorship,
  entries: AuditDetails[],
): Promise<void> {
  await db.execute(sql`
    insert into ${auditEntries} (company_id, author_id, at, action, person_id, subject, before, after)
    select ${companyId}, ${authorId}, ${at.toISOString()}, entry.*
    from json_to_recordset(${JSON.stringify(entries)})
      as entry(action text, "personId" uuid, subject text, before jsonb, after jsonb)`);
}
