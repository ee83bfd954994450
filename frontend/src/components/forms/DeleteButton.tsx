import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../hooks/messages';

interface Props {
  record: { id: string; name: string };
  /** What deleting does to everything that uses the record. */
  consequence: string;
  mutation: {
    isPending: boolean;
    mutate(input: { params: { id: string } }, options: { onSuccess(): void }): void;
  };
  onDeleted(): void;
}

/** Stands below a record's edit form, and asks first. */
export function DeleteButton({ record: { id, name }, consequence, mutation, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useMessages();

  async function askToDelete(): Promise<void> {
    const question = { title: `${t('delete')} ${name}?`, text: consequence, confirmLabel: t('delete') };
    if (await confirm({ ...question, destructive: true }))
      mutation.mutate({ params: { id } }, { onSuccess: onDeleted });
  }
  return (
    <Button kind="text" tone="error" icon="delete-outline" busy={mutation.isPending} onPress={askToDelete}>
      {t('delete')}
    </Button>
  );
}
