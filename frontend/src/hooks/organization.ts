import type { Establishment, NamedPayRules, Team } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useCompanyRecord = (): Query<'getCompany'> => useApiQuery('getCompany', {});

export const useTeams = (): List<Team> => useApiList('listTeams', {});
export const useCreateTeam = (): Mutation<'createTeam'> => useApiMutation('createTeam');
export const useUpdateTeam = (): Mutation<'updateTeam'> => useApiMutation('updateTeam');
export const useDeleteTeam = (): Mutation<'deleteTeam'> => useApiMutation('deleteTeam');

export const useTeamMembers = (): List<{ id: string; displayName: string }> =>
  useApiList('listTeamMembers', {});
export const useEstablishments = (): List<Establishment> => useApiList('listEstablishments', {});
export const useCreateEstablishment = (): Mutation<'createEstablishment'> =>
  useApiMutation('createEstablishment');
export const useUpdateEstablishment = (): Mutation<'updateEstablishment'> =>
  useApiMutation('updateEstablishment');

export const usePayRules = (): List<NamedPayRules> => useApiList('listPayRules', {});
export const useCreatePayRules = (): Mutation<'createPayRules'> => useApiMutation('createPayRules');
export const useUpdatePayRules = (): Mutation<'updatePayRules'> => useApiMutation('updatePayRules');
export const useDeletePayRules = (): Mutation<'deletePayRules'> => useApiMutation('deletePayRules');
