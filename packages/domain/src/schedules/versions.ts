import { dateOfDay, dayOfDate, mondayOf } from '../time/calendar.ts';
import { type Dated, withChange } from '../time/dated.ts';
import { breakOfShift, type CycleShift, minutesBetween, type ScheduleCycle } from '../timesheet/cycle.ts';
import type { ScheduleFields, ScheduleVersion } from './contract.ts';

/** Leaves out what is not set, so that equal shifts compare as equal. */
export function plainShift({ start, end, breakMin, breakStart }: CycleShift): CycleShift {
  return { start, end, ...(breakMin != null && { breakMin }), ...(breakStart && { breakStart }) };
}

/** A schedule as it is stored and computed, from the way that the API has it. */
export function toScheduleCycle(fields: Omit<ScheduleFields, 'name'>): ScheduleCycle {
  const { regime = 'fixed', days = [], cycle, breakMin, toleranceMin } = fields;
  const week = Array.from({ length: 7 }, (_, weekday) => days.find((day) => day.weekday === weekday));
  return {
    regime,
    cycle: (cycle ?? week).map((shift) => (shift ? plainShift(shift) : null)),
    weekly: !cycle,
    breakMin,
    breakPreassigned: fields.breakPreassigned ?? true,
    worksHolidays: fields.worksHolidays ?? regime === '12x36',
    toleranceMin,
    timezone: fields.timezone ?? null,
  };
}

export function toScheduleVersion({
  cycle,
  weekly,
  ...settings
}: ScheduleCycle & { effectiveOn: string }): ScheduleVersion {
  const days = cycle.flatMap((shift, weekday) => (shift && weekly ? [{ weekday, ...shift }] : []));
  return { ...settings, days, cycle: weekly ? null : cycle };
}

/** Day 1 for someone who starts on a cycle on `date` and was given none. A cycle of whole weeks starts on a Monday. */
export function defaultCycleStart({ cycle }: ScheduleCycle, date: string): string {
  return cycle.length % 7 === 0 ? dateOfDay(mondayOf(dayOfDate(date))) : date;
}

/** On average over the cycle, and on the clock. */
export function weeklyWorkMin({ cycle, breakMin }: ScheduleCycle): number {
  let work = 0;
  for (const shift of cycle)
    if (shift) work += minutesBetween(shift.start, shift.end) - breakOfShift(shift, breakMin);
  return Math.round((work * 7) / cycle.length);
}

/** The hours change as one. The tolerance and the zone each change by themselves. */
const HOURS: (keyof ScheduleCycle)[] = [
  'regime',
  'cycle',
  'weekly',
  'breakMin',
  'breakPreassigned',
  'worksHolidays',
];

export function withScheduleChange(
  versions: Dated<ScheduleCycle>[],
  effectiveOn: string,
  cycle: ScheduleCycle,
): Dated<ScheduleCycle>[] {
  return withChange<ScheduleCycle>(versions, effectiveOn, cycle, [HOURS]);
}
