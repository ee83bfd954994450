import { formatDate, type Punch, wallClock } from '@batente/domain';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { Card } from '../layouts/Card';
import { Row } from '../layouts/Row';
import { ItemHeading } from '../lists/ItemHeading';
import { METHOD_ICONS } from './method-icons';
import { PunchFlags } from './PunchFlags';
import { SyncChip } from './SyncChip';

/** Anyone's punch, as HR sees it in a list. */
export function PunchCard({ punch, onPress }: { punch: Punch; onPress(): void }): ReactNode {
  const { date, time } = wallClock(punch.timezone, punch.at);
  return (
    <Card onPress={onPress}>
      <ItemHeading icon={METHOD_ICONS[punch.method]} title={punch.personName} subtitle={punch.site?.name} />
      <Row style={{ alignItems: 'baseline' }}>
        <Text variant="titleLarge">{time}</Text>
        <Text variant="bodyMedium">{formatDate(date)}</Text>
      </Row>
      <Row>
        <SyncChip punch={{ ...punch, state: 'synced' }} />
        <PunchFlags punch={punch} />
      </Row>
    </Card>
  );
}
