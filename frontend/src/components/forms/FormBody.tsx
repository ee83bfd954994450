import { FieldNote } from '@batente/ui';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';
import type { Question } from '../../stores/messages';
import { SubmitButton } from './SubmitButton';
import type { Form } from './use-form';

interface Props<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  submitLabel?: string;
  children: ReactNode;
}

/** Asks whether what was typed may be lost. */
export function useDiscardQuestion(): Question {
  const { t } = useTranslation();
  return {
    title: t('discard.title'),
    text: t('discard.text'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    destructive: true,
  };
}

/** The fields and button of a form inside a `Page`. Leaving it with unsaved changes asks first. */
export function FormBody<Input extends FieldValues, Output>({
  form,
  submitLabel,
  children,
}: Props<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useMessages();
  const discardQuestion = useDiscardQuestion();
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({ control: form.control });

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    if (await confirm(discardQuestion)) navigation.dispatch(data.action);
  });

  return (
    <>
      {children}
      {Object.keys(errors).some((name) => name !== 'root') && <FieldNote error={t('fixFields')} />}
      <SubmitButton form={form}>{submitLabel ?? t('save')}</SubmitButton>
    </>
  );
}
