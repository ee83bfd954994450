import type { EmploymentPeriod } from '@batente/domain';
import { type List, type Mutation, useApiList, useApiMutation } from './api';

export const useTerms = (id: string): List<EmploymentPeriod> => useApiList('listTerms', { params: { id } });

export const useChangeTerms = (): Mutation<'changeTerms'> => useApiMutation('changeTerms');
export const useTerminatePerson = (): Mutation<'terminatePerson'> => useApiMutation('terminatePerson');
export const useRehirePerson = (): Mutation<'rehirePerson'> => useApiMutation('rehirePerson');
