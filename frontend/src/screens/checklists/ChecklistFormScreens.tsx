import type { Checklist } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import {
  useChecklists,
  useCreateChecklist,
  useDeleteChecklist,
  useUpdateChecklist,
} from '../../hooks/checklists';
import { useMessages } from '../../hooks/messages';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { ChecklistForm } from './ChecklistForm';

export function NewChecklistScreen(): ReactNode {
  const { mutateAsync } = useCreateChecklist();
  return (
    <Page>
      <ChecklistForm save={(body) => mutateAsync({ body })} />
    </Page>
  );
}

function DeleteChecklistButton({ id, name }: Checklist): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);
  const navigation = useScreenNavigation();
  const { showToast, confirm } = useMessages();
  const { mutate, isPending } = useDeleteChecklist();

  function onSuccess(): void {
    showToast(t('deleted'));
    navigation.popTo('Checklists');
  }
  async function ask(): Promise<void> {
    const question = {
      title: t('deleteTitle', { name }),
      text: t('keepsFiles'),
      confirmLabel: t('common:delete'),
    };
    if (await confirm({ ...question, destructive: true })) mutate({ params: { id } }, { onSuccess });
  }
  return (
    <Button kind="text" tone="error" icon="delete-outline" busy={isPending} onPress={ask}>
      {t('common:delete')}
    </Button>
  );
}

export function EditChecklistScreen({ route: { params } }: ScreenProps<'EditChecklist'>): ReactNode {
  const { mutateAsync } = useUpdateChecklist();
  return (
    <Page>
      <QueryView query={itemOf(useFreshOnOpening(useChecklists()), params.id)}>
        {(checklist) => (
          <>
            <ChecklistForm checklist={checklist} save={(body) => mutateAsync({ params, body })} />
            <DeleteChecklistButton {...checklist} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
