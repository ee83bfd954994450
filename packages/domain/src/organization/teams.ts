import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, line, page } from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';

const team = z.object({
  id,
  name: z.string(),
  supervisorIds: z.array(id),
  supervisors: z.array(z.object({ id, name: z.string() })),
  /** Active people who are in the team today. */
  memberCount: z.number(),
  revision,
});
export type Team = z.output<typeof team>;

export const teamFields = z.object({
  name: line(100),
  supervisorIds: z
    .array(id)
    .max(20)
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
  revision,
});
export type TeamFields = z.output<typeof teamFields>;

export const teamRoutes = defineRoutes({
  listTeams: {
    method: 'GET',
    path: '/teams',
    access: 'teams.read',
    summary: "The company's teams or, for a supervisor, their own",
    response: page(team),
  },
  listTeamMembers: {
    method: 'GET',
    path: '/teams/members',
    access: 'teams.read',
    summary: "The names of the people in a supervisor's teams or, for HR, of all who clock in",
    response: page(z.object({ id, displayName: z.string() })),
  },
  createTeam: {
    method: 'POST',
    path: '/teams',
    access: 'company.manage',
    status: 201,
    summary: 'Add a team. People join it through their `teamId`',
    body: teamFields,
    response: team,
  },
  updateTeam: {
    method: 'PUT',
    path: '/teams/:id',
    access: 'company.manage',
    summary: "Change a team's name or supervisors",
    params: idParams,
    body: teamFields,
    response: team,
  },
  deleteTeam: {
    method: 'DELETE',
    path: '/teams/:id',
    access: 'company.manage',
    summary: 'Archive a team. Its people have no team from today on',
    params: idParams,
  },
});

export const teamErrors = defineErrors({
  unknown_team: { field: 'teamId', en: 'This team does not exist.', pt: 'Esta equipe não existe.' },
  unknown_supervisor: {
    field: 'supervisorIds',
    en: 'A supervisor must be an employee of the company.',
    pt: 'Quem supervisiona precisa ser funcionário da empresa.',
  },
});
