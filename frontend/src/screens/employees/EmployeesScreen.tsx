import { Icon } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { Card } from '../../components/layouts/Card';
import { EmptyState } from '../../components/layouts/EmptyState';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { SearchBar } from '../../components/lists/SearchBar';
import { usePeople } from '../../hooks/people';
import { useServerNow, useSettled } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { EmployeeChips } from './EmployeeChips';

const STATES = ['active', 'inactive'] as const;

export function EmployeesScreen({ navigation }: ScreenProps<'Employees'>): ReactNode {
  const { t } = useTranslation(['employees', 'common']);
  const { company } = useAccount();
  const now = useServerNow();
  const [search, setSearch] = useState('');
  const [state, setState] = useState<(typeof STATES)[number]>('active');
  const people = usePeople({ search: useSettled(search), state });
  // The list is never empty, since it holds the HR manager who is looking at it.
  const hasNoEmployees = usePeople({ role: 'employee', limit: 1 }).data?.length === 0;
  const add = { label: t('add'), onPress: () => navigation.navigate('NewEmployee') };

  return (
    <ListPage
      heading={company.legalName}
      intro={t('intro')}
      list={people}
      keyOf={(person) => person.id}
      renderItem={(person) => (
        <Card onPress={() => navigation.navigate('Employee', { id: person.id })}>
          <ItemHeading title={person.name} subtitle={person.email}>
            <Icon name="chevron-right" />
          </ItemHeading>
          <EmployeeChips person={person} now={now} />
        </Card>
      )}
      empty={{
        icon: 'account-search-outline',
        title: t('common:noResults'),
        text: t('common:noResultsHint'),
      }}
      add={hasNoEmployees ? undefined : add}
    >
      {hasNoEmployees ? (
        <EmptyState
          icon="account-plus-outline"
          title={t('empty.title')}
          text={t('empty.text')}
          action={add}
        />
      ) : (
        <SearchBar label={t('common:personPicker.search')} value={search} onChange={setSearch} />
      )}
      <ChoiceChips
        hideLabel
        label={t('show')}
        value={state}
        onChange={setState}
        options={STATES.map((value) => ({ value, label: t(`states.${value}`) }))}
      />
    </ListPage>
  );
}
