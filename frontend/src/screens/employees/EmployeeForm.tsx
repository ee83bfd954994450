import { type NewPerson, newPerson, type Person, STAFF } from '@batente/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChecksField,
  ChoiceField,
  DateField,
  SelectField,
  TextField,
  ToggleField,
} from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { masks } from '../../components/forms/masks';
import { useForm } from '../../components/forms/use-form';
import { Fieldset } from '../../components/layouts/Fieldset';
import { useSchedules } from '../../hooks/schedules';
import { useSites } from '../../hooks/sites';
import { useToday } from '../../hooks/time';

interface Props {
  /** Absent when adding. A candidate's details open as those of a new employee. */
  person?: Person;
  submitLabel?: string;
  onSave(fields: NewPerson): Promise<void>;
}

export function EmployeeForm({ person, submitLabel, onSave }: Props): ReactNode {
  const { t } = useTranslation(['employees', 'common']);
  const today = useToday();
  const schedules = useSchedules().data;
  const sites = useSites().data ?? [];
  const form = useForm(
    newPerson,
    {
      role: person?.role === 'hr' ? 'hr' : 'employee',
      name: person?.name ?? '',
      email: person?.email ?? '',
      pis: person?.pis ?? '',
      cpf: person?.cpf ?? '',
      scheduleId: person?.scheduleId ?? '',
      scheduleEffectiveOn: today,
      siteIds: person?.siteIds ?? [],
      hiredOn: person?.hiredOn ?? today,
      selfEnrollmentAllowed: person?.selfEnrollmentAllowed ?? false,
    },
    onSave,
  );
  const { control } = form;

  const chosenSchedule = useWatch({ control, name: 'scheduleId' });
  const scheduleOptions = [
    { value: '', label: t('noSchedule') },
    ...(schedules ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  if (person?.scheduleId && schedules?.every(({ id }) => id !== person.scheduleId)) {
    scheduleOptions.push({ value: person.scheduleId, label: t('archivedSchedule') });
  }

  return (
    <FormBody form={form} submitLabel={submitLabel}>
      <Fieldset legend={t('identity')}>
        <TextField control={control} name="name" label={t('name')} autoCapitalize="words" />
        <TextField
          control={control}
          name="email"
          label={t('email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="pis"
          label="PIS"
          mask={masks.pis}
          inputMode="numeric"
          hint={t('pisHint')}
        />
        <TextField control={control} name="cpf" label="CPF" mask={masks.cpf} inputMode="numeric" />
        <ChoiceField
          control={control}
          name="role"
          label={t('role')}
          options={STAFF.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
        />
      </Fieldset>
      <Fieldset legend={t('work')}>
        <SelectField control={control} name="scheduleId" label={t('schedule')} options={scheduleOptions} />
        {person?.scheduleId && chosenSchedule !== person.scheduleId && (
          <DateField control={control} name="scheduleEffectiveOn" label={t('scheduleFrom')} />
        )}
        <DateField control={control} name="hiredOn" label={t('hiredOn')} />
        {sites.length > 0 && (
          <ChecksField
            control={control}
            name="siteIds"
            label={t('sites')}
            hint={t('sitesHint')}
            options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Fieldset>
      <Fieldset legend={t('face.title')}>
        <ToggleField
          control={control}
          name="selfEnrollmentAllowed"
          label={t('face.allowSelf')}
          hint={t('face.allowSelfHint')}
        />
      </Fieldset>
    </FormBody>
  );
}
