import { dayOfDate } from '../time/calendar.ts';
import type { WorkCalendar } from './calendars.ts';
import { type AddedTime, addedTimes, type Correction, type Fill } from './corrections.ts';
import { type ClosedSpan, type DayPunch, markDates, type TimeMark } from './marks.ts';
import type { DatePlan } from './plan.ts';
import { isCounted, timesToFill } from './times-to-fill.ts';

const countPunches = (marks: readonly TimeMark[]): number => marks.filter(({ punch }) => punch).length;

/** The planned times that a fill adds to a day with these marks. */
export function filledTimes(
  plan: DatePlan,
  marks: readonly TimeMark[],
  request: Omit<Fill, 'punchCount'>,
): AddedTime[] {
  const fill = { ...request, punchCount: countPunches(marks) };
  return addedTimes(plan.date, timesToFill(plan, marks, fill), marks).map((time) => ({ ...time, fill }));
}

type FilledTime = Correction & { type: 'add'; date: string; fill: Fill };

const isFilledTime = (correction: Correction): correction is FilledTime => 'fill' in correction;

const fillKey = ({ date, fill: { now, window } }: FilledTime): string =>
  [date, now, window.start, window.end].join();

/**
 * A fill in mid-shift cannot always tell whether lunch was taken: a lone 13:00 may be its start or its end. The day's
 * later punches show that, and can give the fill more of its planned times, but never take one away.
 */
function withLaterPunches(
  plan: DatePlan,
  marks: readonly TimeMark[],
  fill: Fill,
  chosen: AddedTime[],
): AddedTime[] {
  const now = marks.findLast(({ punch }) => punch)?.minute ?? fill.now;
  const hasBreak = marks.filter(isCounted).length + chosen.length >= 4;
  if (now <= fill.now || chosen.length === 0 || hasBreak) return chosen;
  const window = { ...fill.window, end: Math.min(fill.window.end, fill.now) };
  const fuller = filledTimes(plan, marks, { ...fill, window, now });
  return chosen.every(({ minute }) => fuller.some((time) => time.minute === minute)) ? fuller : chosen;
}

/**
 * An offline device may send punches from before a fill after it was saved. Its times are then chosen again, so that
 * the day is the same whichever reached the server first.
 */
export function redoOutdatedFills(
  calendar: WorkCalendar,
  punches: readonly DayPunch[],
  corrections: readonly Correction[],
  closedSpans?: readonly ClosedSpan[],
): readonly Correction[] {
  if (!corrections.some(isFilledTime)) return corrections;
  const fills = new Map<string, [FilledTime, ...FilledTime[]]>();
  for (const time of corrections.filter(isFilledTime).sort((a, b) => fillKey(a).localeCompare(fillKey(b))))
    fills.set(fillKey(time), [time, ...(fills.get(fillKey(time)) ?? [])]);

  const current = corrections.filter((correction) => !isFilledTime(correction));
  for (const times of fills.values()) {
    const [{ date, fill, reason, text }] = times;
    const day = dayOfDate(date);
    const { marks = [] } = markDates(calendar, punches, current, closedSpans).get(day) ?? {};
    const earlierMarks = marks.filter(({ minute }) => minute <= fill.now);
    const isOutdated = countPunches(earlierMarks) > fill.punchCount;
    const chosen = isOutdated ? filledTimes(calendar(day), earlierMarks, fill) : times;
    for (const time of withLaterPunches(calendar(day), marks, fill, chosen))
      current.push({ ...time, reason, text });
  }
  return current;
}
