import { addDays, defaultRehiringRole, type Person, rehiring, termination } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatedChangeDialog } from '../../components/dated/DatedChangeDialog';
import { DateField } from '../../components/forms/fields';
import { useForm } from '../../components/forms/use-form';
import { Quiet } from '../../components/Quiet';
import { useRehirePerson, useTerminatePerson } from '../../hooks/employment';
import { useImpactWarning } from '../../hooks/impact';
import { useToday } from '../../hooks/time';
import { RoleField } from './RoleField';
import { TimekeepingStartField } from './TermFields';

interface Props {
  person: Person;
  onClose(): void;
}

export function DismissDialog({ person, onClose }: Props): ReactNode {
  const { id, displayName: name, lastDay } = person;
  const { t } = useTranslation(['employment', 'common']);
  const today = useToday();
  const terminate = useTerminatePerson();
  const { warning, maySave } = useImpactWarning();
  const form = useForm(termination, { lastDay: lastDay ?? today }, async (body) => {
    const input = { params: { id }, body };
    if (!(await maySave({ route: 'terminatePerson', ...input }))) return;
    await terminate.mutateAsync(input);
    onClose();
  });
  return (
    <DatedChangeDialog
      title={lastDay ? t('dismiss.change') : t('dismiss.title', { name })}
      form={form}
      submitLabel={t(lastDay ? 'common:save' : 'dismiss.action')}
      warning={warning}
      onClose={onClose}
    >
      <Quiet>{t('dismiss.text')}</Quiet>
      <DateField
        control={form.control}
        name="lastDay"
        label={t('dismiss.lastDay')}
        hint={person.role === 'hr' && lastDay && !person.active ? t('dismiss.hrLastDayHint') : undefined}
      />
    </DatedChangeDialog>
  );
}

export function RehireDialog({ person, onClose }: Props): ReactNode {
  const { id, displayName: name, lastDay } = person;
  const { t } = useTranslation('employment');
  const today = useToday();
  const rehire = useRehirePerson();
  const { warning, maySave } = useImpactWarning();
  const hiredOn = lastDay && lastDay >= today ? addDays(lastDay, 1) : today;
  const proposed = { hiredOn, timekeepingStartsOn: addDays(today, 1), role: defaultRehiringRole(person) };
  const form = useForm(rehiring, proposed, async (body) => {
    const input = { params: { id }, body };
    if (!(await maySave({ route: 'rehirePerson', ...input }))) return;
    await rehire.mutateAsync(input);
    onClose();
  });
  return (
    <DatedChangeDialog
      title={t('rehire.title', { name })}
      form={form}
      submitLabel={t('rehire.action')}
      warning={warning}
      onClose={onClose}
    >
      <Quiet>{t('rehire.text')}</Quiet>
      <DateField control={form.control} name="hiredOn" label={t('rehire.hiredOn')} />
      <TimekeepingStartField control={form.control} />
      {person.role === 'hr' && <RoleField control={form.control} name="role" />}
    </DatedChangeDialog>
  );
}
