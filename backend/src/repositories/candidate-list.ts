import type { CandidatesQuery, Page } from '@batente/domain';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { keyset, matchesSearch } from '../db/paging.ts';
import { applications, openings } from '../db/schema/hiring.ts';
import { people } from '../db/schema/people.ts';
import { IN_PROCESS, IN_STATE, type ProfileRow, selectProfileRows } from './profiles.ts';

/** With no state, the list is of those in process. One of an opening or a stage also has those whose process ended. */
function inState({ state, openingId, stage, search }: CandidatesQuery): string {
  if (state) return IN_STATE[state];
  if (openingId ?? stage) return `not (${IN_STATE.archived})`;
  return search ? IN_PROCESS : `${IN_PROCESS} and not turned_down`;
}

function matching(companyId: string, query: CandidatesQuery): SQL | undefined {
  const { openingId, position, stage, search = '' } = query;
  const application = and(
    openingId ? eq(openings.id, openingId) : undefined,
    position ? eq(openings.title, position) : undefined,
    stage && eq(applications.stage, stage),
  );
  return and(
    eq(people.companyId, companyId),
    sql.raw(inState(query)),
    application &&
      sql`people.id in (select person_id from applications join openings on openings.id = opening_id
        where openings.company_id = ${companyId} and ${application})`,
    ...search
      .split(/\s+/)
      .map((word) =>
        or(matchesSearch(people.searchText, word), matchesSearch(people.profileSearchText, word)),
      ),
  );
}

export async function pageOfCandidates(
  db: Database,
  companyId: string,
  query: CandidatesQuery,
): Promise<Page<ProfileRow>> {
  const byName = query.sort === 'name';
  const paging = keyset(
    [byName ? people.sortName : sql`coalesce(last_applied_at, created_at)`, people.id],
    query.direction ?? (byName ? 'asc' : 'desc'),
    query,
  );
  const { rows } = await db.execute<ProfileRow>(sql`
    ${selectProfileRows} where ${and(matching(companyId, query), paging.after)}
    order by ${sql.join(paging.order, sql`, `)} limit ${paging.limit}`);
  return paging.toPage(rows, (row) => [byName ? row.sortName : row.appliedAt, row.personId]);
}

export async function countCandidates(
  db: Database,
  companyId: string,
  query: CandidatesQuery,
): Promise<number> {
  // Even an unused join would keep PostgreSQL from counting in the index alone.
  const profiles = query.state && sql`left join profiles on person_id = id`;
  const { rows } = await db.execute<{ total: number }>(sql`
    select count(*)::int as total from people ${profiles} where ${matching(companyId, query)}`);
  return onlyRow(rows).total;
}
