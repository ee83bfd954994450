import { addDays, defaultTimekeepingStart, type StartFacts } from '@batente/domain';
import { useActiveClosings } from '../../hooks/closings';
import { useToday } from '../../hooks/time';

/** Gives the start of time-keeping that a form's values stand for. `employee` is absent for someone new. */
export function useTimekeepingStart(employee?: StartFacts): (typed: Partial<StartFacts>) => string | null {
  const firstDate = addDays(useToday(), 1);
  const lastDates = (useActiveClosings() ?? []).map(({ to }) => to);
  const closedThrough = lastDates.sort().at(-1) ?? null;
  return (typed) =>
    typed.timekeepingStartsOn || defaultTimekeepingStart(employee, typed, { firstDate, closedThrough });
}
