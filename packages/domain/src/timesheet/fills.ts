import { dayOfDate, type Instant } from '../time/calendar.ts';
import { plannedWork, preassignedBreak, spansBetween, usualBreak } from './breaks.ts';
import type { WorkCalendar } from './calendars.ts';
import { addedTimes, type Correction, type DayChange, type Fill } from './corrections.ts';
import { type ClosedSpan, type DayPunch, markDates, REPEAT_WINDOW_MIN, type TimeMark } from './marks.ts';
import type { DatePlan, PlannedShift } from './plan.ts';
import { lengthOfSpans, type Spans, subtractSpans } from './spans.ts';

interface PlannedTime {
  minute: Instant;
  isEntry: boolean;
}

function plannedTimes(shift: PlannedShift): PlannedTime[] {
  const pause = usualBreak(shift);
  const minutes =
    shift.breakMin > 0 ? [shift.start, pause.start, pause.end, shift.end] : [shift.start, shift.end];
  return minutes.map((minute, index) => ({ minute, isEntry: index % 2 === 0 }));
}

/** The work that some marks show, and the work that was owed. While the shift runs, an open entry is work in progress. */
export function workAgainstPlan(
  plan: DatePlan,
  shift: PlannedShift,
  counted: readonly Instant[],
  { now, timeOff }: Pick<Fill, 'now' | 'timeOff'>,
): { work: Spans; owed: Spans } {
  const pairs = spansBetween(counted.length % 2 === 1 && now < shift.end ? [...counted, now] : counted, 0);
  const deducted = preassignedBreak(plan, counted);
  const work = deducted ? subtractSpans(pairs, [deducted]) : pairs;
  const pauses = spansBetween(now < shift.end ? [...counted, now] : counted, 1);
  return { work, owed: subtractSpans(plannedWork(shift, work, pauses, timeOff), timeOff) };
}

/** Every choice of the items, the smaller ones first. */
function subsetsOf<Item>(items: Item[]): Item[][] {
  return items
    .reduce<Item[][]>((subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])], [[]])
    .sort((a, b) => a.length - b.length);
}

/** Whether `times` has a break between an entry and an exit that follow each other in `counted`. */
function splitsPair(counted: readonly Instant[], times: readonly Instant[]): boolean {
  const places = counted.map((minute) => times.indexOf(minute));
  return places.some((place, index) => place % 2 === 0 && places[index + 1] === place + 3);
}

/**
 * The fewest planned times that pair up with a day's marks and bring it closest to its plan. With 08:00–17:00 planned,
 * marks at 13:00 and 17:00 get 08:00 and 12:00, while a late 08:20, 12:00, 13:00 and 17:00 get none.
 */
function timesToFill(plan: DatePlan, marks: readonly TimeMark[], fill: Fill): Instant[] {
  const { shift } = plan;
  if (!shift) return [];
  const { window, now } = fill;
  const counted = marks.filter(({ kind }) => kind === 'entry' || kind === 'exit').map(({ minute }) => minute);
  const measure = (times: Instant[]): Record<'workedMin' | 'shortMin' | 'extraMin', number> => {
    const { work, owed } = workAgainstPlan(plan, shift, times, fill);
    return {
      workedMin: lengthOfSpans(work),
      shortMin: lengthOfSpans(subtractSpans(owed, work)),
      extraMin: lengthOfSpans(subtractSpans(work, owed)),
    };
  };
  const punched = measure(counted);
  const usable = plannedTimes(shift).filter(
    ({ minute }) =>
      window.start <= minute &&
      minute <= Math.min(window.end, now) &&
      marks.every(
        (mark) => mark.kind === 'disregarded' || Math.abs(mark.minute - minute) > REPEAT_WINDOW_MIN,
      ),
  );
  const filledBefore = plannedTimes(shift).filter(({ minute }) =>
    marks.some((mark) => !mark.punch && mark.kind !== 'repeat' && mark.minute === minute),
  );
  // A break is put into time that was punched as work only if HR named the hours in which nobody could punch.
  const mayCutWork = window.start > shift.start || window.end < shift.end;

  let best = { minutes: [] as Instant[], distance: Infinity };
  for (const added of subsetsOf(usable)) {
    const minutes = added.map(({ minute }) => minute);
    const times = [...counted, ...minutes].sort((a, b) => a - b);
    if (times.length % 2 === 1 && now >= shift.end) continue;
    const keepsRole = ({ minute, isEntry }: PlannedTime): boolean =>
      isEntry === (times.indexOf(minute) % 2 === 0);
    if (![...filledBefore, ...added].every(keepsRole)) continue;
    const { workedMin, shortMin, extraMin } = measure(times);
    const cutsWork =
      workedMin < punched.workedMin || shortMin > punched.shortMin || splitsPair(counted, times);
    if (cutsWork && !mayCutWork) continue;
    if (shortMin + extraMin < best.distance) best = { minutes, distance: shortMin + extraMin };
  }
  return best.minutes;
}

const countPunches = (marks: readonly TimeMark[]): number => marks.filter(({ punch }) => punch).length;

/** The planned times that a fill adds to a day with these marks. */
export function filledTimes(
  plan: DatePlan,
  marks: readonly TimeMark[],
  request: Omit<Fill, 'punchCount'>,
): DayChange[] {
  const fill = { ...request, punchCount: countPunches(marks) };
  return addedTimes(plan.date, timesToFill(plan, marks, fill), marks).map((time) => ({ ...time, fill }));
}

type FilledTime = Correction & { type: 'add'; date: string; fill: Fill };

const isFilledTime = (correction: Correction): correction is FilledTime => 'fill' in correction;

const fillKey = ({ date, fill: { now, window } }: FilledTime): string =>
  [date, now, window.start, window.end].join();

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
    for (const time of isOutdated ? filledTimes(calendar(day), earlierMarks, fill) : times)
      current.push({ ...time, reason, text });
  }
  return current;
}
