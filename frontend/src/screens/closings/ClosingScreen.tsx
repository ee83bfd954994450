import {
  addDays,
  closingPeriod,
  type ClosingRow,
  establishmentName,
  formatDate,
  payrollPeriodOf,
  periodAround,
} from '@batente/domain';
import { Icon } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { CellButton, CellText } from '../../components/tables/cells';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useClosingRows, useActiveClosings } from '../../hooks/closings';
import { useEstablishments, usePayRules } from '../../hooks/organization';
import { useSettled, useToday } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { CutOffButton } from './CutOffButton';
import { countsOf, OPEN_ITEM_ICONS, OpenItemChips, useCountsOfPeriod, useOpenItem } from './open-items';
import { PeriodCard } from './PeriodCard';
import { TotalRows } from './TotalRows';
import { percentsIn, useFigures } from './use-figures';

/** Few people have these, so they can share one column. */
const FOLDED_FIGURES = ['holiday', 'waivedHolidays', 'breakShort', 'restShort', 'bankPaid', 'bankDeducted'];

function useColumns(rows: ClosingRow[]): Column<ClosingRow>[] {
  const { t } = useTranslation(['closings', 'timeline']);
  const openItem = useOpenItem();
  // An export also has rows that are not loaded yet, so the rates come from the pay rules too.
  const agreed = (usePayRules().data ?? [])
    .flatMap(({ versions }) => versions)
    .flatMap(({ overtimePercent, restDayPercent, overtimeTier }) => [
      overtimePercent,
      restDayPercent,
      overtimeTier?.percent ?? overtimePercent,
    ]);
  const figures = useFigures([...agreed, ...rows.flatMap(({ totals }) => percentsIn(totals))]);

  return [
    { key: 'name', title: t('employee'), width: 170, grow: 1, value: ({ personName }) => personName },
    {
      key: 'openItems',
      title: t('attention'),
      width: 120,
      optional: rows.every(({ openItems }) => openItems.length === 0),
      value: ({ openItems }) => openItems.length || null,
      render({ personId, personName, openItems: [first, ...others] }) {
        if (!first) return null;
        const date = formatDate(first.date).slice(0, 5);
        const text = others.length > 0 ? `${date} +${others.length}` : date;
        return (
          <CellButton
            icon={OPEN_ITEM_ICONS[first.kind]}
            tone="warning"
            label={`${text}: ${t(`itemNames.${first.kind}`)}, ${personName}`}
            onPress={() => openItem(personId, first)}
          >
            {text}
          </CellButton>
        );
      },
    },
    ...figures.map(({ key, title, value, tone, rare }): Column<ClosingRow> => ({
      key,
      title,
      width: key === 'worked' ? 92 : 72,
      alignRight: true,
      // Excused hours change nobody's pay, so they go next after the empty columns.
      optional: key === 'excused' || (rare && !rows.some(({ totals }) => value(totals) !== null)),
      foldsInto: FOLDED_FIGURES.includes(key) ? t('timeline:table.otherHours') : undefined,
      value: ({ totals }) => value(totals),
      render: ({ totals }) => <CellText tone={tone}>{value(totals)}</CellText>,
    })),
  ];
}

export function ClosingScreen({ navigation, route }: ScreenProps<'Closing'>): ReactNode {
  const { t } = useTranslation('closings');
  const { cutOffDay = null } = useAccount().company;
  const closed = useActiveClosings(route.params?.establishmentId) ?? [];
  const lastEnded = periodAround(addDays(payrollPeriodOf(useToday(), cutOffDay).from, -1), cutOffDay, closed);
  const asked = route.params?.from ? route.params : { ...route.params, ...lastEnded };
  const period = closingPeriod.catch(lastEnded).parse(asked);
  const { from, to } = period;
  const [search, setSearch] = useState('');
  const settledSearch = useSettled(search);
  const rows = useClosingRows({ ...period, search: settledSearch });
  const counts = useCountsOfPeriod(period, rows, settledSearch !== '');
  const establishments = useEstablishments().data ?? [];
  const open = ({ personId }: ClosingRow): void =>
    navigation.navigate('ClosingPerson', { personId, from, to });

  return (
    <TablePage
      label={t('title')}
      list={rows}
      columns={useColumns(rows.data ?? [])}
      keyOf={({ personId }) => personId}
      onOpen={open}
      stripeOf={({ openItems }) => (openItems.length > 0 ? 'warning' : undefined)}
      countText={(count) => t('people', { count })}
      search={{ label: t('search'), value: search, onChange: setSearch }}
      filters={
        <>
          {establishments.length > 1 && (
            <ChoiceFilter
              icon="domain"
              name={t('establishment')}
              allLabel={t('wholeCompany')}
              options={establishments.map((each) => ({
                value: each.id,
                label: establishmentName(each, establishments),
              }))}
              value={period.establishmentId ?? undefined}
              onChange={(establishmentId) => navigation.setParams({ establishmentId })}
            />
          )}
          <CutOffButton onChange={() => navigation.setParams({ from: undefined, to: undefined })} />
        </>
      }
      renderItem={(row) => (
        <Card onPress={() => open(row)} stripe={row.openItems.length > 0 ? 'warning' : undefined}>
          <ItemHeading title={row.personName}>
            <Icon name="chevron-right" />
          </ItemHeading>
          {row.openItems.length > 0 && (
            <Row>
              <OpenItemChips counts={countsOf(row.openItems)} />
            </Row>
          )}
          <TotalRows totals={row.totals} />
        </Card>
      )}
      empty={{ icon: 'account-search-outline', title: t(search ? 'noMatch' : 'empty') }}
      header={
        <PeriodCard
          period={period}
          counts={counts}
          onChange={(chosen) =>
            navigation.setParams({
              from: chosen.from,
              to: chosen.to,
              establishmentId: chosen.establishmentId ?? undefined,
            })
          }
        />
      }
    />
  );
}
