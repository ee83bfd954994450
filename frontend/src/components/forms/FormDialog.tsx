import { type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useFormState } from 'react-hook-form';
import { Dialog, type DialogProps } from '../modals/Dialog';
import { QuestionDialog } from '../modals/QuestionDialog';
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
  const discardQuestion = useDiscardQuestion();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);

  return (
    <Dialog
      {...dialog}
      action={{ label: submitLabel, tone, busy: isSubmitting, onPress: form.submit }}
      onShow={() => focusOn && form.setFocus(focusOn)}
      onClose={() => (isDirty ? setAsking(true) : onClose())}
    >
      {children}
      {/* Not through `confirm`, since iOS shows a second modal only from inside the first. */}
      {asking && (
        <QuestionDialog
          question={discardQuestion}
          onAnswer={(discard) => (discard ? onClose() : setAsking(false))}
        />
      )}
    </Dialog>
  );
}
