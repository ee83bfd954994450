import type { Instant } from '../time/calendar.ts';
import { addedTimes, type DayChange } from '../timesheet/corrections.ts';
import type { TimesheetDay } from '../timesheet/day.ts';
import { filledTimes } from '../timesheet/fills.ts';
import { spanOfTimeOff } from '../timesheet/leave.ts';
import { REPEAT_WINDOW_MIN } from '../timesheet/marks.ts';
import type { PlannedShift } from '../timesheet/plan.ts';
import { intersectSpans, lengthOfSpans, type Span, subtractSpans } from '../timesheet/spans.ts';
import { workAgainstPlan } from '../timesheet/times-to-fill.ts';
import type { NewBatch } from './contracts/corrections.ts';

/** How far from the start of the excused hours someone who was sent home may really have left. */
const MAX_EXIT_DISTANCE_MIN = 120;

interface WorkingDay {
  day: TimesheetDay;
  shift: PlannedShift;
  /** The hours that the correction is for. */
  window: Span;
  now: Instant;
}

function needsExcuse({ day, shift, window, now }: WorkingDay): boolean {
  const { work, owed } = workAgainstPlan(day.plan, shift, day.counted, { now, timeOff: day.timeOff });
  const unworked = day.ended ? day.basis.missing : subtractSpans(owed, work);
  return lengthOfSpans(intersectSpans(unworked, [window])) > 0;
}

/** Someone who was sent home when the clock stopped has no exit, and would lose the hours before it too. */
function exitBeforeExcuse({ day, shift, window, now }: WorkingDay): DayChange[] {
  const entry = day.incomplete ? day.counted.at(-1) : undefined;
  const wasSentHome =
    entry !== undefined && entry + REPEAT_WINDOW_MIN < window.start && window.end >= shift.end;
  if (!wasSentHome || window.start > now) return [];
  return addedTimes(day.date, [window.start], day.marks, MAX_EXIT_DISTANCE_MIN);
}

/** What a correction for many people changes in one person's day: nothing, if they do not need it. */
export function batchChanges(
  { action, fromTime = null, toTime = null }: Pick<NewBatch, 'action' | 'fromTime' | 'toTime'>,
  day: TimesheetDay,
  now: Instant,
): DayChange[] {
  const { date, plan, employed, leave, importedTotals, marks, timeOff } = day;
  const isAway = leave.some((period) => period.fromTime === null);
  if (!plan.shift || !employed || plan.kind === 'exempt' || isAway || importedTotals) return [];

  const hours = { from: date, to: date, fromTime, toTime };
  const window = spanOfTimeOff(hours, plan);
  if (action === 'fill') return filledTimes(plan, marks, { window, now, timeOff });
  const working = { day, shift: plan.shift, window, now };
  return needsExcuse(working) ? [...exitBeforeExcuse(working), { type: 'excuse', ...hours }] : [];
}
