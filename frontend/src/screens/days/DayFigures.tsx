import type { DayRecord } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { useFormats } from '../../i18n/formats';
import { explainDay } from './explain-day';

export function DayFigures({ day }: { day: DayRecord }): ReactNode {
  const { t } = useTranslation('timeline');
  const { duration } = useFormats();
  const figures = explainDay(day, t, duration);
  if (figures.length === 0) return null;
  return (
    <Card title={t('why.title')}>
      {figures.map(({ title, minutes, sentences }) => (
        <View key={title} role="group" aria-label={title}>
          <Row style={styles.apart}>
            <Text variant="titleSmall">{title}</Text>
            <Text variant="titleSmall">{duration(minutes)}</Text>
          </Row>
          {sentences.length > 0 && <Quiet>{sentences.join(' ')}</Quiet>}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
