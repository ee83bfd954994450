import { type Mutation, type Query, useApiMutation, useApiQuery } from './api';
import { type Download, useDownload } from './download';

export const useSharedClockStatus = (id: string): Query<'getSharedClockStatus'> =>
  useApiQuery('getSharedClockStatus', { params: { id } });

export const useSetCompanionMode = (): Mutation<'setCompanionMode'> => useApiMutation('setCompanionMode');
export const useRevokeBadge = (): Mutation<'revokeBadge'> => useApiMutation('revokeBadge');
export const useAgreeToSharedClocks = (): Mutation<'agreeToSharedClocks'> =>
  useApiMutation('agreeToSharedClocks');
export const usePrintBadges = (): Download<'printBadges'> => useDownload('printBadges');
