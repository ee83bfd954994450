import type { Companion, Site } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useSites = (enabled = true): List<Site> => useApiList('listSites', {}, { enabled });
export const useMapTiles = (): Query<'getMapTiles'> => useApiQuery('getMapTiles', {});

export const useCreateSite = (): Mutation<'createSite'> => useApiMutation('createSite');
export const useUpdateSite = (): Mutation<'updateSite'> => useApiMutation('updateSite');
export const useDeleteSite = (): Mutation<'deleteSite'> => useApiMutation('deleteSite');

export const useCompanions = (refetchInterval = 30_000): List<Companion> =>
  useApiList('listCompanions', {}, { refetchInterval });

export const useOfferPairing = (): Mutation<'offerPairing'> =>
  useApiMutation('offerPairing', { refreshes: [] });
export const useRevokeCompanion = (): Mutation<'revokeCompanion'> =>
  useApiMutation('revokeCompanion', { refreshes: ['listCompanions'] });
