import { addDays, swapChanges } from '@batente/domain';
import type { Context } from '../../backend/src/context.ts';
import { todayAt } from '../../backend/src/services/access.ts';
import { addLeaves } from '../../backend/src/services/leaves/write.ts';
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

/** One of the shop's people has a vacation ahead, and another a morning at the doctor's. */
export async function seedLeave(context: Context, { hr, employees }: Demo): Promise<void> {
  const inDays = (days: number): string => addDays(todayAt(context, hr.company), days);
  const leaves = [
    { kind: 'vacation', from: inDays(4), to: inDays(23) },
    { kind: 'medical_visit', from: inDays(1), to: inDays(1), fromTime: '09:00', toTime: '13:00' },
  ] as const;
  for (const [index, leave] of leaves.entries()) {
    const personIds = employees.slice(index - 4, index - 3).map(({ id }) => id);
    await addLeaves(context, hr, { ...leave, personIds, note: '', attachments: [] });
  }
}
