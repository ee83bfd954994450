import type { Page, PageQuery } from '@batente/domain';
import { and, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import { keyset } from '../db/paging.ts';
import { auditEntries } from '../db/schema/audit.ts';
import { people } from '../db/schema/people.ts';
import { inScope, type Scope } from './scope.ts';

type AuditRow = typeof auditEntries.$inferSelect;
type Authorship = Pick<AuditRow, 'companyId' | 'authorId' | 'at'>;
export type AuditDetails = Omit<AuditRow, 'id' | keyof Authorship>;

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

const authors = alias(people, 'authors');

export async function pageOfAuditEntries(
  db: Database,
  scope: Scope,
  { authorId, since, before, ...position }: PageQuery & { authorId?: string; since?: Date; before?: Date },
): Promise<Page<AuditRow & { authorName: string | null; personName: string | null }>> {
  const matching = and(
    inScope(scope, auditEntries.companyId, auditEntries.personId),
    authorId ? eq(auditEntries.authorId, authorId) : undefined,
    since && gte(auditEntries.at, since),
    before && lt(auditEntries.at, before),
  );
  const paging = keyset([auditEntries.at, auditEntries.id], 'desc', position);
  const rows = await db
    .select({
      ...getTableColumns(auditEntries),
      authorName: authors.displayName,
      personName: people.displayName,
    })
    .from(auditEntries)
    .leftJoin(authors, eq(authors.id, auditEntries.authorId))
    .leftJoin(people, eq(people.id, auditEntries.personId))
    .where(and(matching, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const total = position.cursor ? undefined : await db.$count(auditEntries, matching);
  return { ...paging.toPage(rows, (row) => [row.at, row.id]), total };
}

/** The names of the records that entries refer to, archived ones included. */
export async function findRecordNames(
  db: Database,
  companyId: string,
  ids: string[],
): Promise<Map<string, string>> {
  const { rows } = await db.execute<{ id: string; name: string }>(sql`
    select id, name from (
      select id, company_id, display_name as name from people
      union all select id, company_id, name from sites
      union all select id, company_id, name from schedules
      union all select id, company_id, name from teams
      union all select id, company_id, name from pay_rules
      union all select id, company_id, name from checklists
      union all select id, company_id, legal_name from establishments
    ) as records
    where company_id = ${companyId} and id = any(${idArray(ids)})`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}
