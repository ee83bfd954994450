import {
  countWorking,
  dateOfDay,
  dayOfDate,
  type Rota,
  type RotaCell,
  type RotaPerson,
  weekdayOf,
} from '@batente/domain';
import { Icon, layout, useTheme } from '@batente/ui';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useToday } from '../../hooks/time';
import { useFormats } from '../../i18n/formats';
import { grid, type RotaColumn } from './grid-layout';
import { gridKeyProps } from './platform';
import { RotaRow } from './RotaRow';

function DatesRow({
  rota,
  columns,
  stacked,
}: {
  rota: Rota;
  columns: RotaColumn[];
  stacked: boolean;
}): ReactNode {
  const { t } = useTranslation('rota');
  const { colors } = useTheme();
  const counts = useMemo(() => countWorking(rota), [rota]);
  return (
    <View style={[grid.row, { borderColor: colors.outline }]}>
      {!stacked && (
        <View style={[grid.name, styles.countLabel]}>
          <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
            {t('working')}
          </Text>
        </View>
      )}
      <View style={grid.days}>
        {columns.map(({ date, label, isToday, isWeekend }, index) => {
          const color = isToday ? colors.onPrimary : colors.onSurface;
          const text = { maxFontSizeMultiplier: 1.3, numberOfLines: 1, style: { color } };
          return (
            <View
              key={date}
              role="img"
              aria-label={t('workingOn', { date: label, count: counts[index] })}
              style={[
                grid.cell,
                styles.date,
                isWeekend && { backgroundColor: colors.background },
                isToday && { backgroundColor: colors.primary, borderRadius: 8 },
              ]}
            >
              <Text variant="labelSmall" {...text}>
                {label.slice(0, 3)}
              </Text>
              <Text variant="titleSmall" {...text}>
                {Number(date.slice(8))}
              </Text>
              <View style={styles.count}>
                {stacked && <Icon name="account" size={12} color={color} />}
                <Text variant="labelSmall" {...text}>
                  {counts[index]}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface Props {
  rota: Rota;
  /** The rows to show. The counts are of the whole rota. */
  people: RotaPerson[];
  stacked: boolean;
  chosen: RotaCell | undefined;
  /** Must stay the same function, or every row is drawn again. */
  onPress(cell: RotaCell): void;
  footer: ReactElement;
}

/** People by dates. The dates and their counts stay in view while the rows scroll. */
export function RotaGrid({ rota, people, stacked, chosen, onPress, footer }: Props): ReactNode {
  const { colors } = useTheme();
  const formats = useFormats();
  const today = useToday();
  const { from, to, shifts } = rota;
  const columns = useMemo(
    () =>
      Array.from({ length: dayOfDate(to) - dayOfDate(from) + 1 }, (_, index): RotaColumn => {
        const day = dayOfDate(from) + index;
        const [date, weekday] = [dateOfDay(day), weekdayOf(day)];
        const label = `${formats.weekday(weekday, 'short')} ${formats.date(date, 'dd/MM')}`;
        return { date, label, isToday: date === today, isWeekend: weekday === 0 || weekday === 6 };
      }),
    [from, to, today, formats],
  );

  return (
    <View testID="rota" style={[styles.frame, { backgroundColor: colors.surface }]} {...gridKeyProps}>
      <DatesRow rota={rota} columns={columns} stacked={stacked} />
      {/* FlashList reuses rows out of order, which the keyboard and screen readers would follow. */}
      <FlatList
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RotaRow
            person={item}
            shifts={shifts}
            columns={columns}
            stacked={stacked}
            chosenDate={chosen?.personId === item.id ? chosen.date : undefined}
            onPress={onPress}
          />
        )}
        ListFooterComponent={footer}
        initialNumToRender={18}
        // One row takes most of a frame to draw.
        scrollEventThrottle={16}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={16}
        windowSize={4}
        // A scroll bar would narrow the rows, and they would no longer line up with the dates.
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: layout.radius,
    boxShadow: '0 1px 3px rgba(8, 40, 64, 0.16)',
  },
  countLabel: { alignItems: 'flex-end', justifyContent: 'flex-end', paddingBottom: 4, paddingRight: 8 },
  date: { alignItems: 'center', paddingVertical: 4 },
  count: { flexDirection: 'row', alignItems: 'center' },
});
