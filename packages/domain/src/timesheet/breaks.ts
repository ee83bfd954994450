import type { Instant, Minutes } from '../time/calendar.ts';
import { MAX_WORK_WITHOUT_BREAK_MIN } from './cycle.ts';
import type { DatePlan, PlannedShift } from './plan.ts';
import {
  firstMinutesOf,
  intersectSpans,
  lastMinutesOf,
  lengthOfSpans,
  NO_SPANS,
  type Span,
  type Spans,
  subtractSpans,
} from './spans.ts';

/** How far from the middle of the shift a break that was not punched may be. */
export const MAX_BREAK_MOVE_MIN = 90;

/** With `from` 0, the spans from each entry to its exit. With 1, the pauses from each exit to the next entry. */
export function spansBetween(counted: readonly Instant[], from: 0 | 1): Spans {
  const spans: Span[] = [];
  for (let index = from; index + 1 < counted.length; index += 2)
    spans.push({ start: counted[index] as Instant, end: counted[index + 1] as Instant });
  return spans;
}

export const plannedMinutes = ({ start, end, breakMin }: PlannedShift): Minutes =>
  Math.max(0, end - start - breakMin);

function centredIn({ start, end }: Span, length: Minutes): Span {
  const breakStart = start + Math.floor((end - start - length) / 2);
  return { start: breakStart, end: breakStart + length };
}

/** Only a split shift's break has an hour, so any other stands in the middle. */
export function usualBreak(shift: PlannedShift): Span {
  const { breakStart, breakMin } = shift;
  return breakStart === null ? centredIn(shift, breakMin) : { start: breakStart, end: breakStart + breakMin };
}

/**
 * The break that is deducted from a day of just two marks. It never takes the day under 6 hours, or under a shorter
 * planned day, so that staying longer never counts less.
 */
export function preassignedBreak(
  { shift, preassignedBreakMin }: DatePlan,
  counted: readonly Instant[],
): Span | null {
  if (counted.length !== 2) return null;
  const [start, end] = counted as [Instant, Instant];
  const keptMin = Math.min(MAX_WORK_WITHOUT_BREAK_MIN, shift ? plannedMinutes(shift) : Infinity);
  const length = Math.min(preassignedBreakMin, end - start - keptMin);
  if (length <= 0) return null;
  const usualStart = shift ? usualBreak(shift).start : start;
  const fits = start < usualStart && usualStart + length < end;
  return fits ? { start: usualStart, end: usualStart + length } : centredIn({ start, end }, length);
}

/** Takes out of `planned` as much of the shift's break as is not yet placed and fits in `spans`. */
function withBreakIn(spans: Spans, planned: Spans, shift: PlannedShift, take = firstMinutesOf): Spans {
  const leftMin = lengthOfSpans(planned) - plannedMinutes(shift);
  return leftMin > 0 ? subtractSpans(planned, take(intersectSpans(spans, planned), leftMin)) : planned;
}

/** Where a break that time off covers was taken instead: 12:00–13:00, after a note for 07:00–12:00 and before work. */
function gapsNearBreak(shift: PlannedShift, worked: Spans, timeOff: Spans): Spans {
  const usual = usualBreak(shift);
  if (intersectSpans([usual], timeOff).length === 0) return NO_SPANS;
  const gaps = subtractSpans([shift], [...worked, ...timeOff]).filter(
    ({ start, end }) => shift.start < start && end < shift.end,
  );
  return intersectSpans(gaps, [
    { start: usual.start - MAX_BREAK_MOVE_MIN, end: usual.end + MAX_BREAK_MOVE_MIN },
  ]);
}

/**
 * The shift less its break. The break is judged by its length and not its hour, so it goes where the person really
 * paused, and only what is left of it falls on time that was worked.
 */
export function plannedWork(shift: PlannedShift, worked: Spans, allPauses: Spans, timeOff: Spans): Spans {
  const usual = usualBreak(shift);
  if (shift.breakMin === 0) return [{ start: shift.start, end: shift.end }];
  if (shift.breakStart !== null) return subtractSpans([shift], [usual]);

  // A visit to the doctor in mid-morning is not the lunch break.
  let planned = withBreakIn(
    subtractSpans(allPauses, timeOff),
    [{ start: shift.start, end: shift.end }],
    shift,
  );
  if (lengthOfSpans(planned) === plannedMinutes(shift)) return planned;
  planned = withBreakIn(gapsNearBreak(shift, worked, timeOff), planned, shift);
  planned = withBreakIn(allPauses, planned, shift);
  planned = withBreakIn(subtractSpans([usual], worked), planned, shift);

  const whole = [{ start: shift.start, end: shift.end }];
  const firstPause = intersectSpans(allPauses, whole)[0];
  const later = [{ start: firstPause?.end ?? usual.start, end: shift.end }];
  if (!firstPause) {
    planned = withBreakIn(subtractSpans(later, worked), planned, shift);
    planned = withBreakIn(subtractSpans(whole, worked), planned, shift, lastMinutesOf);
  }
  return withBreakIn(whole, withBreakIn(later, planned, shift), shift, lastMinutesOf);
}
