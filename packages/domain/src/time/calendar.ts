/**
 * Dates and times as whole numbers, which keeps a month of a large company cheap to compute.
 * A "day" counts from 1970-01-01 and a "minute" from its midnight.
 */
/** A moment, as whole minutes since 1970 in UTC. */
export type Instant = number;

/** What a zone's wall clock reads, counted like an `Instant`. In São Paulo it is the instant less 180. */
export type WallMinute = number;

/** A time of day, in minutes since midnight. */
export type MinuteOfDay = number;

/** A length of time in whole minutes. */
export type Minutes = number;

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export function dayOfDate(isoDate: string): number {
  // Rounding lets V8 store it, and the minutes derived from it, as small integers instead of heap numbers.
  return Math.round(Date.parse(isoDate) / DAY_MS);
}

export function dateOfDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(isoDate: string, days: number): string {
  return dateOfDay(dayOfDate(isoDate) + days);
}

/** A date that the later month lacks becomes its last: a month after 31 January is 28 February. */
export function addMonths(isoDate: string, months: number): string {
  const [year, month, day] = isoDate.split('-').map(Number) as [number, number, number];
  return dateOfDay(
    Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)) / DAY_MS,
  );
}

/** 0 is Sunday. */
export function weekdayOf(day: number): number {
  return (((day + 4) % 7) + 7) % 7;
}

/** Weeks run from Monday to Sunday. */
export function mondayOf(day: number): number {
  return day - ((weekdayOf(day) + 6) % 7);
}

/** Seconds are dropped, never rounded up. */
export function minuteOf(moment: Date | string | number): Instant {
  return Math.floor(new Date(moment).getTime() / MINUTE_MS);
}

export function minutesOfTime(time: string): MinuteOfDay {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const firstOfMonth = (date: string): string => `${date.slice(0, 8)}01`;

/** "HH:MM" for a number of minutes, which may exceed a day. */
export function timeOfMinutes(minutes: number): string {
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** "07/12/2026": dates are day-first in both languages. */
export function formatDate(isoDate: string): string {
  return isoDate.split('-').reverse().join('/');
}

export function formatDateRange(from: string, to: string): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}
