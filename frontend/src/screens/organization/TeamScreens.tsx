import { type Person, type Team, type TeamFields, teamFields } from '@batente/domain';
import { FieldNote, Icon } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { TextField, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Card } from '../../components/layouts/Card';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { Quiet } from '../../components/Quiet';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import { useCreateTeam, useDeleteTeam, useTeams, useUpdateTeam } from '../../hooks/organization';
import type { ScreenProps } from '../../navigation/screen';
import { useBackToList } from '../../navigation/use-back-to-list';
import { PersonList } from './PersonList';
import { TeamMembersCard } from './TeamMembersCard';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'teams' });
  const add = { label: t('add'), onPress: () => navigation.navigate('NewTeam') };
  return (
    <ListPage
      intro={t('intro')}
      list={useTeams()}
      keyOf={({ id }) => id}
      renderItem={({ id, name, supervisors, memberCount }) => (
        <Card onPress={() => navigation.navigate('Team', { id })}>
          <ItemHeading
            icon="account-supervisor-outline"
            title={name}
            subtitle={t('memberCount', { count: memberCount })}
          >
            <Icon name="pencil-outline" />
          </ItemHeading>
          <Fact icon="account-tie-outline">
            {supervisors.map((supervisor) => supervisor.name).join(', ') || t('noSupervisor')}
          </Fact>
        </Card>
      )}
      empty={{
        icon: 'account-supervisor-outline',
        title: t('empty.title'),
        text: t('empty.text'),
        action: add,
      }}
      add={add}
    />
  );
}

function TeamForm({ team, save }: { team?: Team; save(fields: TeamFields): Promise<unknown> }): ReactNode {
  const { t } = useTranslation('organization');
  const { name = '', supervisorIds = [], revision } = team ?? {};
  const form = useForm(teamFields, { name, supervisorIds, revision }, save);
  const { control } = form;
  const chosen = useField({ control, name: 'supervisorIds' }, [] as string[]);
  const [picked, setPicked] = useState<Team['supervisors']>([]);
  const known = [...(team?.supervisors ?? []), ...picked];

  function addSupervisor(person: Person): void {
    setPicked([...picked, { id: person.id, name: person.displayName }]);
    chosen.onChange([...new Set([...chosen.value, person.id])]);
  }
  return (
    <FormBody form={form}>
      <TextField control={control} name="name" label={t('name')} />
      <Fieldset legend={t('teams.supervisors')}>
        <Quiet>{t('teams.supervisorsHint')}</Quiet>
        <PersonList
          people={chosen.value.map((id) => ({
            id,
            name: known.find((person) => person.id === id)?.name ?? '…',
          }))}
          addLabel={t('teams.addSupervisor')}
          onAdd={addSupervisor}
          onRemove={(id) => chosen.onChange(chosen.value.filter((each) => each !== id))}
        />
        <FieldNote error={chosen.error} />
      </Fieldset>
    </FormBody>
  );
}

export function NewTeamScreen({ navigation }: ScreenProps<'NewTeam'>): ReactNode {
  const createTeam = useCreateTeam();
  return (
    <Page>
      <TeamForm
        save={(body) => createTeam.mutateAsync({ body }).then(({ id }) => navigation.replace('Team', { id }))}
      />
    </Page>
  );
}

export function TeamScreen({ route: { params } }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'teams' });
  const query = itemOf(useFreshOnOpening(useTeams()), params.id);
  const updateTeam = useUpdateTeam();
  const deleteTeam = useDeleteTeam();
  const backToList = useBackToList('Teams');
  return (
    <Page>
      <QueryView query={query}>
        {(team) => (
          <>
            <TeamForm
              team={team}
              save={(body) => updateTeam.mutateAsync({ params, body }).then(() => backToList())}
            />
            <TeamMembersCard team={team} />
            <DeleteButton
              record={team}
              consequence={t('deleteQuestion')}
              mutation={deleteTeam}
              onDeleted={() => backToList(t('deleted'))}
            />
          </>
        )}
      </QueryView>
    </Page>
  );
}
