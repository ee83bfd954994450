import { canClockIn, isoDate, REPORT_WORDS, timelinePeriod, wallClock } from '@batente/domain';
import { Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Page } from '../../components/layouts/Page';
import { FilterButton } from '../../components/lists/FilterButton';
import { monthUpTo, PeriodFilter } from '../../components/lists/PeriodFilter';
import { PersonPicker, TeamMemberPicker } from '../../components/modals/PersonPicker';
import { TablePage, useShowsTables } from '../../components/tables/TablePage';
import { useReach } from '../../hooks/account';
import { type TimelineDay, useDays } from '../../hooks/days';
import { usePerson } from '../../hooks/people';
import { useOwnZone } from '../../hooks/punches';
import { useServerNow } from '../../hooks/time';
import { useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { JustifyDialog } from '../justifications/JustifyDialog';
import { TimesheetPdfButton } from '../timesheets/TimesheetPdfButton';
import { DayRow } from './DayRow';
import { PeriodTotals } from './PeriodTotals';
import { useTimesheetColumns } from './use-timesheet-columns';

const isWorthARow = ({ employed, imported, marks, unlisted }: TimelineDay): boolean =>
  employed || imported || marks.length + unlisted.length > 0;

export function TimelineScreen({ navigation, route: { params } }: ScreenProps<'Timeline'>): ReactNode {
  const { t } = useTranslation(['timeline', 'common']);
  const { person: viewer } = useAccount();
  const [picking, setPicking] = useState(false);
  const [mendedDate, setMendedDate] = useState<string>();
  const language = useLanguage();
  const showsTable = useShowsTables();
  const reach = useReach('days.read');
  const today = wallClock(useOwnZone(), useServerNow()).date;

  const isHr = reach === 'company';
  const personId = (reach !== 'self' && params?.personId) || (canClockIn(viewer) ? viewer.id : undefined);
  const chosen = usePerson(isHr ? personId : undefined).data;
  const to = isoDate.catch(today).parse(params?.to);
  const period = timelinePeriod.catch(monthUpTo(to)).parse({ from: params?.from, to });
  const listed = useDays(personId, period);
  const days = listed.data?.filter(isWorthARow);
  const startsOn = listed.data?.find((day) => day.timekeepingStartsOn)?.timekeepingStartsOn;
  const startText = startsOn && REPORT_WORDS[language].start(startsOn);
  const name = chosen?.displayName ?? listed.data?.[0]?.personName ?? '…';
  const mendedDay = days?.find(({ date }) => date === mendedDate);
  const columns = useTimesheetColumns(
    days ?? [],
    listed.isWhole,
    isHr ? ({ date }) => setMendedDate(date) : undefined,
  );
  const Picker = isHr ? PersonPicker : TeamMemberPicker;
  const pick = (): void => setPicking(true);
  const open = (day: TimelineDay): void =>
    navigation.navigate('Day', { personId: day.personId, date: day.date });
  const picker = picking && (
    <Picker
      onClose={() => setPicking(false)}
      onPick={({ id }) => {
        setPicking(false);
        navigation.setParams({ personId: id });
      }}
    />
  );

  if (!personId)
    return (
      <>
        <Page>
          <EmptyState
            icon="account-search-outline"
            title={t('nobody.title')}
            text={t('nobody.text')}
            action={{ label: t('nobody.action'), onPress: pick }}
          />
        </Page>
        {picker}
      </>
    );

  return (
    <>
      <TablePage
        label={t('title')}
        // A timesheet is read from its first day, and a phone opens on today.
        list={{ ...listed, data: showsTable ? days && [...days].reverse() : days }}
        keyOf={(day) => day.date}
        columns={columns}
        onOpen={open}
        stripeOf={({ status, date }) => (status === 'absent' ? 'error' : date === today ? 'info' : undefined)}
        renderItem={(day) => <DayRow day={day} isToday={day.date === today} onPress={() => open(day)} />}
        countText={(count) => t('table.count', { count })}
        exportName={reach === 'self' || !listed.isWhole ? null : `${name} ${period.from} ${period.to}`}
        empty={{
          icon: 'calendar-blank-outline',
          title: t('empty.title'),
          text: chosen && !canClockIn(chosen) ? t('empty.noNumber') : (startText ?? t('empty.text')),
        }}
        actions={
          (isHr || personId === viewer.id) && days?.length ? (
            <TimesheetPdfButton personId={personId} {...period} />
          ) : null
        }
        filters={
          <>
            {reach !== 'self' && (
              <FilterButton
                icon="account-outline"
                name={t('common:roles.employee')}
                value={name}
                onPress={pick}
              />
            )}
            <PeriodFilter
              value={period}
              schema={timelinePeriod}
              onChange={(dates) => navigation.setParams(dates)}
            />
          </>
        }
      >
        {startText && days?.length ? <Notice tone="neutral">{startText}</Notice> : null}
        {!showsTable && listed.isWhole && days && days.length > 0 && <PeriodTotals days={days} />}
      </TablePage>
      {mendedDay && <JustifyDialog day={mendedDay} onClose={() => setMendedDate(undefined)} />}
      {picker}
    </>
  );
}
