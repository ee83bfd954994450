import { email } from '@batente/domain';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useAppRuntime } from '../runtime/contexts';

function addressIn(url: string | null): string | undefined {
  const query = url?.match(/\/sign-in\?([^#]*)/)?.[1];
  return email.safeParse(new URLSearchParams(query).get('email')).data;
}

export interface Invitation {
  email: string;
  dismiss(): void;
}

/** The invitation whose link opened the app, until it is dismissed or someone signs in. */
export function useInvitation(): Invitation | undefined {
  const { session } = useAppRuntime();
  const [address, setAddress] = useState<string>();
  useEffect(() => {
    void Linking.getInitialURL().then((url) => setAddress(addressIn(url)));
    const subscription = Linking.addEventListener('url', ({ url }) => setAddress(addressIn(url)));
    return () => subscription.remove();
  }, []);
  useEffect(
    () => session.subscribe((now, before) => now.claims && !before.claims && setAddress(undefined)),
    [session],
  );
  return address ? { email: address, dismiss: () => setAddress(undefined) } : undefined;
}
