import type { Instant } from '../time/calendar.ts';
import { preassignedBreak, spansBetween, usualBreak } from './breaks.ts';
import type { WorkCalendar } from './calendars.ts';
import type { Correction } from './corrections.ts';
import type { AttendanceDay, DayStatus, ImportedTotals, TimesheetDay } from './day.ts';
import { redoOutdatedFills } from './fills.ts';
import { type Cover, NO_BASIS, NO_HOURS } from './hours.ts';
import { LEAVE_EFFECTS, type LeavePeriod, spanOfTimeOff, type TimeOff } from './leave.ts';
import { type ClosedSpan, type DayPunch, markDates } from './marks.ts';
import { usesBank } from './overtime.ts';
import type { DatePlan } from './plan.ts';
import { intersectSpans, lengthOfSpans, mergeSpans, NO_SPANS, type Spans } from './spans.ts';
import { exitAwaitedUntil, momentOnWorkDate } from './work-dates.ts';

/** What is known about one person. The lists may come in any order. */
export interface TimesheetFacts<P extends DayPunch = DayPunch> {
  calendar: WorkCalendar;
  punches: readonly P[];
  corrections: readonly Correction[];
  leaves: readonly LeavePeriod[];
  importedTotals: readonly ImportedTotals[];
  closedSpans?: readonly ClosedSpan[];
}

const includesDate = ({ from, to }: TimeOff, date: string): boolean => from <= date && date <= to;

/** What leave and excuses cover on a date. */
export function coversOn({ corrections, leaves }: TimesheetFacts, plan: DatePlan): Cover[] {
  const covers: Cover[] = [];
  for (const leave of leaves) {
    if (!includesDate(leave, plan.date)) continue;
    const effect = LEAVE_EFFECTS[leave.kind];
    // With no bank to take it from, a day off that HR granted is simply paid.
    covers.push({
      effect: effect === 'bank' && !usesBank(plan) ? 'paid' : effect,
      ...spanOfTimeOff(leave, plan),
    });
  }
  for (const excuse of corrections) {
    if (excuse.type === 'excuse' && includesDate(excuse, plan.date))
      covers.push({ effect: 'paid', ...spanOfTimeOff(excuse, plan) });
  }
  return covers;
}

function statusBeforeApproval(day: AttendanceDay): DayStatus | null {
  const attended = day.lateMin > 0 ? 'late' : 'ok';
  if (day.importedTotals) {
    if (day.workedMin > 0) return attended;
    return day.importedTotals.missingMin > 0 ? 'absent' : 'off';
  }
  if (!day.plan.shift) return 'off';
  if (day.counted.length > 0) return attended;
  if (!day.employed) return 'off';
  return day.ended ? 'absent' : null;
}

/** A break that follows a cover counts with it: after a note for 08:00–12:00, the person is due at 13:00. */
function withFollowingBreak({ shift }: DatePlan, covers: Cover[]): Spans {
  const pause = shift && usualBreak(shift);
  const reachesBreak = pause && covers.some(({ start, end }) => start < pause.start && end >= pause.start);
  return mergeSpans(reachesBreak ? [...covers, pause] : covers);
}

/** Covers forgive a day that they span whole, and a late arrival if they span as long as it was late. */
function isExcused({ plan, lateMin }: AttendanceDay, covers: Cover[]): boolean {
  const forgiven = withFollowingBreak(
    plan,
    covers.filter(({ effect }) => effect !== 'deducted'),
  );
  const { start, end } = plan.shift ?? { start: plan.startsAt, end: plan.endsAt };
  const forgivenUntil = (until: Instant): number =>
    lengthOfSpans(intersectSpans(forgiven, [{ start, end: until }]));
  return (
    forgivenUntil(end) === end - start ||
    (lateMin > 0 && forgivenUntil(start + plan.toleranceMin + lateMin) >= lateMin)
  );
}

/** One person's days at the minute `now`, with their marks and statuses. Their hours are still zero. */
export function daysWithStatuses<P extends DayPunch>(
  facts: TimesheetFacts<P>,
  firstDay: number,
  lastDay: number,
  now: Instant,
): TimesheetDay<P>[] {
  const { calendar, punches, closedSpans } = facts;
  const corrections = redoOutdatedFills(calendar, punches, facts.corrections, closedSpans);
  const markedDates = markDates(calendar, punches, corrections, closedSpans);
  const totalsByDate = new Map(facts.importedTotals.map((totals) => [totals.date, totals]));

  const days: TimesheetDay<P>[] = [];
  for (let number = firstDay; number <= lastDay; number++) {
    const plan = calendar(number);
    const { date, shift } = plan;
    const { marks = [], counted = [] } = markedDates.get(number) ?? {};
    const importedTotals = marks.length === 0 ? (totalsByDate.get(date) ?? null) : null;
    // Some programs write 00:00 as the first entry of a day with no work.
    const arrival =
      importedTotals?.firstEntry && importedTotals.workedMin > 0
        ? momentOnWorkDate(calendar, { day: number, counted }, importedTotals.firstEntry)
        : (counted[0] ?? null);
    const canBeLate =
      shift !== null && arrival !== null && plan.regime !== 'flexible' && !plan.timekeepingStartsOn;
    const deducted = preassignedBreak(plan, counted);
    const openEntry = counted.length % 2 === 1 ? counted[counted.length - 1] : undefined;
    const ended = now >= plan.endsAt && (openEntry === undefined || now >= exitAwaitedUntil(plan, openEntry));
    // Imported history is often older than the day on which its people were added.
    const employed = plan.employed || (plan.beforeHiring && counted.length > 0);

    const day: TimesheetDay<P> = {
      day: number,
      date,
      plan,
      marks,
      counted,
      status: null,
      lateMin: canBeLate ? Math.max(0, arrival - shift.start - plan.toleranceMin) : 0,
      workedMin:
        importedTotals?.workedMin ??
        lengthOfSpans(spansBetween(counted, 0)) - (deducted ? deducted.end - deducted.start : 0),
      // Before time-keeping starts, a lone punch is someone trying the clock.
      incomplete: openEntry !== undefined && !(ended && plan.timekeepingStartsOn && counted.length === 1),
      ended,
      employed,
      excused: false,
      leave: facts.leaves.filter((leave) => employed && includesDate(leave, date)),
      timeOff: NO_SPANS,
      importedTotals,
      hours: NO_HOURS,
      basis: NO_BASIS,
      alerts: [],
      losesWeeklyRest: false,
      closed: false,
      latePunches: [],
    };
    day.status = statusBeforeApproval(day);
    if (day.status !== 'off' || (shift !== null && employed)) {
      const covers = coversOn(facts, plan);
      if (covers.length > 0 || marks.some(({ cause, moved }) => cause !== null || moved))
        day.status = 'justified';
      if (covers.length > 0) {
        day.excused = isExcused(day, covers);
        day.timeOff = withFollowingBreak(plan, covers);
      }
    }
    days.push(day);
  }
  return days;
}
