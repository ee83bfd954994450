import { addDays, swapChanges } from '@batente/domain';
import type { Context } from '../../backend/src/context.ts';
import { todayAt } from '../../backend/src/services/access.ts';
import { readRota } from '../../backend/src/services/rota/read.ts';
import { changeShifts } from '../../backend/src/services/rota/shifts.ts';
import type { Demo } from './company.ts';

/** The last two employees, who are in the shop's two crews, trade their shifts of the day after tomorrow. */
export async function seedRota(context: Context, { hr, employees }: Demo): Promise<void> {
  const date = addDays(todayAt(context, hr.company), 2);
  const [first, second] = employees.slice(-2).map(({ id }) => ({ personId: id, date }));
  const changes =
    first && second && swapChanges([await readRota(context, hr, { from: date, to: date })], first, second);
  if (changes?.length) await changeShifts(context, hr, changes);
}
