import type { PayrollSettings } from '@batente/domain';
import {
  type Loadable,
  type Mutation,
  type Query,
  useApiMutation,
  useApiQuery,
  useFreshOnOpening,
} from './api';

export const usePayrollSummary = (id: string): Query<'summarizePayroll'> =>
  useApiQuery('summarizePayroll', { params: { id } });

export const usePayrollSettings = (): Loadable<PayrollSettings> =>
  useFreshOnOpening(useApiQuery('getPayrollSettings', {}));

export const useSavePayrollSettings = (): Mutation<'savePayrollSettings'> =>
  useApiMutation('savePayrollSettings', { refreshes: ['getPayrollSettings'] });
