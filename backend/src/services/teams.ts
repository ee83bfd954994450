import { ApiError, type Page, type Team, type TeamFields } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { lockCompany } from '../repositories/companies.ts';
import { lockPeople } from '../repositories/people-bulk.ts';
import { countTeamMembers, findTeams, insertTeam, updateTeam } from '../repositories/teams.ts';
import { findEmployees } from '../repositories/timesheet-facts.ts';
import { orNotFound, todayAt } from './access.ts';
import { audited } from './audit.ts';
import { changeEveryonesTerms } from './people/contracts.ts';
import { requireRevision, revisionOf } from './revisions.ts';

async function loadTeams(context: Context, { company }: Actor, id?: string): Promise<Team[]> {
  const teams = await findTeams(context.db, company.id, id);
  const members = await countTeamMembers(context.db, company.id, todayAt(context, company));
  return teams.map((team) => ({
    ...team,
    memberCount: members.get(team.id) ?? 0,
    revision: revisionOf([team.name, team.supervisorIds]),
  }));
}

async function lockTeam(context: Context, actor: Actor, id: string): Promise<Team> {
  await lockCompany(context.db, actor.companyId);
  return orNotFound((await loadTeams(context, actor, id))[0]);
}

async function requireStaff({ db }: Context, actor: Actor, ids: string[]): Promise<void> {
  const people = await lockPeople(db, actor.companyId, ids);
  if (people.filter(({ role }) => role !== 'candidate').length < ids.length)
    throw new ApiError('unknown_supervisor');
}

const forAudit = ({ name, supervisors }: Team): object => ({
  name,
  supervisorIds: supervisors.map((supervisor) => supervisor.name),
});

export async function listTeams(context: Context, actor: Actor): Promise<Page<Team>> {
  const items = (await loadTeams(context, actor)).filter(
    ({ supervisorIds }) => actor.scope.reach === 'company' || supervisorIds.includes(actor.id),
  );
  return { items, nextCursor: null };
}

export async function listTeamMembers(
  { db }: Context,
  actor: Actor,
): Promise<Page<{ id: string; displayName: string }>> {
  const members = await findEmployees(db, actor.scope, 'name');
  return { items: members.map(({ id, displayName }) => ({ id, displayName })), nextCursor: null };
}

export function addTeam(context: Context, actor: Actor, { name, supervisorIds }: TeamFields): Promise<Team> {
  return audited(context, actor, async (context, record) => {
    await lockCompany(context.db, actor.companyId);
    await requireStaff(context, actor, supervisorIds);
    const id = await insertTeam(context.db, { companyId: actor.companyId, name, supervisorIds });
    const team = await lockTeam(context, actor, id);
    record({ action: 'team.created', subject: name, after: forAudit(team) });
    return team;
  });
}

export function changeTeam(
  context: Context,
  actor: Actor,
  id: string,
  { revision, ...fields }: TeamFields,
): Promise<Team> {
  return audited(context, actor, async (context, record) => {
    const before = await lockTeam(context, actor, id);
    requireRevision(before.revision, revision);
    await requireStaff(context, actor, fields.supervisorIds);
    await updateTeam(context.db, id, fields);
    const after = await lockTeam(context, actor, id);
    record({ action: 'team.changed', subject: after.name, before: forAudit(before), after: forAudit(after) });
    return after;
  });
}

export function archiveTeam(context: Context, actor: Actor, id: string): Promise<void> {
  return audited(context, actor, async (context, record) => {
    const { name } = await lockTeam(context, actor, id);
    await updateTeam(context.db, id, { archived: true, supervisorIds: [] });
    record({ action: 'team.deleted', subject: name });
    await changeEveryonesTerms(context, actor, record, ({ teamId }) =>
      teamId === id ? { teamId: null } : {},
    );
  });
}
