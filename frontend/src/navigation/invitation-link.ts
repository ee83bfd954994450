import { activationCodeIn, email } from '@batente/domain';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useAppRuntime } from '../runtime/contexts';

/** A link to Sign-in has an address if it came by mail, and a code if it came from an activation card. */
export interface SignInLink {
  email?: string;
  activation?: string;
}

export interface Invitation extends SignInLink {
  dismiss(): void;
}

function linkIn(url: string | null): SignInLink | undefined {
  const query = url?.match(/\/sign-in(\?[^#]*)/)?.[1] ?? '';
  const link = {
    email: email.safeParse(new URLSearchParams(query.slice(1)).get('email')).data,
    activation: activationCodeIn(query),
  };
  return link.email || link.activation ? link : undefined;
}

/** The invitation whose link opened the app, until it is dismissed or someone signs in. */
export function useInvitation(): Invitation | undefined {
  const { session } = useAppRuntime();
  const [link, setLink] = useState<SignInLink>();
  useEffect(() => {
    void Linking.getInitialURL().then((url) => setLink(linkIn(url)));
    const subscription = Linking.addEventListener('url', ({ url }) => setLink(linkIn(url)));
    return () => subscription.remove();
  }, []);
  useEffect(
    () => session.subscribe((now, before) => now.claims && !before.claims && setLink(undefined)),
    [session],
  );
  return link && { ...link, dismiss: () => setLink(undefined) };
}
