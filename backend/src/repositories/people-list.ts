import { type Page, type PeopleQuery, STAFF } from '@batente/domain';
import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { keyset, matchesSearch } from '../db/paging.ts';
import { people } from '../db/schema/people.ts';
import { hasTermsOn, termsInForceOn } from './employment.ts';
import type { PersonRow } from './people.ts';
import { inScope, type Scope } from './scope.ts';

type Sort = NonNullable<PeopleQuery['sort']>;

/** One value of a person's terms on a date. */
const termOn = (date: string, value: SQL): SQL =>
  sql`(select ${value} from employment_terms where person_id = people.id and ${termsInForceOn(date)})`;

function sortValue(sort: Exclude<Sort, 'name'>, today: string): SQL<string> {
  const values = {
    // Padded, so that 9 comes before 10.
    employeeNumber: sql`lpad(${people.employeeNumber}, 20, '0')`,
    jobTitle: people.jobTitle,
    team: termOn(today, sql`(select name from teams where teams.id = team_id)`),
    schedule: termOn(today, sql`(select name from schedules where schedules.id = schedule_id)`),
    hiredOn: sql`(select max(hired_on)::text from employment_terms where person_id = people.id)`,
  };
  return sql`lower(normalize(coalesce(${values[sort]}, ''), NFD))`;
}

function matching(scope: Scope, query: PeopleQuery, today: string): SQL | undefined {
  const { role, state, search, teamId, scheduleId } = query;
  return and(
    inScope(scope, people.companyId, people.id),
    role === 'any' ? undefined : inArray(people.role, role ? [role] : STAFF),
    state && eq(people.active, state === 'active'),
    matchesSearch(people.searchText, search),
    hasTermsOn(people.id, today, {
      ...query,
      teamIds: teamId ? [teamId] : undefined,
      scheduleId: scheduleId === 'none' || scheduleId === 'missing' ? null : scheduleId,
    }),
    scheduleId === 'missing'
      ? sql`coalesce(${people.pis}, ${people.cpf}) is not null and ${termOn(today, sql`kind`)} <> 'exempt'`
      : undefined,
  );
}

export async function pageOfPeople(
  db: Database,
  scope: Scope,
  query: PeopleQuery,
  today: string,
): Promise<Page<PersonRow>> {
  const { sort = 'name', direction = 'asc' } = query;
  const leading = sort === 'name' ? [] : [sortValue(sort, today)];
  const paging = keyset([...leading, people.sortName, people.id], direction, query);
  const rows = await db
    .select({ ...getTableColumns(people), sortValue: leading[0] ?? people.sortName })
    .from(people)
    .where(and(matching(scope, query, today), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const total = query.cursor ? undefined : await db.$count(people, matching(scope, query, today));
  return {
    ...paging.toPage(rows, (row) => [...leading.map(() => row.sortValue), row.sortName, row.id]),
    total,
  };
}

export function countStaff(db: Database, scope: Scope): Promise<number> {
  return db.$count(people, and(inScope(scope, people.companyId, people.id), inArray(people.role, STAFF)));
}
