import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { Quiet } from '../../components/Quiet';
import { MARKS } from './grid-layout';

export function RotaLegend(): ReactNode {
  const { t } = useTranslation(['rota', 'holidays']);
  const { colors } = useTheme();
  return (
    <Row style={styles.legend}>
      <Row>
        <View style={[styles.changed, { borderColor: colors.onSurface }]} />
        <Quiet>{t('changed')}</Quiet>
      </Row>
      <Fact icon={MARKS.vacation}>{t('leave.vacation')}</Fact>
      <Fact icon={MARKS.whole_day}>{t('leave.whole_day')}</Fact>
      <Fact icon={MARKS.some_hours}>{t('leave.some_hours')}</Fact>
      <Fact icon={MARKS.holiday}>{t('holidays:title')}</Fact>
      <Fact icon={MARKS.warning}>{t('warned')}</Fact>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 20, padding: 12 },
  changed: { width: 18, height: 18, borderRadius: 4, borderWidth: 1, borderStyle: 'dashed' },
});
