import { dequal } from 'dequal/lite';
import { addDays, dayOfDate } from '../time/calendar.ts';
import type { Rota, RotaDay, RotaPerson, RotaShift, ShiftChange } from './contract.ts';
import { coversWeek, type PlanWarning } from './limits.ts';

export interface RotaCell {
  personId: string;
  date: string;
}

export const shiftOfDay = ({ shifts }: Pick<Rota, 'shifts'>, day: RotaDay): RotaShift | null =>
  shifts[day.shift ?? -1] ?? null;

export const isAway = ({ leave }: RotaDay): boolean => leave === 'vacation' || leave === 'whole_day';

/** How many people are to work on each date. */
export function countWorking({ from, to, people }: Rota): number[] {
  return Array.from(
    { length: dayOfDate(to) - dayOfDate(from) + 1 },
    (_, index) =>
      people.filter(({ days }) => {
        const day = days[index];
        return day?.shift !== undefined && !isAway(day);
      }).length,
  );
}

export const lastDateOf = (warning: PlanWarning): string =>
  addDays(warning.date, coversWeek(warning) ? 6 : 0);

/** Those of the date itself, and of its week. */
export function warningsOn({ warnings }: RotaPerson, date: string): PlanWarning[] {
  return warnings.filter((warning) => warning.date <= date && date <= lastDateOf(warning));
}

/**
 * What swapping two cells changes. One person's two dates trade places. Two people trade with each other on each of
 * the dates, so that Ana works Bruno's Tuesday and he her Monday. Null if one of them has no contract on a date, or is on
 * leave, since nobody would then work the shift that they are given.
 */
export function swapChanges(rotas: Rota[], first: RotaCell, second: RotaCell): ShiftChange[] | null {
  function shiftIn({ personId, date }: RotaCell): RotaShift | null | undefined {
    for (const rota of rotas) {
      const day = rota.people.find(({ id }) => id === personId)?.days[dayOfDate(date) - dayOfDate(rota.from)];
      if (day && !isAway(day)) return shiftOfDay(rota, day);
    }
    return undefined;
  }

  const pairs: [RotaCell, RotaCell][] =
    first.personId === second.personId
      ? [[first, second]]
      : [...new Set([first.date, second.date])].map((date) => [
          { personId: first.personId, date },
          { personId: second.personId, date },
        ]);
  const changes: ShiftChange[] = [];
  for (const [a, b] of pairs) {
    const [shiftOfA, shiftOfB] = [shiftIn(a), shiftIn(b)];
    if (shiftOfA === undefined || shiftOfB === undefined) return null;
    if (dequal(shiftOfA, shiftOfB)) continue;
    changes.push(
      { personId: a.personId, date: a.date, shift: shiftOfB },
      { personId: b.personId, date: b.date, shift: shiftOfA },
    );
  }
  return changes;
}
