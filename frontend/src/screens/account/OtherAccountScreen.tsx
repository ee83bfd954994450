import type { Person } from '@batente/domain';
import { Button, WelcomeLayout } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Quiet } from '../../components/Quiet';
import { useSignOut } from '../../hooks/account';

interface Props {
  invitedEmail: string;
  signedIn: Person;
  onStay(): void;
}

/** An invitation was opened on a device where someone else is signed in, such as a family's phone. */
export function OtherAccountScreen({ invitedEmail: email, signedIn, onStay }: Props): ReactNode {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const name = signedIn.displayName;
  return (
    <WelcomeLayout tagline={t('tagline')} icon="account-switch-outline" title={t('otherAccount.title')}>
      <Quiet centered>{t('otherAccount.text', { email, name })}</Quiet>
      <Button onPress={signOut}>{t('otherAccount.switch', { email })}</Button>
      <Button kind="outlined" onPress={onStay}>
        {t('otherAccount.stay', { name })}
      </Button>
    </WelcomeLayout>
  );
}
