import { type CompanyZones, sharedCalendars, type WorkCalendar } from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import { findHolidays } from '../../repositories/holidays.ts';
import { findShiftOverrides } from '../../repositories/shift-overrides.ts';
import { type PlanTermsLoader, planTermsLoader } from '../people/plan-terms.ts';
import { byPerson, loadInGroups, type Period } from './groups.ts';

export type Employer = CompanyZones & { id: string };

/** A calendar is right on any date, but for overrides, which it has only within the period that it was loaded for. */
export type CalendarOf = (personId: string) => WorkCalendar;

/** For loading many groups of one company's people, who then share their plans. */
export function calendarLoader(
  db: Database,
  company: Employer,
): (personIds: string[], period?: Period) => Promise<CalendarOf> {
  const loadShared = (): Promise<[PlanTermsLoader, ReturnType<typeof sharedCalendars>]> =>
    Promise.all([planTermsLoader(db, company), findHolidays(db, company.id).then(sharedCalendars)]);
  let shared: ReturnType<typeof loadShared> | undefined;

  return async (personIds, period) => {
    const [loadTerms, calendarFor] = await (shared ??= loadShared());
    const [termsOf, overrides] = await Promise.all([
      loadTerms(personIds),
      period ? findShiftOverrides(db, personIds, period.from, period.to) : [],
    ]);
    const overridesOf = byPerson(overrides);
    return (personId) => calendarFor(termsOf(personId), overridesOf(personId));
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
