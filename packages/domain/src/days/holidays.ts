import { getHolidays } from '@brazilian-utils/brazilian-utils/get-holidays';
import { type EmploymentPeriod, termsOn } from '../employment/terms.ts';
import { dateOfDay, DAY_MS } from '../time/calendar.ts';

export interface HolidayRule {
  date: string;
  name: string;
  /** Empty for a holiday that everyone has. */
  siteIds: string[];
  /** It closed every site that the company had when it was added. */
  everySite: boolean;
}

/** Brazil's national holidays in a period. Carnival and Corpus Christi are optional, so they are HR's to add. */
export function nationalHolidays(from: string, to: string): HolidayRule[] {
  const firstYear = Number(from.slice(0, 4));
  return Array.from({ length: Number(to.slice(0, 4)) - firstYear + 1 }, (_, index) => firstYear + index)
    .flatMap((year) => getHolidays(year))
    .filter(({ type }) => type === 'national')
    .map(({ name, date }) => ({
      // The library gives midnight in the zone of the machine.
      date: dateOfDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS),
      name,
      siteIds: [],
      everySite: true,
    }))
    .filter(({ date }) => from <= date && date <= to);
}

/** Someone with no sites chosen may work at any, so only a holiday at all of them is theirs. */
export function holidaysOf<H extends HolidayRule>(holidays: H[], history: EmploymentPeriod[]): H[] {
  return holidays.filter((holiday) => {
    const { siteIds } = termsOn(history, holiday.date);
    return siteIds.length === 0 || holiday.siteIds.length === 0
      ? holiday.everySite
      : holiday.siteIds.some((id) => siteIds.includes(id));
  });
}
