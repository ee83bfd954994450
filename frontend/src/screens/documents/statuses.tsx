import type { DocumentFile, DocumentFilter, DocumentRequest } from '@batente/domain';
import { type IconName, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '../../components/layouts/Row';
import { StatusChip } from '../../components/StatusChip';

type Status = DocumentFilter | DocumentFile['state'] | 'optional' | 'archived';

export const STATUS_LOOKS: Record<Status, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'tray-arrow-up' },
  submitted: { tone: 'info', icon: 'clock-outline' },
  accepted: { tone: 'success', icon: 'check-circle-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
  replaced: { tone: 'neutral', icon: 'file-replace-outline' },
  expired: { tone: 'error', icon: 'calendar-remove-outline' },
  expiring: { tone: 'warning', icon: 'calendar-alert-outline' },
  optional: { tone: 'neutral', icon: 'minus-circle-outline' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
};

export function DocumentChip({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation('documents');
  return <StatusChip {...STATUS_LOOKS[status]}>{t(`statuses.${status}`)}</StatusChip>;
}

export function RequestChips({ request }: { request: DocumentRequest }): ReactNode {
  return (
    <Row>
      {!(request.archived && request.state === 'pending') && <DocumentChip status={request.state} />}
      {request.expiring && <DocumentChip status="expiring" />}
      {request.archived ? (
        <DocumentChip status="archived" />
      ) : (
        !request.required && <DocumentChip status="optional" />
      )}
    </Row>
  );
}

/** Not a `Notice`, which is an alert: in a list, a screen reader would call out every one. */
export function RejectionInset({ request: { state, comment } }: { request: DocumentRequest }): ReactNode {
  const { t } = useTranslation('documents');
  const { ink, fill } = useTheme().tones.error;
  if (!comment) return null;
  return (
    <View style={{ gap: 2, padding: 12, borderRadius: 8, backgroundColor: fill }}>
      <Text variant="titleSmall" style={{ color: ink }}>
        {t(state === 'pending' ? 'fileRejected' : 'renewalRejected')}
      </Text>
      <Text variant="bodyMedium" style={{ color: ink }}>
        {comment}
      </Text>
    </View>
  );
}
