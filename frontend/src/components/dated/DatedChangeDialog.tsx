import { errorText } from '@batente/domain';
import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/formats';
import { FormDialog, type FormDialogProps } from '../forms/FormDialog';

/** Its `warning` comes from `useImpactWarning`. */
export function DatedChangeDialog<Input extends FieldValues, Output>({
  submitLabel,
  ...dialog
}: FormDialogProps<Input, Output>): ReactNode {
  const { t } = useTranslation('dated');
  const language = useLanguage();
  const failure = useFormState({ control: dialog.form.control }).errors.root?.message;
  return (
    <FormDialog
      {...dialog}
      submitLabel={dialog.warning ? t('impact.confirm') : submitLabel}
      error={failure && errorText(failure, language)}
    />
  );
}
