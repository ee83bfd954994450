import type { DocumentDetail } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useDocument } from '../../hooks/documents';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { DocumentFiles } from './DocumentFiles';
import { SendDocumentForm } from './SendDocumentForm';
import { RejectionInset, RequestChips } from './statuses';

function NextStep({ document }: { document: DocumentDetail }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useScreenNavigation();
  const [sendingAnother, setSendingAnother] = useState(false);
  const { state, archived, expiring } = document;
  if (archived) return null;
  if (sendingAnother || state === 'pending' || state === 'expired')
    return <SendDocumentForm request={document} onSent={() => navigation.popTo('MyDocuments')} />;
  return (
    <>
      {state === 'submitted' && <Notice>{t('mine.underReview')}</Notice>}
      <Button
        kind={expiring ? 'filled' : 'outlined'}
        icon="autorenew"
        onPress={() => setSendingAnother(true)}
      >
        {t(state === 'submitted' ? 'mine.replace' : 'mine.renew')}
      </Button>
    </>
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
