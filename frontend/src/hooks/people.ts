import type { Person, RouteInput } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const usePeople = (query: RouteInput<'listPeople'>['query']): List<Person> =>
  useApiList('listPeople', { query });

export const usePerson = (id: string | undefined): Query<'getPerson'> =>
  useApiQuery('getPerson', { params: { id: id ?? '' } }, { enabled: Boolean(id) });

export const useCreatePerson = (): Mutation<'createPerson'> => useApiMutation('createPerson');
export const useUpdatePerson = (): Mutation<'updatePerson'> => useApiMutation('updatePerson');
export const useDeactivatePerson = (): Mutation<'deactivatePerson'> => useApiMutation('deactivatePerson');
export const useReactivatePerson = (): Mutation<'reactivatePerson'> => useApiMutation('reactivatePerson');
export const useResendInvitation = (): Mutation<'resendInvitation'> => useApiMutation('resendInvitation');
export const useSignOutEverywhere = (): Mutation<'signOutEverywhere'> => useApiMutation('signOutEverywhere');
export const useSendOwnEmailCode = (): Mutation<'sendOwnEmailCode'> =>
  useApiMutation('sendOwnEmailCode', { refreshes: [] });
