import type { NewPerson } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useFreshOnOpening } from '../../hooks/api';
import { useMessages } from '../../hooks/messages';
import { usePerson, useUpdatePerson } from '../../hooks/people';
import { useProfile } from '../../hooks/profiles';
import type { ScreenProps } from '../../navigation/screen';
import { EmployeeForm } from '../employees/EmployeeForm';

export function HireScreen({ navigation, route }: ScreenProps<'HireCandidate'>): ReactNode {
  const { personId: id } = route.params;
  const { t } = useTranslation('candidates');
  const { showToast } = useMessages();
  const personQuery = useFreshOnOpening(usePerson(id));
  const profileQuery = useFreshOnOpening(useProfile(id));
  const updatePerson = useUpdatePerson();

  async function hire(body: NewPerson): Promise<void> {
    await updatePerson.mutateAsync({ params: { id }, body });
    showToast(t('hire.done', { name: profileQuery.data?.socialName ?? body.name }));
    navigation.replace('Employee', { id });
  }
  return (
    <Page intro={t('hire.intro')}>
      <QueryView query={personQuery}>
        {(person) => (
          <QueryView query={profileQuery}>
            {({ name, cpf }) => (
              <EmployeeForm
                person={{ ...person, name: name ?? '', cpf }}
                submitLabel={t('hire.confirm')}
                onSave={hire}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Page>
  );
}
