import {
  formatDate,
  formatPhone,
  type NewPerson,
  newPerson,
  type Person,
  personChanges,
  revision,
} from '@batente/domain';
import { Button } from '@batente/ui';
import { hashKey } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { masks } from '../../components/forms/masks';
import { useForm } from '../../components/forms/use-form';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Row } from '../../components/layouts/Row';
import { useConfirmImpact } from '../../hooks/impact';
import { usePeople } from '../../hooks/people';
import { useToday } from '../../hooks/time';
import { useAccount } from '../../runtime/contexts';
import { OwnEmailCode } from './OwnEmailCode';
import { RoleField } from './RoleField';
import { TakenBy } from './TakenBy';
import {
  KindField,
  ScheduleFields,
  SelfEnrollmentField,
  SitesField,
  TermField,
  TimekeepingStartField,
} from './TermFields';
import { useTimekeepingStart } from './use-timekeeping-start';

const employeeFields = newPerson.safeExtend({ revision, emailCode: personChanges.shape.emailCode });

const TERMS = [
  'kind',
  'establishmentId',
  'teamId',
  'siteIds',
  'scheduleId',
  'cycleStartsOn',
  'payRulesId',
] as const;
type Terms = Partial<Record<(typeof TERMS)[number], unknown>>;

const uneditedTerms = (typed: Terms, opened: Terms = {}): (keyof Terms)[] =>
  TERMS.filter((name) => hashKey([typed[name]]) === hashKey([opened[name]]));

const hasMoreDetails = (person: Person | undefined): boolean =>
  Boolean(person && (person.jobTitle ?? person.employeeNumber ?? person.phone ?? person.kind !== 'regular'));

interface Props {
  /** Absent when adding. A candidate's details open as those of a new employee. */
  person?: Person;
  /** For someone who is being added. */
  proposedScheduleId?: string;
  submitLabel?: string;
  onSave(fields: NewPerson): Promise<void>;
}

export function EmployeeForm({ person, proposedScheduleId, submitLabel, onSave }: Props): ReactNode {
  const { t } = useTranslation(['employees', 'employment', 'dated', 'identity']);
  const today = useToday();
  const { company } = useAccount();
  const confirmImpact = useConfirmImpact();
  const employee = person?.role === 'candidate' ? undefined : person;
  const [askedForMore, setAskedForMore] = useState(false);
  // One employee stands for the company: where they have a job title or a number, the others do too.
  const colleague = usePeople({ role: 'employee', limit: 1 }).data?.[0];
  const showsMore = askedForMore || [person, colleague].some(hasMoreDetails);
  const timekeepingStartOf = useTimekeepingStart(employee);

  async function save(checked: NewPerson): Promise<unknown> {
    const fields = { ...checked, timekeepingStartsOn: timekeepingStartOf(checked) };
    if (!employee) return onSave(fields);
    // A term that was left alone must not be set again from the date of the others.
    const body = { ...fields };
    for (const name of uneditedTerms(form.getValues(), opened)) body[name] = undefined;
    if (body.scheduleId) body.cycleStartsOn = fields.cycleStartsOn;
    return (
      (await confirmImpact({ route: 'updatePerson', params: { id: employee.id }, body })) && onSave(body)
    );
  }

  const form = useForm(
    employeeFields,
    {
      role: person?.role === 'hr' ? 'hr' : 'employee',
      name: person?.name ?? '',
      email: person?.email ?? '',
      emailCode: '',
      phone: formatPhone(person?.phone ?? ''),
      pis: person?.pis ?? '',
      cpf: person?.cpf ?? '',
      employeeNumber: person?.employeeNumber ?? '',
      jobTitle: person?.jobTitle ?? '',
      hiredOn: person?.hiredOn ?? today,
      timekeepingStartsOn: '',
      kind: person?.kind ?? 'regular',
      establishmentId: person?.establishmentId ?? company.id,
      teamId: person?.teamId ?? '',
      payRulesId: person?.payRulesId ?? company.id,
      scheduleId: person?.scheduleId ?? proposedScheduleId ?? '',
      cycleStartsOn: person?.cycleStartsOn ?? '',
      siteIds: person?.siteIds ?? [],
      effectiveOn: person?.scheduleId ? today : '',
      selfEnrollmentAllowed: person?.selfEnrollmentAllowed ?? false,
      revision: employee?.revision,
    },
    save,
  );
  const { control } = form;
  const { defaultValues: opened, errors } = useFormState({ control });
  const typed = useWatch({ control });
  const changesTerms = employee && uneditedTerms(typed, opened).length < TERMS.length;
  const startsOn = timekeepingStartOf(typed);
  const startHint =
    !showsMore && startsOn && startsOn > (typed.hiredOn ?? '')
      ? t('employment:timekeeping.countsFrom', { date: formatDate(startsOn) })
      : undefined;

  return (
    <FormBody
      form={form}
      submitLabel={submitLabel ?? (!person && typed.email ? t('saveAndInvite') : undefined)}
    >
      <Fieldset legend={t('identity')}>
        <TextField control={control} name="name" label={t('name')} autoCapitalize="words" />
        <TextField
          control={control}
          name="email"
          label={t('email')}
          hint={typed.role === 'employee' ? t('employment:emailHint') : undefined}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
        <OwnEmailCode personId={person?.id} typedEmail={typed.email}>
          <TextField
            control={control}
            name="emailCode"
            label={t('identity:ownEmail.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        </OwnEmailCode>
        {!person && <TakenBy typed={typed} errors={errors} onLeave={form.reset} />}
        <TextField
          control={control}
          name="pis"
          label="PIS"
          mask={masks.pis}
          inputMode="numeric"
          hint={t('pisHint')}
        />
        <TextField control={control} name="cpf" label="CPF" mask={masks.cpf} inputMode="numeric" />
        <RoleField control={control} name="role" />
      </Fieldset>
      <Fieldset legend={t('work')}>
        <ScheduleFields control={control} current={person} />
        <DateField control={control} name="hiredOn" label={t('hiredOn')} hint={startHint} />
        <TermField control={control} current={person} term="establishmentId" />
        <TermField control={control} current={person} term="teamId" />
        <TermField control={control} current={person} term="payRulesId" />
        <SitesField control={control} />
        {changesTerms && (
          <DateField
            control={control}
            name="effectiveOn"
            label={t('dated:effectiveOn')}
            hint={t(employee.scheduleId ? 'dated:effectiveOnHint' : 'employment:firstScheduleHint')}
          />
        )}
      </Fieldset>
      {showsMore ? (
        <Fieldset legend={t('employment:more')}>
          <TextField control={control} name="jobTitle" label={t('employment:jobTitle')} />
          <TextField
            control={control}
            name="employeeNumber"
            label={t('employment:employeeNumber')}
            hint={t('employment:employeeNumberHint')}
            autoCapitalize="characters"
          />
          <TextField
            control={control}
            name="phone"
            label={t('employment:phone')}
            inputMode="tel"
            autoComplete="off"
          />
          <KindField control={control} />
          <TimekeepingStartField control={control} proposed={startsOn ?? typed.hiredOn} />
        </Fieldset>
      ) : (
        <Row>
          <Button kind="text" icon="chevron-down" onPress={() => setAskedForMore(true)}>
            {t('employment:showMore')}
          </Button>
        </Row>
      )}
      <Fieldset legend={t('face.title')}>
        <SelfEnrollmentField control={control} />
      </Fieldset>
    </FormBody>
  );
}
