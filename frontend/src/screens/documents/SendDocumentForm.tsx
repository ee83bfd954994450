import {
  documentExpiry,
  documentFields,
  type DocumentRequest,
  formatDate,
  hasExpired,
  isPhoto,
  MAX_DOCUMENT_PAGES,
  type SuggestedFields,
} from '@batente/domain';
import { Notice, Spinner } from '@batente/ui';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ToggleField, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Quiet } from '../../components/Quiet';
import { UploadPicker } from '../../components/uploads/UploadPicker';
import { useSubmitDocument } from '../../hooks/documents';
import { useMessages } from '../../hooks/messages';
import { useToday } from '../../hooks/time';
import { useUploadTray } from '../../hooks/uploads';
import { useAccount } from '../../runtime/contexts';
import { DocumentFieldInputs } from './DocumentFieldInputs';
import { type Reading, useReading } from './use-reading';

const FIELDS = ['number', 'issuedOn', 'expiresOn'] as const;

const sendForm = z.object({
  hasFile: z.boolean().refine(Boolean),
  ocrFields: documentFields,
  accept: z.boolean(),
});

function ReadingNote({ reading }: { reading: Reading | null }): ReactNode {
  const { t } = useTranslation('documents');
  if (!reading) return <Quiet>{t('send.beforeReading')}</Quiet>;
  if (reading !== 'reading' && reading !== 'readingPdf')
    return <Notice tone={reading === 'read' ? 'info' : 'neutral'}>{t(`send.${reading}`)}</Notice>;
  return (
    <View role="status" style={{ flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 }}>
      <Spinner />
      <Quiet>{t('send.reading')}</Quiet>
    </View>
  );
}

interface Props {
  request: DocumentRequest;
  onSent(): void;
}

export function SendDocumentForm({ request: { id, personId, validityDays }, onSent }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const { person } = useAccount();
  const { showToast } = useMessages();
  const submitDocument = useSubmitDocument();
  const tray = useUploadTray(MAX_DOCUMENT_PAGES);
  const pages = tray.items.map((item) => item.file);
  const hasFile = pages.length > 0;
  const forSomeoneElse = personId !== person.id;

  const form = useForm(
    sendForm,
    { hasFile: false, ocrFields: { number: '', issuedOn: '', expiresOn: '' }, accept: forSomeoneElse },
    async ({ ocrFields, accept }) => {
      const [uploadId = '', ...moreUploadIds] = await tray.uploadIds();
      await submitDocument.mutateAsync({
        params: { id },
        body: { uploadId, moreUploadIds, ocrFields, accept },
      });
      showToast(t(person.role === 'hr' ? 'filing.done' : 'send.sent'));
      onSent();
    },
  );
  const { control } = form;
  const { onChange: setHasFile, error: fileError } = useField({ control, name: 'hasFile' }, false);
  useEffect(() => void setHasFile(hasFile), [hasFile, setHasFile]);

  const lastSuggested = useRef<Partial<SuggestedFields>>({});
  const typedIn = useRef(new Set<string>());
  const reading = useReading(pages, (fields) => {
    for (const name of FIELDS) {
      const value = form.getValues(`ocrFields.${name}`);
      const theirs = typedIn.current.has(name) || (value && value !== lastSuggested.current[name]);
      if (!theirs) form.setValue(`ocrFields.${name}`, fields[name] ?? '', { shouldValidate: true });
    }
    lastSuggested.current = fields;
  });

  const today = useToday();
  const typed = documentFields.safeParse(useWatch({ control, name: 'ocrFields' })).data;
  const expiry = typed && documentExpiry(typed, validityDays, today);

  return (
    <FormBody form={form} submitLabel={t('send.submit')}>
      <UploadPicker tray={tray} label={t('send.file')} error={fileError && t('send.fileRequired')} />
      {pages.length === 1 && pages.every(isPhoto) && <Quiet>{t('send.otherSide')}</Quiet>}
      <Fieldset legend={t('send.details')}>
        <ReadingNote reading={reading} />
        <DocumentFieldInputs
          control={control}
          validityDays={validityDays}
          onDateTyped={(name) => typedIn.current.add(name)}
        />
      </Fieldset>
      {expiry && hasExpired(expiry, today) ? (
        <Notice tone="warning" title={t('wasValidUntil', { date: formatDate(expiry) })}>
          {t('send.expired')}
        </Notice>
      ) : (
        forSomeoneElse && (
          <ToggleField
            control={control}
            name="accept"
            label={t('filing.accept')}
            hint={t('filing.acceptHint')}
          />
        )
      )}
    </FormBody>
  );
}
