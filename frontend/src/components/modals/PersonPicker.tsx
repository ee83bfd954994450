import type { PeopleQuery, Person } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePeople } from '../../hooks/people';
import { useSettled } from '../../hooks/time';
import { QueryView } from '../layouts/QueryView';
import { ItemHeading } from '../lists/ItemHeading';
import { SearchBar } from '../lists/SearchBar';
import { Quiet } from '../Quiet';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends Pick<DialogProps, 'onClose' | 'action'>, Pick<PeopleQuery, 'role' | 'state'> {
  onPick(person: Person): void;
}

export function PersonPicker({ role, state, onPick, ...dialog }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const people = usePeople({ role, state, search: useSettled(search), limit: 20 });
  return (
    <Dialog title={t('personPicker.title')} {...dialog}>
      <SearchBar label={t('personPicker.search')} value={search} onChange={setSearch} />
      <QueryView query={people}>
        {(items) => (
          <View>
            {items.map((person) => (
              <TouchableRipple
                key={person.id}
                role="button"
                onPress={() => onPick(person)}
                style={{ paddingVertical: 6 }}
              >
                <ItemHeading title={person.displayName} subtitle={person.email} />
              </TouchableRipple>
            ))}
            {items.length === 0 && <Quiet centered>{t('noResults')}</Quiet>}
            {people.loadMore && <Quiet centered>{t('personPicker.more')}</Quiet>}
          </View>
        )}
      </QueryView>
    </Dialog>
  );
}
