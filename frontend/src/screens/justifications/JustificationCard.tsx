import { formatDate, formatDateRange, type Justification, wallClock } from '@batente/domain';
import { Button, Notice, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { DetailRow } from '../../components/lists/DetailRow';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { Quiet } from '../../components/Quiet';
import { UploadViewer } from '../../components/uploads/UploadViewer';
import { useAccount } from '../../runtime/contexts';
import { DecisionButtons } from './DecisionButtons';
import { JustificationChip, STATE_LOOKS } from './JustificationChip';

function Details({ justification }: { justification: Justification }): ReactNode {
  const { t } = useTranslation('justifications');
  const { timezone } = useAccount().company;
  const { date, endDate, imported } = justification;
  const details = [
    [endDate > date ? 'dates' : 'date', formatDateRange(date, endDate)],
    ['addedTime', justification.addedTime],
    ['disregardedPunch', justification.disregardedTime],
    ['sentOn', !imported && formatDate(wallClock(timezone, justification.createdAt).date)],
    ['sentBy', justification.authorName],
    ['decidedBy', justification.reviewerName],
  ] as const;
  return details.map(([name, value]) =>
    value ? <DetailRow key={name} label={t(name)} value={value} /> : null,
  );
}

interface Props {
  justification: Justification;
  /** Given in a list of many people's, where the card also names its person. */
  onOpenDay?: () => void;
}

export function JustificationCard({ justification, onOpenDay }: Props): ReactNode {
  const { t } = useTranslation('justifications');
  const { colors } = useTheme();
  const { state, reason, text, files, comment, canDecide } = justification;
  return (
    <Card stripe={STATE_LOOKS[state].tone}>
      {onOpenDay && (
        <ItemHeading title={justification.personName}>
          <Button kind="text" onPress={onOpenDay}>
            {t('openDay')}
          </Button>
        </ItemHeading>
      )}
      <Row style={styles.apart}>
        <Text variant="titleMedium">{t(`reasons.${reason}`)}</Text>
        <JustificationChip state={state} />
      </Row>
      <Details justification={justification} />
      {text ? (
        <Text
          selectable
          variant="bodyMedium"
          style={[styles.inset, { backgroundColor: colors.surfaceVariant }]}
        >
          {text}
        </Text>
      ) : null}
      {justification.imported && <Quiet>{t('imported')}</Quiet>}
      {files.map((file) => (
        <UploadViewer key={file.id} upload={file} compact={onOpenDay && !canDecide} />
      ))}
      {comment ? (
        <Notice
          tone={state === 'rejected' ? 'warning' : 'neutral'}
          icon="comment-text-outline"
          title={t('hrComment')}
        >
          {comment}
        </Notice>
      ) : null}
      {canDecide && <DecisionButtons justification={justification} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  inset: { padding: 12, borderRadius: 8, overflow: 'hidden' },
});
