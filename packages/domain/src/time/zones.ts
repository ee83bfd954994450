import { boundedText } from '../api/fields.ts';
import {
  DAY_MINUTES,
  dayOfDate,
  formatDate,
  type Instant,
  MINUTE_MS,
  minuteOf,
  type WallMinute,
} from './calendar.ts';

function canonicalZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export const timezone = boundedText(100)
  .trim()
  .min(1)
  .refine((name) => /^[a-z]/i.test(name) && canonicalZone(name) !== null, 'invalid_timezone')
  .overwrite((name) => canonicalZone(name) ?? name);

const midnightOffsets = new Map<string, Map<number, number>>();
const zoneClocks = new Map<string, Intl.DateTimeFormat>();
const DIGITS_ONLY = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
} as const;

/** Reads the zone's clock, because Hermes cannot be relied on to name its offset. Midnight may read as 24. */
function offsetFromIntl(timeZone: string, minute: Instant): number {
  const clock = zoneClocks.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...DIGITS_ONLY, timeZone });
  zoneClocks.set(timeZone, clock);
  const utc = new Date(minute * MINUTE_MS);
  const [, day, , hours, minutes] = clock.format(utc).split(/\D+/);
  const offset = ((Number(hours) % 24) - utc.getUTCHours()) * 60 + Number(minutes) - utc.getUTCMinutes();
  return Number(day) === utc.getUTCDate() ? offset : offset - Math.sign(offset) * DAY_MINUTES;
}

function offsetAtUtcMidnight(zone: string, day: number): number {
  let offsets = midnightOffsets.get(zone);
  if (!offsets) midnightOffsets.set(zone, (offsets = new Map<number, number>()));
  let offset = offsets.get(day);
  if (offset === undefined) offsets.set(day, (offset = offsetFromIntl(zone, day * DAY_MINUTES)));
  return offset;
}

/** Minutes east of UTC. Asking `Intl` is slow, so it is asked per moment only on days when the clocks change. */
export function zoneOffset(zone: string, minute: Instant): number {
  const day = Math.floor(minute / DAY_MINUTES);
  const offset = offsetAtUtcMidnight(zone, day);
  return offset === offsetAtUtcMidnight(zone, day + 1) ? offset : offsetFromIntl(zone, minute);
}

/** What a wall clock in the zone reads at a moment, as a minute. */
export function toWallMinute(zone: string, minute: Instant): WallMinute {
  return minute + zoneOffset(zone, minute);
}

/** The moment of a wall-clock reading. A repeated hour means its first pass; a skipped one moves forward. */
export function fromWallMinute(zone: string, wallMinute: WallMinute): Instant {
  const byEarlierOffset = wallMinute - zoneOffset(zone, wallMinute - DAY_MINUTES);
  if (toWallMinute(zone, byEarlierOffset) === wallMinute) return byEarlierOffset;
  const byLaterOffset = wallMinute - zoneOffset(zone, wallMinute + DAY_MINUTES);
  return toWallMinute(zone, byLaterOffset) === wallMinute ? byLaterOffset : byEarlierOffset;
}

export interface WallClock {
  /** "2026-12-07" */
  date: string;
  /** "08:25" */
  time: string;
  /** "08:25:41" */
  timeWithSeconds: string;
}

export function wallClock(zone: string, moment: Date | string | number): WallClock {
  const shifted = new Date(moment).getTime() + zoneOffset(zone, minuteOf(moment)) * MINUTE_MS;
  const text = new Date(shifted).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16), timeWithSeconds: text.slice(11, 19) };
}

export function startOfDate(zone: string, isoDate: string): Date {
  return new Date(fromWallMinute(zone, dayOfDate(isoDate) * DAY_MINUTES) * MINUTE_MS);
}

/** "07/12/2026 08:25" */
export function formatMoment(
  zone: string,
  moment: string,
  precision: 'time' | 'timeWithSeconds' = 'time',
): string {
  const clock = wallClock(zone, moment);
  return `${formatDate(clock.date)} ${clock[precision]}`;
}
