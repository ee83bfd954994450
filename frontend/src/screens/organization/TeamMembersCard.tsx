import type { Team } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { QueryView } from '../../components/layouts/QueryView';
import { Quiet } from '../../components/Quiet';
import { useChangeTerms } from '../../hooks/employment';
import { usePeople } from '../../hooks/people';
import { PersonList } from './PersonList';

export function TeamMembersCard({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'teams' });
  const members = usePeople({ teamId: team.id, state: 'active' });
  const changeTerms = useChangeTerms();
  const move = (personId: string, teamId: string | null): void =>
    changeTerms.mutate({ body: { personIds: [personId], teamId } });

  return (
    <Card title={t('members')}>
      <Quiet>{t('membersHint')}</Quiet>
      <QueryView query={members}>
        {(people) => (
          <PersonList
            people={people.map((person) => ({ ...person, name: person.displayName }))}
            addLabel={t('addMember')}
            busy={changeTerms.isPending}
            onAdd={({ id }) => move(id, team.id)}
            onRemove={(id) => move(id, null)}
          />
        )}
      </QueryView>
      {members.loadMore && (
        <Button kind="text" busy={members.isFetching} onPress={members.loadMore}>
          {t('showMore')}
        </Button>
      )}
    </Card>
  );
}
