import {
  addDays,
  addToCounts,
  type AttendanceCounts,
  type AttendanceEntry,
  type AttendanceQuery,
  type ComputedDay,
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
import { findPunchMinutes, type Worker } from '../../repositories/day-facts.ts';
import { findSchedules } from '../../repositories/schedules.ts';
import { findSites } from '../../repositories/sites.ts';
import { todayAt } from '../access.ts';
import { loadDays } from './load.ts';
import { outlineOf } from './records.ts';
import { timeAt } from './time-at.ts';

const RECENT_DAYS = 14;

interface Period {
  from: string;
  to: string;
}

interface PersonDay {
  person: Worker;
  day: ComputedDay;
}

function lastDays(context: Context, company: CompanyRow, count: number): Period {
  const today = todayAt(context, company);
  return { from: addDays(today, 1 - count), to: today };
}

async function everyonesCurrentDay(context: Context, company: CompanyRow): Promise<PersonDay[]> {
  const now = minuteOf(context.clock.now());
  const found: PersonDay[] = [];
  for await (const { person, days } of loadDays(
    context,
    company,
    lastDays(context, company, 2),
    findPunchMinutes,
  )) {
    const day = currentDay(days, now);
    if (day) found.push({ person, day });
  }
  return found;
}

async function recentDaysWhere(
  context: Context,
  company: CompanyRow,
  counts: (day: ComputedDay) => boolean,
): Promise<PersonDay[]> {
  const period = lastDays(context, company, RECENT_DAYS);
  const found: PersonDay[] = [];
  for await (const { person, days } of loadDays(context, company, period, findPunchMinutes))
    found.push(...days.filter(counts).map((day) => ({ person, day })));
  return found;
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
  const [everyone, sites, schedules] = await Promise.all([
    everyonesCurrentDay(context, company),
    findSites(context.db, company.id),
    findSchedules(context.db, company.id),
  ]);
  const counts = noAttendance(todayAt(context, company));
  for (const { day } of everyone) addToCounts(counts, day);
  return {
    ...counts,
    setUp: { sites: sites.length > 0, schedules: schedules.length > 0, employees: everyone.length > 0 },
  };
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

const alphabet = new Intl.Collator('pt');

export async function listAttendance(
  context: Context,
  { company }: Actor,
  { figure, cursor: start = 0, limit }: AttendanceQuery,
): Promise<Page<AttendanceEntry>> {
  const counts = COUNTS_AS[figure];
  const found = TODAY_FIGURES.some((each) => each === figure)
    ? (await everyonesCurrentDay(context, company)).filter(({ day }) => counts(day))
    : await recentDaysWhere(context, company, counts);
  const items = found
    .sort((a, b) => b.day.day - a.day.day || alphabet.compare(a.person.name, b.person.name))
    .slice(start, start + limit)
    .map(({ person, day }) => ({
      ...outlineOf(person, day),
      times: day.counted.map((minute) => timeAt(day.plan.zone, minute)),
    }));
  return { items, nextCursor: start + limit < found.length ? String(start + limit) : null };
}
