import type {
  BlockedPerson,
  LedgerVerification,
  RejectedPunch,
  ReviewCounts,
  RouteInput,
} from '@batente/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { usePersonRuntime } from '../runtime/contexts';
import { type List, type Mutation, useApiList, useApiMutation, useApiQuery } from './api';

export const useBlockedPeople = (): List<BlockedPerson> =>
  useApiList('listBlockedPeople', { query: { limit: 100 } }, { refetchInterval: 60_000 });

const useReviewCounts = (): ReviewCounts | undefined =>
  useApiQuery('countPunchReviews', {}, { refetchInterval: 60_000 }).data;

export const useBlockedCount = (): number => useReviewCounts()?.blockedPeople ?? 0;
export const useRejectedCount = (): number => useReviewCounts()?.rejectedPunches ?? 0;
export const useLookalikeCount = (): number => useReviewCounts()?.lookalikes ?? 0;
export const useReviewCount = (): number => useBlockedCount() + useRejectedCount() + useLookalikeCount();

export const useRejectedPunches = (query: RouteInput<'listRejectedPunches'>['query']): List<RejectedPunch> =>
  useApiList('listRejectedPunches', { query });

export const useAcceptRejectedPunches = (): Mutation<'acceptRejectedPunches'> =>
  useApiMutation('acceptRejectedPunches');
export const useDismissRejectedPunches = (): Mutation<'dismissRejectedPunches'> =>
  useApiMutation('dismissRejectedPunches');

interface LedgerCheck {
  /** The last step that the server answered. */
  progress: LedgerVerification | undefined;
  isRunning: boolean;
  error: Error | null;
  /** Starts afresh, or carries on from where a failure stopped it. */
  run(): void;
}

/** A verdict is never cached: it says how the ledger is now. */
export function useLedgerCheck(establishmentId?: string): LedgerCheck {
  const { api } = usePersonRuntime();
  const [progress, setProgress] = useState<LedgerVerification>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { signal } = (running.current = new AbortController());
      let step = progress?.finished ? undefined : progress;
      setProgress(step);
      while (!step?.finished && !signal.aborted) {
        step = await api.verifyLedger({ query: { establishmentId, after: step?.soundUpTo } }, { signal });
        setProgress(step);
      }
    },
  });
  return { progress, isRunning: isPending, error, run: mutate };
}
