import { RECENT_FIGURES, type RecentAttendance, TODAY_FIGURES, type TodaysAttendance } from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { SectionHeading } from '../../components/layouts/SectionHeading';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { PunchCard } from '../../components/punches/PunchCard';
import { useRecentAttendance, useTodaysAttendance, useTodaysPunches } from '../../hooks/attendance';
import { usePendingJustificationCount } from '../../hooks/justifications';
import { useFormats } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';
import { AttendanceChart } from './AttendanceChart';
import { Figure, Figures } from './Figure';
import { SetUpSteps } from './SetUpSteps';

function WaitingJustifications(): ReactNode {
  const { t } = useTranslation('justifications');
  const navigation = useScreenNavigation();
  const count = usePendingJustificationCount();
  if (count === undefined) return null;
  return (
    <Card onPress={() => navigation.navigate('Justifications')} style={{ paddingVertical: 10 }}>
      <ItemHeading
        icon="text-box-check-outline"
        tone={count > 0 ? 'warning' : 'success'}
        title={count > 0 ? t('waiting', { count }) : t('empty.pending')}
      >
        <Icon name="chevron-right" />
      </ItemHeading>
    </Card>
  );
}

function RecentFigures({
  recent: { from, to, days, flaggedPunches },
}: {
  recent: RecentAttendance;
}): ReactNode {
  const navigation = useScreenNavigation();
  return (
    <>
      <Figures>
        {RECENT_FIGURES.map((figure) => (
          <Figure
            key={figure}
            name={figure}
            value={days.reduce((total, day) => total + day[figure], 0)}
            onPress={() => navigation.navigate('Attendance', { figure })}
          />
        ))}
        <Figure
          name="flagged"
          value={flaggedPunches}
          onPress={() => navigation.navigate('PunchHistory', { flag: 'any', from, to })}
        />
      </Figures>
      <AttendanceChart days={days} />
    </>
  );
}

function Overview({ today }: { today: TodaysAttendance }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useScreenNavigation();
  const recent = useRecentAttendance();
  return (
    <ListPage
      heading={useFormats().longDate(today.date)}
      list={useTodaysPunches(today.date)}
      keyOf={(punch) => punch.id}
      renderItem={(punch) => (
        <PunchCard punch={punch} onPress={() => navigation.navigate('PunchDetail', { id: punch.id })} />
      )}
      empty={{ icon: 'clock-outline', title: t('noPunches') }}
    >
      {!(today.setUp.sites && today.setUp.schedules) && <SetUpSteps done={today.setUp} />}
      <Figures>
        {TODAY_FIGURES.map((figure) => (
          <Figure
            key={figure}
            name={figure}
            value={today[figure]}
            onPress={() => navigation.navigate('Attendance', { figure })}
          />
        ))}
      </Figures>
      <WaitingJustifications />
      <SectionHeading>{t('recent')}</SectionHeading>
      <QueryView query={recent}>{(data) => <RecentFigures recent={data} />}</QueryView>
      <SectionHeading>{t('todaysPunches')}</SectionHeading>
    </ListPage>
  );
}

export function DashboardScreen(): ReactNode {
  const today = useTodaysAttendance();
  if (today.data?.setUp.employees) return <Overview today={today.data} />;
  return (
    <Page>
      <QueryView query={today}>{({ setUp }) => <SetUpSteps done={setUp} />}</QueryView>
    </Page>
  );
}
