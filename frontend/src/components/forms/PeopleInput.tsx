import type { Person } from '@batente/domain';
import { Button, FieldNote, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { type Group, useGroupMembers, useGroups } from '../../hooks/groups';
import { Fieldset } from '../layouts/Fieldset';
import { Row } from '../layouts/Row';
import { IconButton } from '../IconButton';
import { Dialog } from '../modals/Dialog';
import { PersonPicker } from '../modals/PersonPicker';
import type { ControlProps } from './control-props';

export type NamedPerson = Pick<Person, 'id' | 'displayName'>;

const NAMES_PER_STEP = 12;

function GroupPicker({
  onPick,
  onClose,
}: {
  onPick(people: NamedPerson[]): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('groups');
  const members = useGroupMembers();
  const pick = (group: Group): void => members.mutate(group, { onSuccess: onPick });
  return (
    <Dialog title={t('addGroup')} onClose={onClose}>
      {useGroups().map((group) => (
        <Button
          key={group.value}
          kind="outlined"
          busy={members.isPending && members.variables.value === group.value}
          onPress={() => pick(group)}
        >
          {group.label}
        </Button>
      ))}
    </Dialog>
  );
}

/** Chooses people one by one, or a whole team or site at once. */
export function PeopleInput({ label, value, onChange, error }: ControlProps<NamedPerson[]>): ReactNode {
  const { t } = useTranslation('groups');
  const { ink, fill } = useTheme().tones.info;
  const [picking, setPicking] = useState<'person' | 'group'>();
  const [shown, setShown] = useState(NAMES_PER_STEP);
  const close = (): void => setPicking(undefined);

  function add(people: NamedPerson[]): void {
    close();
    onChange([...new Map([...value, ...people].map((person) => [person.id, person])).values()]);
  }

  return (
    <Fieldset legend={value.length > 1 ? `${label} (${value.length})` : label}>
      {value.length > 0 && (
        <Row>
          {value.slice(0, shown).map(({ id, displayName: name }) => (
            <View key={id} style={[styles.chip, { backgroundColor: fill }]}>
              <Text variant="labelLarge" style={{ color: ink, flexShrink: 1 }}>
                {name}
              </Text>
              <IconButton
                icon="close"
                color={ink}
                label={t('remove', { name })}
                onPress={() => onChange(value.filter((person) => person.id !== id))}
              />
            </View>
          ))}
          {value.length > shown && (
            <Button kind="text" onPress={() => setShown(shown * 4)}>
              {t('more', { count: value.length - shown })}
            </Button>
          )}
        </Row>
      )}
      <Row>
        <Button
          kind="outlined"
          icon="account-plus-outline"
          onPress={() => setPicking('person')}
          style={styles.button}
        >
          {t('addPerson')}
        </Button>
        <Button
          kind="outlined"
          icon="account-multiple-plus-outline"
          onPress={() => setPicking('group')}
          style={styles.button}
        >
          {t('addGroup')}
        </Button>
      </Row>
      <FieldNote error={error} />
      {picking === 'person' && <PersonPicker onPick={(person) => add([person])} onClose={close} />}
      {picking === 'group' && <GroupPicker onPick={add} onClose={close} />}
    </Fieldset>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', paddingLeft: 12, borderRadius: 10 },
  button: { flexGrow: 1 },
});
