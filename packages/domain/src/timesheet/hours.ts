import type { Instant, Minutes } from '../time/calendar.ts';
import { plannedMinutes, preassignedBreak, spansBetween } from './breaks.ts';
import type { DayExplanation, DayHours } from './contract.ts';
import { MAX_WORK_WITHOUT_BREAK_MIN } from './cycle.ts';
import type { AttendanceDay, HoursBasis } from './day.ts';
import { differencesFromPlan, isHolidayShift, netsTheDay, NORMAL_DAY_MIN } from './differences.ts';
import type { LeaveEffect } from './leave.ts';
import { nightWork, reduceNight } from './night.ts';
import { priceOvertime, usesBank } from './overtime.ts';
import {
  intersectSpans,
  lengthOfSpans,
  mergeSpans,
  NO_SPANS,
  type Span,
  type Spans,
  subtractSpans,
} from './spans.ts';

const NORMAL_12X36_DAY_MIN = 720;
// Articles 66 and 71 of the labour code.
export const REST_BETWEEN_SHIFTS_MIN = 660;
const MAX_WORK_WITHOUT_PAUSE_MIN = 240;
const SHORT_BREAK_MIN = 15;
/** The labour court lets this much be cut from the long break. */
const BREAK_ALLOWANCE_MIN = 5;

/** A stretch that leave or an excuse covers. */
export interface Cover extends Span {
  effect: LeaveEffect;
}

export const NO_HOURS: DayHours = {
  expected: 0,
  normal: 0,
  overtime: [],
  nightClock: 0,
  nightReduced: 0,
  missing: 0,
  excused: 0,
  breakShort: 0,
  restShort: 0,
  bankCredit: 0,
  bankDebit: 0,
};

export const NO_EXPLANATION = {
  preassignedBreak: null,
  toleratedExtraMin: 0,
  toleratedShortMin: 0,
  overtime: [],
  missing: [],
  excused: [],
  night: [],
  nightExtensionMin: 0,
  nightExcessMin: 0,
  breakDueMin: 0,
  longestPauseMin: 0,
  restMin: null,
} satisfies DayExplanation;

export const NO_BASIS: HoursBasis = { ...NO_EXPLANATION, normalNightMin: 0 };

const NOTHING_COVERED = { suspended: NO_SPANS, bank: NO_SPANS, deducted: NO_SPANS, paid: NO_SPANS };

/** Where covers overlap, the effect that comes first in `NOTHING_COVERED` holds: no excuse pays a suspension. */
function splitByEffect(covered: Spans, covers: readonly Cover[]): Record<LeaveEffect, Spans> {
  if (covered.length === 0) return NOTHING_COVERED;
  const split = { ...NOTHING_COVERED };
  let rest = covered;
  for (const effect of Object.keys(split) as LeaveEffect[]) {
    split[effect] = intersectSpans(rest, mergeSpans(covers.filter((cover) => cover.effect === effect)));
    rest = subtractSpans(rest, split[effect]);
  }
  return split;
}

/** Nothing is missing while it can still be worked. Infinity once no more work is expected. */
function settledUntil({ plan, counted, incomplete, ended }: AttendanceDay, now: Instant): Instant {
  if (ended) return Infinity;
  if (!plan.shift || netsTheDay(plan)) return -Infinity;
  if (!incomplete && now >= plan.shift.end) return Infinity;
  const last = counted.at(-1);
  // A punch may yet come from a phone that is offline.
  if (last === undefined) return -Infinity;
  const mayBeOnBreak = now <= last + plan.shift.breakMin;
  return incomplete || mayBeOnBreak ? last : now;
}

function breakDue(paidMin: Minutes, longBreakMin: Minutes): Minutes {
  if (paidMin > MAX_WORK_WITHOUT_BREAK_MIN) return longBreakMin;
  return paidMin > MAX_WORK_WITHOUT_PAUSE_MIN ? SHORT_BREAK_MIN : 0;
}

function breakShortfall(dueMin: Minutes, takenMin: Minutes): Minutes {
  const allowance = dueMin > SHORT_BREAK_MIN ? BREAK_ALLOWANCE_MIN : 0;
  return dueMin - takenMin > allowance ? dueMin - takenMin : 0;
}

/** A day's payroll minutes as they stand at `now`. `lastMarkBefore` ended the work before this day's. */
export function computeHours(
  day: AttendanceDay,
  covers: readonly Cover[],
  lastMarkBefore: Instant | undefined,
  now: Instant,
): { hours: DayHours; basis: HoursBasis } {
  const { plan, counted } = day;
  const arrival = counted[0];
  const preassigned = preassignedBreak(plan, counted);
  const pairs = spansBetween(counted, 0);
  const settled = settledUntil(day, now);
  // In mid-shift, the time since an exit is a pause that has not ended yet.
  const pauses = spansBetween(settled === now && !preassigned ? [...counted, now] : counted, 1);
  const differences = differencesFromPlan(plan, {
    worked: preassigned ? subtractSpans(pairs, [preassigned]) : pairs,
    pauses,
    arrival,
    timeOff: covers.length === 0 ? NO_SPANS : mergeSpans(covers),
    settledUntil: settled,
  });
  const covered = splitByEffect(differences.covered, covers);

  const night = nightWork(plan, [...differences.normal, ...differences.overtime]);
  const nightClock = lengthOfSpans(night.spans);
  const nightOvertime = intersectSpans(differences.overtime, night.spans);
  const overtimeNightClock = lengthOfSpans(nightOvertime);
  const normalNightClock = nightClock - overtimeNightClock;

  const plannedMin = plan.shift ? plannedMinutes(plan.shift) : 0;
  const uncapped = lengthOfSpans(differences.normal) - normalNightClock + reduceNight(normalNightClock);
  const normal = Math.min(
    uncapped,
    Math.max(plannedMin, plan.regime === '12x36' ? NORMAL_12X36_DAY_MIN : NORMAL_DAY_MIN),
  );
  const nightExcessMin = uncapped - normal;
  const extra = {
    day: lengthOfSpans(differences.overtime) - overtimeNightClock,
    night: reduceNight(overtimeNightClock) + nightExcessMin,
    begins:
      nightExcessMin > 0 || nightOvertime[0]?.start === differences.overtime[0]?.start ? 'night' : 'day',
  } as const;
  const { overtime, bankCredit } = priceOvertime(plan, extra, normal);

  // A whole day comes out of the bank only when HR grants it as a day off.
  const shortMin = lengthOfSpans(differences.missing);
  const debitedMin = usesBank(plan) && pairs.length > 0 ? shortMin : 0;

  const breakDueMin =
    settled === Infinity ? breakDue(normal + extra.day + extra.night, plan.payRules.minBreakMin) : 0;
  const longestPauseMin = preassigned
    ? plan.preassignedBreakMin
    : pauses.reduce((longest, { start, end }) => Math.max(longest, end - start), 0);
  const restMin =
    arrival === undefined || lastMarkBefore === undefined ? null : Math.max(0, arrival - lastMarkBefore);

  return {
    hours: {
      expected: plannedMin - lengthOfSpans(covered.suspended),
      normal,
      overtime,
      nightClock,
      nightReduced: reduceNight(nightClock),
      missing: shortMin - debitedMin + lengthOfSpans(covered.deducted),
      excused: lengthOfSpans(covered.paid),
      breakShort: breakShortfall(breakDueMin, longestPauseMin),
      restShort: restMin === null ? 0 : Math.max(0, REST_BETWEEN_SHIFTS_MIN - restMin),
      bankCredit,
      bankDebit: debitedMin + lengthOfSpans(covered.bank),
    },
    basis: {
      preassignedBreak: preassigned,
      toleratedExtraMin: differences.toleratedExtraMin,
      toleratedShortMin: differences.toleratedShortMin,
      overtime: differences.overtime,
      missing:
        covered === NOTHING_COVERED
          ? differences.missing
          : mergeSpans([...differences.missing, ...covered.deducted, ...covered.bank]),
      excused: covered.paid,
      night: night.spans,
      nightExtensionMin: night.extensionMin,
      nightExcessMin,
      normalNightMin: reduceNight(normalNightClock) - nightExcessMin,
      breakDueMin,
      longestPauseMin,
      restMin,
      holidayMin: isHolidayShift(plan) ? normal : undefined,
    },
  };
}
