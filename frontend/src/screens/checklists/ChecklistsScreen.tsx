import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { useChecklists } from '../../hooks/checklists';
import type { ScreenProps } from '../../navigation/screen';

export function ChecklistsScreen({ navigation }: ScreenProps<'Checklists'>): ReactNode {
  const { t } = useTranslation('checklists');
  const checklists = useChecklists();
  const add = { label: t('add'), onPress: () => navigation.navigate('NewChecklist') };
  return (
    <ListPage
      intro={t('intro')}
      list={checklists}
      keyOf={({ id }) => id}
      renderItem={({ id, name, items, peopleCount, forNewHires }) => (
        <Card onPress={() => navigation.navigate('Checklist', { id })}>
          <ItemHeading icon="format-list-checks" title={name}>
            <Icon name="chevron-right" />
          </ItemHeading>
          <Fact icon="file-document-outline">{t('itemCount', { count: items.length })}</Fact>
          <Fact icon="account-group-outline">{t('peopleCount', { count: peopleCount })}</Fact>
          {forNewHires && <Fact icon="briefcase-check-outline">{t('forNewHires.label')}</Fact>}
        </Card>
      )}
      empty={{ icon: 'format-list-checks', title: t('empty.title'), text: t('empty.text'), action: add }}
      add={add}
    />
  );
}
