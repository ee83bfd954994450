import { type DayRecord, overtimeMinutes, periodTotals, sumHours } from '@batente/domain';
import { useIsDesktop, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormats } from '../../i18n/formats';

export function PeriodTotals({ days }: { days: DayRecord[] }): ReactNode {
  const { t } = useTranslation('timeline');
  const { colors } = useTheme();
  const { duration } = useFormats();
  const cell = { flexGrow: 1, flexBasis: useIsDesktop() ? '30%' : '45%' } as const;
  const { workedMin, lateMin, absences, incomplete } = periodTotals(days);
  const hours = sumHours(days.map((day) => day.hours));
  const extras = [
    ['overtime', overtimeMinutes(hours.overtime)],
    ['nightReduced', hours.nightReduced],
    ['missing', hours.missing],
    ['bankCredit', hours.bankCredit],
    ['bankDebit', hours.bankDebit],
  ] as const;
  const totals = [
    [t('totals.worked'), duration(workedMin)],
    [t('totals.late'), duration(lateMin)],
    [t('totals.absences'), absences],
    [t('totals.incomplete'), incomplete],
    ...extras.flatMap(([name, minutes]) => (minutes > 0 ? [[t(`hours.${name}`), duration(minutes)]] : [])),
  ];

  return (
    <View
      role="group"
      aria-label={t('totals.title')}
      style={[styles.banner, { backgroundColor: colors.frame }]}
    >
      {totals.map(([name, value]) => (
        <View key={name} accessible style={cell}>
          <Text variant="labelLarge" style={{ color: colors.onFrame }}>
            {name}
          </Text>
          <Text variant="titleLarge" style={{ color: colors.onFrame }}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: 16,
  },
});
