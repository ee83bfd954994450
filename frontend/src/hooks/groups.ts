import { canClockIn, type Person } from '@batente/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Option } from '../components/forms/control-props';
import { usePersonRuntime } from '../runtime/contexts';
import { useReach } from './account';
import { readAllPages } from './api';
import { useMessages } from './messages';
import { useTeams } from './organization';
import { useSites } from './sites';

export interface Group extends Option {
  filter: { siteId?: string; teamId?: string };
}

/** The groups of people that one change can reach: everyone, each site and each team. */
export function useGroups(): Group[] {
  const { t } = useTranslation('groups');
  const sites = useSites(useReach('company.manage') !== undefined).data ?? [];
  const teams = useTeams().data ?? [];
  return [
    { value: 'everyone', label: t('everyone'), filter: {} },
    ...(sites.length > 1 ? sites : []).map(({ id, name }) => ({
      value: id,
      label: t('site', { name }),
      filter: { siteId: id },
    })),
    ...teams.map(({ id, name }) => ({ value: id, label: t('team', { name }), filter: { teamId: id } })),
  ];
}

/** Fetches the active people of a group who clock in. */
export function useGroupMembers(): UseMutationResult<Person[], unknown, Group> {
  const { api } = usePersonRuntime();
  return useMutation({
    mutationFn: async ({ filter }: Group) =>
      (await readAllPages(api, 'listPeople', { query: { ...filter, state: 'active' } })).filter(canClockIn),
    onError: useMessages().showError,
  });
}
