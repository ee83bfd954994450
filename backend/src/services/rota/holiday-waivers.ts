import { addDays, dayOfDate, MAX_ROTA_DAYS, type RotaShift } from '@batente/domain';
import type { Database } from '../../db/connection.ts';
import { hasLockedDate } from '../../repositories/closings.ts';
import { findWaivers, setWaiver } from '../../repositories/waivers.ts';
import type { CalendarOf } from '../timesheet/calendars.ts';
import { byPerson } from '../timesheet/groups.ts';

export interface ChangedDay {
  personId: string;
  date: string;
  before: RotaShift | null;
  after: RotaShift | null;
}

const addedShifts = (days: ChangedDay[]): number =>
  days.filter(({ after }) => after).length - days.filter(({ before }) => before).length;

/** A day off that is taken back no longer makes up for a holiday, so the nearest waived one is paid again. */
async function restoreHolidayPay(
  db: Database,
  companyId: string,
  { personId, date }: ChangedDay,
): Promise<void> {
  const around = { from: addDays(date, -MAX_ROTA_DAYS), to: addDays(date, MAX_ROTA_DAYS) };
  const distance = (other: { date: string }): number => Math.abs(dayOfDate(other.date) - dayOfDate(date));
  const waivers = await findWaivers(db, 'holiday_waiver', [personId], around);
  const [nearest] = waivers.sort((a, b) => distance(a) - distance(b));
  if (nearest && !(await hasLockedDate(db, companyId, [{ personId, from: nearest.date, to: nearest.date }])))
    await setWaiver(db, 'holiday_waiver', nearest, false);
}

/**
 * Work on a holiday is paid double unless another day off is given, which a swap does. If the holiday falls on a rest
 * day, though, the other day only stands for the rest.
 */
export async function updateHolidayWaivers(
  db: Database,
  companyId: string,
  days: ChangedDay[],
  calendarOf: CalendarOf,
): Promise<void> {
  const daysOf = byPerson(days);
  // Swapping back only returns a rest day, which makes up for nothing.
  function givesDayOff({ personId, date }: ChangedDay): boolean {
    const { holiday, scheduled, shift } = calendarOf(personId)(dayOfDate(date));
    return holiday === null && scheduled && shift === null;
  }
  for (const day of days.filter((each) => addedShifts([each]) !== 0)) {
    const { holiday, scheduled, shift } = calendarOf(day.personId)(dayOfDate(day.date));
    const worksScheduledDay = scheduled && shift !== null;
    const isSwap = addedShifts(daysOf(day.personId)) <= 0;
    const isMadeUpFor = worksScheduledDay && isSwap && daysOf(day.personId).some(givesDayOff);
    if (holiday !== null) await setWaiver(db, 'holiday_waiver', day, isMadeUpFor);
    else if (worksScheduledDay && !isSwap) await restoreHolidayPay(db, companyId, day);
  }
}
