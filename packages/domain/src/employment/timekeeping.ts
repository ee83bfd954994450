import type { EmploymentTerms } from './terms.ts';

type StartTerms = Pick<EmploymentTerms, 'hiredOn' | 'lastDay' | 'timekeepingStartsOn' | 'scheduleId'>;

/** When time-keeping starts, if that is after the date. */
export function timekeepingStartAfter(
  { timekeepingStartsOn }: Pick<EmploymentTerms, 'timekeepingStartsOn'>,
  date: string,
): string | undefined {
  return timekeepingStartsOn && date < timekeepingStartsOn ? timekeepingStartsOn : undefined;
}

/**
 * The start that keeps a change from making absences of days on which the person could not clock in. It is `firstDate`
 * for a new contract or a first schedule. A hiring date that moves back leaves the start where it was.
 */
export function defaultTimekeepingStart(
  before: StartTerms | undefined,
  { hiredOn, scheduleId }: Partial<StartTerms>,
  firstDate: string,
): string | null {
  if (!before?.hiredOn || (hiredOn && before.lastDay && hiredOn > before.lastDay)) return firstDate;
  if (before.timekeepingStartsOn) return before.timekeepingStartsOn;
  if (scheduleId && !before.scheduleId) return firstDate;
  return hiredOn && hiredOn < before.hiredOn ? before.hiredOn : null;
}
