import type { NewPerson } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useFreshOnOpening } from '../../hooks/api';
import { useMessages } from '../../hooks/messages';
import { useCreatePerson, usePerson, useUpdatePerson } from '../../hooks/people';
import { useSchedules } from '../../hooks/schedules';
import type { ScreenProps } from '../../navigation/screen';
import { EmployeeForm } from './EmployeeForm';

export function NewEmployeeScreen({ navigation }: ScreenProps<'NewEmployee'>): ReactNode {
  const { t } = useTranslation(['employees', 'common']);
  const { showToast } = useMessages();
  const createPerson = useCreatePerson();

  async function save(body: NewPerson): Promise<void> {
    const { id } = await createPerson.mutateAsync({ body });
    showToast(t(body.email ? 'invited' : 'common:saved'));
    navigation.replace('Employee', { id });
  }
  return (
    <Page>
      <QueryView query={useSchedules()}>
        {([first, another]) => (
          <EmployeeForm proposedScheduleId={another ? undefined : first?.id} onSave={save} />
        )}
      </QueryView>
    </Page>
  );
}

export function EditEmployeeScreen({
  navigation,
  route: { params },
}: ScreenProps<'EditEmployee'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useMessages();
  const person = useFreshOnOpening(usePerson(params.id));
  const updatePerson = useUpdatePerson();

  async function save(body: NewPerson): Promise<void> {
    await updatePerson.mutateAsync({ params, body });
    showToast(t('saved'));
    navigation.popTo('Employee', params);
  }
  return (
    <Page>
      <QueryView query={person}>{(loaded) => <EmployeeForm person={loaded} onSave={save} />}</QueryView>
    </Page>
  );
}
