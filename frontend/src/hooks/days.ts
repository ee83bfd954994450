import {
  dateOfDay,
  type DayRecord,
  markOwnDates,
  minuteOf,
  NO_EXPLANATION,
  NO_HOURS,
  type Page,
} from '@batente/domain';
import type { QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, usePersonRuntime } from '../runtime/contexts';
import { useIsOnline } from './account';
import { type Loadable, useApiQuery } from './api';
import { type OwnPunch, useKnownClockSetup, useOwnPunches, useOwnZone } from './punches';

export interface TimelineDay extends DayRecord {
  /** One's own punches that the record lacks: still queued, or made since it was saved on this device. */
  unlisted: OwnPunch[];
}

/** A blank day, to show this device's punches on a date that was never read from the server. */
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
  flexible: false,
  hasSchedule: true,
  hours: NO_HOURS,
  explanation: NO_EXPLANATION,
  alerts: [],
  leave: [],
  likelyRepeatPunchId: null,
  closed: false,
  holiday: null,
  marks: [],
  latePunches: [],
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

/** The signed-in person's queued and latest punches, oldest first, each with its work date. */
function useLatestPunches(): (OwnPunch & { date: string })[] {
  const zone = useOwnZone();
  const { days, recentPunches } = useKnownClockSetup() ?? {};
  const punches = useOwnPunches(recentPunches);
  return useMemo(() => {
    const newPunches = punches.map((punch) => ({ ...punch, minute: minuteOf(punch.at) }));
    return markOwnDates({ days: days ?? [], zone, newPunches }).flatMap(({ day, marks }) =>
      marks.flatMap(({ punch }) => (punch ? { ...punch, date: dateOfDay(day) } : [])),
    );
  }, [days, punches, zone]);
}

/**
 * A person's days, latest first. Offline, a period that was never read is pieced together from those that were,
 * and may lack days: only one that `isWhole` can be added up.
 */
export function useDays(
  personId: string | undefined,
  { from, to }: { from: string; to: string },
): Loadable<TimelineDay[]> & { isWhole: boolean } {
  const { queries } = usePersonRuntime();
  const { id, name } = useAccount().person;
  const online = useIsOnline();
  const timezone = useOwnZone();
  const ownLatest = useLatestPunches();
  const { data, error, isFetching, refetch } = useApiQuery(
    'listDays',
    { query: { personId, from, to } },
    { enabled: Boolean(personId) },
  );

  const days = useMemo(() => {
    const latest = personId === id ? ownLatest : [];
    const records = [
      ...latest.map(({ date }) => ({ ...UNREAD_DAY, personId: id, personName: name, date, timezone })),
      ...(data?.items ?? (online ? [] : savedDays(queries, personId))),
    ];
    const listed = new Set(records.flatMap(({ marks }) => marks.map(({ punch }) => punch?.id)));
    const unlisted = latest.filter((punch) => !listed.has(punch.id));
    return [...new Map(records.map((day) => [day.date, day])).values()]
      .filter(({ date }) => from <= date && date <= to)
      .sort((a, b) => b.date.localeCompare(a.date))
      .map((day) => ({ ...day, unlisted: unlisted.filter(({ date }) => date === day.date) }));
  }, [data, from, id, name, online, ownLatest, personId, queries, timezone, to]);

  return {
    data: data || (!online && days.length > 0) ? days : undefined,
    isWhole: Boolean(data),
    error,
    isFetching,
    refetch,
  };
}
