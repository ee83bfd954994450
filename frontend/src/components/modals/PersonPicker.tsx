import { foldForSearch, type PeopleQuery, type Person } from '@batente/domain';
import { useIsDesktop } from '@batente/ui';
import { type ComponentProps, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { List } from '../../hooks/api';
import { useTeamMembers } from '../../hooks/organization';
import { usePeople } from '../../hooks/people';
import { useSettled } from '../../hooks/time';
import { useAccount } from '../../runtime/contexts';
import { QueryView } from '../layouts/QueryView';
import { ItemHeading } from '../lists/ItemHeading';
import { SearchBar } from '../lists/SearchBar';
import { Quiet } from '../Quiet';
import { Dialog, type DialogProps } from './Dialog';

interface Choice {
  id: string;
  displayName: string;
  email?: string | null;
}

interface PickerProps<Chosen> extends Pick<DialogProps, 'onClose' | 'action'> {
  onPick(person: Chosen): void;
}

interface DialogContent<Chosen> extends PickerProps<Chosen> {
  people: List<Chosen>;
  search: ComponentProps<typeof SearchBar>;
}

function PickerDialog<Chosen extends Choice>({
  people,
  search,
  onPick,
  ...dialog
}: DialogContent<Chosen>): ReactNode {
  const { t } = useTranslation();
  const searchBox = useRef<TextInput>(null);
  // A phone's keyboard would cover the list.
  const onShow = useIsDesktop() ? () => searchBox.current?.focus() : undefined;
  return (
    <Dialog title={t('personPicker.title')} onShow={onShow} {...dialog}>
      <SearchBar ref={searchBox} {...search} />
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

export function PersonPicker({
  role,
  state,
  ...picker
}: PickerProps<Person> & Pick<PeopleQuery, 'role' | 'state'>): ReactNode {
  const { t } = useTranslation();
  const [value, onChange] = useState('');
  const people = usePeople({ role, state, search: useSettled(value), limit: 20 });
  return (
    <PickerDialog people={people} search={{ label: t('personPicker.search'), value, onChange }} {...picker} />
  );
}

/** A supervisor chooses among themselves and their teams. */
export function TeamMemberPicker(picker: PickerProps<Choice>): ReactNode {
  const { t } = useTranslation('groups');
  const { id, displayName } = useAccount().person;
  const [value, onChange] = useState('');
  const members = useTeamMembers();
  const data =
    members.data &&
    [{ id, displayName }, ...members.data.filter((member) => member.id !== id)].filter((member) =>
      foldForSearch(member.displayName).includes(foldForSearch(value.trim())),
    );
  return (
    <PickerDialog
      people={{ ...members, data }}
      search={{ label: t('searchByName'), value, onChange }}
      {...picker}
    />
  );
}
