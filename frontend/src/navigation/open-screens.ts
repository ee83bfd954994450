import { reachOf, type Role } from '@batente/domain';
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

/** The screens that the signed-in person may open, with their titles translated. */
export function useOpenScreens(): OpenScreen[] {
  const { t } = useTranslation();
  const account = useAccount();
  const { person, supervises } = account;

  function mayOpen({ access }: Screen): boolean {
    if (typeof access === 'string') return reachOf(access, person.role, supervises) !== undefined;
    return typeof access === 'function' ? access(person, account) : access.includes(person.role);
  }
  return (Object.entries(screens) as [ScreenName, Screen][])
    .filter(([, screen]) => mayOpen(screen))
    .map(([name, screen]) => ({ ...screen, name, title: t(screen.title as never) }));
}
