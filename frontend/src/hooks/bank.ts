import type { BankSummary } from '@batente/domain';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

export const useBanks = (search: string): List<BankSummary> => useApiList('listBanks', { query: { search } });

export const useBank = (personId: string): Query<'getBank'> =>
  useApiQuery('getBank', { params: { personId }, query: {} });

export const useAddBankEntry = (): Mutation<'addBankEntry'> => useApiMutation('addBankEntry');
export const useDeleteBankEntry = (): Mutation<'deleteBankEntry'> => useApiMutation('deleteBankEntry');
