import { addDays, dateOfDay, dayOfDate, firstOfMonth, mondayOf } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
import { useToday } from '../../hooks/time';
import { useFormats } from '../../i18n/formats';

export type RotaView = 'week' | 'month';

export function periodAround(date: string, view: RotaView): { from: string; to: string } {
  if (view === 'week') {
    const from = dateOfDay(mondayOf(dayOfDate(date)));
    return { from, to: addDays(from, 6) };
  }
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

interface Props {
  view: RotaView;
  date: string;
  onChange(date: string): void;
}

export function PeriodStepper({ view, date, onChange }: Props): ReactNode {
  const { t } = useTranslation('rota');
  const formats = useFormats();
  const today = useToday();
  const { from, to } = periodAround(date, view);
  const name =
    view === 'month'
      ? formats.date(from, 'MMMM yyyy')
      : `${formats.date(from, 'd MMM')} – ${formats.date(to, 'd MMM yyyy')}`;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t(`previous.${view}`)}
        onPress={() => onChange(addDays(from, -1))}
      />
      <Text role="heading" aria-level={2} aria-live="polite" variant="titleMedium" style={styles.name}>
        {name}
      </Text>
      <IconButton icon="chevron-right" label={t(`next.${view}`)} onPress={() => onChange(addDays(to, 1))} />
      <IconButton icon="calendar-today" label={t('today')} onPress={() => onChange(today)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', width: 328, maxWidth: '100%' },
  name: { flex: 1, textAlign: 'center', textTransform: 'capitalize' },
});
