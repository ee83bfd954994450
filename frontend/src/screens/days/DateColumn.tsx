import { dayOfDate, weekdayOf } from '@batente/domain';
import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormats } from '../../i18n/formats';

/** A card's content beside its date. */
export function DateColumn({ date, children }: { date: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const formats = useFormats();
  const quiet = { color: colors.onSurfaceVariant };
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={formats.longDate(date)}
        style={[styles.date, { borderColor: colors.outlineVariant }]}
      >
        <Text variant="labelMedium" style={quiet}>
          {formats.weekday(weekdayOf(dayOfDate(date)), 'short')}
        </Text>
        <Text variant="titleLarge">{formats.date(date, 'd')}</Text>
        <Text variant="labelMedium" style={quiet}>
          {formats.date(date, 'MMM')}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, marginVertical: -6 },
  date: {
    minWidth: 44,
    paddingRight: 12,
    borderRightWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: 8, justifyContent: 'center' },
});
