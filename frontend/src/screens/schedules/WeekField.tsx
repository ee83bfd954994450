import { clockTime, errorText, type Shift } from '@batente/domain';
import { Button, FieldNote } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ControlProps } from '../../components/forms/control-props';
import { DateTimeInput } from '../../components/forms/DateTimeInput';
import { Toggle } from '../../components/forms/Toggle';
import { useFormats, useLanguage } from '../../i18n/formats';

const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const MONDAY_TO_FRIDAY = WEEK_FROM_MONDAY.slice(0, 5);
const OFFICE_HOURS = { start: '08:00', end: '17:00' };

export const OFFICE_WEEK: Shift[] = MONDAY_TO_FRIDAY.map((weekday) => ({ weekday, ...OFFICE_HOURS }));

export function WeekField({
  value: shifts,
  onChange,
  error,
}: Pick<ControlProps<Shift[]>, 'value' | 'onChange' | 'error'>): ReactNode {
  const { t } = useTranslation('schedules');
  const formats = useFormats();
  const language = useLanguage();
  const shiftOn = (weekday: number): Shift | undefined => shifts.find((shift) => shift.weekday === weekday);
  const monday = shiftOn(1);

  function setHours(weekdays: number[], hours: Omit<Shift, 'weekday'> | null): void {
    const others = shifts.filter((shift) => !weekdays.includes(shift.weekday));
    onChange(hours ? [...others, ...weekdays.map((weekday) => ({ ...hours, weekday }))] : others);
  }

  return (
    <>
      {WEEK_FROM_MONDAY.map((weekday) => {
        const shift = shiftOn(weekday);
        const name = formats.weekday(weekday, 'long');
        return (
          <View key={weekday} style={styles.day}>
            <Toggle
              label={name}
              value={Boolean(shift)}
              onChange={(works) => setHours([weekday], works ? (monday ?? OFFICE_HOURS) : null)}
              style={styles.half}
            />
            <View style={[styles.half, styles.times]}>
              {shift &&
                (['start', 'end'] as const).map((edge) => (
                  <DateTimeInput
                    key={edge}
                    mode="time"
                    label={t(edge)}
                    spokenLabel={`${name}: ${t(edge)}`}
                    value={shift[edge]}
                    onChange={(time) => setHours([weekday], { ...shift, [edge]: time })}
                    error={
                      clockTime.safeParse(shift[edge]).success
                        ? undefined
                        : errorText('invalid_time', language)
                    }
                    hint={edge === 'end' && shift.end <= shift.start ? t('nextDay') : undefined}
                    style={styles.time}
                  />
                ))}
            </View>
          </View>
        );
      })}
      <FieldNote error={error} />
      {monday && (
        <Button kind="text" icon="content-copy" onPress={() => setHours(MONDAY_TO_FRIDAY, monday)}>
          {t('copyMonday')}
        </Button>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
  half: { flexGrow: 1, flexBasis: 250 },
  times: { flexDirection: 'row', gap: 12 },
  time: { flex: 1 },
});
