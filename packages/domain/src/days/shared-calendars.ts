import type { ScheduleTerm } from '../schedules/contract.ts';
import { hoursOn } from '../schedules/terms.ts';
import { SINCE_ALWAYS } from '../time/dated.ts';
import { dateOfDay } from '../time/calendar.ts';
import { BORROWING_DAYS, createWorkCalendar, type WorkCalendar } from './work-calendar.ts';

/** Placing a moment on its work day looks at the days beside it. */
const MARGIN_DAYS = 4;
const MAX_REMEMBERED_DAYS = 30_000;

/**
 * Calendars that hold for one period. People whose hours and holidays agree around it get the same one, whatever
 * their earlier history, so each planned day is worked out once.
 */
export function sharedCalendars(
  companyZone: string,
  firstDay: number,
  lastDay: number,
): (terms: ScheduleTerm[], holidays: string[]) => WorkCalendar {
  const since = dateOfDay(firstDay - BORROWING_DAYS - MARGIN_DAYS);
  const until = dateOfDay(lastDay + MARGIN_DAYS);
  const calendars = new Map<string, WorkCalendar>();
  const numbers = new Map<ScheduleTerm['hours'], number>();

  function keyOf({ effectiveOn, hours }: ScheduleTerm): string {
    if (!numbers.has(hours)) numbers.set(hours, numbers.size);
    return `${effectiveOn}:${numbers.get(hours)}`;
  }

  return (history, holidays) => {
    const terms = [
      { effectiveOn: SINCE_ALWAYS, hours: hoursOn(history, since) },
      ...history.filter(({ effectiveOn }) => since < effectiveOn && effectiveOn <= until),
    ];
    const key = [...terms.map(keyOf), ...holidays].join();
    let calendar = calendars.get(key);
    if (!calendar) {
      if (calendars.size * (lastDay - firstDay + 1) > MAX_REMEMBERED_DAYS) calendars.clear();
      calendars.set(key, (calendar = createWorkCalendar(terms, companyZone, holidays)));
    }
    return calendar;
  };
}
