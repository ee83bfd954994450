import type { Instant, Minutes } from '../time/calendar.ts';
import { plannedWork } from './breaks.ts';
import type { DatePlan, PlannedShift } from './plan.ts';
import {
  firstMinutesOf,
  intersectSpans,
  lastMinutesOf,
  lengthOfSpans,
  mergeSpans,
  NO_SPANS,
  type Spans,
  subtractSpans,
} from './spans.ts';

// Article 58 of the labour code.
export const TOLERANCE_PER_PUNCH_MIN = 5;
const TOLERANCE_PER_DAY_MIN = 10;
export const NORMAL_DAY_MIN = 480;

export interface Attendance {
  worked: Spans;
  pauses: Spans;
  arrival: Instant | undefined;
  /** What leave and excuses cover. */
  timeOff: Spans;
  /** Planned time from here on can still be worked. */
  settledUntil: Instant;
}

/** Work against the plan, on the clock and after tolerance. */
export interface Differences {
  normal: Spans;
  overtime: Spans;
  missing: Spans;
  /** Planned time that was not worked, and that time off covers. */
  covered: Spans;
  toleratedExtraMin: Minutes;
  toleratedShortMin: Minutes;
}

/** Of a day's extra time or its missing time, the spans of up to 5 minutes. None if it totals over 10. */
function smallDifferences(side: Spans): Spans {
  if (lengthOfSpans(side) > TOLERANCE_PER_DAY_MIN) return NO_SPANS;
  return side.filter(({ start, end }) => end - start <= TOLERANCE_PER_PUNCH_MIN);
}

const smallBalance = (side: Spans): Spans => (lengthOfSpans(side) > TOLERANCE_PER_DAY_MIN ? NO_SPANS : side);

/** Whether work outside the plan makes up for planned time on the same day. */
export const netsTheDay = ({ regime, payRules }: DatePlan): boolean =>
  regime === 'flexible' || payRules.tolerance === 'net';

/** What is left of each side once extra time has made up for time owed. */
function offset(owed: Spans, extra: Spans): [owed: Spans, extra: Spans] {
  const balance = lengthOfSpans(extra) - lengthOfSpans(owed);
  return [lastMinutesOf(owed, -balance), lastMinutesOf(extra, balance)];
}

function againstShift(plan: DatePlan, shift: PlannedShift, attendance: Attendance): Differences {
  const { worked, pauses, arrival, timeOff, settledUntil } = attendance;
  const flexible = plan.regime === 'flexible';
  const planned = plannedWork(shift, worked, pauses, timeOff);
  const unworked = subtractSpans(planned, worked);
  let covered = intersectSpans(unworked, timeOff);
  let short = subtractSpans(unworked, timeOff);
  let extra = subtractSpans(worked, planned);

  const withinOwnTolerance = !flexible && arrival !== undefined && arrival - shift.start <= plan.toleranceMin;
  const forgivenLateness = withinOwnTolerance
    ? intersectSpans(short, [{ start: shift.start, end: arrival }])
    : NO_SPANS;
  short = subtractSpans(short, forgivenLateness);

  if (netsTheDay(plan)) [short, extra] = offset(short, extra);
  if (flexible) {
    [covered, extra] = offset(covered, extra);
    // Time off counts wherever work would, so also outside the usual hours.
    const outside = firstMinutesOf(subtractSpans(timeOff, [shift, ...worked]), lengthOfSpans(short));
    [short] = offset(short, outside);
    covered = mergeSpans([...covered, ...outside]);
  }
  if (settledUntil < shift.end) short = intersectSpans(short, [{ start: shift.start, end: settledUntil }]);

  const tolerate = netsTheDay(plan) ? smallBalance : smallDifferences;
  const toleratedExtra = tolerate(extra);
  const toleratedShort = arrival === undefined ? NO_SPANS : tolerate(short);
  return {
    normal: [...subtractSpans(worked, extra), ...forgivenLateness, ...toleratedShort],
    overtime: subtractSpans(extra, toleratedExtra),
    missing: subtractSpans(short, toleratedShort),
    covered,
    toleratedExtraMin: lengthOfSpans(toleratedExtra),
    toleratedShortMin: lengthOfSpans(forgivenLateness) + lengthOfSpans(toleratedShort),
  };
}

/** Without a schedule nobody knows which days are for rest, so only holidays are. */
export const isRestDay = ({ shift, regime, holiday }: DatePlan): boolean =>
  !shift && (regime !== null || holiday !== null);

/** A shift that is planned on a holiday. Only in 12x36 does the salary cover that (article 59-A). */
export const isHolidayShift = ({ shift, regime, holiday }: DatePlan): boolean =>
  shift !== null && holiday !== null && regime !== '12x36';

export function differencesFromPlan(plan: DatePlan, attendance: Attendance): Differences {
  if (plan.shift) return againstShift(plan, plan.shift, attendance);
  const normal = firstMinutesOf(attendance.worked, isRestDay(plan) ? 0 : NORMAL_DAY_MIN);
  return {
    normal,
    overtime: subtractSpans(attendance.worked, normal),
    missing: NO_SPANS,
    covered: NO_SPANS,
    toleratedExtraMin: 0,
    toleratedShortMin: 0,
  };
}
