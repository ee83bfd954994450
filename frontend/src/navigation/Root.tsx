import { canClockIn } from '@batente/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAccountQuery } from '../hooks/account';
import { useFaceReadiness } from '../hooks/faces';
import { useClockSetup } from '../hooks/punches';
import { useShiftReminders } from '../hooks/reminders';
import { AccountContext, PersonContext, useAppRuntime } from '../runtime/contexts';
import { type PersonRuntime, startPerson } from '../runtime/person-runtime';
import { AccountLoadingScreen } from '../screens/account/AccountLoadingScreen';
import { CompanySetupScreen } from '../screens/account/CompanySetupScreen';
import { OtherAccountScreen } from '../screens/account/OtherAccountScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { type Invitation, useInvitation } from './invitation-link';
import { LoneScreen } from './LoneScreen';
import { useMainNavigator } from './use-main-navigator';

/** Fetches all that a punch needs, whichever screen is open: the signal may be gone by the time Clock is. */
function ReadyToClockInOffline(): null {
  useClockSetup();
  useFaceReadiness();
  return null;
}

function ShiftReminders(): null {
  useShiftReminders();
  return null;
}

function SignedIn({ invitation }: { invitation: Invitation | undefined }): ReactNode {
  const { notifications } = useAppRuntime().services;
  const screens = useMainNavigator();
  const query = useAccountQuery();
  const { person, company, supervises = false, hasBank = false } = query.data ?? {};
  const account = useMemo(
    () => (person && company ? { person, company, supervises, hasBank } : null),
    [person, company, supervises, hasBank],
  );
  const [justFounded, setJustFounded] = useState(false);

  if (!person) return <AccountLoadingScreen query={query} />;
  if (invitation && invitation.email !== person.email)
    return (
      <OtherAccountScreen invitedEmail={invitation.email} signedIn={person} onStay={invitation.dismiss} />
    );
  if (!account) {
    return (
      <LoneScreen path="company-setup">
        {() => <CompanySetupScreen onCreated={() => setJustFounded(true)} />}
      </LoneScreen>
    );
  }
  const MainNavigator = screens.data;
  if (!MainNavigator) return <AccountLoadingScreen query={screens} />;
  return (
    <AccountContext value={account}>
      {canClockIn(person) && <ReadyToClockInOffline />}
      {canClockIn(person) && notifications && <ShiftReminders />}
      <MainNavigator key={person.role} firstScreen={justFounded ? 'Employees' : undefined} />
    </AccountContext>
  );
}

function PersonScope({ personId, children }: { personId: string; children: ReactNode }): ReactNode {
  const app = useAppRuntime();
  const [runtime, setRuntime] = useState<PersonRuntime>();
  useEffect(() => {
    const started = startPerson(app, personId);
    void started.then(setRuntime);
    return () => void started.then(({ stop }) => stop());
  }, [app, personId]);

  if (!runtime) return null;
  return (
    <PersonContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>{children}</QueryClientProvider>
    </PersonContext>
  );
}

export function Root(): ReactNode {
  const personId = useStore(useAppRuntime().session, (session) => session.claims?.sub);
  const invitation = useInvitation();
  if (personId) {
    return (
      <PersonScope key={personId} personId={personId}>
        <SignedIn invitation={invitation} />
      </PersonScope>
    );
  }
  return <LoneScreen path="sign-in">{(params) => <SignInScreen link={invitation ?? params} />}</LoneScreen>;
}
