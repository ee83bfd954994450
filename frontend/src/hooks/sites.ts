import type { Site } from '@batente/domain';
import { type List, type Mutation, useApiList, useApiMutation } from './api';

export const useSites = (): List<Site> => useApiList('listSites', {});

export const useCreateSite = (): Mutation<'createSite'> => useApiMutation('createSite');
export const useUpdateSite = (): Mutation<'updateSite'> => useApiMutation('updateSite');
export const useDeleteSite = (): Mutation<'deleteSite'> => useApiMutation('deleteSite');
