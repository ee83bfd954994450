import type { Instant, Minutes } from '../time/calendar.ts';
import { MAX_BREAK_MOVE_MIN, plannedWork, preassignedBreak, spansBetween, usualBreak } from './breaks.ts';
import { type Fill, SAME_TIME_WITHIN_MIN } from './corrections.ts';
import { differencesFromPlan, netsTheDay } from './differences.ts';
import { REPEAT_WINDOW_MIN, type TimeMark } from './marks.ts';
import type { DatePlan, PlannedShift } from './plan.ts';
import { lengthOfSpans, type Span, type Spans, subtractSpans } from './spans.ts';

/** Every subset of them is tried, so a day that time off cuts into many pieces must not give more. */
const MAX_FILLED_TIMES = 8;

interface PlannedTime {
  minute: Instant;
  isEntry: boolean;
}

/** Someone with leave from 15:00 was to go at 15:00. */
function plannedTimes(shift: PlannedShift, pause: Span | null, timeOff: Spans): PlannedTime[] {
  return subtractSpans([shift], pause ? [pause, ...timeOff] : timeOff).flatMap(({ start, end }) => [
    { minute: start, isEntry: true },
    { minute: end, isEntry: false },
  ]);
}

export const isCounted = ({ kind }: TimeMark): boolean => kind === 'entry' || kind === 'exit';
const isInside = ({ start, end }: Span, minute: Instant): boolean => start < minute && minute < end;

/**
 * Where a break may be filled in, the likeliest place first. It has a length and no hour, so someone who left for lunch
 * at 11:20 is due back at 12:20. A break that was corrected before is left as it is.
 */
function possibleBreaks(shift: PlannedShift, marks: readonly TimeMark[]): Span[] {
  const wasCorrected = marks.some(({ punch, minute }) => !punch && isInside(shift, minute));
  if (shift.breakMin === 0 || wasCorrected) return [];
  const { start, end } = usualBreak(shift);
  if (shift.breakStart !== null) return [{ start, end }];
  return [0, ...marks.flatMap(({ minute }) => [minute - start, minute - end])]
    .filter((move) => Math.abs(move) <= MAX_BREAK_MOVE_MIN)
    .sort((a, b) => Math.abs(a) - Math.abs(b))
    .map((move) => ({ start: start + move, end: end + move }))
    .filter((pause) => isInside(shift, pause.start) && isInside(shift, pause.end))
    .filter((pause) => !marks.some(({ minute }) => isInside(pause, minute)));
}

/** The work that some marks show, and the work that was owed. While the shift runs, an open entry is work in progress. */
export function workAgainstPlan(
  plan: DatePlan,
  shift: PlannedShift,
  counted: readonly Instant[],
  { now, timeOff }: Pick<Fill, 'now' | 'timeOff'>,
): { work: Spans; pauses: Spans; owed: Spans } {
  const pairs = spansBetween(counted.length % 2 === 1 && now < shift.end ? [...counted, now] : counted, 0);
  const deducted = preassignedBreak(plan, counted);
  const work = deducted ? subtractSpans(pairs, [deducted]) : pairs;
  const pauses = spansBetween(now < shift.end ? [...counted, now] : counted, 1);
  return { work, pauses, owed: subtractSpans(plannedWork(shift, work, pauses, timeOff), timeOff) };
}

/** The day's missing time and overtime before tolerance. On a flexible day, time off outside the shift counts too. */
function offLength(plan: DatePlan, shift: PlannedShift, counted: readonly Instant[], fill: Fill): Minutes {
  const { work, pauses } = workAgainstPlan(plan, shift, counted, fill);
  const attendance = {
    worked: work,
    pauses,
    timeOff: fill.timeOff,
    arrival: undefined,
    settledUntil: Infinity,
  };
  const { missing, overtime, toleratedExtraMin } = differencesFromPlan(plan, attendance);
  return lengthOfSpans(missing) + lengthOfSpans(overtime) + toleratedExtraMin;
}

const subsetsOf = <Item>(items: Item[]): Item[][] =>
  items.reduce<Item[][]>(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );

/** Whether `times` has a break between an entry and an exit that follow each other in `counted`. */
function splitsPair(counted: readonly Instant[], times: readonly Instant[]): boolean {
  const places = counted.map((minute) => times.indexOf(minute));
  return places.some((place, index) => place % 2 === 0 && places[index + 1] === place + 3);
}

/** Every set of planned times that could be added, the smaller ones first. */
function possibleFills(
  shift: PlannedShift,
  marks: readonly TimeMark[],
  { window, now, timeOff }: Fill,
): PlannedTime[][] {
  const isFree = (minute: Instant): boolean => {
    // An entry at 08:20 is the one that was planned for 08:00.
    const sameWithinMin = isInside(shift, minute) ? REPEAT_WINDOW_MIN : SAME_TIME_WITHIN_MIN;
    return marks.every((mark) => Math.abs(mark.minute - minute) > sameWithinMin);
  };
  const isUsable = ({ minute }: PlannedTime): boolean =>
    window.start <= minute && minute <= Math.min(window.end, now) && isFree(minute);
  return [null, ...possibleBreaks(shift, marks.filter(isCounted))]
    .map((pause) => plannedTimes(shift, pause, timeOff).filter(isUsable))
    .flatMap((times) => subsetsOf(times.slice(0, MAX_FILLED_TIMES)))
    .sort((a, b) => a.length - b.length);
}

/**
 * The fewest planned times that pair up with a day's marks and bring it closest to its plan. With 08:00–17:00 planned,
 * marks at 13:00 and 17:00 get 08:00 and 12:00, while a late 08:20, 12:00, 13:00 and 17:00 get none.
 */
export function timesToFill(plan: DatePlan, allMarks: readonly TimeMark[], fill: Fill): Instant[] {
  const { shift } = plan;
  if (!shift) return [];
  const marks = allMarks.filter(({ kind }) => kind !== 'disregarded');
  const counted = marks.filter(isCounted).map(({ minute }) => minute);
  const measure = (times: Instant[]): Record<'worked' | 'short' | 'distance' | 'imbalance', Minutes> => {
    const { work, owed } = workAgainstPlan(plan, shift, times, fill);
    const short = lengthOfSpans(subtractSpans(owed, work));
    const extra = lengthOfSpans(subtractSpans(work, owed));
    return {
      worked: lengthOfSpans(work),
      short,
      distance: short + extra,
      imbalance: Math.abs(extra - short),
    };
  };
  const punched = measure(counted);
  // Punches that pair up already give the day a length, which a fill may only bring nearer to the plan's.
  const maxOffLength =
    netsTheDay(plan) && counted.length % 2 === 0 ? offLength(plan, shift, counted, fill) : null;
  if (maxOffLength === 0) return [];
  // A break is put into time that was punched as work only if HR named the hours in which nobody could punch.
  const mayCutWork = fill.window.start > shift.start || fill.window.end < shift.end;

  let best = { minutes: [] as Instant[], distance: Infinity, worked: 0 };
  for (const added of possibleFills(shift, marks, fill)) {
    const minutes = added.map(({ minute }) => minute);
    const times = [...counted, ...minutes].sort((a, b) => a - b);
    if (times.length % 2 === 1 && fill.now >= shift.end) continue;
    if (added.some(({ minute, isEntry }) => isEntry !== (times.indexOf(minute) % 2 === 0))) continue;
    const { worked, short, distance, imbalance } = measure(times);
    // Where only the day's length counts, 13:00–22:00 is a whole day and lacks no morning.
    if (netsTheDay(plan) && imbalance > punched.imbalance) continue;
    if (maxOffLength !== null && offLength(plan, shift, times, fill) > maxOffLength) continue;
    const cutsWork = worked < punched.worked || short > punched.short || splitsPair(counted, times);
    if (distance > punched.distance || (cutsWork && !mayCutWork)) continue;
    // Before leave from 13:00, an exit at 12:00 and one at 13:00 both fit the plan, but the second skips the break.
    const keepsBreak = fill.timeOff.length > 0 && distance === best.distance && worked < best.worked;
    if (distance < best.distance || keepsBreak) best = { minutes, distance, worked };
  }
  return best.minutes;
}
