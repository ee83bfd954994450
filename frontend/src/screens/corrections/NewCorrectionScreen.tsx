import { BATCH_ACTIONS, type BatchPreview, type NewBatch, newBatch } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, TextField } from '../../components/forms/fields';
import { HoursFields } from '../../components/forms/HoursFields';
import { Select } from '../../components/forms/Select';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Toggle } from '../../components/forms/Toggle';
import { useForm } from '../../components/forms/use-form';
import { Page } from '../../components/layouts/Page';
import { useGroups } from '../../hooks/groups';
import { usePreviewCorrection } from '../../hooks/justifications';
import { useToday } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { CorrectionReview } from './CorrectionReview';

export function NewCorrectionScreen({ navigation }: ScreenProps<'NewCorrection'>): ReactNode {
  const { t } = useTranslation('justifications', { keyPrefix: 'batch' });
  const groups = useGroups();
  const previewCorrection = usePreviewCorrection();
  const [groupId, setGroupId] = useState('everyone');
  const [someHours, setSomeHours] = useState(false);
  const [reviewed, setReviewed] = useState<{ batch: NewBatch; preview: BatchPreview }>();
  const filter = groups.find(({ value }) => value === groupId)?.filter;

  const form = useForm(
    newBatch,
    { date: useToday(), action: 'fill', fromTime: '', toTime: '', text: '' },
    async (fields) => {
      const batch = { ...fields, ...filter };
      setReviewed({ batch, preview: await previewCorrection.mutateAsync({ body: batch }) });
    },
  );
  const { control } = form;
  const values = useWatch({ control });
  // What is applied is always what was reviewed, so any edit asks for a new review.
  const isReviewed =
    JSON.stringify({ ...newBatch.safeParse(values).data, ...filter }) === JSON.stringify(reviewed?.batch);

  function toggleHours(on: boolean): void {
    setSomeHours(on);
    form.resetField('fromTime');
    form.resetField('toTime');
  }

  return (
    <Page intro={t('intro')}>
      {groups.length > 1 && (
        <Select label={t('who')} options={groups} value={groupId} onChange={setGroupId} />
      )}
      <DateField control={control} name="date" label={t('date')} />
      <ChoiceField
        control={control}
        name="action"
        label={t('action')}
        hint={values.action && t(`hints.${values.action}`)}
        options={BATCH_ACTIONS.map((value) => ({ value, label: t(`actions.${value}`) }))}
      />
      <Toggle label={t('someHours')} value={someHours} onChange={toggleHours} />
      {someHours && <HoursFields control={control} />}
      <TextField control={control} name="text" label={t('text')} hint={t('textHint')} />
      {reviewed && isReviewed ? (
        <CorrectionReview {...reviewed} onApplied={() => navigation.popTo('Corrections')} />
      ) : (
        <SubmitButton form={form}>{t('review')}</SubmitButton>
      )}
    </Page>
  );
}
