import {
  type Closing,
  type ClosingPeriod,
  type ClosingRow,
  type RouteInput,
  activeClosings,
} from '@batente/domain';
import { useEffect } from 'react';
import { usePersonRuntime } from '../runtime/contexts';
import { type List, type Mutation, type Query, useApiList, useApiMutation, useApiQuery } from './api';

const PROGRESS_EVERY_MS = 1000;

export function useActiveClosings(establishmentId?: string | null): Closing[] | undefined {
  const closings = useApiList('listClosings', {}).data;
  return closings && activeClosings(closings, establishmentId);
}

export function useClosingRows(query: RouteInput<'listClosingRows'>['query']): List<ClosingRow> {
  const list = useApiList('listClosingRows', { query });
  // A list keeps its last rows while new ones load, and another period's figures must not stand under these dates.
  const isOfOtherDates = list.data?.some(({ from, to }) => from !== query.from || to !== query.to);
  return isOfOtherDates ? { ...list, data: undefined, total: undefined } : list;
}

export const useOpenItemCounts = (query: ClosingPeriod, enabled = true): Query<'countOpenItems'> =>
  useApiQuery('countOpenItems', { query }, { enabled });

/** Follows a closing that is under way, and refreshes everything when it ends. */
export function useClosingProgress(closing: Closing): Closing {
  const { queries } = usePersonRuntime();
  const latest =
    useApiQuery('getClosing', { params: { id: closing.id } }, { refetchInterval: PROGRESS_EVERY_MS }).data ??
    closing;
  const ended = latest.state !== 'closing';
  useEffect(() => {
    if (ended) void queries.invalidateQueries();
  }, [ended, queries]);
  return latest;
}

export const useClosePeriod = (): Mutation<'closePeriod'> => useApiMutation('closePeriod');
export const useReopenClosing = (): Mutation<'reopenClosing'> => useApiMutation('reopenClosing');
export const useWaiveLostRest = (): Mutation<'waiveLostRest'> => useApiMutation('waiveLostRest');
export const useWaiveHolidayPay = (): Mutation<'waiveHolidayPay'> => useApiMutation('waiveHolidayPay');
