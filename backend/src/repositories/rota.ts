import { MAX_ROTA_PEOPLE, type RotaPerson, type RotaQuery } from '@batente/domain';
import { and, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { matchesSearch } from '../db/paging.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { people } from '../db/schema/people.ts';
import { inGroupOn } from './employment.ts';
import { inScope, type Scope } from './scope.ts';

/** Who keeps time on some date of the period, by name. `memberOn` is the date whose team and sites count. */
export function findRotaPeople(
  db: Database,
  scope: Scope,
  { from, to, search, ...group }: RotaQuery,
  memberOn: string,
): Promise<(Pick<RotaPerson, 'id' | 'name' | 'jobTitle'> & { total: number })[]> {
  const terms = employmentTerms;
  return db
    .select({
      id: people.id,
      name: people.displayName,
      jobTitle: people.jobTitle,
      total: sql<number>`count(*) over ()`.mapWith(Number),
    })
    .from(people)
    .where(
      and(
        inScope(scope, people.companyId, people.id),
        sql`coalesce(${people.pis}, ${people.cpf}) is not null`,
        sql`exists (select from ${terms} where ${terms.personId} = ${people.id}
          and ${terms.effectiveOn} <= ${to} and ${terms.until} > ${from}
          and ${terms.hiredOn} <= ${to} and coalesce(${terms.lastDay}, ${from}) >= ${from}
          and not ${terms.deactivated} and ${terms.kind} <> 'exempt')`,
        inGroupOn(memberOn, group),
        // By name alone, so that a supervisor cannot find out a PIS or CPF by searching.
        matchesSearch(people.sortName, search),
      ),
    )
    .orderBy(people.sortName, people.id)
    .limit(MAX_ROTA_PEOPLE);
}
