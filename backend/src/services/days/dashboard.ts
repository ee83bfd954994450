import {
  addDays,
  type AttendanceCounts,
  cameToWork,
  COUNTS_AS,
  currentDay,
  type DashboardGroup,
  minuteOf,
  type RecentAttendance,
  startOfDate,
  type TodaysAttendance,
  type TodayState,
  todayStateOf,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import { countFlaggedPunches, inGroupDuring } from '../../repositories/dashboard.ts';
import { findSchedules } from '../../repositories/schedules.ts';
import { findSites } from '../../repositories/sites.ts';
import { findEmployeeIds } from '../../repositories/timesheet-facts.ts';
import { orNotFound, todayAt } from '../access.ts';
import type { Period } from '../timesheet/groups.ts';
import { readAttendance, type TimesheetScope } from '../timesheet/read.ts';

export const RECENT_DAYS = 14;
/** Today's figures include those who are still on last night's shift. */
export const CURRENT_DAYS = 2;

export function lastDays(context: Context, company: CompanyRow, count: number): Period {
  const today = todayAt(context, company);
  return { from: addDays(today, 1 - count), to: today };
}

interface Counts {
  /** Of each date of the period. Empty while nobody can clock in. */
  byDate: AttendanceCounts[];
  /** Of the day that each person is on, if the period ends today. */
  current: Record<TodayState | 'late', number>;
}

export async function countAttendance(
  context: Context,
  scope: TimesheetScope<{ id: string }>,
  period: Period,
): Promise<Counts> {
  const now = minuteOf(context.clock.now());
  const byDate: AttendanceCounts[] = [];
  const current = {
    atWork: 0,
    onBreak: 0,
    left: 0,
    notYetIn: 0,
    notYetDue: 0,
    missed: 0,
    onLeave: 0,
    late: 0,
  };
  for await (const { days } of readAttendance(context, scope, period)) {
    days.forEach((day, index) => {
      const counts = (byDate[index] ??= {
        date: day.date,
        present: 0,
        late: 0,
        notYetIn: 0,
        absent: 0,
        incomplete: 0,
      });
      if (cameToWork(day)) counts.present++;
      if (COUNTS_AS.late(day, now)) counts.late++;
      if (COUNTS_AS.notYetIn(day, now)) counts.notYetIn++;
      if (COUNTS_AS.absent(day, now)) counts.absent++;
      if (COUNTS_AS.incomplete(day, now)) counts.incomplete++;
    });
    const day = orNotFound(currentDay(days.slice(-CURRENT_DAYS), now));
    const state = todayStateOf(day, now);
    if (state) current[state]++;
    if (COUNTS_AS.late(day, now)) current.late++;
  }
  return { byDate, current };
}

/** The figures of the last days and of this moment, from one reading of everyone's days. */
export async function readRecentAttendance(
  context: Context,
  actor: Actor,
  group: DashboardGroup,
  dayCount = RECENT_DAYS,
): Promise<RecentAttendance> {
  const { db } = context;
  const { company } = actor;
  const { from, to } = lastDays(context, company, dayCount);
  const startOf = (date: string): Date => startOfDate(company.timezone, date);
  const people = await findEmployeeIds(db, actor.scope, inGroupDuring({ from, to }, company.timezone, group));
  const scope =
    (group.teamId ?? group.siteId) ? { ...actor.scope, personIds: people.map(({ id }) => id) } : actor.scope;
  const [{ byDate, current }, flaggedPunches, sites, schedules] = await Promise.all([
    countAttendance(context, { company, people }, { from, to }),
    countFlaggedPunches(db, scope, startOf(from), startOf(addDays(to, 1))),
    findSites(db, company.id),
    findSchedules(db, company.id),
  ]);
  const setUp = {
    sites: sites.length > 0,
    schedules: schedules.some(({ archived }) => !archived),
    employees: people.length > 0,
  };
  const today = { ...current, present: current.atWork + current.onBreak, date: to, setUp };
  return { from, to, flaggedPunches, days: byDate, today };
}

export async function readTodaysAttendance(
  context: Context,
  actor: Actor,
  group: DashboardGroup,
): Promise<TodaysAttendance> {
  return (await readRecentAttendance(context, actor, group, CURRENT_DAYS)).today;
}
