import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { type FieldValues, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';
import { mergeEdits } from './merge-edits';
import type { Form } from './use-form';

/** Stands in for a form's button once the record has changed under it, until the two edits are joined. */
export function EditConflict<Input extends FieldValues, Output>({
  form: { control, reset, getValues, stored },
}: {
  form: Form<Input, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useMessages();
  const { defaultValues } = useFormState({ control });
  useWatch({ control });
  const { overlaps, preferringMine, preferringTheirs } = mergeEdits(
    defaultValues as Input,
    getValues(),
    stored,
  );

  function continueWith(values: Input): void {
    reset(stored);
    reset(values, { keepDefaultValues: true });
    showToast(t('conflict.merged'));
  }
  return (
    <>
      <Notice tone="error" title={t('conflict.title')}>
        {t(overlaps ? 'conflict.overlapping' : 'conflict.separate')}
      </Notice>
      <Button onPress={() => continueWith(preferringTheirs)}>
        {t(overlaps ? 'conflict.useTheirs' : 'conflict.merge')}
      </Button>
      {overlaps && (
        <Button kind="outlined" onPress={() => continueWith(preferringMine)}>
          {t('conflict.keepMine')}
        </Button>
      )}
    </>
  );
}
