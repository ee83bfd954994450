import {
  type DayRecord,
  endedIncomplete,
  JUSTIFICATION_REASONS,
  MAX_ATTACHMENTS,
  newJustification,
} from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, SelectField, TextField, TimeField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { Toggle } from '../../components/forms/Toggle';
import { useForm } from '../../components/forms/use-form';
import { type FormDraft, useFormDraft, useKeptInDraft } from '../../components/forms/use-form-draft';
import { Fieldset } from '../../components/layouts/Fieldset';
import { UploadPicker } from '../../components/uploads/UploadPicker';
import { useCreateJustification } from '../../hooks/justifications';
import { useMessages } from '../../hooks/messages';
import { useHasRecoveredPhoto, useUploadTray } from '../../hooks/uploads';
import { useAccount } from '../../runtime/contexts';

function JustifyForm({
  day,
  draft,
  onSent,
}: {
  day: DayRecord;
  draft: FormDraft;
  onSent(): void;
}): ReactNode {
  const { t } = useTranslation('justifications');
  const { showToast } = useMessages();
  const tray = useUploadTray(MAX_ATTACHMENTS);
  const createJustification = useCreateJustification(draft.idempotencyKey);
  const [mending, setMending] = useState(
    endedIncomplete(day) || Boolean(draft.values?.addedTime || draft.values?.disregardedPunchId),
  );
  const form = useForm(
    newJustification,
    { personId: day.personId, date: day.date, text: '', endDate: '', addedTime: '', disregardedPunchId: '' },
    async (fields) => {
      await createJustification.mutateAsync({ body: { ...fields, attachments: await tray.uploadIds() } });
      showToast(t('form.sent'));
      onSent();
      void draft.discard();
    },
  );
  useKeptInDraft(form, draft);
  const { control } = form;
  const reasons = JUSTIFICATION_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }));
  const punches = day.marks.flatMap(({ time, kind, punch }) =>
    punch && kind !== 'disregarded' ? { value: punch.id, label: time } : [],
  );

  function toggleMending(on: boolean): void {
    setMending(on);
    form.resetField('addedTime');
    form.resetField('disregardedPunchId');
  }

  return (
    <Fieldset legend={t('form.title')}>
      <FormBody form={form} submitLabel={t('form.send')}>
        <SelectField control={control} name="reason" label={t('form.reason')} options={reasons} />
        <TextField control={control} name="text" label={t('form.text')} multiline />
        <DateField control={control} name="endDate" label={t('form.endDate')} hint={t('form.endDateHint')} />
        <Toggle label={t('form.mend')} value={mending} onChange={toggleMending} />
        {mending && <TimeField control={control} name="addedTime" label={t('addedTime')} />}
        {mending && punches.length > 0 && (
          <SelectField
            control={control}
            name="disregardedPunchId"
            label={t('disregardedPunch')}
            options={[{ value: '', label: t('form.noPunch') }, ...punches]}
          />
        )}
        <UploadPicker tray={tray} label={t('form.attachments')} />
      </FormBody>
    </Fieldset>
  );
}

/** The form, open from the start on a day of one's own that still needs explaining. */
export function Justify({ day }: { day: DayRecord }): ReactNode {
  const { t } = useTranslation('justifications');
  const isOwn = useAccount().person.id === day.personId;
  const amiss = day.status === 'absent' || day.status === 'late' || endedIncomplete(day);
  const hasPhoto = useHasRecoveredPhoto();
  const [open, setOpen] = useState(hasPhoto || (isOwn && amiss && day.justifications.length === 0));
  const draft = useFormDraft(`justification:${day.personId}:${day.date}`);

  if (!draft) return null;
  if (open || draft.values) return <JustifyForm day={day} draft={draft} onSent={() => setOpen(false)} />;
  return (
    <Button kind="outlined" icon="text-box-plus-outline" onPress={() => setOpen(true)}>
      {t('form.title')}
    </Button>
  );
}
