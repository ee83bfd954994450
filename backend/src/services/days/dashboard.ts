import {
  addDays,
  addToCounts,
  type AttendanceCounts,
  type AttendanceEntry,
  type AttendanceQuery,
  COUNTS_AS,
  currentDay,
  minuteOf,
  noAttendance,
  type Page,
  type RecentAttendance,
  startOfDate,
  TODAY_FIGURES,
  type TodaysAttendance,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import { countFlaggedPunches } from '../../repositories/dashboard.ts';
import { findPunchMinutes, findWorkers, type Worker } from '../../repositories/day-facts.ts';
import { findSchedules } from '../../repositories/schedules.ts';
import { findSites } from '../../repositories/sites.ts';
import { orNotFound, todayAt } from '../access.ts';
import { loadDays, type PersonDays } from './load.ts';
import { outlineOf } from './records.ts';
import { timeAt } from './time-at.ts';

const RECENT_DAYS = 14;

interface Period {
  from: string;
  to: string;
}

function lastDays(context: Context, company: CompanyRow, count: number): Period {
  const today = todayAt(context, company);
  return { from: addDays(today, 1 - count), to: today };
}

/** Everyone, each with the one day that they are on. */
async function* currentDays(
  context: Context,
  company: CompanyRow,
  people?: Worker[],
): AsyncGenerator<PersonDays> {
  const now = minuteOf(context.clock.now());
  for await (const loaded of loadDays(
    context,
    company,
    { ...lastDays(context, company, 2), people },
    findPunchMinutes,
  ))
    yield { ...loaded, days: [orNotFound(currentDay(loaded.days, now))] };
}

/** The company's figures for each date of a period. Empty while nobody can clock in. */
export async function countAttendance(
  context: Context,
  company: CompanyRow,
  period: Period,
): Promise<AttendanceCounts[]> {
  const counts: AttendanceCounts[] = [];
  for await (const { days } of loadDays(context, company, period, findPunchMinutes))
    days.forEach((day, index) => addToCounts((counts[index] ??= noAttendance(day.date)), day));
  return counts;
}

export async function readTodaysAttendance(context: Context, { company }: Actor): Promise<TodaysAttendance> {
  const [sites, schedules] = await Promise.all([
    findSites(context.db, company.id),
    findSchedules(context.db, company.id),
  ]);
  const setUp = { sites: sites.length > 0, schedules: schedules.length > 0, employees: false };
  const counts = noAttendance(todayAt(context, company));
  for await (const { days } of currentDays(context, company)) {
    setUp.employees = true;
    for (const day of days) addToCounts(counts, day);
  }
  return { ...counts, setUp };
}

export async function readRecentAttendance(context: Context, { company }: Actor): Promise<RecentAttendance> {
  const { from, to } = lastDays(context, company, RECENT_DAYS);
  const startOf = (date: string): Date => startOfDate(company.timezone, date);
  const [days, flaggedPunches] = await Promise.all([
    countAttendance(context, company, { from, to }),
    countFlaggedPunches(context.db, company.id, startOf(from), startOf(addDays(to, 1))),
  ]);
  return { from, to, flaggedPunches, days };
}

export async function listAttendance(
  context: Context,
  { company }: Actor,
  { figure, cursor: start = 0, limit }: AttendanceQuery,
): Promise<Page<AttendanceEntry>> {
  const people = await findWorkers(context.db, company.id, 'name');
  const recently = lastDays(context, company, RECENT_DAYS);
  const everyone = TODAY_FIGURES.some((each) => each === figure)
    ? currentDays(context, company, people)
    : loadDays(context, company, { ...recently, people }, findPunchMinutes);
  const counted = [];
  let countedToday = 0;
  for await (const { person, days } of everyone) {
    for (const day of days.filter(COUNTS_AS[figure])) {
      counted.push({ person, day });
      if (day.date === recently.to) countedToday++;
    }
    // Today's entries come first, so once they fill the page nobody later in the alphabet can be on it.
    if (countedToday > start + limit) break;
  }

  const items = counted
    .sort((a, b) => b.day.day - a.day.day)
    .slice(start, start + limit)
    .map(({ person, day }) => ({
      ...outlineOf(person, day),
      times: day.counted.map((minute) => timeAt(day.plan.zone, minute)),
    }));
  return { items, nextCursor: start + limit < counted.length ? String(start + limit) : null };
}
