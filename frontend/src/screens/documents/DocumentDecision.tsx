import { type DocumentDetail, type DocumentFile, documentRejection } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { FormDialog } from '../../components/forms/FormDialog';
import { useForm } from '../../components/forms/use-form';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { useAcceptDocument, useRejectDocument } from '../../hooks/documents';
import { useMessages } from '../../hooks/messages';
import { useScreenNavigation } from '../../navigation/screen';

interface RejectProps {
  document: DocumentDetail;
  reject(body: { comment: string }): Promise<void>;
  onClose(): void;
}

function RejectDialog({ document: { personName, archived }, reject, onClose }: RejectProps): ReactNode {
  const { t } = useTranslation('documents');
  const form = useForm(documentRejection, { comment: '' }, reject);
  return (
    <FormDialog
      title={t('review.rejectTitle')}
      onClose={onClose}
      form={form}
      submitLabel={t('review.reject')}
      tone="error"
      focusOn="comment"
    >
      <Quiet>{t(archived ? 'review.rejectArchivedText' : 'review.rejectText', { name: personName })}</Quiet>
      <TextField control={form.control} name="comment" label={t('reason')} multiline />
    </FormDialog>
  );
}

/** A decision returns to the list or the grid that the document was opened from. */
export function DocumentDecision({
  document,
  file,
}: {
  document: DocumentDetail;
  file: DocumentFile;
}): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  const [rejecting, setRejecting] = useState(false);
  const accept = useAcceptDocument();
  const reject = useRejectDocument();
  const reviewed = { params: { id: document.id }, query: { uploadId: file.upload.id } };

  function leave(outcome: 'accepted' | 'rejected'): void {
    showToast(t(`review.${outcome}`));
    if (!navigation.isFocused()) return;
    if (navigation.getState().index > 0) navigation.pop();
    else navigation.replace('Documents');
  }
  return (
    <Row style={{ marginTop: 6 }}>
      <Button kind="outlined" tone="error" onPress={() => setRejecting(true)} style={{ flexGrow: 1 }}>
        {t('review.reject')}
      </Button>
      {file.state !== 'expired' && (
        <Button
          tone="success"
          busy={accept.isPending}
          onPress={() => accept.mutate(reviewed, { onSuccess: () => leave('accepted') })}
          style={{ flexGrow: 1 }}
        >
          {t('review.accept')}
        </Button>
      )}
      {rejecting && (
        <RejectDialog
          document={document}
          reject={(body) => reject.mutateAsync({ ...reviewed, body }).then(() => leave('rejected'))}
          onClose={() => setRejecting(false)}
        />
      )}
    </Row>
  );
}
