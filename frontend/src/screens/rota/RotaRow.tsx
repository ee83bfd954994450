import {
  coversWeek,
  isAway,
  type PlanWarning,
  type RotaCell,
  type RotaDay,
  type RotaPerson,
  type RotaShift,
  shiftOfDay,
  warningsOn,
} from '@batente/domain';
import { fonts, Icon, useTheme } from '@batente/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DayCell } from './DayCell';
import { grid, MARKS, type RotaColumn } from './grid-layout';
import { useRotaWords } from './use-rota-words';

interface Props {
  person: RotaPerson;
  shifts: RotaShift[];
  columns: RotaColumn[];
  stacked: boolean;
  /** The first day of a swap, if it is this person's. */
  chosenDate: string | undefined;
  onPress(cell: RotaCell): void;
}

/** "7h" and "7:30" fit a month's narrow cells. */
const shortTime = (time: string): string => time.replace(/^0/, '').replace(':00', 'h');

function cornerMarkOf(day: RotaDay, warnings: PlanWarning[]): keyof typeof MARKS | null {
  if (warnings.some((warning) => !coversWeek(warning))) return 'warning';
  if (day.leave) return day.leave === 'some_hours' ? day.leave : null;
  return day.holiday && day.shift !== undefined ? 'holiday' : null;
}

// A month has 31 cells a row, so they share the row's theme and words.
export const RotaRow = memo(function RotaRow({
  person,
  shifts,
  columns,
  stacked,
  chosenDate,
  onPress,
}: Props): ReactNode {
  const { colors, tones } = useTheme();
  const words = useRotaWords();
  const isMonth = columns.length > 7;
  const showTime = isMonth ? shortTime : String;
  const todayColumn = columns.findIndex(({ isToday }) => isToday);
  const tabStop = person.days[todayColumn] ? todayColumn : person.days.findIndex(Boolean);

  /** Morning, afternoon and night shifts each have a colour. */
  function lookOf(day: RotaDay, shift: RotaShift | null): { ink: string; fill?: string } {
    if (isAway(day)) return tones.neutral;
    if (!shift) return { ink: tones.neutral.ink };
    if (shift.start >= '18' || shift.start < '04') return { ink: colors.onPrimary, fill: colors.primary };
    return shift.start < '11' ? tones.info : tones.success;
  }

  function renderDay(column: RotaColumn, index: number): ReactNode {
    const { date, label, isWeekend } = column;
    const day = person.days[index];
    const ground = isWeekend ? colors.background : undefined;
    // It stays a button, so that the arrow keys find the same columns in every row.
    if (!day)
      return (
        <View
          key={date}
          role="button"
          aria-disabled
          aria-label={`${person.name}, ${label}`}
          tabIndex={-1}
          style={[grid.cell, { backgroundColor: ground }]}
        />
      );

    const shift = shiftOfDay({ shifts }, day);
    const warnings = warningsOn(person, date);
    const { ink, fill } = lookOf(day, shift);
    const icon = isAway(day) ? day.leave : !shift && day.holiday && 'holiday';
    const shown = shift && { start: showTime(shift.start), end: showTime(shift.end) };
    const lines = shown && !icon ? [shown.start, shown.end] : [icon ? ' ' : '–'];
    const warned = warnings.length > 0;
    const usualGround = warned ? tones.warning.fill : ground;
    const corner = cornerMarkOf(day, warnings);
    return (
      <DayCell
        key={date}
        label={`${person.name}, ${label}: ${words.day(day, shown, warned)}`}
        lines={lines}
        tight={isMonth && lines.some((time) => time.length > 4)}
        ink={ink}
        fill={fill}
        outline={day.changed ? colors.onSurface : 'transparent'}
        ground={date === chosenDate ? colors.outline : usualGround}
        isTabStop={index === tabStop}
        onPress={() => onPress({ personId: person.id, date })}
      >
        {icon ? (
          <View style={styles.centre}>
            <Icon name={MARKS[icon]} size={18} color={ink} />
          </View>
        ) : null}
        {corner && (
          <View style={[styles.corner, { backgroundColor: tones.warning.fill }]}>
            <Icon name={MARKS[corner]} size={11} color={tones.warning.ink} />
          </View>
        )}
      </DayCell>
    );
  }

  return (
    <View
      role="group"
      aria-label={person.name}
      style={[stacked ? grid.stackedRow : grid.row, { borderColor: colors.outlineVariant }]}
    >
      <View style={stacked ? grid.stackedName : grid.name}>
        <View style={[styles.names, stacked && styles.namesInLine]}>
          <Text numberOfLines={1} style={[styles.name, { color: colors.onSurface }]}>
            {person.name}
          </Text>
          {person.jobTitle ? (
            <Text numberOfLines={1} style={[styles.jobTitle, { color: colors.onSurfaceVariant }]}>
              {person.jobTitle}
            </Text>
          ) : null}
        </View>
        {person.warnings.length > 0 && <Icon name={MARKS.warning} size={16} color={tones.warning.ink} />}
      </View>
      <View style={grid.days}>{columns.map(renderDay)}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  names: { flex: 1 },
  namesInLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { fontFamily: fonts.bold, fontSize: 14, flexShrink: 1 },
  jobTitle: { fontFamily: fonts.regular, fontSize: 12, flexShrink: 10 },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', top: 0, right: 0, borderRadius: 6 },
});
