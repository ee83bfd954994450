import { ApiError } from '@batente/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm as useHookForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

export type Form<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  submit(): Promise<void>;
  /** The record as it was last read, which may be newer than what the form opened with. */
  stored: Input;
};

/**
 * A form that is checked by the same schema as the server uses.
 * What the server refuses appears beside its field, and what was typed stays.
 * An edit form whose values include the record's `revision` also shows a conflict with someone else's edit.
 * `save` gives false when the person chose not to go on, which leaves the form unsaved.
 */
export function useForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  save: (values: Output) => unknown,
): Form<Input, Output> {
  const form = useHookForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function showRefusal(error: unknown): void {
    const { code, fields = {} } = error instanceof ApiError ? error : new ApiError('unexpected');
    const ours = Object.entries(fields).filter(([path]) => get(form.getValues(), path) !== undefined);
    for (const [path, message] of ours)
      form.setError(path as Path<Input>, { message }, { shouldFocus: true });
    if (ours.length === 0) form.setError('root', { message: code });
  }

  const checkAndSave = form.handleSubmit(async (values) => {
    try {
      if ((await save(values)) === false) form.setError('root', { type: 'declined' });
    } catch (error) {
      showRefusal(error);
    }
  });

  // Not the form's own state, since the second tap of a double tap can come before the next render.
  const submitting = useRef(false);
  async function submit(): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    await checkAndSave().finally(() => (submitting.current = false));
  }
  return { ...form, submit, stored: defaultValues as Input };
}
