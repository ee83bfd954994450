import { createWorkCalendar, dateOfDay, type DayRecord, minuteOf, type Page } from '@batente/domain';
import type { QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, usePersonRuntime } from '../runtime/contexts';
import { useIsOnline } from './account';
import { type Loadable, useApiQuery } from './api';
import { type OwnPunch, useClockSetup, useOwnPunches, useOwnZone } from './punches';

export interface TimelineDay extends DayRecord {
  /** The day's punches that only this device has. */
  queued: OwnPunch[];
}

/** Stands in for a day that has queued punches and was never read from the server. */
const UNREAD_DAY: Omit<DayRecord, 'personId' | 'personName' | 'date' | 'timezone'> = {
  status: null,
  lateMin: 0,
  workedMin: 0,
  deductedBreakMin: 0,
  incomplete: false,
  ended: false,
  employed: true,
  excused: false,
  imported: false,
  shift: null,
  holiday: null,
  marks: [],
  justifications: [],
};

/** A person's days from every period that was read before, the freshest last. */
function savedDays(queries: QueryClient, personId: string | undefined): DayRecord[] {
  return queries
    .getQueryCache()
    .findAll({ queryKey: ['listDays', { query: { personId } }] })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Page<DayRecord> | undefined)?.items ?? []);
}

/** The signed-in person's punches that the server does not have, oldest first, each with its work date. */
function useQueuedPunches(): (OwnPunch & { date: string })[] {
  const { timezone } = useAccount().company;
  const terms = useClockSetup().data?.terms;
  const punches = useOwnPunches();
  return useMemo(() => {
    const calendar = createWorkCalendar(terms ?? [], timezone);
    return punches
      .filter(({ state }) => state !== 'synced')
      .map((punch) => ({ ...punch, date: dateOfDay(calendar.workDayOf(minuteOf(punch.at))) }))
      .reverse();
  }, [punches, terms, timezone]);
}

/** A person's days, latest first. Offline, a period that was never read is pieced together from those that were. */
export function useDays(
  personId: string | undefined,
  { from, to }: { from: string; to: string },
): Loadable<TimelineDay[]> {
  const { queries } = usePersonRuntime();
  const { id, name } = useAccount().person;
  const online = useIsOnline();
  const timezone = useOwnZone();
  const ownQueue = useQueuedPunches();
  const { data, error, isFetching, refetch } = useApiQuery(
    'listDays',
    { query: { personId, from, to } },
    { enabled: Boolean(personId) },
  );

  const days = useMemo(() => {
    const queue = personId === id ? ownQueue : [];
    const records = [
      ...queue.map(({ date }) => ({ ...UNREAD_DAY, personId: id, personName: name, date, timezone })),
      ...(data?.items ?? (online ? [] : savedDays(queries, personId))),
    ];
    return [...new Map(records.map((day) => [day.date, day])).values()]
      .filter(({ date }) => from <= date && date <= to)
      .sort((a, b) => b.date.localeCompare(a.date))
      .map((day) => ({ ...day, queued: queue.filter(({ date }) => date === day.date) }));
  }, [data, from, id, name, online, ownQueue, personId, queries, timezone, to]);

  return { data: data || (!online && days.length > 0) ? days : undefined, error, isFetching, refetch };
}
