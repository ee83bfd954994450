import { DAY_MINUTES, dayOfDate, type Instant, type MinuteOfDay } from '../time/calendar.ts';
import { toWallMinute } from '../time/zones.ts';
import { usualBreak } from '../timesheet/breaks.ts';
import type { WorkCalendar } from '../timesheet/calendars.ts';
import type { DatePlan, PlannedShift } from '../timesheet/plan.ts';
import type { ExportPeriod } from './contract.ts';

export interface ShiftTimes {
  start: MinuteOfDay;
  end: MinuteOfDay;
  pause: { start: MinuteOfDay; end: MinuteOfDay } | null;
}

export interface ScheduleCodes<Hours> {
  /** The first has the code 1. */
  schedules: Hours[];
  /** Whether anyone has a date with no shift, whose code is 0. */
  hasUnscheduled: boolean;
  codeOf(plan: DatePlan): number;
}

export function timesOf(zone: string, shift: PlannedShift): ShiftTimes {
  const timeOf = (minute: Instant): MinuteOfDay => toWallMinute(zone, minute) % DAY_MINUTES;
  const { start, end } = usualBreak(shift);
  const pause = shift.breakMin > 0 ? { start: timeOf(start), end: timeOf(end) } : null;
  return { start: timeOf(shift.start), end: timeOf(shift.end), pause };
}

/** Gives a code to each set of hours that anyone is to work in a period. The files list these before their days. */
export async function collectSchedules<Hours>(
  calendars: AsyncIterable<WorkCalendar>,
  { from, to }: ExportPeriod,
  hoursOf: (plan: DatePlan, shift: PlannedShift) => Hours,
): Promise<ScheduleCodes<Hours>> {
  const codes = new Map<string, number>();
  const schedules: Hours[] = [];
  let hasUnscheduled = false;
  // Many people share each plan.
  const keys = new WeakMap<DatePlan, string>();
  function keyOf(plan: DatePlan, shift: PlannedShift): string {
    let key = keys.get(plan);
    if (!key) keys.set(plan, (key = JSON.stringify(hoursOf(plan, shift))));
    return key;
  }

  const [firstDay, lastDay] = [dayOfDate(from), dayOfDate(to)];
  for await (const calendar of calendars) {
    for (let day = firstDay; day <= lastDay; day++) {
      const plan = calendar(day);
      if (!plan.shift) hasUnscheduled = true;
      else if (!codes.has(keyOf(plan, plan.shift)))
        codes.set(keyOf(plan, plan.shift), schedules.push(hoursOf(plan, plan.shift)));
    }
  }
  function codeOf(plan: DatePlan): number {
    const code = plan.shift ? codes.get(keyOf(plan, plan.shift)) : 0;
    if (code === undefined) throw new Error('A schedule changed while its file was being written.');
    return code;
  }
  return { schedules, hasUnscheduled, codeOf };
}
