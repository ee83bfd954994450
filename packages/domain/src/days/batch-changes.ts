import type { Instant } from '../time/calendar.ts';
import { preassignedBreak, spansBetween, usualBreak } from '../timesheet/breaks.ts';
import { addedTime, type DayChange } from '../timesheet/corrections.ts';
import type { TimesheetDay } from '../timesheet/day.ts';
import { spanOfTimeOff } from '../timesheet/leave.ts';
import { REPEAT_WINDOW_MIN } from '../timesheet/marks.ts';
import type { PlannedShift } from '../timesheet/plan.ts';
import { intersectSpans, lengthOfSpans, type Span, type Spans, subtractSpans } from '../timesheet/spans.ts';
import type { NewBatch } from './contracts/corrections.ts';

/** How far a real entry or exit may be from the planned time that was filled in for it. */
const MAX_OFF_PLAN_MIN = 120;

interface WorkingDay {
  day: TimesheetDay;
  shift: PlannedShift;
  /** The hours that the correction is for. */
  window: Span;
  now: Instant;
}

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

function owedWork({ day, shift }: WorkingDay): Spans {
  return subtractSpans(subtractSpans([shift], [usualBreak(shift)]), day.timeOff);
}

/** While the shift runs, an entry with no exit is work in progress. */
function workBetween({ day, shift, now }: WorkingDay, marks: Instant[]): Spans {
  const pairs = spansBetween(marks.length % 2 === 1 && now < shift.end ? [...marks, now] : marks, 0);
  const deducted = preassignedBreak(day.plan, marks);
  return deducted ? subtractSpans(pairs, [deducted]) : pairs;
}

/** Every choice of the items, the smaller ones first. */
function subsetsOf<Item>(items: Item[]): Item[][] {
  return items
    .reduce<Item[][]>((subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])], [[]])
    .sort((a, b) => a.length - b.length);
}

/**
 * The fewest planned times that pair up with a day's marks and bring it closest to its plan. With 08:00–17:00 planned,
 * marks at 13:00 and 17:00 get 08:00 and 12:00, while a late 08:20, 12:00, 13:00 and 17:00 get none.
 */
function timesToFill(working: WorkingDay): Instant[] {
  const { day, shift, window, now } = working;
  const owed = owedWork(working);
  const punchedWork = workBetween(working, day.counted);
  const unworkedMinutes = (work: Spans): number => lengthOfSpans(subtractSpans(owed, work));
  const usable = plannedTimes(shift).filter(
    ({ minute }) =>
      window.start <= minute &&
      minute <= Math.min(window.end, now) &&
      day.marks.every(
        (mark) => mark.kind === 'disregarded' || Math.abs(mark.minute - minute) > REPEAT_WINDOW_MIN,
      ),
  );
  // A break is put into time that was punched as work only if HR named the hours in which nobody could punch.
  const mayCutWork = window.start > shift.start || window.end < shift.end;

  let best = { minutes: [] as Instant[], distance: Infinity };
  for (const added of subsetsOf(usable)) {
    const minutes = added.map(({ minute }) => minute);
    const marks = [...day.counted, ...minutes].sort((a, b) => a - b);
    if (marks.length % 2 === 1 && now >= shift.end) continue;
    if (added.some(({ minute, isEntry }) => isEntry !== (marks.indexOf(minute) % 2 === 0))) continue;
    const work = workBetween(working, marks);
    if (!mayCutWork && lengthOfSpans(work) < lengthOfSpans(punchedWork)) continue;
    if (unworkedMinutes(work) > unworkedMinutes(punchedWork)) continue;

    const distance = unworkedMinutes(work) + lengthOfSpans(subtractSpans(work, owed));
    if (distance < best.distance) best = { minutes, distance };
  }
  return best.minutes;
}

function needsExcuse(working: WorkingDay): boolean {
  const { day, window } = working;
  const unworked = day.ended
    ? day.basis.missing
    : subtractSpans(owedWork(working), workBetween(working, day.counted));
  return lengthOfSpans(intersectSpans(unworked, [window])) > 0;
}

/** Someone who was sent home when the clock stopped has no exit, and would lose the hours before it too. */
function exitBeforeExcuse({ day, shift, window, now }: WorkingDay): Instant[] {
  const entry = day.incomplete ? day.counted.at(-1) : undefined;
  const wasSentHome =
    entry !== undefined && entry + REPEAT_WINDOW_MIN < window.start && window.end >= shift.end;
  return wasSentHome && window.start <= now ? [window.start] : [];
}

/** What a correction for many people changes in one person's day: nothing, if they do not need it. */
export function batchChanges(
  { action, fromTime = null, toTime = null }: Pick<NewBatch, 'action' | 'fromTime' | 'toTime'>,
  day: TimesheetDay,
  now: Instant,
): DayChange[] {
  const { date, plan, employed, leave, importedTotals } = day;
  const isAway = leave.some((period) => period.fromTime === null);
  if (!plan.shift || !employed || plan.kind === 'exempt' || isAway || importedTotals) return [];

  const hours = { from: date, to: date, fromTime, toTime };
  const working = { day, shift: plan.shift, window: spanOfTimeOff(hours, plan), now };
  function add(minute: Instant): DayChange {
    const others = [...day.marks, ...plannedTimes(working.shift).filter((time) => time.minute !== minute)];
    return addedTime(
      date,
      minute,
      others.map((time) => time.minute),
      MAX_OFF_PLAN_MIN,
    );
  }
  if (action === 'fill') return timesToFill(working).map(add);
  return needsExcuse(working) ? [...exitBeforeExcuse(working).map(add), { type: 'excuse', ...hours }] : [];
}
