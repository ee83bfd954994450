import { codeAnswer, codeRequest, type CompanyChoice, errorText } from '@batente/domain';
import { Button, Notice, WelcomeLayout } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceField, TextField } from '../../components/forms/fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useForm } from '../../components/forms/use-form';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { useSignIn } from '../../hooks/account';
import { useMessages } from '../../hooks/messages';
import { useLanguage } from '../../i18n/formats';
import { useAppRuntime } from '../../runtime/contexts';
import { LeftPunches } from '../clock/LeftPunches';

function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const { t } = useTranslation('account');
  const { requestCode } = useSignIn();
  const form = useForm(codeRequest, { email }, async (values) => {
    await requestCode(values.email);
    onSent(values.email);
  });
  return (
    <>
      <Quiet centered>{t('emailIntro')}</Quiet>
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form}>{t('sendCode')}</SubmitButton>
    </>
  );
}

function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }): ReactNode {
  const { t } = useTranslation('account');
  const { requestCode, verifyCode } = useSignIn();
  const { showToast, showError } = useMessages();
  const [choice, setChoice] = useState<CompanyChoice | null>(null);
  const form = useForm(codeAnswer, { email, code: '' }, async (answer) =>
    setChoice(await verifyCode(answer)),
  );
  const resend = (): Promise<void> => requestCode(email).then(() => showToast(t('resent')), showError);

  return (
    <>
      <Quiet centered>{t('codeIntro', { email })}</Quiet>
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      {choice && (
        <ChoiceField
          control={form.control}
          name="companyId"
          label={t('chooseCompany')}
          options={choice.companies.map(({ id, legalName }) => ({ value: id, label: legalName }))}
        />
      )}
      <SubmitButton form={form}>{t('signIn')}</SubmitButton>
      <Row style={{ justifyContent: 'center', gap: 0 }}>
        <Button kind="text" onPress={resend}>
          {t('resend')}
        </Button>
        <Button kind="text" onPress={onChangeEmail}>
          {t('otherEmail')}
        </Button>
      </Row>
    </>
  );
}

function DeactivationNotice(): ReactNode {
  const language = useLanguage();
  const wasDeactivated = useStore(useAppRuntime().session, (session) => session.wasDeactivated);
  return wasDeactivated && <Notice tone="warning">{errorText('person_inactive', language)}</Notice>;
}

export function SignInScreen({ invitedEmail = '' }: { invitedEmail?: string }): ReactNode {
  const { t } = useTranslation('account');
  const [{ email, codeSent }, setStep] = useState({ email: invitedEmail, codeSent: false });
  return (
    <WelcomeLayout
      tagline={t('tagline')}
      icon={codeSent ? 'email-check-outline' : 'clock-check-outline'}
      title={t('signIn')}
    >
      <DeactivationNotice />
      {codeSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, codeSent: false })} />
      ) : (
        <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, codeSent: true })} />
      )}
      <LeftPunches />
    </WelcomeLayout>
  );
}
