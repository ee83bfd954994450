import { formatDate, MINUTE_MS, minuteOf, nextEvent, wallClock } from '@batente/domain';
import { useNow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { SyncChip } from '../../components/punches/SyncChip';
import { Quiet } from '../../components/Quiet';
import { type OwnPunch, useOwnClock } from '../../hooks/punches';
import { useScreenNavigation } from '../../navigation/screen';

interface Props {
  /** Latest first. */
  punches: OwnPunch[];
  zone: string;
  correctionMs: number;
}

/** The next expected event beside the last punch. */
export function DaySummary({ punches, zone, correctionMs }: Props): ReactNode {
  const { t } = useTranslation('clock');
  const navigation = useScreenNavigation();
  const now = useNow(MINUTE_MS) + correctionMs;
  const next = nextEvent(useOwnClock(), minuteOf(now));
  const last = punches.find((punch) => punch.state !== 'failed');

  /** The time, after its day and month unless it is today's. */
  function when(moment: number | string): string {
    const { date, time } = wallClock(zone, moment);
    return date === wallClock(zone, now).date ? time : `${formatDate(date).slice(0, 5)} ${time}`;
  }

  return (
    <View style={styles.pair}>
      <Card style={styles.half}>
        <Quiet>{t('next')}</Quiet>
        <Text variant="titleMedium">{t(`events.${next.kind}`)}</Text>
        {next.minute !== null && <Text variant="bodyLarge">{when(next.minute * MINUTE_MS)}</Text>}
      </Card>
      <Card style={styles.half} onPress={last && (() => navigation.navigate('Receipt', { id: last.id }))}>
        <Quiet>{t('lastPunch')}</Quiet>
        <Text variant="titleMedium">{last ? when(last.at) : t('noPunchYet')}</Text>
        {last && (
          <Row>
            <SyncChip punch={last} />
          </Row>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  // With large text a card outgrows its half, and the other goes below it.
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 2, padding: 12 },
});
