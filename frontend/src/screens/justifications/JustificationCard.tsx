import type { Justification } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { DecisionButtons } from './DecisionButtons';
import { JustificationChip, STATE_LOOKS } from './JustificationChip';
import { JustificationDetails } from './JustificationDetails';

interface Props {
  justification: Justification;
  /** Given in a list of many people's, where the card also names its person. */
  onOpenDay?: () => void;
}

export function JustificationCard({ justification, onOpenDay }: Props): ReactNode {
  const { t } = useTranslation('justifications');
  const { state, reason, canDecide } = justification;
  return (
    <Card stripe={STATE_LOOKS[state].tone}>
      {onOpenDay && (
        <ItemHeading title={justification.personName}>
          <Button kind="text" onPress={onOpenDay}>
            {t('openDay')}
          </Button>
        </ItemHeading>
      )}
      <Row style={{ justifyContent: 'space-between' }}>
        <Text variant="titleMedium">{t(`reasons.${reason}`)}</Text>
        <JustificationChip state={state} />
      </Row>
      <JustificationDetails justification={justification} compact={onOpenDay && !canDecide} />
      <DecisionButtons justification={justification} />
    </Card>
  );
}
