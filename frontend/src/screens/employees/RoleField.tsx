import { STAFF } from '@batente/domain';
import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/forms/fields';

export function RoleField<Values extends FieldValues, Output>(field: {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}): ReactNode {
  const { t } = useTranslation(['employees', 'common']);
  const options = STAFF.map((value) => ({ value, label: t(`common:roles.${value}`) }));
  return <ChoiceField {...field} label={t('role')} options={options} />;
}
