import type { Schedule } from '@batente/domain';
import { type List, type Mutation, useApiList, useApiMutation } from './api';

export const useSchedules = (): List<Schedule> => useApiList('listSchedules', {});

export const useCreateSchedule = (): Mutation<'createSchedule'> => useApiMutation('createSchedule');
export const useUpdateSchedule = (): Mutation<'updateSchedule'> => useApiMutation('updateSchedule');
export const useDeleteSchedule = (): Mutation<'deleteSchedule'> => useApiMutation('deleteSchedule');
