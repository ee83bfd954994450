import { addDays, type ClockDay } from '@batente/domain';
import type { Context } from '../../context.ts';
import { todayAt } from '../access.ts';
import type { Employer } from './calendars.ts';
import { readAttendance } from './read.ts';

const DAYS_BACK = 3;
/** How long a phone can stay offline and still know when the next shift is. */
const DAYS_AHEAD = 42;

/** The days that a person's phone keeps. */
export async function readClockDays(
  context: Context,
  company: Employer,
  person: { id: string },
): Promise<ClockDay[]> {
  const today = todayAt(context, company);
  const period = { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) };
  const { value } = await readAttendance(context, { company, people: [person] }, period).next();
  // A day before time-keeping starts would read as a day off.
  const days = value?.days.filter(({ plan, counted }) => !plan.timekeepingStartsOn || counted.length > 0);
  return (days ?? []).map(
    ({ plan: { date, zone, startsAt, shift, regime, overridden, holiday }, employed, leave, counted }) => ({
      date,
      zone,
      startsAt,
      shift:
        counted.length > 0 || (employed && leave.every(({ fromTime }) => fromTime !== null)) ? shift : null,
      flexible: regime === 'flexible',
      changed: overridden || undefined,
      holiday: holiday ?? undefined,
      leave: leave.find(({ fromTime }) => fromTime === null)?.kind,
      counted,
    }),
  );
}
