import { setImmediate } from 'node:timers/promises';
import {
  addDays,
  type ComputedDay,
  computeDays,
  type DayFacts,
  dayOfDate,
  type DayPunch,
  type EmploymentPeriod,
  firstPeriod,
  holidaysOf,
  MINUTE_MS,
  minuteOf,
  sharedCalendars,
  type WorkCalendar,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import {
  findApprovals,
  findImportedTotals,
  findRecordedPunches,
  findWorkers,
  type PunchFinder,
  type RecordedPunch,
  type Worker,
} from '../../repositories/day-facts.ts';
import { findEmploymentHistories } from '../../repositories/employment.ts';
import { loadHolidays } from '../holidays.ts';
import { loadScheduleTerms } from '../schedules.ts';

// People are loaded in groups, which bounds the memory used and how long other requests wait.
const MAX_GROUP_PEOPLE = 500;
const MAX_GROUP_DAYS = 5000;

type Employer = Pick<CompanyRow, 'id' | 'timezone'>;

export interface PersonDays<P extends DayPunch = DayPunch> {
  person: Worker;
  employment: EmploymentPeriod[];
  calendar: WorkCalendar;
  /** Every date of the period, in order. */
  days: ComputedDay<P>[];
}

export function byPerson<Row extends { personId: string }>(rows: Row[]): (personId: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.personId);
    if (group) group.push(row);
    else groups.set(row.personId, [row]);
  }
  return (personId) => groups.get(personId) ?? [];
}

/**
 * The computed days of some people or of the whole company, person by person. `findPunches` decides how much of each
 * punch is read. No connection is held while the caller works.
 */
export async function* loadDays<P extends DayPunch>(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  company: Employer,
  { from, to, people }: { from: string; to: string; people?: Worker[] },
  findPunches: PunchFinder<P>,
): AsyncGenerator<PersonDays<P>, undefined> {
  const [firstDay, lastDay, now] = [dayOfDate(from), dayOfDate(to), minuteOf(clock.now())];
  const [workers, termsOf, holidays] = await Promise.all([
    people ?? findWorkers(db, company.id),
    loadScheduleTerms(db, company.id, people?.length === 1 ? people[0]?.id : undefined),
    loadHolidays(db, company.id, from, to),
  ]);
  const calendarFor = sharedCalendars(company.timezone, firstDay, lastDay);

  async function loadFacts(group: Worker[]): Promise<(DayFacts<P> & { person: Worker })[]> {
    if (group.length === 0) return [];
    const histories = await findEmploymentHistories(db, company.id, { personIds: group.map(({ id }) => id) });
    const historyOf = ({ id }: Worker): EmploymentPeriod[] => histories.get(id) ?? [firstPeriod(company.id)];
    const members = group.map((worker) => ({
      worker,
      calendar: calendarFor(
        termsOf(worker.id),
        holidaysOf(holidays, historyOf(worker)).map(({ date }) => date),
      ),
    }));
    const startsOf = (day: number): number[] =>
      members.map(({ calendar }) => calendar.startOf(day) * MINUTE_MS);
    const ids = group.map(({ id }) => id);
    const [punches, approvalsOf, totalsOf] = await Promise.all([
      findPunches(
        db,
        ids,
        new Date(Math.min(...startsOf(firstDay))),
        new Date(Math.max(...startsOf(lastDay + 1))),
      ),
      // A change of schedule can move a mended time to the work date beside its justification's.
      findApprovals(db, ids, addDays(from, -1), addDays(to, 1)).then(byPerson),
      findImportedTotals(db, ids, from, to).then(byPerson),
    ]);
    return members.map(({ worker, calendar }, index) => ({
      calendar,
      person: worker,
      employment: historyOf(worker),
      punches: punches[index] ?? [],
      approvals: approvalsOf(worker.id),
      importedTotals: totalsOf(worker.id),
    }));
  }

  const groupSize = Math.min(MAX_GROUP_PEOPLE, Math.ceil(MAX_GROUP_DAYS / (lastDay - firstDay + 1)));
  let loading = loadFacts(workers.slice(0, groupSize));
  for (let start = 0; start < workers.length; start += groupSize) {
    const group = await loading;
    // The database reads the next group while this one is computed. If the caller stops early, nobody awaits it.
    loading = loadFacts(workers.slice(start + groupSize, start + 2 * groupSize));
    loading.catch(() => undefined);
    // Its queries leave only once the event loop turns.
    await setImmediate();
    for (const facts of group)
      yield {
        person: facts.person,
        employment: facts.employment,
        calendar: facts.calendar,
        days: computeDays(facts, firstDay, lastDay, now),
      };
  }
}

/** Everyone's days as the legal files need them: in the order of `findWorkers`, with each punch's recorder. */
export function streamCompanyDays(
  context: Pick<Context, 'db' | 'clock'>,
  company: Employer,
  period: { from: string; to: string },
): AsyncGenerator<PersonDays<RecordedPunch>> {
  return loadDays(context, company, period, findRecordedPunches);
}
