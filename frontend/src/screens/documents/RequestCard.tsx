import { type DocumentRequest, formatDate } from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { RejectionInset, RequestChips, STATUS_LOOKS } from './statuses';

interface Props {
  request: DocumentRequest;
  /** For a list of several people's documents. */
  byPerson?: boolean;
  onPress(): void;
}

export function RequestCard({ request, byPerson, onPress }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const { state, expiresOn, docType } = request;
  const heading = byPerson
    ? { title: request.personName, subtitle: docType }
    : { title: docType, subtitle: request.checklistName, icon: 'file-document-outline' as const };
  return (
    <Card stripe={STATUS_LOOKS[request.archived ? 'archived' : state].tone} onPress={onPress}>
      <ItemHeading {...heading}>
        <Icon name="chevron-right" />
      </ItemHeading>
      <RequestChips request={request} />
      {expiresOn && (
        <Fact icon="calendar-outline">
          {t(state === 'expired' ? 'wasValidUntil' : 'validUntil', { date: formatDate(expiresOn) })}
        </Fact>
      )}
      <RejectionInset request={request} />
    </Card>
  );
}
