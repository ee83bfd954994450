import { getHolidays } from '@brazilian-utils/brazilian-utils/get-holidays';
import { dateOfDay, DAY_MS } from '../time/calendar.ts';

export interface HolidayRule {
  date: string;
  name: string;
  /** Empty for a holiday that everyone has. */
  siteIds: string[];
  /** It closed every site that the company had when it was added. */
  everySite: boolean;
}

const holidaysByYear = new Map<number, HolidayRule[]>();

/** Brazil's national holidays. Carnival and Corpus Christi are optional, so they are HR's to add. */
export function nationalHolidays(year: number): HolidayRule[] {
  const holidays =
    holidaysByYear.get(year) ??
    getHolidays(year)
      .filter(({ type }) => type === 'national')
      .map(({ name, date }) => ({
        // The library gives midnight in the zone of the machine.
        date: dateOfDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS),
        name,
        siteIds: [],
        everySite: true,
      }));
  holidaysByYear.set(year, holidays);
  return holidays;
}

/** Someone with no sites chosen may work at any, so only a holiday at all of them is theirs. */
export function isHolidayAt(holiday: HolidayRule, siteIds: string[]): boolean {
  return siteIds.length === 0 || holiday.siteIds.length === 0
    ? holiday.everySite
    : holiday.siteIds.some((id) => siteIds.includes(id));
}
