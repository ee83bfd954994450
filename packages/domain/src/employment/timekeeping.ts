import type { Person } from '../people/contract.ts';
import type { EmploymentTerms } from './terms.ts';

export type StartFacts = Pick<
  Person,
  'hiredOn' | 'lastDay' | 'timekeepingStartsOn' | 'scheduleId' | 'pis' | 'cpf'
>;

/** When time-keeping starts, if that is after the date. */
export function timekeepingStartAfter(
  { timekeepingStartsOn }: Pick<EmploymentTerms, 'timekeepingStartsOn'>,
  date: string,
): string | undefined {
  return timekeepingStartsOn && date < timekeepingStartsOn ? timekeepingStartsOn : undefined;
}

/**
 * The start that keeps a change from making absences of days on which the person could not clock in. It is `firstDate`
 * for a new contract, a first PIS or CPF, or a first schedule. A hiring date that moves back leaves the start where it was.
 */
export function defaultTimekeepingStart(
  before: StartFacts | undefined,
  { hiredOn, scheduleId, pis, cpf }: Partial<StartFacts>,
  { firstDate, closedThrough }: { firstDate: string; closedThrough: string | null },
): string | null {
  if (!before?.hiredOn || (hiredOn && before.lastDay && hiredOn > before.lastDay)) return firstDate;
  if ((pis || cpf) && !before.pis && !before.cpf) return firstDate;
  if (before.timekeepingStartsOn) return before.timekeepingStartsOn;
  // Someone who is in a closed period already keeps time.
  const hasClosedDays = closedThrough !== null && before.hiredOn <= closedThrough;
  if (scheduleId && !before.scheduleId && !hasClosedDays) return firstDate;
  return hiredOn && hiredOn < before.hiredOn ? before.hiredOn : null;
}
