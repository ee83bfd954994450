import { type AttendanceCounts, formatDate } from '@batente/domain';
import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';

const HEIGHT = 88;
// One absence among thousands of people still shows.
const MIN_BAND_HEIGHT = 3;
const SERIES = ['onTime', 'late', 'absent'] as const;

/** One stacked bar for each day. */
export function AttendanceChart({ days }: { days: AttendanceCounts[] }): ReactNode {
  const { t } = useTranslation('dashboard');
  const { colors, tones } = useTheme();
  const most = Math.max(1, ...days.map(({ present, absent }) => present + absent));
  // Lateness is drawn hollow, so that it differs from absence by more than its colour.
  const looks = {
    onTime: { backgroundColor: colors.primary },
    late: { backgroundColor: tones.warning.fill, borderColor: tones.warning.ink, borderWidth: 1 },
    absent: { backgroundColor: tones.error.ink },
  };

  return (
    <Card>
      <View style={styles.plot}>
        {days.map(({ date, present, late, absent }) => {
          const counts = { onTime: present - late, late, absent };
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={t('chart.day', { date: formatDate(date), ...counts })}
              style={styles.bar}
            >
              <Text
                variant="labelSmall"
                maxFontSizeMultiplier={1.3}
                style={{ color: colors.onSurfaceVariant }}
              >
                {Number(date.slice(8))}
              </Text>
              {SERIES.filter((name) => counts[name] > 0).map((name) => (
                <View
                  key={name}
                  style={[
                    styles.band,
                    looks[name],
                    { height: Math.max(MIN_BAND_HEIGHT, (HEIGHT * counts[name]) / most) },
                  ]}
                />
              ))}
            </View>
          );
        })}
      </View>
      <Row style={styles.legend}>
        {SERIES.map((name) => (
          <Row key={name} style={styles.key}>
            <View style={[styles.swatch, looks[name]]} />
            <Quiet>{t(`chart.${name}`)}</Quiet>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', minHeight: HEIGHT + 22 },
  bar: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: 2 },
  band: { width: '72%', borderRadius: 3 },
  legend: { justifyContent: 'center', columnGap: 16 },
  key: { gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
