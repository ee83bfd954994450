import type { Checklist, ChecklistPerson, RouteInput } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useChecklists = (): List<Checklist> => useApiList('listChecklists', {});

export const useChecklistPeople = (
  id: string,
  query: RouteInput<'listChecklistPeople'>['query'],
): List<ChecklistPerson> => useApiList('listChecklistPeople', { params: { id }, query });

export const useChecklistProgress = (id: string): Query<'getChecklistProgress'> =>
  useApiQuery('getChecklistProgress', { params: { id } });

export const useCreateChecklist = (): Mutation<'createChecklist'> => useApiMutation('createChecklist');
export const useUpdateChecklist = (): Mutation<'updateChecklist'> => useApiMutation('updateChecklist');
export const useDeleteChecklist = (): Mutation<'deleteChecklist'> => useApiMutation('deleteChecklist');
export const useAssignChecklist = (): Mutation<'assignChecklist'> => useApiMutation('assignChecklist');
export const useUnassignChecklist = (): Mutation<'unassignChecklist'> => useApiMutation('unassignChecklist');
export const useRemindOfChecklist = (): Mutation<'remindOfChecklist'> => useApiMutation('remindOfChecklist');
