import type { Leave, RouteInput } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useLeaves = (query: RouteInput<'listLeaves'>['query']): List<Leave> =>
  useApiList('listLeaves', { query });

export const useLeave = (id: string): Query<'getLeave'> => useApiQuery('getLeave', { params: { id } });

export const useCreateLeaves = (): Mutation<'createLeaves'> =>
  useApiMutation('createLeaves', { silent: true });
export const useUpdateLeave = (): Mutation<'updateLeave'> => useApiMutation('updateLeave', { silent: true });
export const useCancelLeaves = (): Mutation<'cancelLeaves'> => useApiMutation('cancelLeaves');
export const useRemoveLeaveAttachment = (): Mutation<'removeLeaveAttachment'> =>
  useApiMutation('removeLeaveAttachment');
