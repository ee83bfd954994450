import { email as emailField } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendOwnEmailCode } from '../../hooks/people';
import { useAccount } from '../../runtime/contexts';

interface Props {
  personId: string | undefined;
  typedEmail: string | null | undefined;
  /** The field for the code. */
  children: ReactNode;
}

/** Appears when HR types another address for themselves, since a slip there would lock them out. */
export function OwnEmailCode({ personId, typedEmail, children }: Props): ReactNode {
  const { t } = useTranslation('identity');
  const { person } = useAccount();
  const sendCode = useSendOwnEmailCode();
  const email = emailField.safeParse(typedEmail).data;
  if (personId !== person.id || !email || email === person.email) return null;

  const sent = sendCode.isSuccess && sendCode.variables.body.email === email;
  return (
    <>
      <Notice
        action={{
          label: t(sent ? 'ownEmail.sendAgain' : 'ownEmail.send'),
          busy: sendCode.isPending,
          onPress: () => sendCode.mutate({ body: { email } }),
        }}
      >
        {t(sent ? 'ownEmail.sent' : 'ownEmail.why', { email })}
      </Notice>
      {children}
    </>
  );
}
