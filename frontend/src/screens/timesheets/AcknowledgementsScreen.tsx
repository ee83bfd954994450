import {
  type Acknowledgement,
  ACKNOWLEDGEMENT_STATES,
  type AcknowledgementState,
  type CellValue,
  formatDateRange,
  wallClock,
} from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';
import { Quiet } from '../../components/Quiet';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useSelection } from '../../components/tables/use-selection';
import { useSettled } from '../../hooks/time';
import { useAcknowledgementCounts, useAcknowledgements } from '../../hooks/timesheets';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { AcknowledgementCard, AcknowledgementChip } from './AcknowledgementCard';
import { PaperSignatureButton, RemindButton } from './follow-up-buttons';

function useColumns(): Column<Acknowledgement>[] {
  const { t } = useTranslation('timesheets');
  const { timezone } = useAccount().company;
  const dateOf = (moment: string | null): CellValue => moment && { date: wallClock(timezone, moment).date };
  return [
    { key: 'name', title: t('acknowledgements.name'), width: 190, grow: 2, value: (item) => item.personName },
    {
      key: 'number',
      title: t('acknowledgements.number'),
      width: 100,
      optional: true,
      value: (item) => item.employeeNumber,
    },
    {
      key: 'state',
      title: t('acknowledgements.state'),
      width: 170,
      value: ({ state }) => t(`states.${state}`),
      render: ({ state }) => <AcknowledgementChip state={state} />,
    },
    {
      key: 'answeredAt',
      title: t('acknowledgements.answeredOn'),
      width: 110,
      value: (item) => dateOf(item.answeredAt),
    },
    {
      key: 'comment',
      title: t('acknowledgements.comment'),
      width: 160,
      grow: 3,
      value: (item) => item.comment || null,
    },
    {
      key: 'mailedAt',
      title: t('acknowledgements.mailedOn'),
      width: 140,
      optional: true,
      value: (item) => (item.getsMail ? dateOf(item.mailedAt) : t('acknowledgements.noMail')),
    },
  ];
}

export function AcknowledgementsScreen({ navigation, route }: ScreenProps<'Acknowledgements'>): ReactNode {
  const { t } = useTranslation(['timesheets', 'closings', 'common']);
  const { closingId } = route.params;
  const [state, setState] = useState<AcknowledgementState>();
  const [search, setSearch] = useState('');
  const query = { closingId, state, search: useSettled(search) || undefined };
  const list = useAcknowledgements(query);
  const counts = useAcknowledgementCounts({ closingId }).data;
  const selection = useSelection(query);
  const selected = { closingId, personIds: [...selection.keys], onDone: () => selection.set([]) };
  const [first] = list.data ?? [];
  const labelOf = (each: AcknowledgementState): string =>
    t(`states.${each}`) + (counts ? `: ${counts[each]}` : '');

  return (
    <TablePage
      label={t('acknowledgements.title')}
      list={list}
      columns={useColumns()}
      keyOf={({ personId }) => personId}
      renderItem={(item) => <AcknowledgementCard title={item.personName} item={item} />}
      onOpen={({ personId }) => navigation.navigate('Timesheet', { closingId, personId })}
      countText={(count) => t('closings:people', { count })}
      search={{ label: t('acknowledgements.search'), value: search, onChange: setSearch }}
      filters={
        <ChoiceFilter
          icon="filter-variant"
          name={t('acknowledgements.state')}
          allLabel={t('acknowledgements.all')}
          options={ACKNOWLEDGEMENT_STATES.map((value) => ({ value, label: labelOf(value) }))}
          value={state}
          onChange={setState}
        />
      }
      actions={counts?.pending ? <RemindButton closingId={closingId} /> : null}
      selection={selection}
      selectionActions={
        <>
          <RemindButton {...selected} />
          <PaperSignatureButton {...selected} />
        </>
      }
      empty={{ icon: 'magnify', title: t('common:noResults'), text: t('common:noResultsHint') }}
    >
      {counts && (
        <Quiet>
          {[
            ...(first ? [formatDateRange(first.from, first.to)] : []),
            ...ACKNOWLEDGEMENT_STATES.filter((each) => counts[each] > 0).map(labelOf),
          ].join(' · ')}
        </Quiet>
      )}
    </TablePage>
  );
}
