import {
  type AttendanceDay,
  computeTimesheet,
  dayOfDate,
  daysWithBreaks,
  daysWithStatuses,
  minuteOf,
  type TimesheetDay,
  WEEKLY_RULES_DAYS,
  type WorkCalendar,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { yieldToRequests } from '../../event-loop.ts';
import { companyScope } from '../../repositories/scope.ts';
import {
  type Employee,
  findEmployees,
  type PunchField,
  type PunchWith,
} from '../../repositories/timesheet-facts.ts';
import { orNotFound } from '../access.ts';
import type { Employer } from './calendars.ts';
import {
  type ClosedPeriod,
  hasLatePunches,
  isSettled,
  loadStoredDays,
  withClosedDays,
} from './closed-days.ts';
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

const COMPUTATIONS = { hours: computeTimesheet, marks: daysWithBreaks, attendance: daysWithStatuses };

async function* readDays<Person extends { id: string }, Field extends PunchField>(
  { db, clock }: Reading,
  { company, people }: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[],
  detail: keyof typeof COMPUTATIONS,
): AsyncGenerator<PersonDays<Person, TimesheetDay<PunchWith<Field>>>, undefined> {
  const [firstDay, lastDay, now] = [dayOfDate(period.from), dayOfDate(period.to), minuteOf(clock.now())];
  const readsStored = detail !== 'attendance';
  const loadFacts = factsLoader(
    db,
    { company, people },
    { firstDay: firstDay - (detail === 'hours' ? WEEKLY_RULES_DAYS : 0), lastDay },
    punchFields,
  );
  const closedWithin = (
    personId: string,
    periods: ClosedPeriod[],
  ): { personId: string; closingId: string }[] =>
    periods
      .filter((closed) => closed.firstDay <= lastDay && closed.lastDay >= firstDay)
      .map(({ closingId }) => ({ personId, closingId }));

  const groups = loadInGroups(people, period, async (group) => {
    const factsById = await loadFacts(group.map(({ id }) => id));
    const wanted = readsStored
      ? [...factsById].flatMap(([id, facts]) => closedWithin(id, facts.closedPeriods))
      : [];
    return { group, factsById, storedOf: await loadStoredDays(db, wanted) };
  });
  for await (const { group, factsById, storedOf } of groups) {
    for (const person of group) {
      if (group.length > 1) await yieldToRequests();
      const facts = orNotFound(factsById.get(person.id));
      const { calendar, punches, closedPeriods } = facts;
      const spanning = closedPeriods.find(
        (closed) => closed.firstDay <= firstDay && closed.lastDay >= lastDay,
      );
      if (
        readsStored &&
        spanning?.firstDay === firstDay &&
        spanning.lastDay === lastDay &&
        isSettled(spanning, punches)
      ) {
        const stored = storedOf(person.id) as TimesheetDay<PunchWith<Field>>[];
        yield { person, calendar, days: withClosedDays(stored, punches, closedPeriods, stored) };
        continue;
      }
      const computed = (spanning ? daysWithStatuses : COMPUTATIONS[detail])(facts, firstDay, lastDay, now);
      // Only a late punch can make a closed day's attendance differ from what is computed now.
      const differs = !readsStored && hasLatePunches(computed, closedPeriods);
      const stored = (differs ? await loadStoredDays(db, closedWithin(person.id, closedPeriods)) : storedOf)(
        person.id,
      );
      yield { person, calendar, days: withClosedDays(computed, punches, closedPeriods, stored) };
    }
  }
}

/**
 * Each person's days with their payroll hours, in the order of `people`: stored where they are closed, and otherwise
 * computed. `punchFields` says what is read of each punch besides its minute.
 * No connection is held while the caller works.
 */
export function readTimesheet<Person extends { id: string }, Field extends PunchField = never>(
  context: Reading,
  scope: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[] = [],
): AsyncGenerator<PersonDays<Person, TimesheetDay<PunchWith<Field>>>, undefined> {
  return readDays(context, scope, period, punchFields, 'hours');
}

/** The same days for a list of their times. Open days have their marks and pre-assigned break, but no hours. */
export function readMarks<Person extends { id: string }, Field extends PunchField>(
  context: Reading,
  scope: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[],
): AsyncGenerator<PersonDays<Person, TimesheetDay<PunchWith<Field>>>, undefined> {
  return readDays(context, scope, period, punchFields, 'marks');
}

/** The same days without their hours and alerts, for counting a whole company quickly. */
export function readAttendance<Person extends { id: string }, Field extends PunchField = never>(
  context: Reading,
  scope: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[] = [],
): AsyncGenerator<PersonDays<Person, AttendanceDay<PunchWith<Field>>>, undefined> {
  return readDays(context, scope, period, punchFields, 'attendance');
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
