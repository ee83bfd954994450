import {
  type AttendanceEntry,
  type AttendanceFigure,
  type AttendanceQuery,
  COUNTS_AS,
  currentDay,
  type DashboardGroup,
  minuteOf,
  type Page,
  TODAY_FIGURES,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { inGroupDuring } from '../../repositories/dashboard.ts';
import { findContacts } from '../../repositories/day-notices.ts';
import { covers } from '../../repositories/scope.ts';
import { type Employee, findEmployees } from '../../repositories/timesheet-facts.ts';
import { orNotFound } from '../access.ts';
import { pageOfComputedList } from '../timesheet/computed-lists.ts';
import { readAttendance, readTimesheet } from '../timesheet/read.ts';
import { CURRENT_DAYS, lastDays, RECENT_DAYS } from './dashboard.ts';
import { outlineOf } from './describe.ts';
import { timeAt } from './time-at.ts';

interface ListedDay {
  person: Employee;
  date: string;
}

export async function findListedDays(
  context: Context,
  actor: Actor,
  figure: AttendanceFigure,
  group: DashboardGroup,
): Promise<ListedDay[]> {
  const { company } = actor;
  const now = minuteOf(context.clock.now());
  const isOfToday = TODAY_FIGURES.some((each) => each === figure);
  const period = lastDays(context, company, isOfToday ? CURRENT_DAYS : RECENT_DAYS);
  const people = await findEmployees(
    context.db,
    actor.scope,
    'name',
    inGroupDuring(period, company.timezone, group),
  );
  const listed = [];
  for await (const { person, days } of readAttendance(context, { company, people }, period)) {
    for (const day of isOfToday ? [orNotFound(currentDay(days, now))] : days)
      if (COUNTS_AS[figure](day, now)) listed.push({ person, date: day.date, day: day.day });
  }
  return listed.sort((a, b) => b.day - a.day);
}

async function describeListedDays(
  context: Context,
  actor: Actor,
  listed: ListedDay[],
): Promise<AttendanceEntry[]> {
  const [latest, earliest] = [listed[0], listed.at(-1)];
  if (!latest || !earliest) return [];
  const scope = { company: actor.company, people: [...new Set(listed.map(({ person }) => person))] };
  const entries: AttendanceEntry[] = [];
  for await (const { person, days } of readTimesheet(context, scope, {
    from: earliest.date,
    to: latest.date,
  })) {
    listed.forEach((wanted, index) => {
      const day = wanted.person === person && days.find(({ date }) => date === wanted.date);
      if (day)
        entries[index] = {
          ...outlineOf(actor, person, day),
          times: day.counted.map((minute) => timeAt(day.plan.zone, minute)),
        };
    });
  }
  return entries;
}

export async function listAttendance(
  context: Context,
  actor: Actor,
  { figure, teamId, siteId, ...paging }: AttendanceQuery,
): Promise<Page<AttendanceEntry>> {
  const page = await pageOfComputedList([actor.id, figure, teamId, siteId], paging, () =>
    findListedDays(context, actor, figure, { teamId, siteId }),
  );
  const stillInScope = page.items.filter(({ person }) => covers(actor.scope, person.id));
  const items = await describeListedDays(context, actor, stillInScope);
  if (figure !== 'notYetIn' && figure !== 'missed') return { ...page, items };
  const contacts = await findContacts(context.db, items);
  return { ...page, items: items.map((entry) => ({ ...entry, contact: contacts.get(entry.personId) })) };
}
