import type { DayMark } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { SyncChip } from '../../components/punches/SyncChip';
import { StatusChip } from '../../components/StatusChip';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { lookOf } from './mark-looks';

export function MarkCard({ mark }: { mark: DayMark }): ReactNode {
  const { t } = useTranslation('timeline');
  const navigation = useScreenNavigation();
  const screen = useAccount().person.role === 'hr' ? 'PunchDetail' : 'Receipt';
  const { time, kind, punch } = mark;
  return (
    <Card
      style={{ paddingVertical: 10 }}
      onPress={punch ? () => navigation.navigate(screen, { id: punch.id }) : undefined}
    >
      <ItemHeading title={time} subtitle={t(`marks.${kind}`)} {...lookOf(mark)}>
        {punch ? (
          <SyncChip punch={{ ...punch, state: 'synced' }} />
        ) : (
          <StatusChip tone="info" icon="text-box-check-outline">
            {t('marks.added')}
          </StatusChip>
        )}
      </ItemHeading>
      {punch && punch.flags.length > 0 && (
        <Row>
          <PunchFlags punch={punch} />
        </Row>
      )}
    </Card>
  );
}
