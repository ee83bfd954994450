import type { PeopleQuery } from '@batente/domain';
import type { IconName } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../hooks/people';
import { PersonPicker } from '../modals/PersonPicker';
import { FilterButton } from './FilterButton';

interface Props extends Pick<PeopleQuery, 'role'> {
  personId: string | undefined;
  onChange(personId: string | undefined): void;
  /** These tell apart two filters on one screen. */
  icon?: IconName;
  name?: string;
  allLabel?: string;
}

export function PersonFilter({
  personId,
  onChange,
  role,
  icon = 'account-outline',
  name,
  allLabel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = usePerson(personId).data;

  function choose(id?: string): void {
    setOpen(false);
    onChange(id);
  }
  return (
    <>
      <FilterButton
        icon={icon}
        name={name ?? t('personPicker.person')}
        value={personId ? (chosen?.displayName ?? '…') : (allLabel ?? t('personPicker.everyone'))}
        unset={!personId}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PersonPicker
          role={role}
          onPick={(person) => choose(person.id)}
          onClose={() => setOpen(false)}
          action={{ label: t('personPicker.everyone'), onPress: () => choose() }}
        />
      )}
    </>
  );
}
