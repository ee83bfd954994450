import type { Rota, RouteInput } from '@batente/domain';
import { type Loadable, type Mutation, useApiMutation, useApiQuery } from './api';

export const useRota = (query: RouteInput<'getRota'>['query']): Loadable<Rota> =>
  useApiQuery('getRota', { query });

export const useCheckShifts = (): Mutation<'checkShifts'> =>
  useApiMutation('checkShifts', { refreshes: [], silent: true });
export const useChangeShifts = (): Mutation<'changeShifts'> =>
  useApiMutation('changeShifts', { silent: true });
export const useResetShift = (): Mutation<'resetShift'> => useApiMutation('resetShift');
