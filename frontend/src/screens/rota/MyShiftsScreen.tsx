import { type ClockDay, dateOfDay, dayOfDate, formatDate, mondayOf, weekdayOf } from '@batente/domain';
import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { StatusChip } from '../../components/StatusChip';
import { useToday } from '../../hooks/time';
import { useFormats } from '../../i18n/formats';
import { useComingDays, usePlanText } from './use-coming-days';

const weekOf = ({ date }: ClockDay): string => dateOfDay(mondayOf(dayOfDate(date)));

function ComingDay({ day }: { day: ClockDay }): ReactNode {
  const { t } = useTranslation('rota');
  const { colors } = useTheme();
  const formats = useFormats();
  const planText = usePlanText();
  const today = useToday();
  const { date, shift, holiday, changed } = day;
  const color = shift ? colors.onSurface : colors.onSurfaceVariant;
  return (
    <View role="listitem" style={[styles.day, { borderColor: colors.outlineVariant }]}>
      <Text variant="bodyLarge" style={[styles.date, { color }]}>
        {`${formats.weekday(weekdayOf(dayOfDate(date)), 'short')} ${formats.date(date, 'dd/MM')}`}
      </Text>
      <Row style={styles.plan}>
        <Text variant={shift ? 'titleMedium' : 'bodyLarge'} style={{ color, flexShrink: 1 }}>
          {planText(day)}
        </Text>
        {date === today && (
          <StatusChip tone="info" icon="calendar-today">
            {t('today')}
          </StatusChip>
        )}
        {changed && (
          <StatusChip tone="warning" icon="calendar-edit">
            {t('changed')}
          </StatusChip>
        )}
        {shift && holiday ? (
          <StatusChip tone="neutral" icon="star-outline">
            {holiday}
          </StatusChip>
        ) : null}
      </Row>
    </View>
  );
}

export function MyShiftsScreen(): ReactNode {
  const { t } = useTranslation('rota', { keyPrefix: 'mine' });
  return (
    <Page intro={t('intro')}>
      <QueryView query={useComingDays()}>
        {(days) =>
          days.some(({ shift, leave }) => shift ?? leave) ? (
            [...new Set(days.map(weekOf))].map((monday) => (
              <Card key={monday} title={t('week', { date: formatDate(monday) })}>
                <View role="list">
                  {days
                    .filter((day) => weekOf(day) === monday)
                    .map((day) => (
                      <ComingDay key={day.date} day={day} />
                    ))}
                </View>
              </Card>
            ))
          ) : (
            <EmptyState icon="calendar-clock-outline" title={t('empty.title')} text={t('empty.text')} />
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
  date: { minWidth: 84 },
  plan: { flexGrow: 1, flexBasis: 150, rowGap: 2 },
});
