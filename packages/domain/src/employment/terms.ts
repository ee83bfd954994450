import { MINUTE_MS } from '../time/calendar.ts';
import { type Dated, firstVersion, versionOn } from '../time/dated.ts';
import type { EmployeeKind } from '../timesheet/plan.ts';

/** A night shift that starts on the last day of a contract, or at a site, ends on the next. Its exit must still be punched. */
export const LAST_SHIFT_MS = 12 * 60 * MINUTE_MS;

/** All that can differ in a person's employment from one date to another. */
export interface EmploymentTerms {
  /** The contract of the date. Before the first contract it is the first, and between two it is the earlier. */
  hiredOn: string | null;
  lastDay: string | null;
  /** No absence, lateness or missing time counts before it. Null is the day of hiring. */
  timekeepingStartsOn: string | null;
  deactivated: boolean;
  kind: EmployeeKind;
  establishmentId: string;
  teamId: string | null;
  /** Empty allows every site of the company. */
  siteIds: string[];
  scheduleId: string | null;
  /** A date on which the person is on the first day of their schedule's cycle. */
  cycleStartsOn: string | null;
  payRulesId: string;
}
export type TermName = keyof EmploymentTerms;
export type EmploymentPeriod = Dated<EmploymentTerms>;

/** A company's own establishment and default pay rules have the company's id. */
export function firstPeriod(companyId: string, terms: Partial<EmploymentTerms> = {}): EmploymentPeriod {
  return firstVersion({
    hiredOn: terms.hiredOn ?? null,
    lastDay: terms.lastDay ?? null,
    timekeepingStartsOn: terms.timekeepingStartsOn ?? null,
    deactivated: terms.deactivated ?? false,
    kind: terms.kind ?? 'regular',
    establishmentId: terms.establishmentId ?? companyId,
    teamId: terms.teamId ?? null,
    siteIds: terms.siteIds ?? [],
    scheduleId: terms.scheduleId ?? null,
    cycleStartsOn: terms.cycleStartsOn ?? null,
    payRulesId: terms.payRulesId ?? companyId,
  });
}

/** The terms in force on a date. Everyone but a candidate has a history. */
export function termsOn<Period extends Pick<EmploymentPeriod, 'effectiveOn'>>(
  history: Period[],
  date: string,
): Period {
  return versionOn(history, date);
}

/** The terms once every planned change has come about. They have the latest contract. */
export function latestTerms(history: EmploymentPeriod[]): EmploymentPeriod {
  return versionOn(history, '9999-12-31');
}

/** Whether the date falls inside a contract, and not while the person was deactivated. */
export function isEmployedOn(
  { hiredOn, lastDay, deactivated }: Pick<EmploymentTerms, 'hiredOn' | 'lastDay' | 'deactivated'>,
  date: string,
): boolean {
  return !deactivated && hiredOn !== null && hiredOn <= date && (lastDay === null || date <= lastDay);
}

/** People may sign in before their first day, and up to their last. */
export function maySignIn(history: EmploymentPeriod[], today: string): boolean {
  const { deactivated, lastDay } = latestTerms(history);
  return !deactivated && (lastDay === null || today <= lastDay);
}
