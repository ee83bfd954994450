import type { Person } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../components/tables/columns';
import { useTeams } from '../../hooks/organization';
import { useSchedules } from '../../hooks/schedules';
import { useSites } from '../../hooks/sites';
import { EmployeeChips } from './EmployeeChips';

const nameIn = (records: { id: string; name: string }[], id: string | null): string | null =>
  records.find((record) => record.id === id)?.name ?? null;

/** What the company does not use has no column. */
export function useEmployeeColumns(people: Person[], sortedBy: string, now: number): Column<Person>[] {
  const { t } = useTranslation('employees');
  const teams = useTeams().data ?? [];
  const sites = useSites().data ?? [];
  const schedules = useSchedules().data ?? [];
  const siteNames = ({ siteIds }: Person): string =>
    siteIds.flatMap((id) => nameIn(sites, id) ?? []).join(', ') || t('allSites');

  const columns: Column<Person>[] = [
    { key: 'name', title: t('list.name'), width: 170, grow: 3, value: (person) => person.displayName },
    {
      key: 'employeeNumber',
      title: t('list.employeeNumber'),
      width: 84,
      optional: true,
      value: (person) => person.employeeNumber,
    },
    {
      key: 'jobTitle',
      title: t('list.jobTitle'),
      width: 180,
      grow: 1,
      optional: true,
      value: (person) => person.jobTitle,
    },
    {
      key: 'team',
      title: t('list.team'),
      width: 96,
      grow: 1,
      optional: true,
      value: (person) => nameIn(teams, person.teamId),
    },
    {
      key: 'schedule',
      title: t('schedule'),
      width: 168,
      grow: 1,
      value: (person) => nameIn(schedules, person.scheduleId),
    },
    { key: 'sites', title: t('list.site'), width: 114, grow: 1, optional: true, value: siteNames },
    {
      key: 'hiredOn',
      title: t('hiredOn'),
      width: 96,
      optional: true,
      value: ({ hiredOn }) => (hiredOn ? { date: hiredOn } : null),
    },
    { key: 'email', title: t('email'), width: 220, grow: 2, optional: true, value: (person) => person.email },
    {
      key: 'status',
      title: t('list.status'),
      width: 160,
      grow: 1,
      render: (person) => <EmployeeChips person={person} now={now} />,
    },
  ];
  const unused: Record<string, boolean> = {
    employeeNumber: people.every((person) => !person.employeeNumber),
    jobTitle: people.every((person) => !person.jobTitle),
    team: teams.length === 0,
    sites: sites.length < 2,
  };
  return columns.filter(({ key }) => key === sortedBy || !unused[key]);
}
