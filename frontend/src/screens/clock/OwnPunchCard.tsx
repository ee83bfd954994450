import { formatDate, METHOD_NAMES, wallClock } from '@batente/domain';
import { Icon, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { METHOD_ICONS } from '../../components/punches/method-icons';
import { SyncChip } from '../../components/punches/SyncChip';
import { Quiet } from '../../components/Quiet';
import type { OwnPunch } from '../../hooks/punches';
import { useLanguage } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';
import { useRefusalText } from './punch-problems';

export function OwnPunchCard({
  punch,
  zone,
  showDate,
}: {
  punch: OwnPunch;
  zone: string;
  showDate?: boolean;
}): ReactNode {
  const language = useLanguage();
  const { colors } = useTheme();
  const refusalText = useRefusalText();
  const navigation = useScreenNavigation();
  const { date, time } = wallClock(punch.timezone ?? zone, punch.at);
  return (
    <Card style={{ paddingVertical: 10 }} onPress={() => navigation.navigate('Receipt', { id: punch.id })}>
      <Row style={{ justifyContent: 'space-between' }}>
        <View style={styles.moment}>
          <Icon name={METHOD_ICONS[punch.method]} size={26} color={colors.primary} />
          <View style={{ flexShrink: 1 }}>
            <Text variant="titleMedium">{time}</Text>
            <Quiet>{showDate ? formatDate(date) : METHOD_NAMES[punch.method][language]}</Quiet>
          </View>
        </View>
        <SyncChip punch={punch} />
      </Row>
      {punch.error && <Quiet>{refusalText(punch.error)}</Quiet>}
    </Card>
  );
}

const styles = StyleSheet.create({
  moment: { flexDirection: 'row', alignItems: 'center', gap: 12, maxWidth: '100%' },
});
