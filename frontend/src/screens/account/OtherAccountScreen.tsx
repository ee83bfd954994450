import type { Person } from '@batente/domain';
import { Button, WelcomeLayout } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Quiet } from '../../components/Quiet';
import { useSignOut } from '../../hooks/account';

interface Props {
  /** Absent for an activation code. */
  invitedEmail?: string;
  signedIn: Person;
  onStay(): void;
}

/** An invitation was opened on a device where someone else is signed in, such as a family's phone. */
export function OtherAccountScreen({ invitedEmail: email, signedIn, onStay }: Props): ReactNode {
  const { t } = useTranslation(['account', 'activation']);
  const signOut = useSignOut();
  const name = signedIn.displayName;
  return (
    <WelcomeLayout tagline={t('tagline')} icon="account-switch-outline" title={t('otherAccount.title')}>
      <Quiet centered>
        {email ? t('otherAccount.text', { email, name }) : t('activation:otherAccount', { name })}
      </Quiet>
      <Button onPress={signOut}>
        {email ? t('otherAccount.switch', { email }) : t('activation:switch')}
      </Button>
      <Button kind="outlined" onPress={onStay}>
        {t('otherAccount.stay', { name })}
      </Button>
    </WelcomeLayout>
  );
}
