import { SINCE_ALWAYS } from '../schedules/terms.ts';

/** `exempt` is exempt from time-keeping, as managers are. */
export const EMPLOYMENT_KINDS = ['regular', 'apprentice', 'intern', 'exempt'] as const;
export type EmploymentKind = (typeof EMPLOYMENT_KINDS)[number];

/** All that can differ in a person's employment from one date to another. */
export interface EmploymentTerms {
  /** The contract of the date. Before the first contract it is the first, and between two it is the earlier. */
  hiredOn: string | null;
  lastDay: string | null;
  deactivated: boolean;
  kind: EmploymentKind;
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

/** The terms from one date until the next period begins. */
export interface EmploymentPeriod extends EmploymentTerms {
  effectiveOn: string;
  /** The terms that were set on this date. The others carry over from the period before. */
  changed: TermName[];
}

/** A company's own establishment and default pay rules have the company's id. */
export function firstPeriod(companyId: string, terms: Partial<EmploymentTerms> = {}): EmploymentPeriod {
  return {
    effectiveOn: SINCE_ALWAYS,
    changed: [],
    hiredOn: terms.hiredOn ?? null,
    lastDay: terms.lastDay ?? null,
    deactivated: terms.deactivated ?? false,
    kind: terms.kind ?? 'regular',
    establishmentId: terms.establishmentId ?? companyId,
    teamId: terms.teamId ?? null,
    siteIds: terms.siteIds ?? [],
    scheduleId: terms.scheduleId ?? null,
    cycleStartsOn: terms.cycleStartsOn ?? null,
    payRulesId: terms.payRulesId ?? companyId,
  };
}

/** The terms in force on a date, from a history in date order. Everyone but a candidate has one. */
export function termsOn<Period extends { effectiveOn: string }>(history: Period[], date: string): Period {
  const period = history.findLast(({ effectiveOn }) => effectiveOn <= date) ?? history[0];
  if (!period) throw new Error('The person has no employment terms.');
  return period;
}

/** Whether the date falls inside a contract, and not while the person was deactivated. */
export function isEmployedOn(
  { hiredOn, lastDay, deactivated }: Pick<EmploymentTerms, 'hiredOn' | 'lastDay' | 'deactivated'>,
  date: string,
): boolean {
  return !deactivated && hiredOn !== null && hiredOn <= date && (lastDay === null || date <= lastDay);
}
