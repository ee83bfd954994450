import { and, eq, isNotNull, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { people } from '../db/schema/people.ts';
import { teams } from '../db/schema/teams.ts';
import { termsInForceOn } from './employment.ts';

/** Selects the teams that name a person as a supervisor. */
export function supervisedBy(companyId: string | SQLWrapper, personId: string | SQLWrapper): SQL | undefined {
  return and(
    eq(teams.companyId, companyId),
    not(teams.archived),
    sql`${personId} = any(${teams.supervisorIds})`,
  );
}

/** Who is in a supervisor's teams on a date. Someone who has left the company is in none. */
export async function findSupervisedIds(
  db: Database,
  companyId: string,
  supervisorId: string,
  date: string,
): Promise<string[]> {
  const members = await db
    .select({ id: employmentTerms.personId })
    .from(teams)
    .innerJoin(employmentTerms, and(eq(employmentTerms.teamId, teams.id), termsInForceOn(date)))
    .innerJoin(people, and(eq(people.id, employmentTerms.personId), people.active))
    .where(and(supervisedBy(companyId, supervisorId), eq(employmentTerms.companyId, companyId)));
  return members.map(({ id }) => id);
}

export async function isInTeam(db: Database, personId: string, date: string): Promise<boolean> {
  const own = and(eq(employmentTerms.personId, personId), termsInForceOn(date));
  return (await db.$count(employmentTerms, and(own, isNotNull(employmentTerms.teamId)))) > 0;
}
