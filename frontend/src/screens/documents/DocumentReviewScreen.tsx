import { documentCorrection, type DocumentDetail, type DocumentFile } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Quiet } from '../../components/Quiet';
import { useCorrectDocument, useDocument, useReopenDocument } from '../../hooks/documents';
import { useMessages } from '../../hooks/messages';
import type { ScreenProps } from '../../navigation/screen';
import { DocumentDecision } from './DocumentDecision';
import { DocumentFieldInputs } from './DocumentFieldInputs';
import { DocumentFiles } from './DocumentFiles';
import { RejectionInset, RequestChips } from './statuses';

interface FileProps {
  document: DocumentDetail;
  file: DocumentFile;
}

/** It opens beside the picture, which a dialog would cover. */
function CorrectionForm({ document, file, onClose }: FileProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useMessages();
  const correct = useCorrectDocument();
  const { revision, ocrFields } = file;
  const form = useForm(documentCorrection, { revision, ocrFields }, async (body) => {
    await correct.mutateAsync({ params: { id: document.id }, body });
    showToast(t('saved'));
    onClose();
  });
  return (
    <>
      <FormBody form={form}>
        <DocumentFieldInputs control={form.control} validityDays={document.validityDays} />
      </FormBody>
      <Button kind="text" onPress={onClose}>
        {t('cancel')}
      </Button>
    </>
  );
}

function FileActions({ document, file }: FileProps): ReactNode {
  const { t } = useTranslation('documents');
  const { showToast } = useMessages();
  const [correcting, setCorrecting] = useState(false);
  const reopen = useReopenDocument();

  function undoAcceptance(): void {
    const input = { params: { id: document.id }, query: { uploadId: file.upload.id } };
    reopen.mutate(input, { onSuccess: () => showToast(t('review.reopened')) });
  }

  if (correcting)
    return <CorrectionForm document={document} file={file} onClose={() => setCorrecting(false)} />;
  return (
    <>
      {file.underReview && <DocumentDecision key={file.upload.id} document={document} file={file} />}
      <Button kind="text" icon="pencil-outline" onPress={() => setCorrecting(true)}>
        {t('review.correct')}
      </Button>
      {!file.underReview && (
        <Button kind="text" icon="undo" busy={reopen.isPending} onPress={undoAcceptance}>
          {t('review.reopen')}
        </Button>
      )}
    </>
  );
}

export function DocumentReviewScreen({ navigation, route }: ScreenProps<'DocumentReview'>): ReactNode {
  const { t } = useTranslation('documents');
  const { id } = route.params;
  return (
    <Page>
      <QueryView query={useDocument(id)}>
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
            <DocumentFiles
              document={document}
              actionsFor={(file) => <FileActions document={document} file={file} />}
            />
            {!document.archived && (
              <Button
                kind={document.state === 'pending' ? 'filled' : 'outlined'}
                icon="file-upload-outline"
                onPress={() => navigation.navigate('FileDocument', { id })}
              >
                {t(document.uploadId ? 'filing.another' : 'filing.title')}
              </Button>
            )}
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
