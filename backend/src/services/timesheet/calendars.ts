import { sharedCalendars, type WorkCalendar } from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import {
  findCompanyPlanFacts,
  findPersonPlanFacts,
  type PersonPlanFacts,
} from '../../repositories/plan-facts.ts';
import { type Employer, termsResolver } from '../people/plan-terms.ts';
import { loadInGroups, type Period } from './groups.ts';

export type { Employer };

/** A calendar answers for any date, but has the rota's overrides only for the period that it was loaded for. */
export type CalendarOf = (personId: string) => WorkCalendar;

export type CalendarMaker = (facts?: PersonPlanFacts) => WorkCalendar;

/** For any of the company's people, or for one alone. The calendars that one maker makes share their plans. */
export async function loadCalendarMaker(
  db: Database,
  company: Employer,
  personId?: string,
): Promise<CalendarMaker> {
  const companyFacts = await findCompanyPlanFacts(db, company.id, personId);
  const termsOf = termsResolver(company, companyFacts);
  const calendarFor = sharedCalendars(companyFacts.holidays);
  return (facts) => calendarFor(termsOf(facts?.history), facts?.overrides);
}

/** For loading many groups of one company's people, who then share their plans. */
export function calendarLoader(
  db: Database,
  company: Employer,
): (personIds: string[], period?: Period) => Promise<CalendarOf> {
  let maker: Promise<CalendarMaker> | undefined;
  return async (personIds, period) => {
    const makeCalendar = await (maker ??= loadCalendarMaker(db, company));
    const facts = await findPersonPlanFacts(db, personIds, period);
    return (personId) => makeCalendar(facts.get(personId));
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
