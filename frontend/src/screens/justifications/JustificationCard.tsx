import type { Justification } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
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
          <IconButton icon="chevron-right" label={t('openDay')} onPress={onOpenDay} />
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
