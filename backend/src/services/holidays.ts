import { type HolidayRule, holidaysAt, nationalHolidays } from '@batente/domain';
import type { Database } from '../db/connection.ts';
import { findHolidays } from '../repositories/holidays.ts';

/** The national holidays of a period, then the company's own, which have an id. */
export async function loadHolidays(
  db: Database,
  companyId: string,
  from: string,
  to: string,
): Promise<(HolidayRule & { id?: string })[]> {
  return [...nationalHolidays(from, to), ...(await findHolidays(db, companyId, from, to))];
}

/** The dates from `from` to `to` that are holidays for someone who works at these sites. */
export async function holidayDates(
  db: Database,
  person: { companyId: string; siteIds: string[] },
  from: string,
  to: string,
): Promise<string[]> {
  return holidaysAt(await loadHolidays(db, person.companyId, from, to), person.siteIds).map(
    ({ date }) => date,
  );
}
