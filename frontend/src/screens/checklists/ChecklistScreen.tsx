import type { Checklist, ChecklistAssignment, ChecklistPerson } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { SearchBar } from '../../components/lists/SearchBar';
import { PersonPicker } from '../../components/modals/PersonPicker';
import { Quiet } from '../../components/Quiet';
import { itemOf } from '../../hooks/api';
import {
  useAssignChecklist,
  useChecklistPeople,
  useChecklists,
  useUnassignChecklist,
} from '../../hooks/checklists';
import { useMessages } from '../../hooks/messages';
import { useSettled } from '../../hooks/time';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';

const SEARCH_FROM_PEOPLE = 8;

function ItemsCard({ id, items }: Checklist): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);
  const navigation = useScreenNavigation();
  return (
    <Card title={t('itemCount', { count: items.length })}>
      {items.map(({ docType, required, validityDays }) => (
        <View key={docType}>
          <Text variant="labelLarge">{docType}</Text>
          <Quiet>
            {t(required ? 'required' : 'optional')}
            {validityDays !== null && ` · ${t('validFor', { count: validityDays })}`}
          </Quiet>
        </View>
      ))}
      <Row>
        <Button
          kind="outlined"
          icon="pencil-outline"
          onPress={() => navigation.navigate('EditChecklist', { id })}
        >
          {t('common:edit')}
        </Button>
      </Row>
    </Card>
  );
}

function AssignCard({ id, name, peopleCount }: Checklist): ReactNode {
  const { t } = useTranslation('checklists');
  const { showToast, confirm } = useMessages();
  const [picking, setPicking] = useState(false);
  const assignChecklist = useAssignChecklist();

  function assign(body: Partial<ChecklistAssignment>, outcome: (added: number) => string): void {
    assignChecklist.mutate({ params: { id }, body }, { onSuccess: ({ added }) => showToast(outcome(added)) });
  }

  async function askToAssignAll(): Promise<void> {
    const question = { title: t('all.title', { name }), text: t('all.text'), confirmLabel: t('all.confirm') };
    if (await confirm(question)) assign({ allEmployees: true }, (count) => t('all.done', { count }));
  }

  return (
    <Card title={t('peopleCount', { count: peopleCount })}>
      <Row>
        <Button icon="account-plus-outline" onPress={() => setPicking(true)} style={{ flexGrow: 1 }}>
          {t('assign')}
        </Button>
        <Button
          kind="outlined"
          icon="account-group-outline"
          busy={assignChecklist.isPending && assignChecklist.variables.body.allEmployees}
          onPress={askToAssignAll}
          style={{ flexGrow: 1 }}
        >
          {t('all.button')}
        </Button>
      </Row>
      {picking && (
        <PersonPicker
          role="any"
          state="active"
          onPick={(person) =>
            assign({ personIds: [person.id] }, (added) =>
              t(added ? 'assigned' : 'alreadyAssigned', { name: person.name }),
            )
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

function AssigneeCard({ checklistId, person }: { checklistId: string; person: ChecklistPerson }): ReactNode {
  const { t } = useTranslation(['checklists', 'documents', 'common']);
  const navigation = useScreenNavigation();
  const { confirm } = useMessages();
  const unassign = useUnassignChecklist();
  const { id: personId, name } = person;

  async function askToUnassign(): Promise<void> {
    const question = {
      title: t('unassign.title', { name }),
      text: t('keepsFiles'),
      confirmLabel: t('unassign.confirm'),
    };
    if (await confirm({ ...question, destructive: true }))
      unassign.mutate({ params: { id: checklistId, personId } });
  }
  return (
    <Card style={{ paddingVertical: 10, paddingRight: 6 }}>
      <ItemHeading title={name} subtitle={t(`common:roles.${person.role}`)}>
        <View style={{ flexDirection: 'row' }}>
          <IconButton
            icon="folder-account-outline"
            label={t('documents:review.wholeFile', { name })}
            onPress={() => navigation.push('Documents', { personId })}
          />
          <IconButton icon="close" label={t('unassign.button', { name })} onPress={askToUnassign} />
        </View>
      </ItemHeading>
    </Card>
  );
}

export function ChecklistScreen({ route: { params } }: ScreenProps<'Checklist'>): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);
  const [search, setSearch] = useState('');
  const people = useChecklistPeople(params.id, useSettled(search));
  const query = itemOf(useChecklists(), params.id);
  // A checklist that was just added is not missing: the list that holds it is still on its way.
  const error = query.isFetching ? null : query.error;
  return (
    <QueryView query={{ ...query, error }}>
      {(checklist) => (
        <ListPage
          heading={checklist.name}
          list={people}
          keyOf={({ id }) => id}
          renderItem={(person) => <AssigneeCard checklistId={checklist.id} person={person} />}
          empty={
            search
              ? { icon: 'account-search-outline', title: t('common:noResults') }
              : { icon: 'account-plus-outline', title: t('nobody.title'), text: t('nobody.text') }
          }
        >
          <ItemsCard {...checklist} />
          <AssignCard {...checklist} />
          {(checklist.peopleCount >= SEARCH_FROM_PEOPLE || search !== '') && (
            <SearchBar label={t('searchPeople')} value={search} onChange={setSearch} />
          )}
        </ListPage>
      )}
    </QueryView>
  );
}
