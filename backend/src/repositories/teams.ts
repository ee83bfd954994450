import type { Team } from '@batente/domain';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { people } from '../db/schema/people.ts';
import { teams } from '../db/schema/teams.ts';
import { termsInForceOn } from './employment.ts';

export type TeamRow = Pick<Team, 'id' | 'name' | 'supervisorIds' | 'supervisors'>;

/** By name, without the archived ones. */
export function findTeams(db: Database, companyId: string, id?: string): Promise<TeamRow[]> {
  return db
    .select({
      id: teams.id,
      name: teams.name,
      supervisorIds: teams.supervisorIds,
      supervisors: sql<Team['supervisors']>`to_json(array(
        select json_build_object('id', supervisor.id, 'name', supervisor.display_name) from ${people} as supervisor
        where supervisor.id = any(${teams.supervisorIds}) order by supervisor.sort_name))`,
    })
    .from(teams)
    .where(and(eq(teams.companyId, companyId), eq(teams.archived, false), id ? eq(teams.id, id) : undefined))
    .orderBy(teams.name, teams.id);
}

/** How many active people each team has on a date, by the team's id. */
export async function countTeamMembers(
  db: Database,
  companyId: string,
  date: string,
): Promise<Map<string | null, number>> {
  const { teamId, personId } = employmentTerms;
  const rows = await db
    .select({ teamId, members: count() })
    .from(employmentTerms)
    .innerJoin(people, and(eq(people.id, personId), eq(people.active, true)))
    .where(and(eq(employmentTerms.companyId, companyId), isNotNull(teamId), termsInForceOn(date)))
    .groupBy(teamId);
  return new Map(rows.map((row) => [row.teamId, row.members]));
}

export async function insertTeam(db: Database, values: typeof teams.$inferInsert): Promise<string> {
  return onlyRow(await db.insert(teams).values(values).returning()).id;
}

export async function updateTeam(
  db: Database,
  id: string,
  changes: Partial<typeof teams.$inferInsert>,
): Promise<void> {
  await db.update(teams).set(changes).where(eq(teams.id, id));
}
