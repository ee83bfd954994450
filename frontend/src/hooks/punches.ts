import type { QueueEntry } from '@batente/client/offline';
import { type ClockSetup, minuteOf, type OwnClock, type Punch, type RouteInput } from '@batente/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount, usePersonRuntime } from '../runtime/contexts';
import { type List, type Query, useApiList, useApiQuery } from './api';
import { useToday } from './time';

export const usePunches = (query: RouteInput<'listPunches'>['query']): List<Punch> =>
  useApiList('listPunches', { query });

export const useReceipt = (id: string, enabled = true): Query<'getReceipt'> =>
  useApiQuery('getReceipt', { params: { id } }, { enabled });

export function useClockSetup(options?: { refetchOnMount: boolean }): UseQueryResult<ClockSetup> {
  const { api, faceGate } = usePersonRuntime();
  return useQuery({
    queryKey: ['getClockSetup'],
    async queryFn() {
      const countedBefore = faceGate.store.getState();
      const setup = await api.getClockSetup({});
      // A face check made while the answer travelled is newer than the answer.
      if (faceGate.store.getState() === countedBefore) faceGate.adopt(setup.faceGate, setup.faceMisses);
      return setup;
    },
    meta: { keepOffline: true },
    refetchInterval: 60_000,
    ...options,
  });
}

/** The app's root keeps it fresh. Asking again on each screen would multiply the morning rush's reads. */
export const useKnownClockSetup = (): ClockSetup | undefined => useClockSetup({ refetchOnMount: false }).data;

/** The signed-in person's zone today. */
export function useOwnZone(): string {
  const { company } = useAccount();
  const today = useToday();
  return useKnownClockSetup()?.days.findLast(({ date }) => date <= today)?.zone ?? company.timezone;
}

/** One of the person's own punches, whether the server has it or only this device. */
export interface OwnPunch
  extends Pick<Punch, 'id' | 'at' | 'method' | 'nsr'>, Pick<QueueEntry, 'state' | 'error'> {
  timezone?: string;
}

/** The punches on this device merged into those that the server listed, latest first. */
export function useOwnPunches(listed?: Punch[]): OwnPunch[] {
  const { queue } = usePersonRuntime();
  const entries = useStore(queue.store, (state) => state.entries);
  useEffect(() => void queue.confirm(listed ?? []), [queue, listed, entries]);
  return useMemo(() => {
    const byId = new Map<string, OwnPunch>();
    for (const { punch, state, nsr = null, error } of entries)
      byId.set(punch.id, { ...punch, state, nsr, error });
    for (const punch of listed ?? []) byId.set(punch.id, { ...punch, state: 'synced' });
    return [...byId.values()].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  }, [entries, listed]);
}

/** The server's days of the signed-in person, with the punches that only this device has. */
export function useOwnClock(): OwnClock<OwnPunch & { minute: number }> {
  const { days, recentPunches } = useKnownClockSetup() ?? {};
  const punches = useOwnPunches(recentPunches);
  const zone = useOwnZone();
  return useMemo(() => {
    const isNew = ({ id, state }: OwnPunch): boolean =>
      state !== 'failed' && !recentPunches?.some((listed) => listed.id === id);
    return {
      days: days ?? [],
      zone,
      newPunches: punches.filter(isNew).map((punch) => ({ ...punch, minute: minuteOf(punch.at) })),
    };
  }, [days, punches, recentPunches, zone]);
}
