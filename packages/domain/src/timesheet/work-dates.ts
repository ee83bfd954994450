import { DAY_MINUTES, type Instant, minutesOfTime } from '../time/calendar.ts';
import { fromWallMinute } from '../time/zones.ts';
import type { DatePlan } from './plan.ts';

const EARLY_ENTRY_MIN = 3 * 60;
const LATE_EXIT_MIN = 4 * 60;
const MAX_DATE_MIN = 20 * 60;
const MAX_UNPLANNED_STRETCH_MIN = 14 * 60;
const MAX_PAUSE_MIN = 3 * 60;

/** As much of a person's plans as dating a punch needs. */
export type ShiftCalendar = (day: number) => Pick<DatePlan, 'zone' | 'startsAt' | 'shift'>;

/** A work date with the marks that it has so far: entry, exit, entry… */
interface DateSoFar {
  day: number;
  counted: readonly Instant[];
}

/** From when a punch that continues no other date belongs to this one. */
export function firstMinuteOf(calendar: ShiftCalendar, day: number): Instant {
  const { shift, startsAt } = calendar(day);
  const before = calendar(day - 1).shift;
  const afterYesterday = before ? Math.max(startsAt, before.end + LATE_EXIT_MIN + 1) : startsAt;
  return shift ? Math.min(shift.start - EARLY_ENTRY_MIN, afterYesterday) : afterYesterday;
}

/**
 * The work date of a punch that does not continue an earlier one's. It is the date of the shift that the punch falls in
 * or precedes by up to 3 hours, else of a shift that ended within 4 hours, else the calendar date.
 */
export function dayByPlan(calendar: ShiftCalendar, minute: Instant): number {
  let day = Math.floor(minute / DAY_MINUTES) + 1;
  while (minute < firstMinuteOf(calendar, day)) day--;
  return day;
}

/** Whether the next punch continues a work date. */
export function staysOnDate(calendar: ShiftCalendar, { day, counted }: DateSoFar, minute: Instant): boolean {
  const first = counted[0];
  const last = counted[counted.length - 1];
  if (first === undefined || last === undefined) return false;
  const { shift } = calendar(day);
  const closesEntry = counted.length % 2 === 1;
  if (shift && (minute < shift.end || (closesEntry && minute <= shift.end + LATE_EXIT_MIN))) return true;

  if (minute - Math.min(first, shift?.start ?? first) > MAX_DATE_MIN) return false;
  const next = calendar(day + 1).shift ?? calendar(day + 2).shift;
  if (next && minute >= next.start - EARLY_ENTRY_MIN) return false;
  if (!closesEntry) return minute - last <= MAX_PAUSE_MIN;
  return shift !== null || minute - last <= MAX_UNPLANNED_STRETCH_MIN;
}

/** Until when an entry with no exit is taken for work in progress, even though its date is over. */
export function exitAwaitedUntil({ shift }: Pick<DatePlan, 'shift'>, entry: Instant): Instant {
  return shift ? shift.end + LATE_EXIT_MIN : entry + MAX_UNPLANNED_STRETCH_MIN;
}

/** About when a forgotten time is likely to be: at the end of the shift that the marks are further from. */
function likelyGap({ shift, startsAt }: ReturnType<ShiftCalendar>, counted: readonly Instant[]): Instant {
  const [first, last] = [counted[0], counted.at(-1)];
  if (first === undefined || last === undefined)
    return shift ? (shift.start + shift.end) / 2 : startsAt + DAY_MINUTES / 2;
  if (!shift) return (first + last) / 2;
  return first - shift.start > shift.end - last ? shift.start : shift.end;
}

/**
 * The moment that a time with no date means on a work date. "02:00" after 08:00, 12:00 and 13:00 is the next morning.
 * Null if no such moment could belong to the date.
 */
export function momentOnWorkDate(
  calendar: ShiftCalendar,
  { day, counted }: DateSoFar,
  time: string,
): Instant | null {
  const plan = calendar(day);
  const { zone, shift } = plan;
  const gap = likelyGap(plan, counted);
  const distance = (minute: Instant): number =>
    Math.abs(minute - gap) + (shift && shift.start <= minute && minute <= shift.end ? 0 : DAY_MINUTES);
  const belongs = (minute: Instant): boolean =>
    dayByPlan(calendar, minute) === day ||
    staysOnDate(calendar, { day, counted: counted.filter((mark) => mark < minute) }, minute);
  const moments = [day, day + 1, day - 1].map((each) =>
    fromWallMinute(zone, each * DAY_MINUTES + minutesOfTime(time)),
  );
  return moments.filter(belongs).sort((a, b) => distance(a) - distance(b))[0] ?? null;
}
