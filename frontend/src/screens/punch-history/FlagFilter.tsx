import { FLAG_FILTERS, type PunchQuery } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';

interface Props {
  flag: PunchQuery['flag'];
  onChange(flag: PunchQuery['flag']): void;
}

export function FlagFilter({ flag, onChange }: Props): ReactNode {
  const { t } = useTranslation(['punchHistory', 'clock']);
  const options = FLAG_FILTERS.map((value) => {
    const words =
      value === 'any' || value === 'any_but_offline' ? t(`filter.${value}`) : t(`clock:flags.${value}`);
    return { value, label: words.charAt(0).toUpperCase() + words.slice(1) };
  });
  return (
    <ChoiceFilter
      icon="flag-outline"
      name={t('filter.title')}
      allLabel={t('filter.all')}
      options={options}
      value={flag}
      onChange={onChange}
    />
  );
}
