import {
  documentExpiry,
  documentFields,
  type DocumentRequest,
  formatDate,
  hasExpired,
  type SuggestedFields,
} from '@batente/domain';
import { Notice } from '@batente/ui';
import { type KeyboardEvent, type ReactNode, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { z } from 'zod';
import { DateField, TextField, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Quiet } from '../../components/Quiet';
import { UploadPicker } from '../../components/uploads/UploadPicker';
import { useSubmitDocument } from '../../hooks/documents';
import { useMessages } from '../../hooks/messages';
import { useToday } from '../../hooks/time';
import { useUploadTray } from '../../hooks/uploads';
import { useScreenNavigation } from '../../navigation/screen';
import { type Reading, useReading } from './use-reading';

const FIELDS = ['number', 'issuedOn', 'expiresOn'] as const;

const sendForm = z.object({ hasFile: z.boolean().refine(Boolean), ocrFields: documentFields });

function ReadingNote({ reading }: { reading: Reading | null }): ReactNode {
  const { t } = useTranslation('documents');
  if (!reading) return <Quiet>{t('send.beforeReading')}</Quiet>;
  if (reading !== 'reading')
    return <Notice tone={reading === 'read' ? 'info' : 'neutral'}>{t(`send.${reading}`)}</Notice>;
  return (
    <View role="status" style={{ flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 }}>
      <ActivityIndicator aria-hidden size={20} />
      <Quiet>{t('send.reading')}</Quiet>
    </View>
  );
}

export function SendDocumentForm({ request: { id, validityDays } }: { request: DocumentRequest }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  const submitDocument = useSubmitDocument();
  const tray = useUploadTray(1);
  const file = tray.items[0]?.file;

  const form = useForm(
    sendForm,
    { hasFile: false, ocrFields: { number: '', issuedOn: '', expiresOn: '' } },
    async ({ ocrFields }) => {
      const [uploadId = ''] = await tray.uploadIds();
      await submitDocument.mutateAsync({ params: { id }, body: { uploadId, ocrFields } });
      showToast(t('send.sent'));
      navigation.popTo('MyDocuments');
    },
  );
  const { control } = form;
  const { onChange: setHasFile, error: fileError } = useField({ control, name: 'hasFile' }, false);
  useEffect(() => void setHasFile(Boolean(file)), [file, setHasFile]);

  const lastSuggested = useRef<Partial<SuggestedFields>>({});
  const typedIn = useRef(new Set<string>());
  const reading = useReading(file, (fields) => {
    for (const name of FIELDS) {
      const value = form.getValues(`ocrFields.${name}`);
      const theirs = typedIn.current.has(name) || (value && value !== lastSuggested.current[name]);
      if (!theirs) form.setValue(`ocrFields.${name}`, fields[name] ?? '', { shouldValidate: true });
    }
    lastSuggested.current = fields;
  });

  // A browser's date input has no value until it is complete, so a half-typed date is known only by its keys.
  const watchKeys = (name: string): object => ({
    onKeyDown: ({ key }: KeyboardEvent) => /^\d$/.test(key) && typedIn.current.add(name),
  });

  const today = useToday();
  const typed = documentFields.safeParse(useWatch({ control, name: 'ocrFields' })).data;
  const expiry = typed && documentExpiry(typed, validityDays, today);

  return (
    <FormBody form={form} submitLabel={t('send.submit')}>
      <UploadPicker tray={tray} label={t('send.file')} error={fileError && t('send.fileRequired')} />
      <Fieldset legend={t('send.details')}>
        <ReadingNote reading={reading} />
        <TextField
          control={control}
          name="ocrFields.number"
          label={t('fields.number')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <View {...watchKeys('issuedOn')}>
          <DateField control={control} name="ocrFields.issuedOn" label={t('fields.issuedOn')} />
        </View>
        <View {...watchKeys('expiresOn')}>
          <DateField
            control={control}
            name="ocrFields.expiresOn"
            label={t('fields.expiresOn')}
            hint={validityDays ? t('send.validityHint', { count: validityDays }) : t('send.noValidityHint')}
          />
        </View>
      </Fieldset>
      {expiry && hasExpired(expiry, today) && (
        <Notice tone="warning" title={t('wasValidUntil', { date: formatDate(expiry) })}>
          {t('send.expired')}
        </Notice>
      )}
    </FormBody>
  );
}
