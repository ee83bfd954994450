import { formatDate, type Schedule } from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZoneOptions } from '../../components/forms/zone-options';
import { Card } from '../../components/layouts/Card';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { useSchedules } from '../../hooks/schedules';
import { useToday } from '../../hooks/time';
import { useFormats } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';

function ScheduleFacts({
  schedule: { days, breakMin, toleranceMin, timezone, effectiveOn },
}: {
  schedule: Schedule;
}): ReactNode {
  const { t } = useTranslation('schedules');
  const { weekday, duration } = useFormats();
  const today = useToday();
  const zone = useZoneOptions(timezone).find(({ value }) => value === timezone);

  const weekdaysByHours = new Map<string, string[]>();
  for (const day of days) {
    const hours = `${day.start}–${day.end}`;
    weekdaysByHours.set(hours, [...(weekdaysByHours.get(hours) ?? []), weekday(day.weekday, 'short')]);
  }
  return (
    <>
      {[...weekdaysByHours].map(([hours, weekdays]) => (
        <Fact key={hours} icon="clock-outline">{`${weekdays.join(', ')} · ${hours}`}</Fact>
      ))}
      <Fact icon="coffee-outline">
        {t('summary', { breakTime: duration(breakMin), tolerance: duration(toleranceMin) })}
      </Fact>
      {zone && <Fact icon="earth">{zone.label}</Fact>}
      {effectiveOn > today && (
        <Fact icon="calendar-arrow-right">{t('startsOn', { date: formatDate(effectiveOn) })}</Fact>
      )}
    </>
  );
}

export function SchedulesScreen({ navigation }: ScreenProps<'Schedules'>): ReactNode {
  const { t } = useTranslation('schedules');
  return (
    <ListPage
      intro={t('intro')}
      list={useSchedules()}
      keyOf={(schedule) => schedule.id}
      renderItem={(schedule) => (
        <Card onPress={() => navigation.navigate('EditSchedule', { id: schedule.id })}>
          <ItemHeading icon="calendar-clock-outline" title={schedule.name}>
            <Icon name="pencil-outline" />
          </ItemHeading>
          <ScheduleFacts schedule={schedule} />
        </Card>
      )}
      empty={{ icon: 'calendar-clock-outline', title: t('empty.title'), text: t('empty.text') }}
      add={{ label: t('add'), onPress: () => navigation.navigate('NewSchedule') }}
    />
  );
}
