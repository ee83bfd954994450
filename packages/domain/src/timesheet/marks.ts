import { dayOfDate, type Instant } from '../time/calendar.ts';
import type { Correction, CorrectionCause } from './corrections.ts';
import { dayByPlan, type ShiftCalendar, staysOnDate } from './work-dates.ts';

/** A punch this soon after another is kept but not counted. */
export const REPEAT_WINDOW_MIN = 2;
const LIKELY_REPEAT_MIN = 10;

export const MARK_KINDS = ['entry', 'exit', 'repeat', 'disregarded'] as const;

/** All that the computation needs of a punch. The id only tells apart two punches of one minute. */
export interface DayPunch {
  minute: Instant;
  id?: string;
}

/** A time on a day: a punch, or a forgotten time that a justification added. */
export interface TimeMark<P extends DayPunch = DayPunch> {
  minute: Instant;
  /** Only entries and exits are counted. */
  kind: (typeof MARK_KINDS)[number];
  /** Null for an added time. */
  punch: P | null;
  /** Why it was added or disregarded. */
  cause: CorrectionCause | null;
  /** A correction put this punch on this date. */
  moved: boolean;
}

/** The marks of one work date, in time order. */
export interface MarkedDate<P extends DayPunch = DayPunch> {
  day: number;
  marks: TimeMark<P>[];
  /** Entry, exit, entry, exit… */
  counted: Instant[];
  /** The latest mark that is not disregarded. */
  latest: Instant | null;
}

/** A closed period's first and last punch. No punch between them may move to an open date, or it could be paid twice. */
export interface ClosedSpan {
  firstDay: number;
  lastDay: number;
  first: Instant;
  last: Instant;
}

/** Punches and added times in time order, and the day of each one whose date a correction gives. */
function correctedMarks<P extends DayPunch>(
  punches: readonly P[],
  corrections: readonly Correction[],
): { marks: TimeMark<P>[]; givenDays: Map<TimeMark, number> } {
  const marks = punches.map((punch): TimeMark<P> => ({
    minute: punch.minute,
    kind: 'repeat',
    punch,
    cause: null,
    moved: false,
  }));
  const givenDays = new Map<TimeMark, number>();
  const idOfMark = new Map<TimeMark, string>();

  for (const correction of corrections) {
    if (correction.type === 'excuse') continue;
    const { minute, reason, text } = correction;
    if (correction.type === 'add') {
      const added: TimeMark<P> = {
        minute,
        kind: 'repeat',
        punch: null,
        cause: { reason, text },
        moved: false,
      };
      marks.push(added);
      if (correction.date !== null) givenDays.set(added, dayOfDate(correction.date));
      continue;
    }
    const { punchId } = correction;
    const mark = marks.find(
      (each) => each.punch?.minute === minute && (each.punch.id ?? idOfMark.get(each) ?? punchId) === punchId,
    );
    if (!mark) continue;
    idOfMark.set(mark, punchId);
    if (correction.type === 'disregard')
      Object.assign(mark, { kind: 'disregarded', cause: { reason, text } });
    else {
      mark.moved = true;
      givenDays.set(mark, dayOfDate(correction.date));
    }
  }
  let inOrder = true;
  for (let index = 1; inOrder && index < marks.length; index++)
    inOrder = (marks[index - 1] as TimeMark).minute < (marks[index] as TimeMark).minute;
  // Of two punches in one minute the moved one goes first, so that its repeat follows it.
  if (!inOrder) marks.sort((a, b) => a.minute - b.minute || Number(b.moved) - Number(a.moved));
  return { marks, givenDays };
}

const repeatsLatest = ({ latest }: MarkedDate, minute: Instant): boolean =>
  latest !== null && minute - latest <= REPEAT_WINDOW_MIN;

/** The work date of a punch that follows those of the `current` one. */
export function dayOfNextPunch(
  calendar: ShiftCalendar,
  current: MarkedDate | undefined,
  minute: Instant,
): number {
  if (!current) return dayByPlan(calendar, minute);
  if (repeatsLatest(current, minute) || staysOnDate(calendar, current, minute)) return current.day;
  return Math.max(current.day, dayByPlan(calendar, minute));
}

function keptInClosed(closedSpans: readonly ClosedSpan[], minute: Instant, day: number): number {
  for (const { first, last, firstDay, lastDay } of closedSpans)
    if (first <= minute && minute <= last) return Math.min(Math.max(day, firstDay), lastDay);
  return day;
}

function isReplacedByPunch(correction: Correction, dates: Map<number, MarkedDate>): boolean {
  if (correction.type !== 'add' || correction.date === null) return false;
  const { minute, replacedWithinMin = 0 } = correction;
  const { marks = [] } = dates.get(dayOfDate(correction.date)) ?? {};
  return marks.some(
    (mark) => mark.punch && mark.kind !== 'disregarded' && Math.abs(mark.minute - minute) < replacedWithinMin,
  );
}

/** Gives each punch and added time its work date, and pairs each date's marks. The lists may come in any order. */
export function markDates<P extends DayPunch>(
  calendar: ShiftCalendar,
  punches: readonly P[],
  corrections: readonly Correction[],
  closedSpans: readonly ClosedSpan[] = [],
): Map<number, MarkedDate<P>> {
  const { marks, givenDays } = correctedMarks(punches, corrections);
  const dates = new Map<number, MarkedDate<P>>();
  let current: MarkedDate<P> | undefined;

  for (const mark of marks) {
    const day =
      (mark.moved || !mark.punch ? givenDays.get(mark) : undefined) ??
      keptInClosed(closedSpans, mark.minute, dayOfNextPunch(calendar, current, mark.minute));
    let date = day === current?.day ? current : dates.get(day);
    if (!date) dates.set(day, (date = { day, marks: [], counted: [], latest: null }));
    date.marks.push(mark);
    if (mark.kind === 'disregarded') continue;

    if (!repeatsLatest(date, mark.minute))
      mark.kind = date.counted.push(mark.minute) % 2 === 1 ? 'entry' : 'exit';
    date.latest = mark.minute;
    if (!current || day > current.day) current = date;
  }
  const kept = corrections.filter((correction) => !isReplacedByPunch(correction, dates));
  return kept.length < corrections.length ? markDates(calendar, punches, kept, closedSpans) : dates;
}

/**
 * Whether the punch at `minute` could belong to `latestDay` or before. It assumes the worst: `previous` is
 * an open entry.
 */
function mayStay(calendar: ShiftCalendar, latestDay: number, previous: Instant, minute: Instant): boolean {
  return [0, 1, 2, 3].some((daysBack) =>
    staysOnDate(calendar, { day: latestDay - daysBack, counted: [previous] }, minute),
  );
}

/**
 * A punch's date can depend on the punch before, and so on back: 06:00 ends a night only if 22:00 began it. This says
 * whether the punches from `since` on are enough to date those of `firstDay` and later, which they are once some punch
 * starts a new date whatever came before it.
 */
export function isHistoryEnough(
  calendar: ShiftCalendar,
  punches: readonly DayPunch[],
  corrections: readonly Correction[],
  { since, firstDay }: { since: Instant; firstDay: number },
): boolean {
  const horizon = calendar(firstDay + 2).startsAt;
  const { marks, givenDays } = correctedMarks(
    punches.filter(({ minute }) => minute < horizon),
    corrections,
  );
  let previous = since;
  let latestDay = dayByPlan(calendar, since);
  for (const correction of corrections) {
    if ('date' in correction && correction.date !== null && correction.minute < since)
      latestDay = Math.max(latestDay, dayOfDate(correction.date));
  }

  for (const mark of marks) {
    if (latestDay >= firstDay) break;
    if (mark.minute < since) continue;
    const day = givenDays.get(mark) ?? dayByPlan(calendar, mark.minute);
    const counts = mark.kind !== 'disregarded' && mark.minute - previous > REPEAT_WINDOW_MIN;
    if (counts && day > latestDay && !mayStay(calendar, latestDay, previous, mark.minute)) return true;
    previous = mark.minute;
    latestDay = Math.max(latestDay, day);
  }
  return latestDay < firstDay;
}

/** On a day with an odd count, the punch that comes so soon after another that it is probably a repeat. */
export function likelyRepeat<P extends DayPunch>({
  marks,
  counted,
}: Pick<MarkedDate<P>, 'marks' | 'counted'>): P | null {
  if (counted.length % 2 === 0) return null;
  const minute = counted.find((each, index) => each - (counted[index - 1] ?? -Infinity) <= LIKELY_REPEAT_MIN);
  return marks.find((mark) => mark.minute === minute && mark.kind !== 'disregarded')?.punch ?? null;
}
