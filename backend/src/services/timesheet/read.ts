import {
  type AttendanceDay,
  computeAttendance,
  computeTimesheet,
  dayOfDate,
  minuteOf,
  type TimesheetDay,
  type TimesheetFacts,
  WEEKLY_RULES_DAYS,
  type WorkCalendar,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { companyScope } from '../../repositories/scope.ts';
import {
  type Employee,
  findEmployees,
  type PunchField,
  type PunchWith,
} from '../../repositories/timesheet-facts.ts';
import { orNotFound } from '../access.ts';
import type { Employer } from './calendars.ts';
import { loadInGroups, type Period } from './groups.ts';
import { factsLoader } from './inputs.ts';

type Reading = Pick<Context, 'db' | 'clock'>;

/** Whose days are read. The people come from `findEmployees`, which keeps them within the caller's scope. */
export interface TimesheetScope<Person> {
  company: Employer;
  people: Person[];
}

export interface PersonDays<Person = Employee, Day = TimesheetDay> {
  person: Person;
  calendar: WorkCalendar;
  /** Every date of the period, in order. */
  days: Day[];
}

export async function wholeCompany({ db }: Reading, company: Employer): Promise<TimesheetScope<Employee>> {
  return { company, people: await findEmployees(db, companyScope(company.id)) };
}

async function* readDays<Person extends { id: string }, Field extends PunchField, Day>(
  { db, clock }: Reading,
  { company, people }: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[],
  compute: (facts: TimesheetFacts<PunchWith<Field>>, firstDay: number, lastDay: number, now: number) => Day[],
  daysBefore: number,
): AsyncGenerator<PersonDays<Person, Day>, undefined> {
  const [firstDay, lastDay, now] = [dayOfDate(period.from), dayOfDate(period.to), minuteOf(clock.now())];
  const loadFacts = factsLoader(db, company, { firstDay: firstDay - daysBefore, lastDay }, punchFields);
  const groups = loadInGroups(people, period, async (group) => ({
    group,
    factsById: await loadFacts(group.map(({ id }) => id)),
  }));
  for await (const { group, factsById } of groups) {
    for (const person of group) {
      const facts = orNotFound(factsById.get(person.id));
      yield { person, calendar: facts.calendar, days: compute(facts, firstDay, lastDay, now) };
    }
  }
}

/**
 * Each person's days with their payroll hours, in the order of `people`. `punchFields` says what is read of each punch
 * besides its minute. No connection is held while the caller works.
 */
export function readTimesheet<Person extends { id: string }, Field extends PunchField = never>(
  context: Reading,
  scope: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[] = [],
): AsyncGenerator<PersonDays<Person, TimesheetDay<PunchWith<Field>>>, undefined> {
  return readDays(context, scope, period, punchFields, computeTimesheet, WEEKLY_RULES_DAYS);
}

/** The same days without their hours and alerts, for counting a whole company quickly. */
export function readAttendance<Person extends { id: string }, Field extends PunchField = never>(
  context: Reading,
  scope: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[] = [],
): AsyncGenerator<PersonDays<Person, AttendanceDay<PunchWith<Field>>>, undefined> {
  return readDays(context, scope, period, punchFields, computeAttendance, 0);
}

export async function readOneTimesheet<Person extends { id: string }, Field extends PunchField = never>(
  context: Reading,
  company: Employer,
  person: Person,
  period: Period,
  punchFields: readonly Field[] = [],
): Promise<PersonDays<Person, TimesheetDay<PunchWith<Field>>>> {
  return orNotFound(
    (await readTimesheet(context, { company, people: [person] }, period, punchFields).next()).value,
  );
}
