import {
  type DayMark,
  dayOfDate,
  formatDate,
  formatHours,
  PUNCH_FLAGS,
  sumHours,
  wallClock,
  weekdayOf,
} from '@batente/domain';
import { Icon, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '../../components/layouts/Row';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { SyncChip } from '../../components/punches/SyncChip';
import { CellButton, cellStyles, CellText } from '../../components/tables/cells';
import type { Column } from '../../components/tables/columns';
import type { TimelineDay } from '../../hooks/days';
import { useFormats } from '../../i18n/formats';
import { JustificationChip, openRequestOf } from '../justifications/JustificationChip';
import { DayChips, useDayChips } from './DayChips';
import { hourKindsIn } from './hour-kinds';

const counts = ({ kind }: DayMark): boolean => kind === 'entry' || kind === 'exit';

/** An added time has a pencil, and one that does not count is struck through. */
function Times({ day }: { day: TimelineDay }): ReactNode {
  const { t } = useTranslation('timeline');
  const { colors } = useTheme();
  return (
    <Row style={styles.times}>
      {day.marks.map((mark, index) => (
        <View
          key={index}
          role="img"
          aria-label={`${t(`marks.${mark.kind}`)} ${mark.time} ${mark.punch ? '' : t('marks.added')}`.trim()}
          style={styles.time}
        >
          <Text
            variant="bodyMedium"
            style={[!counts(mark) && styles.struck, !mark.punch && { color: colors.primary }]}
          >
            {mark.time}
          </Text>
          {!mark.punch && <Icon name="pencil" size={11} color={colors.primary} />}
        </View>
      ))}
      {day.unlisted.map((punch) => (
        <Row key={punch.id} style={cellStyles.chips}>
          <Text variant="bodyMedium">{wallClock(day.timezone, punch.at).time}</Text>
          <SyncChip punch={punch} />
        </Row>
      ))}
    </Row>
  );
}

function StatusCell({ day }: { day: TimelineDay }): ReactNode {
  const request = openRequestOf(day);
  const flags = PUNCH_FLAGS.filter((flag) => day.marks.some(({ punch }) => punch?.flags.includes(flag)));
  return (
    <Row style={cellStyles.chips}>
      <DayChips day={day} holiday={day.holiday} withoutHours />
      <PunchFlags punch={{ flags, at: day.date }} />
      {request && <JustificationChip state={request} named />}
    </Row>
  );
}

/** A column for each kind of hour that the days have. Totals are given only for a period that was read whole. */
export function useTimesheetColumns(
  days: TimelineDay[],
  isWhole: boolean,
  onMend: ((day: TimelineDay) => void) | undefined,
): Column<TimelineDay>[] {
  const { t } = useTranslation('timeline');
  const totalLabel = useTranslation('table').t('total');
  const { weekday } = useFormats();
  const chipsOf = useDayChips();
  const totals = sumHours(days.map(({ hours }) => hours));

  const columns: Column<TimelineDay>[] = [
    {
      key: 'date',
      title: t('table.date'),
      width: 96,
      value: ({ date }) => ({ date }),
      render: ({ date }) => `${formatDate(date).slice(0, 5)} ${weekday(weekdayOf(dayOfDate(date)), 'short')}`,
      total: isWhole ? totalLabel : undefined,
    },
    {
      key: 'shift',
      title: t('day.shift'),
      width: 100,
      optional: true,
      value: ({ shift, flexible }) => (shift && !flexible ? `${shift.start}–${shift.end}` : null),
    },
    {
      key: 'punches',
      title: t('day.punches'),
      width: 190,
      grow: 3,
      value: ({ marks }) =>
        marks
          .filter(counts)
          .map(({ time }) => time)
          .join(' ') || null,
      render: (day) => <Times day={day} />,
    },
    ...hourKindsIn(totals, t).map(({ key, title, tone, minutesOf }): Column<TimelineDay> => {
      const value = ({ hours }: TimelineDay): string | null =>
        minutesOf(hours) ? formatHours(minutesOf(hours)) : null;
      return {
        key,
        title,
        width: 72,
        alignRight: true,
        optional: key === 'expected',
        foldsInto: key === 'normal' ? undefined : t('table.otherHours'),
        value,
        render: (day) => <CellText tone={tone}>{value(day)}</CellText>,
        total: isWhole ? formatHours(minutesOf(totals)) : undefined,
      };
    }),
    {
      key: 'status',
      title: t('table.status'),
      width: 142,
      grow: 6,
      value: (day) =>
        chipsOf({ day, holiday: day.holiday, withoutHours: true })
          .map(({ words }) => words)
          .join(', '),
      render: (day) => <StatusCell day={day} />,
    },
  ];
  if (!onMend) return columns;
  return columns.concat({
    key: 'mend',
    title: t('table.mend'),
    width: 60,
    render: (day) =>
      !day.closed && (
        <CellButton
          icon="pencil-outline"
          label={t('table.mendDay', { date: formatDate(day.date) })}
          onPress={() => onMend(day)}
        />
      ),
  });
}

const styles = StyleSheet.create({
  times: { flexShrink: 1, rowGap: 0 },
  time: { flexDirection: 'row', alignItems: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
