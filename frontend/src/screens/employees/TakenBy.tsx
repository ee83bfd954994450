import type { Person } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePeople, useReactivatePerson } from '../../hooks/people';
import { useScreenNavigation } from '../../navigation/screen';

const UNIQUE_FIELDS = ['email', 'cpf', 'pis'] as const;
type UniqueField = (typeof UNIQUE_FIELDS)[number];
type Identity = Partial<Pick<Person, UniqueField>>;

function Holder({
  field,
  value,
  onLeave,
}: {
  field: UniqueField;
  value: string;
  onLeave(): void;
}): ReactNode {
  const { t } = useTranslation('identity');
  const navigation = useScreenNavigation();
  const restore = useReactivatePerson();
  const holder = usePeople({ role: 'any', search: value }).data?.find((person) => person[field] === value);
  if (!holder) return null;

  const { id, role, active, displayName } = holder;
  const isCandidate = role === 'candidate';
  const kind = isCandidate ? (active ? 'candidate' : 'archived') : active ? 'employee' : 'formerEmployee';

  function open(): void {
    onLeave();
    if (isCandidate) navigation.navigate('HireCandidate', { personId: id });
    else navigation.navigate('Employee', { id });
  }
  return (
    <Notice
      tone="warning"
      action={{
        label: t(`takenBy.actions.${kind}`),
        busy: restore.isPending,
        onPress: kind === 'archived' ? () => restore.mutate({ params: { id } }, { onSuccess: open }) : open,
      }}
    >
      {t(`takenBy.${kind}`, { name: displayName, field: field === 'email' ? 'e-mail' : field.toUpperCase() })}
    </Notice>
  );
}

interface Props {
  typed: Identity;
  errors: FieldErrors<Identity>;
  /** Called as HR goes to that person, which leaves what was typed with no use. */
  onLeave(): void;
}

/** When a new employee's e-mail, CPF or PIS is refused as taken, names who has it and leads to them. */
export function TakenBy({ typed, errors, onLeave }: Props): ReactNode {
  const field = UNIQUE_FIELDS.find((name) => errors[name]?.message === `${name}_taken`);
  const text = field && typed[field];
  if (!text) return null;
  const value = field === 'email' ? text.trim().toLowerCase() : text.replace(/\D/g, '');
  return <Holder field={field} value={value} onLeave={onLeave} />;
}
