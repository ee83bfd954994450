import { useChecklists } from '../../hooks/checklists';
import { useSchedules } from '../../hooks/schedules';
import { useSites } from '../../hooks/sites';
import { useTeams } from '../../hooks/organization';

export const OPENING_TERMS = ['teamId', 'siteId', 'scheduleId', 'checklistId'] as const;

/** What the company has for each of the terms that an opening may name. */
export function useOpeningChoices(): Record<(typeof OPENING_TERMS)[number], { id: string; name: string }[]> {
  return {
    teamId: useTeams().data ?? [],
    siteId: useSites().data ?? [],
    scheduleId: useSchedules().data ?? [],
    checklistId: useChecklists().data ?? [],
  };
}
