import { FLAG_FILTERS, id, isoDate, type Punch, wallClock } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateBand } from '../../components/lists/DateBand';
import { type Period, PeriodFilter } from '../../components/lists/PeriodFilter';
import { PersonFilter } from '../../components/lists/PersonFilter';
import { PunchCard } from '../../components/punches/PunchCard';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { usePunches } from '../../hooks/punches';
import type { ScreenProps } from '../../navigation/screen';
import { FlagFilter } from './FlagFilter';
import { usePunchColumns } from './punch-columns';
import { ReviewShortcuts } from './ReviewShortcuts';

const ALL_DATES = { from: undefined, to: undefined };

/** The dates of an address, which someone may have typed. One date alone means that day. */
function periodIn(dates: (string | undefined)[]): Period | undefined {
  const [from, to] = dates.filter((date) => isoDate.safeParse(date).success).sort();
  return from ? { from, to: to ?? from } : undefined;
}

export function PunchHistoryScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'PunchHistory'>): ReactNode {
  const { t } = useTranslation('punchHistory');
  const personId = id.safeParse(params.personId).data;
  const flag = FLAG_FILTERS.find((choice) => choice === params.flag);
  const period = periodIn([params.from, params.to]);
  const clearFilters = (): void =>
    navigation.setParams({ personId: undefined, flag: undefined, ...ALL_DATES });
  const open = (punch: Punch): void => navigation.navigate('PunchDetail', { id: punch.id });
  const { date, time, person, method, site, flags } = usePunchColumns<Punch>(
    (punch) => punch.timezone,
    (punch) => punch.site?.name ?? null,
  );
  const nsr: Column<Punch> = {
    key: 'nsr',
    title: 'NSR',
    width: 88,
    alignRight: true,
    value: (punch) => punch.nsr,
  };

  return (
    <TablePage
      label={t('title')}
      columns={[date, time, person, nsr, method, site, flags]}
      countText={(count) => t('count', { count })}
      onOpen={open}
      list={usePunches({ personId, flag, ...period })}
      keyOf={(punch) => punch.id}
      renderItem={(punch, previous) => (
        <>
          <DateBand
            date={wallClock(punch.timezone, punch.at).date}
            previousDate={previous && wallClock(previous.timezone, previous.at).date}
          />
          <PunchCard punch={punch} onPress={() => open(punch)} />
        </>
      )}
      empty={
        personId || flag || period
          ? {
              icon: 'filter-off-outline',
              title: t('noMatch'),
              action: { label: t('clearFilters'), onPress: clearFilters },
            }
          : { icon: 'history', title: t('empty'), text: t('emptyText') }
      }
      filters={
        <>
          <PersonFilter personId={personId} onChange={(personId) => navigation.setParams({ personId })} />
          <PeriodFilter
            value={period}
            onChange={(chosen) => navigation.setParams(chosen)}
            onClear={() => navigation.setParams(ALL_DATES)}
          />
          <FlagFilter flag={flag} onChange={(flag) => navigation.setParams({ flag })} />
        </>
      }
      header={<ReviewShortcuts />}
    />
  );
}
