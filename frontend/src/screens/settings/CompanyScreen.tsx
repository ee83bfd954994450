import { addDays, companyChanges, companyDetails, type CompanyRecord, formatDate } from '@batente/domain';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { useZoneOptions } from '../../components/forms/zone-options';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Fact } from '../../components/lists/Fact';
import { useUpdateCompany } from '../../hooks/account';
import { useFreshOnOpening } from '../../hooks/api';
import { useConfirmImpact } from '../../hooks/impact';
import { useMessages } from '../../hooks/messages';
import { useCompanyRecord } from '../../hooks/organization';
import { useToday } from '../../hooks/time';
import { useScreenNavigation } from '../../navigation/screen';
import { CompanyFields } from '../account/CompanyFields';

const companyFields = companyChanges.extend(companyDetails.shape);

function FormerZone({ timezone, until }: CompanyRecord['formerZones'][number]): ReactNode {
  const { t } = useTranslation('organization');
  const zone = useZoneOptions(timezone).find(({ value }) => value === timezone)?.label ?? timezone;
  return <Fact icon="history">{t('zone.former', { zone, date: formatDate(addDays(until, -1)) })}</Fact>;
}

function CompanyForm({ company }: { company: CompanyRecord }): ReactNode {
  const { t } = useTranslation(['settings', 'organization', 'common']);
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  const confirmImpact = useConfirmImpact();
  const updateCompany = useUpdateCompany();
  const { legalName, cnpj, timezone, revision, formerZones } = company;
  const form = useForm(
    companyFields,
    { legalName, cnpj, timezone, timezoneEffectiveOn: useToday(), revision },
    async (fields) => {
      const body = fields.timezone === timezone ? { ...fields, timezoneEffectiveOn: null } : fields;
      if (!(await confirmImpact({ route: 'updateCompany', body }))) return false;
      await updateCompany.mutateAsync({ body });
      showToast(t('common:saved'));
      navigation.popTo('Settings');
    },
  );
  const { control } = form;
  const { dirtyFields } = useFormState({ control });

  return (
    <FormBody form={form}>
      <Fieldset legend={t('company')}>
        <CompanyFields control={control} zone={timezone} />
        {dirtyFields.timezone && (
          <DateField
            control={control}
            name="timezoneEffectiveOn"
            label={t('organization:zone.from')}
            hint={t('organization:zone.fromHint')}
          />
        )}
        {formerZones.map((zone) => (
          <FormerZone key={zone.until} {...zone} />
        ))}
      </Fieldset>
    </FormBody>
  );
}

export function CompanyScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Page intro={t('setupIntro')}>
      <QueryView query={useFreshOnOpening(useCompanyRecord())}>
        {(company) => <CompanyForm company={company} />}
      </QueryView>
    </Page>
  );
}
