import { SINCE_ALWAYS } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/time';
import type { ControlProps } from '../forms/control-props';
import { DateTimeInput } from '../forms/DateTimeInput';

/** From when the changes in a form hold. The first version has no date to show. */
export function VersionDateInput({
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
