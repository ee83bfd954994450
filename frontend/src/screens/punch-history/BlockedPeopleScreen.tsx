import { type BlockedPerson, formatMoment } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { useUnblockFace } from '../../hooks/faces';
import { useMessages } from '../../hooks/messages';
import { useBlockedPeople } from '../../hooks/punch-history';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';

function BlockedCard({ person: { id, name, blockedUntil } }: { person: BlockedPerson }): ReactNode {
  const { t } = useTranslation('punchHistory');
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  const { timezone } = useAccount().company;
  const unblock = useUnblockFace();
  const onSuccess = (): void => showToast(t('blocked.lifted', { name }));
  return (
    <Card stripe="error">
      <ItemHeading
        tone="error"
        title={name}
        subtitle={t('blocked.until', { moment: formatMoment(timezone, blockedUntil) })}
      />
      <ButtonRow>
        <Button
          icon="lock-open-variant-outline"
          label={`${t('blocked.unblock')} ${name}`}
          busy={unblock.isPending}
          onPress={() => unblock.mutate({ params: { id } }, { onSuccess })}
        >
          {t('blocked.unblock')}
        </Button>
        <Button
          kind="text"
          label={`${t('blocked.open')}: ${name}`}
          onPress={() => navigation.navigate('Employee', { id })}
        >
          {t('blocked.open')}
        </Button>
      </ButtonRow>
    </Card>
  );
}

export function BlockedPeopleScreen(): ReactNode {
  const { t } = useTranslation('punchHistory');
  return (
    <ListPage
      intro={t('blocked.intro')}
      list={useBlockedPeople()}
      keyOf={(person) => person.id}
      renderItem={(person) => <BlockedCard key={person.id} person={person} />}
      empty={{ icon: 'lock-open-check-outline', title: t('blocked.empty') }}
    />
  );
}
