import {
  type DatePlan,
  dateOfDay,
  dayOfDate,
  isAdvice,
  isAway,
  lastDateOf,
  type LeavePeriod,
  type PlanWarning,
  planWarnings,
  type RotaDay,
  type RotaShift,
  type WorkCalendar,
} from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import { findLeavePeriods } from '../../repositories/timesheet-facts.ts';
import { timeAt } from '../days/time-at.ts';
import { type Employer, loadCalendars } from '../timesheet/calendars.ts';
import { byPerson, type Period } from '../timesheet/groups.ts';

/** A seventh Sunday in a row is six weeks after the first. */
const DAYS_BEFORE = 42;
/** The rest of the last week. */
const DAYS_AFTER = 6;

interface PersonPlans {
  calendar: WorkCalendar;
  leaveOn(date: string): RotaDay['leave'];
  /** Those that touch the period. */
  warnings: PlanWarning[];
}

export function shiftOfPlan({ shift, zone }: DatePlan): RotaShift | null {
  return (
    shift && {
      start: timeAt(zone, shift.start),
      end: timeAt(zone, shift.end),
      breakMin: shift.breakMin,
      ...(shift.breakStart !== null && { breakStart: timeAt(zone, shift.breakStart) }),
    }
  );
}

function leaveOn(leaves: LeavePeriod[], date: string): RotaDay['leave'] {
  const covering = leaves.filter(({ from, to }) => from <= date && date <= to);
  const wholeDay = covering.find(({ fromTime }) => fromTime === null);
  if (wholeDay) return wholeDay.kind === 'vacation' ? 'vacation' : 'whole_day';
  return covering.length > 0 ? 'some_hours' : undefined;
}

/** Some people's plans and leave in a period, and where those plans break the legal limits. */
export async function loadPlans(
  db: Database,
  company: Employer,
  personIds: string[],
  { from, to }: Period,
): Promise<(personId: string) => PersonPlans> {
  const [firstDay, lastDay] = [dayOfDate(from) - DAYS_BEFORE, dayOfDate(to) + DAYS_AFTER];
  const around = { from: dateOfDay(firstDay), to: dateOfDay(lastDay) };
  const calendarOf = await loadCalendars(db, company, personIds, around);
  const leavesOf = byPerson(await findLeavePeriods(db, personIds, around.from, around.to));

  return (personId) => {
    const calendar = calendarOf(personId);
    const leaves = leavesOf(personId);
    const toBeWorked = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => {
      const plan = calendar(firstDay + index);
      return plan.employed && !isAway({ leave: leaveOn(leaves, plan.date) })
        ? plan
        : { ...plan, shift: null };
    });
    const warnings = planWarnings(toBeWorked, firstDay).filter(
      (warning) =>
        // Advice about an unchanged schedule was shown in its form, and here it would appear on every row.
        (!isAdvice(warning) || calendar(dayOfDate(warning.date)).overridden) &&
        warning.date <= to &&
        lastDateOf(warning) >= from,
    );
    return { calendar, leaveOn: (date) => leaveOn(leaves, date), warnings };
  };
}
