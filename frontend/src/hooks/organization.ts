import type { Establishment, NamedPayRules, Team } from '@batente/domain';
import { type List, useApiList } from './api';

export const useTeams = (): List<Team> => useApiList('listTeams', {});
export const useEstablishments = (): List<Establishment> => useApiList('listEstablishments', {});
export const usePayRules = (): List<NamedPayRules> => useApiList('listPayRules', {});
