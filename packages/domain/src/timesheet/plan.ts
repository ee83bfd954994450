import type { Span } from '../days/work-calendar.ts';
import type { CycleShift, Regime, ScheduleCycle } from './cycle.ts';
import type { PayRules } from './pay-rules.ts';
import type { Instant, Minutes } from './spans.ts';

/** Someone who is `exempt` from time-keeping has no planned hours and no payroll hours. */
export const EMPLOYEE_KINDS = ['regular', 'apprentice', 'intern', 'exempt'] as const;
export type EmployeeKind = (typeof EMPLOYEE_KINDS)[number];

/** All that planning needs of a person's employment. It holds until the next one; the first also covers earlier dates. */
export interface PlanTerms {
  effectiveOn: string;
  /** False before hiring and between contracts. */
  employed: boolean;
  kind: EmployeeKind;
  zone: string;
  /** They decide which local holidays are the person's. */
  siteIds: string[];
  schedule: ScheduleCycle | null;
  cycleStartsOn: string | null;
  payRules: PayRules;
}

/** Replaces one person's plan on one date, a holiday included. A null shift is a day off. */
export interface ShiftOverride {
  date: string;
  shift: CycleShift | null;
}

export interface PlannedShift extends Span {
  breakMin: Minutes;
  /** Only a split shift has one. */
  breakStart: Instant | null;
}

/** What is planned for a work date, before any leave. */
export interface DatePlan {
  date: string;
  zone: string;
  /** Null on a rest day, on a holiday that is not worked, and with no schedule. */
  shift: PlannedShift | null;
  /** Null with no schedule. */
  regime: Regime | null;
  /** The holiday's name. */
  holiday: string | null;
  overridden: boolean;
  employed: boolean;
  kind: EmployeeKind;
  breakPreassigned: boolean;
  toleranceMin: Minutes;
  payRules: PayRules;
  /** When both the date and its shift are over. */
  endsAt: Instant;
}
