import type { Checklist, ChecklistPerson } from '@batente/domain';
import { type List, type Mutation, useApiList, useApiMutation } from './api';

export const useChecklists = (): List<Checklist> => useApiList('listChecklists', {});

export const useChecklistPeople = (id: string, search: string): List<ChecklistPerson> =>
  useApiList('listChecklistPeople', { params: { id }, query: { search } });

export const useCreateChecklist = (): Mutation<'createChecklist'> => useApiMutation('createChecklist');
export const useUpdateChecklist = (): Mutation<'updateChecklist'> => useApiMutation('updateChecklist');
export const useDeleteChecklist = (): Mutation<'deleteChecklist'> => useApiMutation('deleteChecklist');
export const useAssignChecklist = (): Mutation<'assignChecklist'> => useApiMutation('assignChecklist');
export const useUnassignChecklist = (): Mutation<'unassignChecklist'> => useApiMutation('unassignChecklist');
