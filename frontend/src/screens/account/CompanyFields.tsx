import type { companyDetails } from '@batente/domain';
import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { SelectField, TextField } from '../../components/forms/fields';
import { masks } from '../../components/forms/masks';
import { useZoneOptions } from '../../components/forms/zone-options';

type Details = z.input<typeof companyDetails>;

export function CompanyFields<Values extends Details, Output>({
  control,
  zone,
}: {
  control: Control<Values, unknown, Output>;
  zone?: string;
}): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const bind = (name: keyof Details): { control: typeof control; name: Path<Values> } => ({
    control,
    name: name as Path<Values>,
  });
  return (
    <>
      <TextField {...bind('legalName')} label={t('legalName')} />
      <TextField
        {...bind('cnpj')}
        label="CNPJ"
        mask={masks.cnpj}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField {...bind('timezone')} label={t('common:timezone')} options={useZoneOptions(zone)} />
    </>
  );
}
