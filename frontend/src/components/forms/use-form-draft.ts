import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { usePersonRuntime, useServices } from '../../runtime/contexts';
import { forgetDraft, keepDraft, readDraft } from '../../stores/form-drafts';
import type { Form } from './use-form';

export interface FormDraft {
  /** What was typed before a reload or a restart, if anything. */
  values: FieldValues | undefined;
  /** The `firstKey` of the form's write. */
  idempotencyKey: string;
  keep(values: FieldValues): void;
  discard(): Promise<void>;
}

/** The place on the device for one form's unsent values. Undefined until it has been read. */
export function useFormDraft(formName: string): FormDraft | undefined {
  const { storage, newId } = useServices();
  const name = `${usePersonRuntime().personId}:${formName}`;
  const { data, refetch } = useQuery({
    queryKey: ['formDraft', name],
    queryFn: async () => (await readDraft(storage, name)) ?? { values: undefined, idempotencyKey: newId() },
    staleTime: 'static',
    gcTime: 0,
  });
  return useMemo(
    () =>
      data && {
        ...data,
        keep: (values) => void keepDraft(storage, name, { values, idempotencyKey: data.idempotencyKey }),
        async discard() {
          await forgetDraft(storage, name);
          await refetch();
        },
      },
    [data, name, refetch, storage],
  );
}

/** Stores each change to the form. Leaving it discards them, as `FormBody` has asked, unless they are on their way. */
export function useKeptInDraft<Input extends FieldValues, Output>(
  { control, subscribe, reset, getValues }: Form<Input, Output>,
  draft: FormDraft,
): void {
  const { isSubmitting } = useFormState({ control });
  const isSending = useEffectEvent(() => isSubmitting);
  useEffect(() => {
    if (draft.values) reset({ ...getValues(), ...draft.values }, { keepDefaultValues: true });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && draft.keep(values),
    });
    return () => {
      unsubscribe();
      if (!isSending()) void draft.discard();
    };
  }, [draft, getValues, reset, subscribe]);
}
