import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import {
  useChecklists,
  useCreateChecklist,
  useDeleteChecklist,
  useUpdateChecklist,
} from '../../hooks/checklists';
import type { ScreenProps } from '../../navigation/screen';
import { useBackToList } from '../../navigation/use-back-to-list';
import { ChecklistForm } from './ChecklistForm';

export function NewChecklistScreen(): ReactNode {
  const { mutateAsync } = useCreateChecklist();
  return (
    <Page>
      <ChecklistForm save={(body) => mutateAsync({ body })} />
    </Page>
  );
}

export function EditChecklistScreen({ route: { params } }: ScreenProps<'EditChecklist'>): ReactNode {
  const { t } = useTranslation('checklists');
  const { mutateAsync } = useUpdateChecklist();
  const deleteChecklist = useDeleteChecklist();
  const backToList = useBackToList('Checklists');
  return (
    <Page>
      <QueryView query={itemOf(useFreshOnOpening(useChecklists()), params.id)}>
        {(checklist) => (
          <>
            <ChecklistForm checklist={checklist} save={(body) => mutateAsync({ params, body })} />
            <DeleteButton
              record={checklist}
              consequence={t('keepsFiles')}
              mutation={deleteChecklist}
              onDeleted={() => backToList(t('deleted'))}
            />
          </>
        )}
      </QueryView>
    </Page>
  );
}
