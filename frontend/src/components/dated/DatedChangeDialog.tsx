import { errorText } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/formats';
import type { Form } from '../forms/use-form';
import { Dialog, type DialogProps } from '../modals/Dialog';

interface Props<Input extends FieldValues, Output> extends Omit<DialogProps, 'action'> {
  form: Form<Input, Output>;
  submitLabel: string;
  /** From `useImpactWarning`. */
  warning: string | undefined;
}

export function DatedChangeDialog<Input extends FieldValues, Output>({
  form,
  submitLabel,
  warning,
  children,
  ...dialog
}: Props<Input, Output>): ReactNode {
  const { t } = useTranslation('dated');
  const language = useLanguage();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const label = warning ? t('impact.confirm') : submitLabel;
  return (
    <Dialog {...dialog} action={{ label, busy: isSubmitting, onPress: form.submit }}>
      {children}
      {warning && (
        <Notice tone="warning" title={t('impact.title')}>
          {warning}
        </Notice>
      )}
      {errors.root?.message && <Notice tone="error">{errorText(errors.root.message, language)}</Notice>}
    </Dialog>
  );
}
