import type { Justification } from '@batente/domain';
import { type List, type Mutation, useApiList, useApiMutation, useApiQuery } from './api';

const EVERY_MINUTE = { refetchInterval: 60_000 };

export type Decision = 'approve' | 'reject';

export const useJustifications = (state: Justification['state']): List<Justification> =>
  useApiList('listJustifications', { query: { state, limit: 20 } }, EVERY_MINUTE);

export const usePendingJustificationCount = (): number | undefined =>
  useApiQuery('countPendingJustifications', {}, EVERY_MINUTE).data?.count;

export const useCreateJustification = (firstKey?: string): Mutation<'createJustification'> =>
  useApiMutation('createJustification', { firstKey });

export const useDecideJustification = (decision: Decision): Mutation<`${Decision}Justification`> =>
  useApiMutation(`${decision}Justification`);
