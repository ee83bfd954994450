import {
  addDays,
  type AttendanceDay,
  type ClosingPeriod,
  dateOfDay,
  dayByPlan,
  endedIncomplete,
  type OpenItem,
  type OpenItemCounts,
  SINCE_ALWAYS,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { findLateBankPunches } from '../../repositories/bank.ts';
import {
  belongsInClosing,
  findPendingDates,
  findSettledPeople,
  findWaitingMinutes,
} from '../../repositories/open-items.ts';
import { type Employee, findEmployees } from '../../repositories/timesheet-facts.ts';
import { type Employer, loadCalendars } from '../timesheet/calendars.ts';
import { byPerson, type Period } from '../timesheet/groups.ts';
import { readAttendance, type TimesheetScope } from '../timesheet/read.ts';

/** Everyone whom a closing of the period would have, by name. */
export function findPeopleOfPeriod(
  { db }: Pick<Context, 'db'>,
  { company, scope }: Pick<Actor, 'company' | 'scope'>,
  period: ClosingPeriod & { search?: string },
): Promise<Employee[]> {
  return findEmployees(db, scope, 'name', belongsInClosing(period, company.timezone));
}

export type OpenItemsOf = (personId: string, days: AttendanceDay[]) => OpenItem[];

/**
 * Gives, in date order, what needs attention in a person's days of the period, and in the earlier ones that gave their
 * closed bank its balance.
 */
export async function loadOpenItems(
  { db }: Context,
  company: Employer,
  period: Period,
): Promise<OpenItemsOf> {
  const [pending, rejected, lateForBank] = await Promise.all([
    findPendingDates(db, company.id, period),
    findWaitingMinutes(db, company.id, period),
    findLateBankPunches(db, company.id, period),
  ]);
  const [pendingOf, rejectedOf, lateForBankOf] = [
    byPerson(pending),
    byPerson(rejected),
    byPerson(lateForBank),
  ];
  const personIds = new Set([...rejected, ...lateForBank].map(({ personId }) => personId));
  const calendarOf = await loadCalendars(db, company, [...personIds], {
    from: SINCE_ALWAYS,
    to: addDays(period.to, 1),
  });

  return (personId, days) => {
    const dateOf = ({ minute }: { minute: number }): string =>
      dateOfDay(dayByPlan(calendarOf(personId), minute));
    const undecided = [
      ...pendingOf(personId).map(({ date }): OpenItem => ({ kind: 'pending_justification', date })),
      ...rejectedOf(personId).map((punch): OpenItem => ({ kind: 'rejected_punch', date: dateOf(punch) })),
    ];
    const earlierDates = lateForBankOf(personId)
      .filter((punch) => punch.since <= dateOf(punch) && dateOf(punch) < punch.before)
      .map(dateOf);
    const unscheduled = days.find(
      ({ closed, employed, plan }) => !closed && employed && plan.regime === null && plan.kind !== 'exempt',
    );

    const items = [...new Set(earlierDates)].map((date): OpenItem => ({ kind: 'late_punch', date }));
    for (const day of days) {
      const { date } = day;
      if (day.latePunches.length > 0) items.push({ kind: 'late_punch', date });
      if (day.closed) continue;
      if (endedIncomplete(day) && day.plan.kind !== 'exempt') items.push({ kind: 'incomplete', date });
      for (const item of undecided) if (item.date === date) items.push(item);
      if (day === unscheduled) items.push({ kind: 'no_schedule', date });
    }
    return items;
  };
}

/** Each person's open items, in the order of `people`. Closed days that no punch has joined are not read. */
export async function* readOpenItems(
  context: Context,
  { company, people }: TimesheetScope<Employee>,
  period: Period,
  openItemsOf: OpenItemsOf,
): AsyncGenerator<{ person: Employee; items: OpenItem[]; days: AttendanceDay[] }> {
  const settled = await findSettledPeople(
    context.db,
    company.id,
    period,
    people.map(({ id }) => id),
  );
  const others = readAttendance(
    context,
    { company, people: people.filter(({ id }) => !settled.has(id)) },
    period,
  );
  for (const person of people) {
    const read = settled.has(person.id) ? undefined : (await others.next()).value;
    const days = read?.days ?? [];
    yield { person, items: openItemsOf(person.id, days), days };
  }
}

export async function countOpenItems(
  context: Context,
  actor: Actor,
  period: ClosingPeriod,
): Promise<OpenItemCounts> {
  const [people, openItemsOf] = await Promise.all([
    findPeopleOfPeriod(context, actor, period),
    loadOpenItems(context, actor.company, period),
  ]);
  const counts = {
    incomplete: 0,
    pending_justification: 0,
    rejected_punch: 0,
    no_schedule: 0,
    late_punch: 0,
    absences: 0,
  };
  const scope = { company: actor.company, people };
  for await (const { items, days } of readOpenItems(context, scope, period, openItemsOf)) {
    for (const { kind } of items) counts[kind]++;
    counts.absences += days.filter(({ status, closed }) => status === 'absent' && !closed).length;
  }
  return counts;
}
