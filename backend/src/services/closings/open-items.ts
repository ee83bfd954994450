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
import { type Employee, findEmployeeIds, findEmployees } from '../../repositories/timesheet-facts.ts';
import { loadCalendars } from '../timesheet/calendars.ts';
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

export interface OpenItemFinder {
  /**
   * In date order, what needs attention in a person's days of the period, and in the earlier ones that gave their closed
   * bank its balance.
   */
  itemsOf(personId: string, days: AttendanceDay[]): OpenItem[];
  /** Their days are closed and no punch has joined them, so they need not be read. */
  settledIds: Set<string>;
}

export async function loadOpenItems(
  { db }: Context,
  { company, people }: TimesheetScope<{ id: string }>,
  period: Period,
): Promise<OpenItemFinder> {
  const [settledIds, pending, rejected, lateForBank] = await Promise.all([
    findSettledPeople(
      db,
      company.id,
      period,
      people.map(({ id }) => id),
    ),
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

  function itemsOf(personId: string, days: AttendanceDay[]): OpenItem[] {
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
  }
  return { itemsOf, settledIds };
}

/** Each person's open items, in the order of `people`. */
export async function* readOpenItems<Person extends { id: string }>(
  context: Context,
  { company, people }: TimesheetScope<Person>,
  period: Period,
  { itemsOf, settledIds }: OpenItemFinder,
): AsyncGenerator<{ person: Person; items: OpenItem[]; days: AttendanceDay[] }> {
  const others = readAttendance(
    context,
    { company, people: people.filter(({ id }) => !settledIds.has(id)) },
    period,
  );
  for (const person of people) {
    const read = settledIds.has(person.id) ? undefined : (await others.next()).value;
    const days = read?.days ?? [];
    yield { person, items: itemsOf(person.id, days), days };
  }
}

export async function countOpenItems(
  context: Context,
  actor: Actor,
  period: ClosingPeriod,
): Promise<OpenItemCounts> {
  const { company } = actor;
  const people = await findEmployeeIds(context.db, actor.scope, belongsInClosing(period, company.timezone));
  const scope = { company, people };
  const finder = await loadOpenItems(context, scope, period);
  const counts = {
    incomplete: 0,
    pending_justification: 0,
    rejected_punch: 0,
    no_schedule: 0,
    late_punch: 0,
    absences: 0,
  };
  for await (const { items, days } of readOpenItems(context, scope, period, finder)) {
    for (const { kind } of items) counts[kind]++;
    counts.absences += days.filter(({ status, closed }) => status === 'absent' && !closed).length;
  }
  return counts;
}
