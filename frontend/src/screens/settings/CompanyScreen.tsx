import { companyDetails } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Page } from '../../components/layouts/Page';
import { useUpdateCompany } from '../../hooks/account';
import { useMessages } from '../../hooks/messages';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { CompanyFields } from '../account/CompanyFields';

export function CompanyScreen({ navigation }: ScreenProps<'Company'>): ReactNode {
  const { t } = useTranslation(['settings', 'account', 'common']);
  const { showToast } = useMessages();
  const { company } = useAccount();
  const updateCompany = useUpdateCompany();
  const form = useForm(companyDetails, company, async (body) => {
    await updateCompany.mutateAsync({ body });
    showToast(t('common:saved'));
    navigation.popTo('Settings');
  });
  return (
    <Page intro={t('account:setupIntro')}>
      <FormBody form={form}>
        <Fieldset legend={t('company')}>
          <CompanyFields control={form.control} zone={company.timezone} />
        </Fieldset>
      </FormBody>
    </Page>
  );
}
