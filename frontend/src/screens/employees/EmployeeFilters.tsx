import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/forms/control-props';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';
import { useTeams } from '../../hooks/organization';
import { useSchedules } from '../../hooks/schedules';
import { useSites } from '../../hooks/sites';
import type { EmployeeParams } from './screens';
import { useTermChoices } from './use-term-choices';

type Filters = NonNullable<EmployeeParams['Employees']>;

const optionsOf = (records: { id: string; name: string }[] = []): Option[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));

/** A filter is offered only once the company has something to tell apart with it. */
export function EmployeeFilters({
  value,
  onChange,
}: {
  value: Filters;
  onChange(change: Filters): void;
}): ReactNode {
  const { t } = useTranslation('employees');
  const teams = optionsOf(useTeams().data);
  const sites = optionsOf(useSites().data);
  const schedules = optionsOf(useSchedules().data);
  const establishments = useTermChoices().establishmentId.optionsFor();

  const filters = [
    {
      key: 'teamId',
      useful: teams.length > 0,
      icon: 'account-multiple-outline',
      name: t('list.team'),
      allLabel: t('list.allTeams'),
      options: teams,
    },
    {
      key: 'siteId',
      useful: sites.length > 1,
      icon: 'map-marker-outline',
      name: t('list.site'),
      allLabel: t('allSites'),
      options: sites,
    },
    {
      key: 'scheduleId',
      useful: schedules.length > 1,
      icon: 'calendar-clock-outline',
      name: t('schedule'),
      allLabel: t('list.allSchedules'),
      options: schedules.concat({ value: 'missing', label: t('noSchedule') }),
    },
    {
      key: 'establishmentId',
      useful: establishments.length > 1,
      icon: 'domain',
      name: t('list.establishment'),
      allLabel: t('list.allEstablishments'),
      options: establishments,
    },
  ] as const;

  return filters.map(({ key, useful, ...filter }) =>
    useful || value[key] ? (
      <ChoiceFilter
        key={key}
        {...filter}
        value={value[key]}
        onChange={(choice) => onChange({ [key]: choice })}
      />
    ) : null,
  );
}
