import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import {
  type ClosedSpan,
  dayOfNextPunch,
  type DayPunch,
  firstMinuteOf,
  NO_BASIS,
  NO_HOURS,
  type TimesheetDay,
  type WorkCalendar,
} from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import type { ClosedPunches } from '../../db/schema/closings.ts';
import { findStoredDays } from '../../repositories/closed-timesheets.ts';
import { byPerson } from './groups.ts';

/** A closed period of one person. */
export interface ClosedPeriod {
  closingId: string;
  firstDay: number;
  lastDay: number;
  /** Null for someone who was added after it closed. */
  punches: ClosedPunches | null;
}

function punchesOf<P extends DayPunch>(...days: TimesheetDay<P>[]): P[] {
  const punches: P[] = [];
  for (const { marks } of days) for (const { punch } of marks) if (punch) punches.push(punch);
  return punches;
}

/** The minutes in which a punch that arrives later would belong to these days. */
function punchWindowOf(days: TimesheetDay[], calendar: WorkCalendar): Pick<ClosedPunches, 'since' | 'until'> {
  const firstDay = Math.min(...days.map(({ day }) => day));
  const nextDay = firstDay + days.length;
  const minutes = days.flatMap(({ marks }) => marks.map(({ minute }) => minute));
  const lastWorked = days.findLast(({ counted }) => counted.length > 0);
  const latest = Math.max(...minutes);
  let until = Math.max(firstMinuteOf(calendar, nextDay), latest + 1);
  // If the last entry has no exit, a punch well into the next date could still be that exit.
  while (lastWorked && dayOfNextPunch(calendar, { ...lastWorked, latest }, until) < nextDay) until++;
  return { since: Math.min(firstMinuteOf(calendar, firstDay), ...minutes), until };
}

export async function packDays(
  days: TimesheetDay[],
  calendar: WorkCalendar,
): Promise<{ days: Buffer; punches: ClosedPunches }> {
  const minutes = punchesOf(...days)
    .map(({ minute }) => minute)
    .sort((a, b) => a - b);
  return {
    days: await promisify(gzip)(JSON.stringify(days), { level: 1 }),
    punches: {
      counts: days.map((day) => punchesOf(day).length),
      first: minutes[0] ?? null,
      last: minutes.at(-1) ?? null,
      total: minutes.length,
      ...punchWindowOf(days, calendar),
    },
  };
}

const unpackDays = (packed: Buffer): TimesheetDay[] =>
  JSON.parse(gunzipSync(packed).toString()) as TimesheetDay[];

/** The stored days of some people's closed periods, which are unpacked only when asked for. */
export async function loadStoredDays(
  db: Database,
  wanted: { personId: string; closingId: string }[],
): Promise<(personId: string) => TimesheetDay[]> {
  const rowsOf = byPerson(wanted.length > 0 ? await findStoredDays(db, wanted) : []);
  return (personId) => rowsOf(personId).flatMap(({ days }) => (days ? unpackDays(days) : []));
}

export function closedSpansOf(periods: ClosedPeriod[]): ClosedSpan[] {
  return periods.flatMap(({ firstDay, lastDay, punches }) =>
    punches?.first != null && punches.last !== null
      ? { firstDay, lastDay, first: punches.first, last: punches.last }
      : [],
  );
}

const periodOn = (periods: ClosedPeriod[], day: number): ClosedPeriod | undefined =>
  periods.find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

/** No punch has arrived for the period since it closed. `allPunches` must span it. */
export function isSettled({ punches }: ClosedPeriod, allPunches: readonly DayPunch[]): boolean {
  if (!punches) return false;
  return (
    allPunches.filter(({ minute }) => punches.since <= minute && minute < punches.until).length ===
    punches.total
  );
}

export function hasLatePunches(days: TimesheetDay[], periods: ClosedPeriod[]): boolean {
  return days.some((day) => {
    const period = periodOn(periods, day.day);
    return period?.punches && period.punches.counts[day.day - period.firstDay] !== punchesOf(day).length;
  });
}

/** The day of someone who was not in the closing. */
function blankDay<P extends DayPunch>(day: TimesheetDay<P>): TimesheetDay<P> {
  return {
    ...day,
    marks: [],
    counted: [],
    status: 'off',
    lateMin: 0,
    workedMin: 0,
    incomplete: false,
    employed: false,
    excused: false,
    leave: [],
    importedTotals: null,
    hours: NO_HOURS,
    basis: NO_BASIS,
    alerts: [],
    losesWeeklyRest: false,
  };
}

/** Gives each stored mark the punch of its minute, with the details that were read. The punches are in time order. */
function claimPunches(stored: TimesheetDay[], punches: readonly DayPunch[]): Set<DayPunch> {
  const claimed = new Set<DayPunch>();
  let next = 0;
  for (const { marks } of stored) {
    for (const mark of marks) {
      if (!mark.punch) continue;
      // A mark that a correction moved may be earlier than the one before it, so step back first.
      while ((punches[next - 1]?.minute ?? -Infinity) >= mark.minute) next--;
      let punch = punches[next];
      while (punch && (punch.minute < mark.minute || claimed.has(punch))) punch = punches[++next];
      if (punch?.minute === mark.minute) claimed.add((mark.punch = punch));
    }
  }
  return claimed;
}

/**
 * Puts stored days in the place of computed ones. Their marks get back the details of their punches, and a punch that
 * no stored day has is a late one. A closed day that is not among `stored` is taken to be unchanged.
 */
export function withClosedDays<P extends DayPunch>(
  computed: TimesheetDay<P>[],
  allPunches: readonly P[],
  periods: ClosedPeriod[],
  stored: TimesheetDay[],
): TimesheetDay<P>[] {
  if (periods.length === 0) return computed;
  const claimed = claimPunches(stored, allPunches);
  const storedByDay = new Map(stored.map((day) => [day.day, day as TimesheetDay<P>]));

  return computed.map((day) => {
    const period = periodOn(periods, day.day);
    if (!period) return day;
    const closedDay = period.punches ? (storedByDay.get(day.day) ?? day) : blankDay(day);
    closedDay.closed = true;
    if (closedDay !== day) closedDay.latePunches = punchesOf(day).filter((punch) => !claimed.has(punch));
    return closedDay;
  });
}
