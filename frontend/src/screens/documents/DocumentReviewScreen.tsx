import { type DocumentDetail, documentRejection } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { useForm } from '../../components/forms/use-form';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import { useAcceptDocument, useDocument, useRejectDocument } from '../../hooks/documents';
import { useMessages } from '../../hooks/messages';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { carryOn } from '../../services/storage';
import { DocumentFiles } from './DocumentFiles';
import { RejectionInset, RequestChips } from './statuses';

interface RejectProps {
  name: string;
  reject(body: { comment: string }): Promise<void>;
  onClose(): void;
}

function RejectDialog({ name, reject, onClose }: RejectProps): ReactNode {
  const { t } = useTranslation('documents');
  const { control, submit, formState } = useForm(documentRejection, { comment: '' }, reject);
  return (
    <Dialog
      title={t('review.rejectTitle')}
      onClose={onClose}
      action={{ label: t('review.reject'), tone: 'error', busy: formState.isSubmitting, onPress: submit }}
    >
      <Quiet>{t('review.rejectText', { name })}</Quiet>
      <TextField control={control} name="comment" label={t('reason')} multiline autoFocus />
    </Dialog>
  );
}

function Decision({ document: { id, uploadId, personName } }: { document: DocumentDetail }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  const [rejecting, setRejecting] = useState(false);
  const accept = useAcceptDocument();
  const reject = useRejectDocument();
  const file = { params: { id }, query: { uploadId: uploadId ?? undefined } };

  function leave(outcome: 'accepted' | 'rejected'): void {
    showToast(t(`review.${outcome}`));
    if (navigation.isFocused()) navigation.popTo('Documents', undefined, { merge: true });
  }
  return (
    <Row style={{ marginTop: 6 }}>
      <Button kind="outlined" tone="error" onPress={() => setRejecting(true)} style={{ flexGrow: 1 }}>
        {t('review.reject')}
      </Button>
      <Button
        tone="success"
        busy={accept.isPending}
        onPress={() => accept.mutateAsync(file).then(() => leave('accepted'), carryOn)}
        style={{ flexGrow: 1 }}
      >
        {t('review.accept')}
      </Button>
      {rejecting && (
        <RejectDialog
          name={personName}
          reject={(body) => reject.mutateAsync({ ...file, body }).then(() => leave('rejected'))}
          onClose={() => setRejecting(false)}
        />
      )}
    </Row>
  );
}

export function DocumentReviewScreen({ navigation, route }: ScreenProps<'DocumentReview'>): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <Page>
      <QueryView query={useDocument(route.params.id)}>
        {(document) => (
          <>
            <PageOpening
              heading={document.docType}
              intro={`${document.personName} · ${document.checklistName}`}
            />
            <RequestChips request={document} />
            <RejectionInset request={document} />
            {document.files.length === 0 && (
              <Quiet>{t('review.notSent', { name: document.personName })}</Quiet>
            )}
            <DocumentFiles document={document}>
              {document.state === 'submitted' && <Decision key={document.uploadId} document={document} />}
            </DocumentFiles>
            <Button
              kind="text"
              icon="folder-account-outline"
              onPress={() => navigation.push('Documents', { personId: document.personId })}
            >
              {t('review.wholeFile', { name: document.personName })}
            </Button>
          </>
        )}
      </QueryView>
    </Page>
  );
}
