import { sharedCalendars, type WorkCalendar } from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import { findCompanyPlanFacts, findPersonPlanFacts } from '../../repositories/plan-facts.ts';
import { type Employer, termsResolver } from '../people/plan-terms.ts';
import { loadInGroups, type Period } from './groups.ts';

export type { Employer };

/** A calendar is right on any date, but for overrides, which it has only within the period that it was loaded for. */
export type CalendarOf = (personId: string) => WorkCalendar;

/** For loading many groups of one company's people, who then share their plans. */
export function calendarLoader(
  db: Database,
  company: Employer,
): (personIds: string[], period?: Period) => Promise<CalendarOf> {
  let shared: Promise<[ReturnType<typeof termsResolver>, ReturnType<typeof sharedCalendars>]> | undefined;
  return async (personIds, period) => {
    shared ??= findCompanyPlanFacts(db, company.id).then((facts) => [
      termsResolver(company, facts),
      sharedCalendars(facts.holidays),
    ]);
    const [termsOf, calendarFor] = await shared;
    const facts = await findPersonPlanFacts(db, personIds, period);
    return (personId) => calendarFor(termsOf(facts.get(personId)?.history), facts.get(personId)?.overrides);
  };
}

export function loadCalendars(
  db: Database,
  company: Employer,
  personIds: string[],
  period?: Period,
): Promise<CalendarOf> {
  return calendarLoader(db, company)(personIds, period);
}

export async function* streamCalendars(
  db: Database,
  company: Employer,
  personIds: string[],
  period: Period,
): AsyncGenerator<WorkCalendar> {
  const load = calendarLoader(db, company);
  for await (const group of loadInGroups(personIds, period, async (ids) => ids.map(await load(ids, period))))
    yield* group;
}
