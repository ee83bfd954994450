import {
  type DashboardGroup,
  RECENT_FIGURES,
  type RecentAttendance,
  type TodaysAttendance,
} from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { SectionHeading } from '../../components/layouts/SectionHeading';
import { GroupFilter } from '../../components/lists/GroupFilter';
import { ListPage } from '../../components/lists/ListPage';
import { PunchCard } from '../../components/punches/PunchCard';
import { useReach } from '../../hooks/account';
import type { Loadable } from '../../hooks/api';
import { useRecentAttendance, useTodaysPunches } from '../../hooks/attendance';
import { useToday } from '../../hooks/time';
import { useFormats } from '../../i18n/formats';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { AttendanceChart } from './AttendanceChart';
import { Figure, Figures } from './Figure';
import { SetUpSteps } from './SetUpSteps';
import { ClosingShortcut, JustificationsShortcut, RotaShortcut } from './Shortcuts';

const TODAY_ORDER = [
  'atWork',
  'onBreak',
  'notYetIn',
  'notYetDue',
  'late',
  'left',
  'missed',
  'onLeave',
] as const;

interface GroupProps {
  group: DashboardGroup;
}

/** Punches and the steps of setting up are shown only to HR, and not for one team or site. */
function useIsWholeCompany({ teamId, siteId }: DashboardGroup): boolean {
  return useReach('dashboard.read') === 'company' && !teamId && !siteId;
}

function TodayFigures({ today, group }: GroupProps & { today: TodaysAttendance }): ReactNode {
  const navigation = useScreenNavigation();
  return (
    <Figures>
      {TODAY_ORDER.map((figure) => (
        <Figure
          key={figure}
          wide
          name={figure}
          value={today[figure]}
          onPress={() => navigation.navigate('Attendance', { figure, ...group })}
        />
      ))}
    </Figures>
  );
}

function RecentFigures({ recent, group }: GroupProps & { recent: RecentAttendance }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useScreenNavigation();
  const { from, to, days, flaggedPunches } = recent;
  const isWholeCompany = useIsWholeCompany(group);
  return (
    <>
      <SectionHeading>{t('recent')}</SectionHeading>
      <Figures>
        {RECENT_FIGURES.map((figure) => (
          <Figure
            key={figure}
            name={figure}
            value={days.reduce((total, day) => total + day[figure], 0)}
            onPress={() => navigation.navigate('Attendance', { figure, ...group })}
          />
        ))}
        {isWholeCompany && (
          <Figure
            name="flagged"
            value={flaggedPunches}
            onPress={() => navigation.navigate('PunchHistory', { flag: 'any_but_offline', from, to })}
          />
        )}
      </Figures>
      {days.length > 0 && <AttendanceChart days={days} />}
    </>
  );
}

interface OverviewProps extends GroupProps {
  today: Loadable<TodaysAttendance>;
  recent: RecentAttendance | undefined;
  onGroup(group: DashboardGroup): void;
}

function Overview({ today, recent, group, onGroup }: OverviewProps): ReactNode {
  const isWholeCompany = useIsWholeCompany(group);
  return (
    <>
      <GroupFilter value={group} onChange={onGroup} />
      <QueryView query={today}>{(data) => <TodayFigures today={data} group={group} />}</QueryView>
      <JustificationsShortcut />
      {isWholeCompany ? <ClosingShortcut recentDays={recent?.days ?? []} /> : <RotaShortcut group={group} />}
      {recent && <RecentFigures recent={recent} group={group} />}
    </>
  );
}

function CompanyPage({ today, children }: Pick<OverviewProps, 'today'> & { children: ReactNode }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useScreenNavigation();
  const expectedDate = useToday();
  const { date = expectedDate, setUp } = today.data ?? {};
  const heading = useFormats().dayHeading(date);
  const punches = useTodaysPunches(date);

  // A large company's figures come last, and until then a punch shows that it has employees.
  const hasEmployees = setUp?.employees ?? Boolean(punches.data?.length);
  if (!hasEmployees)
    return (
      <Page>
        <QueryView query={today}>{(data) => <SetUpSteps done={data.setUp} />}</QueryView>
      </Page>
    );
  return (
    <ListPage
      heading={heading}
      list={punches}
      keyOf={(punch) => punch.id}
      renderItem={(punch) => (
        <PunchCard punch={punch} onPress={() => navigation.navigate('PunchDetail', { id: punch.id })} />
      )}
      empty={{ icon: 'clock-outline', title: t('noPunches') }}
    >
      {setUp && !(setUp.sites && setUp.schedules) && <SetUpSteps done={setUp} />}
      {children}
      <SectionHeading>{t('todaysPunches')}</SectionHeading>
    </ListPage>
  );
}

export function DashboardScreen({ navigation, route: { params } }: ScreenProps<'Dashboard'>): ReactNode {
  const group = { teamId: params?.teamId, siteId: params?.siteId };
  const recent = useRecentAttendance(group);
  const today = { ...recent, data: recent.data?.today };
  const heading = useFormats().dayHeading(useToday());
  const overview = (
    <Overview today={today} recent={recent.data} group={group} onGroup={navigation.setParams} />
  );

  if (!useIsWholeCompany(group)) return <Page heading={heading}>{overview}</Page>;
  return <CompanyPage today={today}>{overview}</CompanyPage>;
}
