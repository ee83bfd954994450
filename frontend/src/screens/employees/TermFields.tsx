import { EMPLOYEE_KINDS, type termChanges } from '@batente/domain';
import type { ReactNode } from 'react';
import { type Control, type Path, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateTimeInput } from '../../components/forms/DateTimeInput';
import { ChecksField, DateField, SelectField, ToggleField, useField } from '../../components/forms/fields';
import { useSchedules } from '../../hooks/schedules';
import { useToday } from '../../hooks/time';
import { useTermChoices } from './use-term-choices';

type Terms = z.input<typeof termChanges>;

interface Props<Values extends Terms, Output> {
  control: Control<Values, unknown, Output>;
  /** What the person has now. */
  current?: Terms;
}

/** Shown only once the company has something to choose between. */
export function TermField<Values extends Terms, Output>({
  control,
  current,
  term,
}: Props<Values, Output> & { term: 'scheduleId' | 'teamId' | 'establishmentId' | 'payRulesId' }): ReactNode {
  const { label, inUse, optionsFor } = useTermChoices()[term];
  if (!inUse && term !== 'scheduleId') return null;
  return (
    <SelectField
      control={control}
      name={term as Path<Values>}
      label={label}
      options={optionsFor(current?.[term])}
    />
  );
}

export function ScheduleFields<Values extends Terms, Output>(props: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('employment');
  const { control } = props;
  const scheduleId: unknown = useWatch({ control, name: 'scheduleId' as Path<Values> });
  const schedule = useSchedules().data?.find(({ id }) => id === scheduleId);
  return (
    <>
      <TermField {...props} term="scheduleId" />
      {schedule?.versions.some(({ cycle }) => cycle) && (
        <DateField
          control={control}
          name={'cycleStartsOn' as Path<Values>}
          label={t('cycleStartsOn')}
          hint={t('cycleStartsOnHint')}
        />
      )}
    </>
  );
}

export function KindField<Values extends Terms, Output>({ control }: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('employment');
  const name = 'kind' as Path<Values>;
  return (
    <SelectField
      control={control}
      name={name}
      label={t('kind')}
      hint={useWatch({ control, name }) === 'exempt' ? t('exemptHint') : undefined}
      options={EMPLOYEE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
    />
  );
}

export function SelfEnrollmentField<Values extends Terms, Output>({
  control,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('employees');
  return (
    <ToggleField
      control={control}
      name={'selfEnrollmentAllowed' as Path<Values>}
      label={t('face.allowSelf')}
      hint={t('face.allowSelfHint')}
    />
  );
}

/** Shows `proposed` until a date is typed. */
export function TimekeepingStartField<Values extends Terms, Output>({
  control,
  proposed,
}: Props<Values, Output> & { proposed?: string | null }): ReactNode {
  const { t } = useTranslation('employment');
  const today = useToday();
  const { value, onChange, error } = useField({ control, name: 'timekeepingStartsOn' as Path<Values> }, '');
  const date = value || proposed || '';
  return (
    <DateTimeInput
      mode="date"
      label={t('timekeeping.startsOn')}
      hint={t(date && date <= today ? 'timekeeping.pastHint' : 'timekeeping.hint')}
      value={date}
      onChange={onChange}
      error={error}
    />
  );
}

export function SitesField<Values extends Terms, Output>({ control }: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('employees');
  const { label, inUse, optionsFor } = useTermChoices().siteIds;
  if (!inUse) return null;
  return (
    <ChecksField
      control={control}
      name={'siteIds' as Path<Values>}
      label={label}
      hint={t('sitesHint')}
      options={optionsFor().filter(({ value }) => value)}
    />
  );
}
