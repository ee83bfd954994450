import { addMonths, type Minutes } from '../time/calendar.ts';
import type { TimesheetDay } from './day.ts';
import { usesBank } from './overtime.ts';
import type { DatePlan } from './plan.ts';

/** What HR enters. A `payment` of credit and a `deduction` of debt go to payroll. */
export const MANUAL_BANK_KINDS = ['opening', 'adjustment', 'payment', 'deduction'] as const;

/**
 * Days give `overtime` and `missing`. Credit is paid when it has `expired`, and on `leaving`. A debt that outlived a
 * contract is `written_off` when the person comes back.
 */
export const BANK_ENTRY_KINDS = [
  'overtime',
  'missing',
  ...MANUAL_BANK_KINDS,
  'expired',
  'leaving',
  'written_off',
] as const;
export type BankEntryKind = (typeof BANK_ENTRY_KINDS)[number];

export interface BankEntry {
  date: string;
  kind: BankEntryKind;
  /** Negative for a debit. */
  minutes: Minutes;
  /** When what is left of a credit is paid. */
  expiresOn: string | null;
}

/** What is left of one credit. */
export interface BankCredit {
  minutes: Minutes;
  expiresOn: string | null;
}

/** A bank at the end of a date. It never holds credit and debt at once. */
export interface BankState {
  /** Oldest first. */
  credits: BankCredit[];
  debtMin: Minutes;
}

export const EMPTY_BANK: BankState = { credits: [], debtMin: 0 };

type BankTerms = Pick<DatePlan, 'employed' | 'timekeepingStartsOn' | 'kind' | 'payRules'>;

export const isEmployedOrStarting = ({ employed, timekeepingStartsOn }: BankTerms): boolean =>
  employed || timekeepingStartsOn !== undefined;

/** A balance can be brought in before time-keeping starts, although no day moves it until then. */
export const holdsBank = (terms: BankTerms): boolean =>
  usesBank({ ...terms, employed: isEmployedOrStarting(terms) });

const sumOf = (credits: BankCredit[]): Minutes => credits.reduce((sum, { minutes }) => sum + minutes, 0);

export const bankBalance = ({ credits, debtMin }: BankState): Minutes => sumOf(credits) - debtMin;

export function bankEntriesOf(days: readonly TimesheetDay[]): BankEntry[] {
  const entries: BankEntry[] = [];
  for (const { date, hours, plan } of days) {
    if (hours.bankCredit > 0) {
      const expiresOn = addMonths(date, plan.payRules.bankMonths ?? 0);
      entries.push({ date, kind: 'overtime', minutes: hours.bankCredit, expiresOn });
    }
    if (hours.bankDebit > 0)
      entries.push({ date, kind: 'missing', minutes: -hours.bankDebit, expiresOn: null });
  }
  return entries;
}

interface BankDates {
  until: string;
  lastDays: readonly string[];
  /** For a last day that is already closed. It is paid before this date's entries, which may be a new contract's. */
  lateSettlementOn?: string;
  returnDays?: readonly string[];
}

/**
 * Plays entries onto a bank up to the end of `until`. A debit spends the oldest credit first, and a credit first pays
 * off any debt. Answers with the entries in date order, among them the payments at expiry and on each of `lastDays`.
 * Each of `returnDays` begins with no debt.
 */
export function settleBank<E extends BankEntry>(
  opening: BankState,
  movements: readonly E[],
  { until, lastDays, lateSettlementOn, returnDays = [] }: BankDates,
): { entries: (E | BankEntry)[]; state: BankState } {
  const entries: (E | BankEntry)[] = [];
  let credits = opening.credits.map((credit) => ({ ...credit }));
  let { debtMin } = opening;

  function pay(date: string, kind: BankEntryKind, due: BankCredit[]): void {
    if (due.length > 0) entries.push({ date, kind, minutes: -sumOf(due), expiresOn: null });
    credits = credits.filter((credit) => !due.includes(credit));
  }

  function payExpired(hasPassed: (date: string) => boolean): void {
    const dates = credits.flatMap(({ expiresOn }) =>
      expiresOn !== null && hasPassed(expiresOn) ? expiresOn : [],
    );
    for (const date of new Set(dates.sort()))
      pay(
        date,
        'expired',
        credits.filter(({ expiresOn }) => expiresOn === date),
      );
  }

  function post(entry: E): void {
    entries.push(entry);
    if (entry.minutes > 0) credits.push({ minutes: entry.minutes, expiresOn: entry.expiresOn });
    else debtMin -= entry.minutes;
    for (let oldest = credits[0]; oldest && debtMin > 0; oldest = credits[0]) {
      const spent = Math.min(oldest.minutes, debtMin);
      debtMin -= spent;
      oldest.minutes -= spent;
      if (oldest.minutes === 0) credits.shift();
    }
  }

  function writeOff(date: string): void {
    if (debtMin > 0) entries.push({ date, kind: 'written_off', minutes: debtMin, expiresOn: null });
    debtMin = 0;
  }

  const settleOn = (date: string): { date: string; apply(): void } => ({
    date,
    apply: () => pay(date, 'leaving', credits),
  });
  const events = [
    ...(lateSettlementOn ? [settleOn(lateSettlementOn)] : []),
    ...returnDays.map((date) => ({ date, apply: () => writeOff(date) })),
    ...movements.map((entry) => ({ date: entry.date, apply: () => post(entry) })),
    ...lastDays.map(settleOn),
  ]
    .filter(({ date }) => date <= until)
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  for (const event of events) {
    // A credit can still be spent on the date when it expires.
    payExpired((date) => date < event.date);
    event.apply();
  }
  payExpired((date) => date <= until);
  return { entries, state: { credits, debtMin } };
}
