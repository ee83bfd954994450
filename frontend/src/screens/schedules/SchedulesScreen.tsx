import {
  dayOfDate,
  formatDate,
  isAdvice,
  type Schedule,
  scheduleWarnings,
  toScheduleCycle,
} from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { StatusChip } from '../../components/StatusChip';
import { useSchedules } from '../../hooks/schedules';
import { useToday } from '../../hooks/time';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { ScheduleFacts } from './ScheduleFacts';

function ScheduleCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation('schedules');
  const navigation = useScreenNavigation();
  const today = useToday();
  const next = schedule.versions.find(({ effectiveOn }) => effectiveOn > today);
  const breaksLimits = !scheduleWarnings(toScheduleCycle(schedule), dayOfDate(today)).every(isAdvice);
  return (
    <Card onPress={() => navigation.navigate('EditSchedule', { id: schedule.id })}>
      <ItemHeading icon="calendar-clock-outline" title={schedule.name}>
        <Icon name="pencil-outline" />
      </ItemHeading>
      <ScheduleFacts version={schedule} />
      {next && (
        <Fact icon="calendar-arrow-right">{t('changesOn', { date: formatDate(next.effectiveOn) })}</Fact>
      )}
      {breaksLimits && (
        <Row>
          <StatusChip tone="warning" icon="alert-outline">
            {t('warnings.title')}
          </StatusChip>
        </Row>
      )}
    </Card>
  );
}

export function SchedulesScreen({ navigation }: ScreenProps<'Schedules'>): ReactNode {
  const { t } = useTranslation('schedules');
  const add = { label: t('add'), onPress: () => navigation.navigate('NewSchedule') };
  return (
    <ListPage
      intro={t('intro')}
      list={useSchedules()}
      keyOf={(schedule) => schedule.id}
      renderItem={(schedule) => <ScheduleCard schedule={schedule} />}
      empty={{ icon: 'calendar-clock-outline', title: t('empty.title'), text: t('empty.text'), action: add }}
      add={add}
    />
  );
}
