import { SINCE_ALWAYS } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/time';
import type { ControlProps } from '../forms/control-props';
import { DateTimeInput } from '../forms/DateTimeInput';
import { TextField, useField } from '../forms/fields';
import { FormBody } from '../forms/FormBody';
import type { VersionedForm } from './use-versioned-form';
import { VersionsCard, type VersionsCardProps } from './VersionsCard';

/** From when the changes in a form hold. The first version has no date to show. */
function VersionDateInput({
  value,
  onChange,
  error,
}: Pick<ControlProps<string>, 'value' | 'onChange' | 'error'>): ReactNode {
  const { t } = useTranslation('dated');
  const today = useToday();
  if (value === SINCE_ALWAYS)
    return (
      <Notice action={{ label: t('versions.fromToday'), onPress: () => onChange(today) }}>
        {t('versions.correctingFirst')}
      </Notice>
    );
  return (
    <DateTimeInput
      mode="date"
      label={t('effectiveOn')}
      hint={t('effectiveOnHint')}
      value={value}
      onChange={onChange}
      error={error}
    />
  );
}

interface Props<Input extends FieldValues, Output, Version> extends Pick<
  VersionsCardProps<Version>,
  'removeRoute' | 'renderFacts'
> {
  form: VersionedForm<Input, Output>;
  /** Undefined for a new one. */
  record: VersionsCardProps<Version>['record'] | undefined;
  nameLabel: string;
  /** The form is about to show another version. */
  onCorrectVersion?(): void;
  children: ReactNode;
}

/** The record's name and the date of the change above its own fields, and its versions below them. */
export function VersionedFormBody<
  Input extends FieldValues,
  Output,
  Version extends { effectiveOn: string },
>({
  form,
  record,
  nameLabel,
  onCorrectVersion,
  children,
  ...versions
}: Props<Input, Output, Version>): ReactNode {
  const { control, moveToDate } = form;
  const effectiveOn = useField({ control, name: 'effectiveOn' as Path<Input> }, '');

  function correctVersion(date: string): void {
    moveToDate(date);
    onCorrectVersion?.();
  }
  return (
    <>
      <FormBody form={form}>
        <TextField control={control} name={'name' as Path<Input>} label={nameLabel} />
        {record && <VersionDateInput {...effectiveOn} onChange={moveToDate} />}
        {children}
      </FormBody>
      {record && <VersionsCard {...versions} record={record} onCorrect={correctVersion} />}
    </>
  );
}
