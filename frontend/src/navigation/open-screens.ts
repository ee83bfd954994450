import { type Account, reachOf, type Role } from '@batente/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../runtime/contexts';
import type { Screen, ScreenName } from './screen';
import { screens } from './screens';

export const HOME_SCREENS: Record<Role, ScreenName> = {
  employee: 'Clock',
  hr: 'Dashboard',
  candidate: 'MyProfile',
};

export interface OpenScreen extends Omit<Screen, 'title'> {
  name: ScreenName;
  title: string;
}

function mayOpen({ access }: Screen, account: Pick<Account, 'person' | 'supervises' | 'hasBank'>): boolean {
  const { person, supervises } = account;
  if (typeof access === 'string') return reachOf(access, person.role, supervises) !== undefined;
  return typeof access === 'function' ? access(person, account) : access.includes(person.role);
}

/** The screens that the signed-in person may open, with their titles translated. */
export function useOpenScreens(): OpenScreen[] {
  const { t } = useTranslation();
  const account = useAccount();
  return useMemo(
    () =>
      (Object.entries(screens) as [ScreenName, Screen][])
        .filter(([, screen]) => mayOpen(screen, account))
        .map(([name, screen]) => ({ ...screen, name, title: t(screen.title as never) })),
    [account, t],
  );
}
