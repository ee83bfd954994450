import type { Person } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { PersonPicker } from '../../components/modals/PersonPicker';

interface Props {
  people: { id: string; name: string; jobTitle?: string | null }[];
  addLabel: string;
  busy?: boolean;
  onAdd(person: Person): void;
  onRemove(id: string): void;
}

/** A team's supervisors or members, with buttons to add and remove one. */
export function PersonList({ people, addLabel, busy, onAdd, onRemove }: Props): ReactNode {
  const { t } = useTranslation('organization');
  const [picking, setPicking] = useState(false);

  function pick(person: Person): void {
    setPicking(false);
    onAdd(person);
  }
  return (
    <>
      <ButtonRow>
        <Button kind="outlined" icon="account-plus-outline" busy={busy} onPress={() => setPicking(true)}>
          {addLabel}
        </Button>
      </ButtonRow>
      {people.map(({ id, name, jobTitle }) => (
        <ItemHeading key={id} title={name} subtitle={jobTitle}>
          <IconButton icon="close" label={t('teams.remove', { name })} onPress={() => onRemove(id)} />
        </ItemHeading>
      ))}
      {picking && <PersonPicker state="active" onClose={() => setPicking(false)} onPick={pick} />}
    </>
  );
}
