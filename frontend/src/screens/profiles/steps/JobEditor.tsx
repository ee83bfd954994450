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
import type { ProfileDraft } from '../../../stores/profile-draft';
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

const isBlank = ({ role, company, start, end, description }: JobEntry): boolean =>
  ![role, company, start, end, description].some((text) => text?.trim());

/** The valid part goes to the profile, and until that is all of it, the job also stays on the device as typed. */
function keep(draft: ProfileDraft, typed: JobEntry): void {
  const value = isBlank(typed) ? null : validPartOf(typed);
  if (value !== undefined) draft.change({ list: 'experience', key: typed.id ?? '', value });
  if (value === null || jobEntry.safeParse(typed).success) void draft.discard('experience');
  else draft.change({ adding: 'experience', value: { ...typed } });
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
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keep(draft, values) }),
    [subscribe, draft],
  );

  function close(): void {
    if (isBlank(getValues())) onClose();
    else void submit();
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
