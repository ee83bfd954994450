import {
  dayNotes,
  dayOfDate,
  formatDate,
  formatHours,
  markText,
  overtimeMinutes,
  REPORT_WORDS,
  type ReportDay,
  shiftText,
  weekdayOf,
} from '@batente/domain';
import { useIsDesktop, useTheme } from '@batente/ui';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { useFormats, useLanguage } from '../../i18n/formats';

function DayLines({ day }: { day: ReportDay }): ReactNode {
  const language = useLanguage();
  const { tones } = useTheme();
  const isDesktop = useIsDesktop();
  const { weekday } = useFormats();
  const words = REPORT_WORDS[language].totals;
  const { date, marks, hours, workedMin } = day;
  const notes = dayNotes(day, language).join(', ');
  const figures = (
    [
      [words.worked, workedMin, 'neutral'],
      [words.overtime, overtimeMinutes(hours.overtime), 'info'],
      [words.night, hours.nightReduced, 'neutral'],
      [words.missing, hours.missing, 'error'],
      [words.excused, hours.excused, 'neutral'],
      [words.bankCredit, hours.bankCredit, 'info'],
      [words.bankDebit, hours.bankDebit, 'warning'],
    ] as const
  ).filter(([, minutes]) => minutes > 0);

  return (
    <View accessible style={isDesktop ? styles.line : styles.lines}>
      <Row style={[styles.words, isDesktop ? styles.firstColumns : styles.heading]}>
        <Text
          variant="titleSmall"
          style={styles.date}
        >{`${weekday(weekdayOf(dayOfDate(date)), 'short')} ${formatDate(date).slice(0, 5)}`}</Text>
        <Quiet>{day.shift ? shiftText(day, language) : notes}</Quiet>
      </Row>
      {marks.length > 0 && (
        <Row style={styles.words}>
          {marks.map((mark, index) => (
            <Text key={index} variant="bodyLarge" style={mark.kind === 'disregarded' && styles.disregarded}>
              {markText(mark)}
            </Text>
          ))}
        </Row>
      )}
      {day.shift && notes ? <Text variant="bodyLarge">{notes}</Text> : null}
      <Row style={[styles.words, isDesktop && styles.figures]}>
        {figures.map(([label, minutes, tone]) => (
          <Text
            key={label}
            variant="labelMedium"
            style={{ color: tones[tone].ink }}
          >{`${label} ${formatHours(minutes)}`}</Text>
        ))}
      </Row>
    </View>
  );
}

export function ReportDays({ days }: { days: ReportDay[] }): ReactNode {
  const { t } = useTranslation('timesheets');
  const language = useLanguage();
  const needsKey = days.some(({ marks }) => marks.some((mark) => markText(mark) !== mark.time));
  return (
    <Card title={t('days')} style={useIsDesktop() && styles.dense}>
      {needsKey && <Quiet>{REPORT_WORDS[language].marksKey}</Quiet>}
      {days.map((day) => (
        <Fragment key={day.date}>
          <Divider />
          <DayLines day={day} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14 },
  firstColumns: { minWidth: 236 },
  date: { minWidth: 76 },
  figures: { marginLeft: 'auto' },
  heading: { justifyContent: 'space-between' },
  words: { maxWidth: '100%', columnGap: 14, rowGap: 0 },
  dense: { gap: 4 },
  disregarded: { textDecorationLine: 'line-through' },
});
