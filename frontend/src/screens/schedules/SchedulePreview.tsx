import {
  dateOfDay,
  dayOfDate,
  defaultCycleStart,
  formatDate,
  isAdvice,
  mondayOf,
  type ScheduleCycle,
  scheduleWarnings,
  shiftInCycle,
  weekdayOf,
  weeklyWorkMin,
} from '@batente/domain';
import { Notice, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Fact } from '../../components/lists/Fact';
import { Quiet } from '../../components/Quiet';
import { useWarningText } from '../../components/shifts/use-warning-text';
import { useFormats } from '../../i18n/formats';

const WEEKS = [0, 1, 2, 3, 4];
const DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6];

interface Props {
  schedule: ScheduleCycle;
  from: string;
}

function PreviewDay({ schedule, from, day }: Props & { day: number }): ReactNode {
  const { t } = useTranslation('schedules');
  const { tones } = useTheme();
  const formats = useFormats();
  const date = dateOfDay(day);
  const shift = shiftInCycle(schedule, defaultCycleStart(schedule, from), day);
  const { ink, fill } = tones[shift ? 'info' : 'neutral'];
  return (
    <View
      role="img"
      aria-hidden={date < from}
      aria-label={`${formats.longDate(date)}: ${shift ? `${shift.start}–${shift.end}` : t('dayOff')}`}
      style={[styles.day, shift && { backgroundColor: fill }, date < from && styles.hidden]}
    >
      <Text variant="titleSmall" style={{ color: ink }}>
        {formats.date(date, 'd')}
      </Text>
      <Text variant="labelSmall" style={{ color: ink }}>
        {shift ? `${shift.start}\n${shift.end}` : '–\n '}
      </Text>
    </View>
  );
}

function Calendar({ schedule, from }: Props): ReactNode {
  const { t } = useTranslation('schedules');
  const formats = useFormats();
  const monday = mondayOf(dayOfDate(from));
  const hours = formats.duration(weeklyWorkMin(schedule));

  return (
    <Fieldset legend={t('preview.title')}>
      <Quiet>
        {t(schedule.weekly ? 'preview.weekly' : 'preview.cycle', {
          hours,
          date: formatDate(schedule.weekly ? from : defaultCycleStart(schedule, from)),
        })}
      </Quiet>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.calendar}>
        {DAYS_OF_WEEK.map((offset) => (
          <View key={offset} style={styles.column}>
            <Text aria-hidden variant="labelMedium" style={styles.weekday}>
              {formats.weekday(weekdayOf(monday + offset), 'short')}
            </Text>
            {WEEKS.map((week) => (
              <PreviewDay key={week} schedule={schedule} from={from} day={monday + week * 7 + offset} />
            ))}
          </View>
        ))}
      </ScrollView>
    </Fieldset>
  );
}

/** A schedule's hours a week or its coming weeks, and where it breaks the legal limits. */
export function SchedulePreview({
  schedule,
  from,
  withCalendar,
}: Props & { withCalendar: boolean }): ReactNode {
  const { t } = useTranslation('schedules');
  const { duration } = useFormats();
  const describe = useWarningText();
  const warnings = scheduleWarnings(schedule, dayOfDate(from));
  const breaches = warnings.filter((warning) => !isAdvice(warning));

  return (
    <>
      {withCalendar ? (
        <Calendar schedule={schedule} from={from} />
      ) : (
        <Fact icon="calendar-sync-outline">{t('perWeek', { hours: duration(weeklyWorkMin(schedule)) })}</Fact>
      )}
      {breaches.length > 0 && (
        <Notice tone="warning" title={t('warnings.title')}>
          {[...breaches.map(describe), t('warnings.stillSaves')].join('\n')}
        </Notice>
      )}
      {warnings.some(isAdvice) && <Notice>{warnings.filter(isAdvice).map(describe).join('\n')}</Notice>}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { flexGrow: 1, gap: 3 },
  column: { flexGrow: 1, gap: 3, minWidth: 38 },
  weekday: { textAlign: 'center' },
  day: { alignItems: 'center', paddingVertical: 4, paddingHorizontal: 2, borderRadius: 6 },
  hidden: { opacity: 0 },
});
