import { newCompany } from '@batente/domain';
import { Button, WelcomeLayout } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useForm } from '../../components/forms/use-form';
import { Quiet } from '../../components/Quiet';
import { useCreateCompany, useSignOut } from '../../hooks/account';
import { CompanyFields } from './CompanyFields';

export function CompanySetupScreen({ onCreated }: { onCreated(): void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const createCompany = useCreateCompany();
  const signOut = useSignOut();
  const form = useForm(
    newCompany,
    { legalName: '', cnpj: '', timezone: 'America/Sao_Paulo', founderName: '' },
    (body) => createCompany.mutateAsync({ body }).then(onCreated),
  );
  return (
    <WelcomeLayout tagline={t('tagline')} icon="domain" title={t('setupTitle')}>
      <Quiet centered>{t('setupIntro')}</Quiet>
      <CompanyFields control={form.control} />
      <TextField
        control={form.control}
        name="founderName"
        label={t('founderName')}
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form}>{t('createCompany')}</SubmitButton>
      <Button kind="text" onPress={signOut}>
        {t('common:signOut')}
      </Button>
    </WelcomeLayout>
  );
}
