import { type Account, type CompanyChoice, type Permission, type Reach, reachOf } from '@batente/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLanguage } from '../i18n/formats';
import { useAccount, useAppRuntime, usePersonRuntime } from '../runtime/contexts';
import { type Mutation, type Query, useApiMutation } from './api';
import { useMessages } from './messages';
import { useResending } from './resending';

interface SignInActions {
  requestCode(email: string): Promise<unknown>;
  /** Signs in, or answers with the companies to choose from. */
  verifyCode(answer: { email: string; code: string; companyId?: string }): Promise<CompanyChoice | null>;
  activate(code: string): Promise<void>;
}

export function useSignIn(): SignInActions {
  const { services, session } = useAppRuntime();
  const language = useLanguage();
  const api = useMemo(() => services.createApi(() => null), [services]);
  const send = useResending();
  return {
    requestCode: (email) => api.requestCode({ body: { email, language } }),
    async verifyCode(answer) {
      const result = await send('verifyCode', answer, (options) =>
        api.verifyCode({ body: { ...answer, language } }, options),
      );
      if ('companies' in result) return result;
      await session.getState().signIn(result.token);
      return null;
    },
    async activate(code) {
      const { token } = await send('activate', { code }, (options) =>
        api.activate({ body: { code, language } }, options),
      );
      await session.getState().signIn(token);
    },
  };
}

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation(['common', 'activation']);
  const { session } = useAppRuntime();
  const { queue, queries } = usePersonRuntime();
  const { confirm } = useMessages();
  return async () => {
    const count = queue.store.getState().entries.filter((entry) => entry.state === 'pending').length;
    const needsNewCode = queries.getQueryData<Account>(['getAccount'])?.person.email === null;
    const warnings = [
      count > 0 && t('unsentPunches.text', { count }),
      needsNewCode && t('activation:signOut.text'),
    ];
    const question = {
      title: t(count > 0 ? 'unsentPunches.title' : 'activation:signOut.title'),
      text: warnings.filter(Boolean).join(' '),
      confirmLabel: t('signOut'),
    };
    if (!question.text || (await confirm(question))) await session.getState().signOut();
  };
}

export function useAccountQuery(): Query<'getAccount'> {
  const { clock } = useAppRuntime();
  const { api } = usePersonRuntime();
  return useQuery({
    queryKey: ['getAccount'],
    async queryFn() {
      const askedAt = Date.now();
      const account = await api.getAccount({});
      clock.compareWithServer(account.serverTime, askedAt);
      return account;
    },
    meta: { keepOffline: true },
    refetchInterval: 60_000,
  });
}

/** Whose records a permission gives the signed-in person. Undefined if they do not have it. */
export function useReach(permission: Permission): Reach | undefined {
  const { person, supervises } = useAccount();
  return reachOf(permission, person.role, supervises);
}

export const useIsOnline = (): boolean =>
  useStore(usePersonRuntime().connection, (connection) => connection.online);

export const useUpdatePreferences = (): Mutation<'updatePreferences'> => useApiMutation('updatePreferences');
export const useCreateCompany = (): Mutation<'createCompany'> => useApiMutation('createCompany');
export const useUpdateCompany = (): Mutation<'updateCompany'> => useApiMutation('updateCompany');
