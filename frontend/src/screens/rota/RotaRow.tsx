import {
  coversWeek,
  isAway,
  type RotaCell,
  type RotaDay,
  type RotaPerson,
  type RotaShift,
  shiftOfDay,
  warningsOn,
} from '@batente/domain';
import { fonts, Icon, layout, useTheme } from '@batente/ui';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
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

// A month has 31 cells a row, so they are plain views that share the row's theme and words.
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
    const ground = isWeekend && { backgroundColor: colors.background };
    // It stays a button, so that the arrow keys find the same columns in every row.
    if (!day)
      return (
        <View
          key={date}
          role="button"
          aria-disabled
          aria-label={`${person.name}, ${label}`}
          tabIndex={-1}
          style={[grid.cell, ground]}
        />
      );

    const shift = shiftOfDay({ shifts }, day);
    const warnings = warningsOn(person, date);
    const { ink, fill } = lookOf(day, shift);
    const icon = isAway(day) ? day.leave : !shift && day.holiday && 'holiday';
    const hours = shift && !icon ? [showTime(shift.start), showTime(shift.end)] : [icon ? ' ' : '–'];
    const isTight = isMonth && hours.some((time) => time.length > 4);
    const corner = warnings.some((warning) => !coversWeek(warning))
      ? 'warning'
      : day.leave === 'some_hours' && day.leave;
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={`${person.name}, ${label}: ${words.day(day, shift, warnings.length > 0)}`}
        tabIndex={index === tabStop ? 0 : -1}
        onPress={() => onPress({ personId: person.id, date })}
        style={({ pressed }) => [
          grid.cell,
          styles.cell,
          ground,
          warnings.length > 0 && { backgroundColor: tones.warning.fill },
          (pressed || date === chosenDate) && { backgroundColor: colors.outline },
        ]}
      >
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[
            styles.plan,
            hours.length === 1 && styles.oneLine,
            isTight && styles.tight,
            { color: ink, backgroundColor: fill },
            day.changed && { borderColor: colors.onSurface },
          ]}
        >
          {hours.join('\n')}
        </Text>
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
      </Pressable>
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
  cell: { minHeight: layout.target, justifyContent: 'center' },
  plan: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    textAlign: 'center',
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: 'transparent',
  },
  oneLine: { lineHeight: 30 },
  tight: { fontSize: 9, letterSpacing: -0.4 },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', top: 0, right: 0, borderRadius: 6 },
});
