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
import type { SignInLink } from '../../navigation/invitation-link';
import { useLanguage } from '../../i18n/formats';
import { useAppRuntime } from '../../runtime/contexts';
import { LeftPunches } from '../clock/LeftPunches';
import { ActivationStep } from './ActivationStep';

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

const STEP_ICONS = {
  email: 'clock-check-outline',
  code: 'email-check-outline',
  activation: 'qrcode',
} as const;

export function SignInScreen({ link }: { link: SignInLink }): ReactNode {
  const { t } = useTranslation(['account', 'activation']);
  const [step, setStep] = useState<keyof typeof STEP_ICONS>(link.activation ? 'activation' : 'email');
  const [email, setEmail] = useState(link.email ?? '');

  function onSent(sentTo: string): void {
    setEmail(sentTo);
    setStep('code');
  }
  return (
    <WelcomeLayout tagline={t('tagline')} icon={STEP_ICONS[step]} title={t('signIn')}>
      <DeactivationNotice />
      <LeftPunches />
      {step === 'email' && (
        <>
          <EmailStep email={email} onSent={onSent} />
          <Button kind="text" onPress={() => setStep('activation')}>
            {t('activation:open')}
          </Button>
        </>
      )}
      {step === 'code' && <CodeStep email={email} onChangeEmail={() => setStep('email')} />}
      {step === 'activation' && (
        <ActivationStep code={link.activation ?? ''} onUseEmail={() => setStep('email')} />
      )}
    </WelcomeLayout>
  );
}
