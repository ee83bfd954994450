import type { Opening } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useOpenings = (): List<Opening> => useApiList('listOpenings', {});
export const useListedOpenings = (): Query<'listListedOpenings'> => useApiQuery('listListedOpenings', {});

export const useCreateOpening = (): Mutation<'createOpening'> => useApiMutation('createOpening');
export const useUpdateOpening = (): Mutation<'updateOpening'> => useApiMutation('updateOpening');
export const useDeleteOpening = (): Mutation<'deleteOpening'> => useApiMutation('deleteOpening');

export const useCreateApplication = (): Mutation<'createApplication'> => useApiMutation('createApplication');
export const useChangeStage = (): Mutation<'changeStage'> => useApiMutation('changeStage');
export const useWithdrawApplication = (): Mutation<'withdrawApplication'> =>
  useApiMutation('withdrawApplication');
export const useDeleteApplication = (): Mutation<'deleteApplication'> => useApiMutation('deleteApplication');
export const useHireApplicant = (): Mutation<'hireApplicant'> => useApiMutation('hireApplicant');
