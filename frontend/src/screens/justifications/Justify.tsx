import { type DayRecord, endedIncomplete } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormBody } from '../../components/forms/FormBody';
import { type FormDraft, useFormDraft, useKeptInDraft } from '../../components/forms/use-form-draft';
import { Fieldset } from '../../components/layouts/Fieldset';
import { useHasRecoveredPhoto } from '../../hooks/uploads';
import { useAccount } from '../../runtime/contexts';
import { useJustifyForm } from './justify-form';
import { JustifyFields } from './JustifyFields';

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
  const justify = useJustifyForm(day, {
    idempotencyKey: draft.idempotencyKey,
    onSent() {
      onSent();
      void draft.discard();
    },
  });
  useKeptInDraft(justify.form, draft);
  return (
    <Fieldset legend={t('form.title')}>
      <FormBody form={justify.form} submitLabel={justify.submitLabel}>
        <JustifyFields {...justify} />
      </FormBody>
    </Fieldset>
  );
}

/** The form, open from the start on a day of one's own that still needs explaining. */
export function Justify({ day }: { day: DayRecord }): ReactNode {
  const { t } = useTranslation('justifications');
  const isOwn = useAccount().person.id === day.personId;
  const amiss =
    day.status === 'absent' || day.status === 'late' || (endedIncomplete(day) && !day.likelyRepeatPunchId);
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
