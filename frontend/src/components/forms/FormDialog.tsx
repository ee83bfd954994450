import type { ReactNode } from 'react';
import { type FieldValues, type Path, useFormState } from 'react-hook-form';
import { useMessages } from '../../hooks/messages';
import { Dialog, type DialogProps } from '../modals/Dialog';
import { useDiscardQuestion } from './FormBody';
import type { Form } from './use-form';

export interface FormDialogProps<Input extends FieldValues, Output> extends Omit<
  DialogProps,
  'action' | 'onShow'
> {
  form: Form<Input, Output>;
  submitLabel: string;
  tone?: 'success' | 'error';
  /** The text field that has the focus at first. */
  focusOn?: NoInfer<Path<Input>>;
}

/** A form in a dialog. Closing it with unsaved changes asks first. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  submitLabel,
  tone,
  focusOn,
  onClose,
  children,
  ...dialog
}: FormDialogProps<Input, Output>): ReactNode {
  const { confirm } = useMessages();
  const discardQuestion = useDiscardQuestion();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  async function close(): Promise<void> {
    if (!isDirty || (await confirm(discardQuestion))) onClose();
  }
  return (
    <Dialog
      {...dialog}
      action={{ label: submitLabel, tone, busy: isSubmitting, onPress: form.submit }}
      onShow={() => focusOn && form.setFocus(focusOn)}
      onClose={close}
    >
      {children}
    </Dialog>
  );
}
