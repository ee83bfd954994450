import type { DocumentDetail } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useDocument } from '../../hooks/documents';
import type { ScreenProps } from '../../navigation/screen';
import { DocumentFiles } from './DocumentFiles';
import { SendDocumentForm } from './SendDocumentForm';
import { RejectionInset, RequestChips } from './statuses';

function NextStep({ document }: { document: DocumentDetail }): ReactNode {
  const { t } = useTranslation('documents');
  const [renewing, setRenewing] = useState(false);
  if (document.archived) return null;
  if (document.state === 'submitted') return <Notice>{t('mine.underReview')}</Notice>;
  if (document.state !== 'accepted' || renewing) return <SendDocumentForm request={document} />;
  return (
    <Button
      kind={document.expiring ? 'filled' : 'outlined'}
      icon="autorenew"
      onPress={() => setRenewing(true)}
    >
      {t('mine.renew')}
    </Button>
  );
}

export function MyDocumentScreen({ route }: ScreenProps<'MyDocument'>): ReactNode {
  return (
    <Page>
      <QueryView query={useDocument(route.params.id)}>
        {(document) => (
          <>
            <PageOpening heading={document.docType} intro={document.checklistName} />
            <RequestChips request={document} />
            <RejectionInset request={document} />
            <NextStep document={document} />
            <DocumentFiles document={document} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
