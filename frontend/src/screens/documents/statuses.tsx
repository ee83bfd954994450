import type { DocumentFile, DocumentFilter, DocumentRequest } from '@batente/domain';
import { type IconName, Notice, type Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { StatusChip } from '../../components/StatusChip';

type Status = DocumentFilter | DocumentFile['state'] | 'optional' | 'archived';

export const STATUS_LOOKS: Record<Status, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'tray-arrow-up' },
  submitted: { tone: 'info', icon: 'clock-outline' },
  accepted: { tone: 'success', icon: 'check-circle-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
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
      <DocumentChip status={request.state} />
      {request.expiring && <DocumentChip status="expiring" />}
      {request.archived ? (
        <DocumentChip status="archived" />
      ) : (
        !request.required && <DocumentChip status="optional" />
      )}
    </Row>
  );
}

export function RejectionNotice({ request: { state, comment } }: { request: DocumentRequest }): ReactNode {
  const { t } = useTranslation('documents');
  if (!comment) return null;
  return (
    <Notice tone="error" title={t(state === 'pending' ? 'fileRejected' : 'renewalRejected')}>
      {comment}
    </Notice>
  );
}
