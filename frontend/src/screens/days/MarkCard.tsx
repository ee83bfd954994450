import type { DayMark } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { SyncChip } from '../../components/punches/SyncChip';
import { StatusChip } from '../../components/StatusChip';
import { useReach } from '../../hooks/account';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { lookOf } from './mark-looks';

export function MarkCard({ mark, personId }: { mark: DayMark; personId: string }): ReactNode {
  const { t } = useTranslation('timeline');
  const navigation = useScreenNavigation();
  const isOwn = useAccount().person.id === personId;
  // A supervisor opens neither, since both show the PIS.
  const screen = useReach('punches.review') ? 'PunchDetail' : isOwn && 'Receipt';
  const { time, dayOffset, punch } = mark;
  const kind = t(`marks.${mark.kind}`);
  const subtitle = dayOffset ? t(dayOffset > 0 ? 'marks.dayAfter' : 'marks.dayBefore', { kind }) : kind;
  return (
    <Card
      style={{ paddingVertical: 10 }}
      onPress={punch && screen ? () => navigation.navigate(screen, { id: punch.id }) : undefined}
    >
      <Row>
        <View style={{ flexGrow: 1, flexBasis: 140 }}>
          <ItemHeading title={time} subtitle={subtitle} {...lookOf(mark)} />
        </View>
        {punch ? (
          <SyncChip punch={{ ...punch, state: 'synced' }} />
        ) : (
          <StatusChip tone="info" icon="text-box-check-outline">
            {t('marks.added')}
          </StatusChip>
        )}
      </Row>
      {punch && (punch.flags.length > 0 || mark.moved) && (
        <Row>
          {mark.moved && (
            <StatusChip tone="info" icon="calendar-arrow-right">
              {t('marks.moved')}
            </StatusChip>
          )}
          <PunchFlags punch={punch} />
        </Row>
      )}
    </Card>
  );
}
