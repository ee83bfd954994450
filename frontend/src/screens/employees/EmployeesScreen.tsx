import { PEOPLE_SORTS } from '@batente/domain';
import { Button, Icon } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';
import { ItemHeading } from '../../components/lists/ItemHeading';
import type { SortOrder } from '../../components/tables/columns';
import { ExportButton } from '../../components/tables/ExportButton';
import { TablePage } from '../../components/tables/TablePage';
import { useSelection } from '../../components/tables/use-selection';
import { usePeople } from '../../hooks/people';
import { useServerNow, useSettled } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { usePersonRuntime } from '../../runtime/contexts';
import { PrintActivationCodesButton } from './ActivationCode';
import { ChangeTermsDialog } from './ChangeTermsDialog';
import { EmployeeChips } from './EmployeeChips';
import { EmployeeFilters } from './EmployeeFilters';
import { FirstEmployee } from './FirstEmployee';
import { UnscheduledNotice } from './UnscheduledNotice';
import { useEmployeeColumns } from './use-employee-columns';

const STATES = ['active', 'inactive'] as const;
const CHANGES = ['schedule', 'other'] as const;

export function EmployeesScreen({ navigation, route: { params = {} } }: ScreenProps<'Employees'>): ReactNode {
  const { t } = useTranslation(['employees', 'employment', 'common', 'peopleImport']);
  const { api } = usePersonRuntime();
  const now = useServerNow();
  const [search, setSearch] = useState('');
  const [state = 'active', setState] = useState<(typeof STATES)[number]>();
  const [order, setOrder] = useState<SortOrder>({ key: 'name', descending: false });
  const [changing, setChanging] = useState<(typeof CHANGES)[number]>();

  const filters = { ...params, state, search: useSettled(search) };
  const query = {
    ...filters,
    sort: PEOPLE_SORTS.find((key) => key === order.key),
    direction: order.descending ? 'desc' : 'asc',
  } as const;
  const people = usePeople(query);
  // A search keeps the selection, so that people can be found and ticked one by one.
  const selection = useSelection([params, state]);
  // The list is never empty, since it holds the HR manager who is looking at it.
  const hasNoEmployees = usePeople({ role: 'employee', limit: 1 }).data?.length === 0;
  const add = { label: t('add'), onPress: () => navigation.navigate('NewEmployee') };
  const openImport = (): void => navigation.navigate('ImportPeople');
  const open = ({ id }: { id: string }): void => navigation.navigate('Employee', { id });

  return (
    <>
      <TablePage
        label={t('title')}
        list={people}
        keyOf={(person) => person.id}
        columns={useEmployeeColumns(people.data ?? [], order.key, now)}
        sorting={{ keys: PEOPLE_SORTS, order, onChange: setOrder }}
        onOpen={open}
        renderItem={(person) => (
          <Card onPress={() => open(person)}>
            <ItemHeading title={person.displayName} subtitle={person.jobTitle ?? person.email}>
              <Icon name="chevron-right" />
            </ItemHeading>
            <EmployeeChips person={person} now={now} />
          </Card>
        )}
        countText={(count) => t('list.count', { count })}
        empty={{
          icon: 'account-search-outline',
          title: t('common:noResults'),
          text: t('common:noResultsHint'),
        }}
        header={hasNoEmployees && <FirstEmployee add={add} onImport={openImport} />}
        add={hasNoEmployees ? undefined : add}
        search={
          hasNoEmployees
            ? undefined
            : { label: t('common:personPicker.search'), value: search, onChange: setSearch }
        }
        filters={
          <>
            <ChoiceFilter
              icon="account-check-outline"
              name={t('show')}
              options={STATES.map((value) => ({ value, label: t(`states.${value}`) }))}
              value={state}
              onChange={setState}
            />
            <EmployeeFilters value={params} onChange={(change) => navigation.setParams(change)} />
          </>
        }
        exportName={null}
        actions={
          !hasNoEmployees && (
            <>
              <Button kind="text" icon="tray-arrow-up" label={t('peopleImport:open')} onPress={openImport}>
                {t('peopleImport:openShort')}
              </Button>
              <ExportButton fetchFile={(format) => api.exportPeople({ query: { ...query, format } })} />
            </>
          )
        }
        selection={selection}
        selectionActions={
          <>
            {CHANGES.map((change) => (
              <Button key={change} kind="text" onPress={() => setChanging(change)}>
                {t(`employment:selection.${change}`)}
              </Button>
            ))}
            <PrintActivationCodesButton kind="text" personIds={[...selection.keys]} />
          </>
        }
      >
        {params.scheduleId !== 'missing' && <UnscheduledNotice />}
      </TablePage>
      {changing && (
        <ChangeTermsDialog
          personIds={[...selection.keys]}
          change={changing}
          onClose={() => setChanging(undefined)}
          onDone={() => {
            setChanging(undefined);
            selection.set([]);
          }}
        />
      )}
    </>
  );
}
