import type { Holiday } from '@batente/domain';
import { type List, type Mutation, useApiList, useApiMutation } from './api';

export const useHolidays = (year: number): List<Holiday> => useApiList('listHolidays', { query: { year } });

export const useCreateHoliday = (): Mutation<'createHoliday'> => useApiMutation('createHoliday');
export const useDeleteHoliday = (): Mutation<'deleteHoliday'> => useApiMutation('deleteHoliday');
