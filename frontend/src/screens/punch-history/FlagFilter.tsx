import { PUNCH_FLAGS, type PunchQuery } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';

export const FLAG_CHOICES = ['any', ...PUNCH_FLAGS] as const;

interface Props {
  flag: PunchQuery['flag'];
  onChange(flag: PunchQuery['flag']): void;
}

export function FlagFilter({ flag, onChange }: Props): ReactNode {
  const { t } = useTranslation(['punchHistory', 'clock']);
  return (
    <ChoiceFilter
      icon="flag-outline"
      name={t('filter.title')}
      allLabel={t('filter.all')}
      options={FLAG_CHOICES.map((value) => ({
        value,
        label: value === 'any' ? t('filter.any') : t(`clock:flags.${value}`),
      }))}
      value={flag}
      onChange={onChange}
    />
  );
}
