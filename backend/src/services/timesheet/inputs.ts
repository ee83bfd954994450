import { dateOfDay, DAY_MINUTES, DAY_MS, isHistoryEnough, type TimesheetFacts } from '@batente/domain';
import { hoursInAcjef } from '@batente/domain/legal-files';
import type { Database } from '../../db/connection.ts';
import {
  findCorrections,
  findDayPunches,
  findImportedTotals,
  findLeavePeriods,
  type PunchField,
  type PunchWith,
} from '../../repositories/timesheet-facts.ts';
import { calendarLoader, type Employer } from './calendars.ts';
import { byPerson } from './groups.ts';

/** Punches this far back nearly always show where the first date's work begins. */
const DAYS_BEFORE = 2;
/** A shift of 24 hours that starts late ends two dates on, and a punch can be moved back from the date after that. */
const DAYS_AFTER = 3;
/** Dating a punch looks at the plans of the dates around it. */
const NEARBY_DAYS = 5;

/** Loads, for one group of people after another, all that their days from `firstDay` to `lastDay` depend on. */
export function factsLoader<Field extends PunchField>(
  db: Database,
  company: Employer,
  { firstDay, lastDay }: { firstDay: number; lastDay: number },
  punchFields: readonly Field[],
): (personIds: string[]) => Promise<Map<string, TimesheetFacts<PunchWith<Field>>>> {
  const loadCalendars = calendarLoader(db, company);

  async function load(
    ids: string[],
    daysBefore: number,
  ): Promise<Map<string, TimesheetFacts<PunchWith<Field>>>> {
    const sinceDay = firstDay - daysBefore;
    const moments = {
      since: new Date(sinceDay * DAY_MS),
      before: new Date((lastDay + 1 + DAYS_AFTER) * DAY_MS),
    };
    const [from, to] = [dateOfDay(sinceDay - NEARBY_DAYS), dateOfDay(lastDay + NEARBY_DAYS)];
    const [calendarOf, punches, correctionsOf, leavesOf, totalsOf] = await Promise.all([
      loadCalendars(ids, { from, to }),
      findDayPunches(db, ids, moments, punchFields),
      findCorrections(db, ids, from, to).then(byPerson),
      findLeavePeriods(db, ids, from, to).then(byPerson),
      findImportedTotals(db, ids, from, to).then(byPerson),
    ]);

    const factsById = new Map<string, TimesheetFacts<PunchWith<Field>>>();
    const needMore: string[] = [];
    ids.forEach((id, index) => {
      const facts = {
        calendar: calendarOf(id),
        punches: punches[index] ?? [],
        corrections: correctionsOf(id),
        leaves: leavesOf(id),
        importedTotals: totalsOf(id).map((totals) => ({
          ...totals,
          hours: hoursInAcjef(totals.acjefColumns),
        })),
      };
      factsById.set(id, facts);
      if (
        !isHistoryEnough(facts.calendar, facts.punches, facts.corrections, {
          since: sinceDay * DAY_MINUTES,
          firstDay,
        })
      )
        needMore.push(id);
    });
    return needMore.length === 0
      ? factsById
      : new Map([...factsById, ...(await load(needMore, daysBefore * 4))]);
  }

  return (personIds) => load(personIds, DAYS_BEFORE);
}
