import { DAY_MINUTES, dayOfDate, type Instant } from '../time/calendar.ts';
import { fromWallMinute } from '../time/zones.ts';
import type { ClockDay } from './contract.ts';
import type { Correction } from './corrections.ts';
import { dayOfNextPunch, type DayPunch, markDates, type MarkedDate } from './marks.ts';

/** What a phone knows: the server's days, and the punches that are not in them yet. */
export interface OwnClock<P extends DayPunch = DayPunch> {
  days: ClockDay[];
  /** For a date that the days do not reach. */
  zone: string;
  newPunches: P[];
}

export interface NextEvent {
  kind: 'entry' | 'breakStart' | 'breakEnd' | 'exit';
  /** When it is planned; null where the schedule gives no hour. */
  minute: Instant | null;
}

function calendarOf({ days, zone }: OwnClock): (day: number) => Omit<ClockDay, 'date' | 'counted'> {
  const byDay = new Map(days.map((day) => [dayOfDate(day.date), day]));
  return (day) =>
    byDay.get(day) ?? {
      zone,
      startsAt: fromWallMinute(zone, day * DAY_MINUTES),
      shift: null,
      flexible: false,
    };
}

/** The work dates of the server's marks and of the new punches. */
export function markOwnDates<P extends DayPunch>(clock: OwnClock<P>): MarkedDate<P>[] {
  const known = clock.days.flatMap(({ date, counted }) =>
    counted.map((minute): Correction => ({ type: 'add', minute, date, reason: 'other', text: '' })),
  );
  return [...markDates(calendarOf(clock), clock.newPunches, known).values()].sort((a, b) => a.day - b.day);
}

/** The punch that a person is expected to make next. */
export function nextEvent(clock: OwnClock, now: Instant): NextEvent {
  const calendar = calendarOf(clock);
  const latest = markOwnDates(clock).at(-1);
  const today = dayOfNextPunch(calendar, latest, now);
  const counted = latest?.day === today ? latest.counted : [];
  const { shift, flexible } = calendar(today);
  const last = counted.at(-1);
  const planned = (minute: Instant | null | undefined): Instant | null =>
    flexible ? null : (minute ?? null);
  const breakFitsAfter = (minute: Instant): boolean =>
    shift !== null && shift.breakMin > 0 && (flexible || minute + shift.breakMin < shift.end);

  if (counted.length % 2 === 1) {
    return counted.length === 1 && breakFitsAfter(now)
      ? { kind: 'breakStart', minute: planned(shift?.breakStart) }
      : { kind: 'exit', minute: planned(shift?.end) };
  }
  if (shift && now < shift.end) {
    if (last === undefined) return { kind: 'entry', minute: planned(shift.start) };
    if (counted.length === 2 && breakFitsAfter(last))
      return { kind: 'breakEnd', minute: (shift.breakStart ?? last) + shift.breakMin };
  }
  const coming = clock.days.find((day) => day.shift && dayOfDate(day.date) > today);
  return { kind: 'entry', minute: coming?.shift && !coming.flexible ? coming.shift.start : null };
}
