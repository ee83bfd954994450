import { type Application, formatDate, wallClock } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAccount } from '../../runtime/contexts';
import { Row } from '../layouts/Row';
import { Quiet } from '../Quiet';
import { StageChip } from './StageChip';

/** An application, with the buttons that act on it as `children`. */
export function ApplicationRow({
  application,
  children,
}: {
  application: Application;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('hiring');
  const { date } = wallClock(useAccount().company.timezone, application.stageChangedAt);
  return (
    <Row>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 4 }}>
        <Text variant="titleSmall">{application.title}</Text>
        <Row>
          <StageChip application={application} />
          <Quiet>{t('since', { date: formatDate(date) })}</Quiet>
        </Row>
      </View>
      <Row style={{ flexShrink: 1 }}>{children}</Row>
    </Row>
  );
}
