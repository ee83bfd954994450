import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useDocument } from '../../hooks/documents';
import type { ScreenProps } from '../../navigation/screen';
import { SendDocumentForm } from './SendDocumentForm';

/** HR sends a file for someone, such as the certificate that the clinic mailed to the company. */
export function FileDocumentScreen({ navigation, route }: ScreenProps<'FileDocument'>): ReactNode {
  const { t } = useTranslation('documents');
  const { id } = route.params;
  return (
    <Page>
      <QueryView query={useDocument(id)}>
        {(document) => (
          <>
            <PageOpening
              heading={document.docType}
              intro={t('filing.intro', { name: document.personName })}
            />
            <SendDocumentForm request={document} onSent={() => navigation.popTo('DocumentReview', { id })} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
