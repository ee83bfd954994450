import { type ComparedDay, formatDate, type JustificationEffect } from '@batente/domain';
import { Notice, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { useFormats } from '../../i18n/formats';
import { DayChips } from '../days/DayChips';
import { useLeaveWords } from '../leaves/leave-words';

const MAX_DAYS_SHOWN = 3;

function DaySide({ title, day }: { title: string; day: ComparedDay }): ReactNode {
  const { t } = useTranslation('timeline');
  const { colors } = useTheme();
  const { duration } = useFormats();
  const times = day.marks.flatMap(({ kind, time }) => (kind === 'entry' || kind === 'exit' ? time : []));
  return (
    <View role="group" aria-label={title} style={[styles.side, { borderColor: colors.outlineVariant }]}>
      <Text variant="titleSmall">{title}</Text>
      <Text variant="bodyMedium">{times.join('  ') || t('day.noPunches')}</Text>
      {day.workedMin > 0 && <Quiet>{t('worked', { time: duration(day.workedMin) })}</Quiet>}
      <Row style={styles.chips}>
        <DayChips day={day} />
      </Row>
    </View>
  );
}

/** The days that a decision changes, as they are and as they would be. */
export function EffectView({ effect }: { effect: JustificationEffect }): ReactNode {
  const { t } = useTranslation('justifications');
  const { kindName, when } = useLeaveWords();
  const changed = effect.days.filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
  const overlaps = effect.overlaps.map(
    (overlap) =>
      `${overlap.source === 'leave' ? kindName(overlap.kind) : t('effect.approved')}: ${when(overlap)}`,
  );
  return (
    <>
      {overlaps.length > 0 && (
        <Notice tone="warning" title={t('effect.overlap')}>
          {overlaps.join('\n')}
        </Notice>
      )}
      {changed.slice(0, MAX_DAYS_SHOWN).map(({ before, after }) => (
        <View key={before.date} style={styles.day}>
          {effect.days.length > 1 && <Quiet>{formatDate(before.date)}</Quiet>}
          <Row style={styles.sides}>
            <DaySide title={t('effect.before')} day={before} />
            <DaySide title={t('effect.after')} day={after} />
          </Row>
        </View>
      ))}
      {changed.length > MAX_DAYS_SHOWN && <Quiet>{t('effect.more')}</Quiet>}
      {changed.length === 0 && effect.days.length === 1 && <Quiet>{t('effect.none')}</Quiet>}
    </>
  );
}

const styles = StyleSheet.create({
  day: { gap: 4 },
  sides: { alignItems: 'stretch' },
  side: { flexGrow: 1, flexBasis: 200, flexShrink: 1, gap: 4, padding: 10, borderWidth: 1, borderRadius: 8 },
  chips: { gap: 4 },
});
