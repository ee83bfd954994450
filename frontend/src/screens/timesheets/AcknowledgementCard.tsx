import { type Acknowledgement, type AcknowledgementState, formatMoment } from '@batente/domain';
import type { IconName, Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';

const LOOKS: Record<AcknowledgementState, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  disputed: { tone: 'error', icon: 'comment-alert-outline' },
  agreed: { tone: 'success', icon: 'check-circle-outline' },
  paper: { tone: 'success', icon: 'draw-pen' },
};

export function AcknowledgementChip({ state }: { state: AcknowledgementState }): ReactNode {
  const { t } = useTranslation('timesheets');
  return <StatusChip {...LOOKS[state]}>{t(`states.${state}`)}</StatusChip>;
}

/** What was answered and when. */
export function AnswerSummary({ state, answeredAt, comment }: Acknowledgement): ReactNode {
  const { timezone } = useAccount().company;
  return (
    <>
      <Row>
        <AcknowledgementChip state={state} />
        {answeredAt ? <Quiet>{formatMoment(timezone, answeredAt)}</Quiet> : null}
      </Row>
      {comment ? <Text variant="bodyMedium">{comment}</Text> : null}
    </>
  );
}

export function AcknowledgementCard({ title, item }: { title: string; item: Acknowledgement }): ReactNode {
  const navigation = useScreenNavigation();
  const { closingId, personId, state } = item;
  return (
    <Card
      title={title}
      stripe={LOOKS[state].tone}
      onPress={() => navigation.navigate('Timesheet', { closingId, personId })}
    >
      <AnswerSummary {...item} />
    </Card>
  );
}
