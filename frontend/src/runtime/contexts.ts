import type { Company, Person } from '@batente/domain';
import { type Context, createContext, use } from 'react';
import type { Services } from '../services/services';
import type { AppRuntime } from './app-runtime';
import type { PersonRuntime } from './person-runtime';

interface Member {
  person: Person;
  company: Company;
  supervises: boolean;
  hasBank: boolean;
}

export const AppContext = createContext<AppRuntime | null>(null);
export const PersonContext = createContext<PersonRuntime | null>(null);
export const AccountContext = createContext<Member | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('This hook was used outside its provider.');
  return value;
}

export const useAppRuntime = (): AppRuntime => useProvided(AppContext);
export const usePersonRuntime = (): PersonRuntime => useProvided(PersonContext);
export const useServices = (): Services => useAppRuntime().services;

/** Who is signed in, and their company. Every screen behind the drawer has both. */
export const useAccount = (): Member => useProvided(AccountContext);
