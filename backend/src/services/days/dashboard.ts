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

/** The figures of each date of a period. Empty while nobody can clock in. */
export async function countAttendance(
  context: Context,
  scope: TimesheetScope<{ id: string }>,
  period: Period,
): Promise<AttendanceCounts[]> {
  const now = minuteOf(context.clock.now());
  const byDate: AttendanceCounts[] = [];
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
  }
  return byDate;
}

export async function readTodaysAttendance(
  context: Context,
  actor: Actor,
  group: DashboardGroup,
): Promise<TodaysAttendance> {
  const { company } = actor;
  const now = minuteOf(context.clock.now());
  const period = lastDays(context, company, CURRENT_DAYS);
  const [sites, schedules, people] = await Promise.all([
    findSites(context.db, company.id),
    findSchedules(context.db, company.id),
    findEmployeeIds(context.db, actor.scope, inGroupDuring(period, company.timezone, group)),
  ]);
  const counts = {
    atWork: 0,
    onBreak: 0,
    left: 0,
    notYetIn: 0,
    notYetDue: 0,
    missed: 0,
    onLeave: 0,
    late: 0,
  };
  for await (const { days } of readAttendance(context, { company, people }, period)) {
    const day = orNotFound(currentDay(days, now));
    const state = todayStateOf(day, now);
    if (state) counts[state]++;
    if (COUNTS_AS.late(day, now)) counts.late++;
  }
  const setUp = {
    sites: sites.length > 0,
    schedules: schedules.some(({ archived }) => !archived),
    employees: people.length > 0,
  };
  return { ...counts, present: counts.atWork + counts.onBreak, date: period.to, setUp };
}

export async function readRecentAttendance(
  context: Context,
  actor: Actor,
  group: DashboardGroup,
): Promise<RecentAttendance> {
  const { company } = actor;
  const { from, to } = lastDays(context, company, RECENT_DAYS);
  const startOf = (date: string): Date => startOfDate(company.timezone, date);
  const people = await findEmployeeIds(
    context.db,
    actor.scope,
    inGroupDuring({ from, to }, company.timezone, group),
  );
  const scope =
    (group.teamId ?? group.siteId) ? { ...actor.scope, personIds: people.map(({ id }) => id) } : actor.scope;
  const [days, flaggedPunches] = await Promise.all([
    countAttendance(context, { company, people }, { from, to }),
    countFlaggedPunches(context.db, scope, startOf(from), startOf(addDays(to, 1))),
  ]);
  return { from, to, flaggedPunches, days };
}
