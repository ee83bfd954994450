import { formatDate, type JobEntry, jobEntry, readYearMonth } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField, ToggleField } from '../../../components/forms/fields';
import { maskOf } from '../../../components/forms/masks';
import { useForm } from '../../../components/forms/use-form';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { useProfileDraft } from '../../../hooks/profiles';
import { StepPage, type StepProps } from '../StepPage';

const digitsMask = maskOf('99/9999');

/** Typed digits get their slash, and a pasted date in any usual spelling is rewritten. */
function monthMask(text: string): string {
  const month = readYearMonth(text);
  if (month) return formatDate(month);
  return /^\d+$/.test(text) ? digitsMask(text.replace(/^[2-9]/, '0$&')) : text;
}

/** The job without the fields that are not valid yet, so that a half-typed date does not hold up the rest. */
function validPartOf(typed: JobEntry): JobEntry | undefined {
  const invalid = jobEntry.safeParse(typed).error?.issues.map(({ path }) => [path[0], null]) ?? [];
  return jobEntry.safeParse({ ...typed, ...Object.fromEntries(invalid) }).data;
}

/** Like the rest of the profile, a job saves itself as it is typed. */
export function JobEditor({
  job,
  onClose,
  ...step
}: StepProps & { job: JobEntry; onClose(): void }): ReactNode {
  const { t } = useTranslation('profile');
  const draft = useProfileDraft();
  const { control, subscribe, submit, getValues, setValue } = useForm(jobEntry, job, onClose);
  const isCurrent = useWatch({ control, name: 'current' });

  useEffect(() => {
    if (isCurrent) setValue('end', '');
  }, [isCurrent, setValue]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const value = validPartOf(values);
          if (value?.id) draft.change({ list: 'experience', key: value.id, value });
        },
      }),
    [subscribe, draft],
  );

  function close(): void {
    const { id, current, ...typed } = getValues();
    if (Object.values(typed).some(Boolean)) void submit();
    else onClose();
  }

  const month = {
    control,
    mask: monthMask,
    inputMode: 'numeric',
    hint: t('experience.monthHint'),
    style: { flex: 1 },
  } as const;
  return (
    <StepPage {...step} onMove={close} action={<Button onPress={close}>{t('done')}</Button>}>
      <Fieldset legend={t('experience.job')}>
        <TextField control={control} name="role" label={t('experience.role')} />
        <TextField control={control} name="company" label={t('experience.company')} autoCapitalize="words" />
        <ToggleField control={control} name="current" label={t('experience.current')} />
        <View style={{ flexDirection: 'row', gap: 12 }}>
          <TextField name="start" label={t('experience.start')} {...month} />
          {!isCurrent && <TextField name="end" label={t('experience.end')} {...month} />}
        </View>
        <TextField control={control} name="description" label={t('experience.description')} multiline />
      </Fieldset>
    </StepPage>
  );
}
