import type { CorrectionBatch, DayChange, NewBatch, Page, PageQuery } from '@batente/domain';
import { and, count, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { keyset } from '../db/paging.ts';
import { justifications } from '../db/schema/days.ts';
import { people } from '../db/schema/people.ts';
import { hasTermsOn, termsInForceOn } from './employment.ts';
import { inScope, type Scope } from './scope.ts';
import { type Employee, findEmployees } from './timesheet-facts.ts';

/** Someone who is allowed at every site counts as being where they last punched. */
function worksAtSite(siteId: string, date: string): SQL {
  const lastSiteId = sql`(
    select site ->> 'id' from punches
    where person_id = people.id and at between ${date}::date - 60 and ${date}::date + 1 and site is not null
    order by at desc limit 1)`;
  return sql`exists (
    select from employment_terms where person_id = people.id and ${termsInForceOn(date)}
      and (${siteId} = any(site_ids) or site_ids = '{}' and coalesce(${lastSiteId}, ${siteId}) = ${siteId}))`;
}

export function findBatchPeople(
  db: Database,
  scope: Scope,
  { siteId, teamId, date }: NewBatch,
): Promise<Employee[]> {
  const inTeam = teamId ? hasTermsOn(people.id, date, { teamIds: [teamId] }) : undefined;
  return findEmployees(db, scope, 'name', and(inTeam, siteId ? worksAtSite(siteId, date) : undefined));
}

interface NewBatchRows {
  id: string;
  companyId: string;
  authorId: string;
  date: string;
  text: string;
  at: Date;
}

/** One approved justification for each person, in one statement. */
export async function insertBatch(
  db: Database,
  { id, companyId, authorId, date, text, at }: NewBatchRows,
  members: { personId: string; changes: DayChange[] }[],
): Promise<void> {
  await db.execute(sql`
    insert into ${justifications} (person_id, changes, batch_id, company_id, author_id, reviewer_id,
      date, end_date, reason, text, state, created_at, decided_at)
    select member.*, ${id}, ${companyId}, ${authorId}, ${authorId}, ${date}, ${date}, 'other', ${text}, 'approved', ${at}, ${at}
    from json_to_recordset(${JSON.stringify(members)}) as member("personId" uuid, changes jsonb)`);
}

export async function pageOfBatches(
  db: Database,
  scope: Scope,
  query: PageQuery & { id?: string },
): Promise<Page<CorrectionBatch>> {
  const { batchId, date, text, createdAt, changes, state } = justifications;
  const paging = keyset([createdAt, batchId], 'desc', query);
  const rows = await db
    .select({
      id: sql<string>`${batchId}`,
      date,
      text,
      createdAt,
      authorName: people.displayName,
      excuses: sql<boolean>`bool_or(${changes} @> '[{"type": "excuse"}]')`,
      peopleCount: count(),
      approvedCount: count(sql`case when ${state} = 'approved' then 1 end`),
    })
    .from(justifications)
    .innerJoin(people, eq(people.id, justifications.authorId))
    .where(
      and(
        inScope(scope, justifications.companyId, justifications.personId),
        query.id ? eq(batchId, query.id) : isNotNull(batchId),
        paging.after,
      ),
    )
    .groupBy(batchId, date, text, createdAt, people.displayName)
    .orderBy(...paging.order)
    .limit(paging.limit);
  const batches = rows.map(({ excuses, ...row }): CorrectionBatch => ({
    ...row,
    action: excuses ? 'excuse' : 'fill',
    createdAt: row.createdAt.toISOString(),
  }));
  return paging.toPage(batches, (batch) => [batch.createdAt, batch.id]);
}
