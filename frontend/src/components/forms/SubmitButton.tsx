import { errorText } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useLanguage } from '../../i18n/formats';
import { EditConflict } from './EditConflict';
import type { Form } from './use-form';

/** A form's button, below any failure that belongs to no field. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  children,
}: {
  form: Form<Input, Output>;
  children: string;
}): ReactNode {
  const language = useLanguage();
  const { errors, isSubmitting, defaultValues } = useFormState({ control: form.control });
  // The refusal makes the screen read the record again, and the newer one arrives a moment later.
  if (errors.root?.message === 'edit_conflict' && form.stored.revision !== defaultValues?.revision)
    return <EditConflict form={form} />;
  return (
    <>
      {errors.root?.message && <Notice tone="error">{errorText(errors.root.message, language)}</Notice>}
      <Button busy={isSubmitting} onPress={form.submit}>
        {children}
      </Button>
    </>
  );
}
