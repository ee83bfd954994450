import type { organizationRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { addEstablishment, changeEstablishment, listEstablishments } from '../services/establishments.ts';
import * as payRules from '../services/pay-rules.ts';
import { addTeam, archiveTeam, changeTeam, listTeamMembers, listTeams } from '../services/teams.ts';

export const organizationController: Controller<typeof organizationRoutes> = {
  listEstablishments: ({ context, actor }) => listEstablishments(context, actor),
  createEstablishment: ({ context, actor, body }) => addEstablishment(context, actor, body),
  updateEstablishment: ({ context, actor, params, body }) =>
    changeEstablishment(context, actor, params.id, body),

  listTeams: ({ context, actor }) => listTeams(context, actor),
  listTeamMembers: ({ context, actor }) => listTeamMembers(context, actor),
  createTeam: ({ context, actor, body }) => addTeam(context, actor, body),
  updateTeam: ({ context, actor, params, body }) => changeTeam(context, actor, params.id, body),
  deleteTeam: ({ context, actor, params }) => archiveTeam(context, actor, params.id),

  listPayRules: ({ context, actor }) => payRules.listPayRules(context, actor),
  createPayRules: ({ context, actor, body }) => payRules.addPayRules(context, actor, body),
  updatePayRules: ({ context, actor, params, body }) =>
    payRules.changePayRules(context, actor, params.id, body),
  deletePayRules: ({ context, actor, params }) => payRules.archivePayRules(context, actor, params.id),
  deletePayRulesVersion: ({ context, actor, params }) =>
    payRules.removePayRulesVersion(context, actor, params.id, params.date),
};
