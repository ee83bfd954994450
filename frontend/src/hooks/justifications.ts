import type { CorrectionBatch, Justification, NewJustification, RouteInput } from '@batente/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePersonRuntime } from '../runtime/contexts';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

const EVERY_MINUTE = { refetchInterval: 60_000 };

export type Decision = 'approve' | 'reject' | 'annul';

export const useJustifications = (query: RouteInput<'listJustifications'>['query']): List<Justification> =>
  useApiList('listJustifications', { query }, EVERY_MINUTE);

export const usePendingJustificationCount = (): number | undefined =>
  useApiQuery('countPendingJustifications', {}, EVERY_MINUTE).data?.count;

export const useCreateJustification = (firstKey?: string): Mutation<'createJustification'> =>
  useApiMutation('createJustification', { firstKey });

export const useDecideJustification = (decision: Decision): Mutation<`${Decision}Justification`> =>
  useApiMutation(`${decision}Justification`);

export const useWithdrawJustification = (): Mutation<'withdrawJustification'> =>
  useApiMutation('withdrawJustification');

// What a change would do is true only at the moment of asking, so these are never kept.

export function useJustificationEffect(id: string): Query<'getJustificationEffect'> {
  const { api } = usePersonRuntime();
  return useQuery({
    queryKey: ['getJustificationEffect', id],
    queryFn: ({ signal }) => api.getJustificationEffect({ params: { id } }, { signal }),
    gcTime: 0,
  });
}

export function useJustificationPreview(body: NewJustification): Query<'previewJustification'> {
  const { api } = usePersonRuntime();
  return useQuery({
    queryKey: ['previewJustification', body],
    queryFn: ({ signal }) => api.previewJustification({ body }, { signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export const useCorrections = (): List<CorrectionBatch> => useApiList('listCorrections', { query: {} });
export const usePreviewCorrection = (): Mutation<'previewCorrection'> =>
  useApiMutation('previewCorrection', { refreshes: [] });
export const useCreateCorrection = (): Mutation<'createCorrection'> => useApiMutation('createCorrection');
export const useAnnulCorrection = (): Mutation<'annulCorrection'> => useApiMutation('annulCorrection');
