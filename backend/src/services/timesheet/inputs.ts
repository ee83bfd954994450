import {
  dateOfDay,
  DAY_MINUTES,
  DAY_MS,
  dayOfDate,
  isHistoryEnough,
  type TimesheetFacts,
} from '@batente/domain';
import { hoursInAcjef } from '@batente/domain/legal-files';
import type { Database } from '../../db/connection.ts';
import { findDayFacts, type PunchField, type PunchWith } from '../../repositories/timesheet-facts.ts';
import { type CalendarMaker, type Employer, loadCalendarMaker } from './calendars.ts';
import { type ClosedPeriod, closedSpansOf } from './closed-days.ts';

/** Punches this far back nearly always show where the first date's work begins. */
const DAYS_BEFORE = 2;
/** A shift of 24 hours that starts late ends two dates on, and a punch can be moved back from the date after that. */
const DAYS_AFTER = 3;
/** Dating a punch looks at the plans of the dates around it. */
const NEARBY_DAYS = 5;

type Facts<Field extends PunchField> = TimesheetFacts<PunchWith<Field>> & { closedPeriods: ClosedPeriod[] };

/** Loads, for one group of people after another, all that their days from `firstDay` to `lastDay` depend on. */
export function factsLoader<Field extends PunchField>(
  db: Database,
  { company, people }: { company: Employer; people: { id: string }[] },
  { firstDay, lastDay }: { firstDay: number; lastDay: number },
  punchFields: readonly Field[],
): (personIds: string[]) => Promise<Map<string, Facts<Field>>> {
  const onlyPersonId = people.length === 1 ? people[0]?.id : undefined;
  let maker: Promise<CalendarMaker> | undefined;

  async function load(personIds: string[], daysBefore: number): Promise<Map<string, Facts<Field>>> {
    const sinceDay = firstDay - daysBefore;
    const moments = {
      since: new Date(sinceDay * DAY_MS),
      before: new Date((lastDay + 1 + DAYS_AFTER) * DAY_MS),
    };
    const dates = { from: dateOfDay(sinceDay - NEARBY_DAYS), to: dateOfDay(lastDay + NEARBY_DAYS) };
    const [rows, makeCalendar] = await Promise.all([
      findDayFacts(db, { companyId: company.id, personIds, ...dates, ...moments }, punchFields),
      (maker ??= loadCalendarMaker(db, company, onlyPersonId)),
    ]);

    const factsById = new Map<string, Facts<Field>>();
    const needMore: string[] = [];
    rows.forEach((row, index) => {
      const { punches, corrections, leaves } = row;
      const id = personIds[index] as string;
      const calendar = makeCalendar(row);
      const importedTotals = row.importedTotals.map((totals) => ({
        ...totals,
        hours: hoursInAcjef(totals.acjefColumns),
      }));
      const closedPeriods = row.closedPeriods.map((period) => ({
        closingId: period.closingId,
        firstDay: dayOfDate(period.from),
        lastDay: dayOfDate(period.to),
        punches: period.punches,
      }));
      factsById.set(id, {
        calendar,
        punches,
        corrections,
        leaves,
        importedTotals,
        closedPeriods,
        closedSpans: closedSpansOf(closedPeriods),
      });
      if (!isHistoryEnough(calendar, punches, corrections, { since: sinceDay * DAY_MINUTES, firstDay }))
        needMore.push(id);
    });
    return needMore.length === 0
      ? factsById
      : new Map([...factsById, ...(await load(needMore, daysBefore * 4))]);
  }

  return (personIds) => load(personIds, DAYS_BEFORE);
}
