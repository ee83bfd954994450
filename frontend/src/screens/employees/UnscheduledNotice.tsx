import { Button, Icon, layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '../../components/layouts/Row';
import { usePeople } from '../../hooks/people';
import { useScreenNavigation } from '../../navigation/screen';

/** Points out the people who need a schedule, such as those who came from an imported file. */
export function UnscheduledNotice(): ReactNode {
  const { t } = useTranslation('employees');
  const { ink, fill } = useTheme().tones.warning;
  const navigation = useScreenNavigation();
  const count = usePeople({ scheduleId: 'missing', state: 'active', limit: 1 }).total;
  if (!count) return null;
  return (
    <Row style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name="calendar-alert" color={ink} />
      <Text variant="bodyMedium" style={[styles.words, { color: ink }]}>
        {t('list.unscheduled', { count })}
      </Text>
      <Button kind="text" onPress={() => navigation.navigate('Employees', { scheduleId: 'missing' })}>
        {t('list.showUnscheduled')}
      </Button>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: 12, borderRadius: layout.radius },
  words: { flex: 1, minWidth: 160, paddingVertical: 8 },
});
