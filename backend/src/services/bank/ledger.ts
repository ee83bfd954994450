import {
  addDays,
  bankBalance,
  bankEntriesOf,
  type BankEntry,
  type BankTotals,
  EMPTY_BANK,
  holdsBank,
  isEmployedOrStarting,
  type PlanTerms,
  settleBank,
  type TimesheetDay,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import type { SettledBank } from '../../db/schema/closings.ts';
import { findBankEntries, findBankSettlements, findFirstActivity } from '../../repositories/bank.ts';
import { todayAt } from '../access.ts';
import { loadPlanTerms } from '../people/plan-terms.ts';
import type { Employer } from '../timesheet/calendars.ts';
import { byPerson, type Period } from '../timesheet/groups.ts';
import { readTimesheet } from '../timesheet/read.ts';

/** How far ahead a day off that was granted from the bank is looked for. */
const MAX_DAYS_AHEAD = 731;

type Entries = SettledBank['entries'];

/** A person's bank up to the end of a period. */
export interface BankLedger {
  /** Before the period. */
  openingMin: number;
  /** Those of the period, in date order. */
  entries: Entries;
  /** What no closing has settled yet, and what it leaves. Null when closings reach the period's end. */
  unsettled: SettledBank | null;
  closedThrough: string | null;
}

/** Completes a person's ledger with the caller's days. Null for someone who never had a bank. */
export type LedgerOf = (personId: string, days: TimesheetDay[]) => BankLedger | null;

const sumOfEntries = (entries: BankEntry[]): number => entries.reduce((sum, { minutes }) => sum + minutes, 0);

const latestOf = (...dates: string[]): string => dates.reduce((a, b) => (a > b ? a : b));

/** The last day of each contract, or before a deactivation. */
function lastDaysIn(terms: PlanTerms[]): string[] {
  return terms
    .filter(({ employed, rehired }, index) => (!employed || rehired) && terms[index - 1]?.employed)
    .map(({ effectiveOn }) => addDays(effectiveOn, -1));
}

/** The first day of each contract, or after a deactivation. */
function returnDaysIn(terms: PlanTerms[]): string[] {
  const isIn = terms.map(isEmployedOrStarting);
  return terms
    .filter(({ rehired }, index) => isIn[index] && (rehired || !isIn[index - 1]))
    .map(({ effectiveOn }) => effectiveOn);
}

/** Reads what these people's banks depend on, except the days from `givenFrom` on. The caller passes those in. */
export async function loadBankLedgers(
  context: Pick<Context, 'db' | 'clock'>,
  company: Employer,
  personIds: string[],
  { from, to }: Period,
  givenFrom = from,
): Promise<LedgerOf> {
  const { db } = context;
  const termsOf = await loadPlanTerms(db, company, personIds);
  const firstDates = new Map(
    personIds.flatMap((id) => {
      const date = termsOf(id).find(holdsBank)?.effectiveOn;
      return date !== undefined && date <= to ? [[id, date] as const] : [];
    }),
  );
  const ids = [...firstDates.keys()];
  if (ids.length === 0) return () => null;

  const settlementsOf = byPerson(await findBankSettlements(db, ids, from));
  const enteredOf = byPerson(await findBankEntries(db, ids));
  const firstActivity = await findFirstActivity(db, ids);

  /** From when days still move the bank. An opening balance stands for all that came before it. */
  function openSince(id: string): string {
    const closedThrough = settlementsOf(id).at(-1)?.through;
    const opening = enteredOf(id).find(({ kind }) => kind === 'opening');
    return latestOf(
      closedThrough ? addDays(closedThrough, 1) : '',
      opening?.date ?? '',
      firstDates.get(id) ?? '',
      firstActivity.get(id) ?? givenFrom,
    );
  }

  const horizon = addDays(todayAt(context, company), MAX_DAYS_AHEAD);
  const readUntil = givenFrom < horizon ? givenFrom : horizon;
  const behind = ids.filter((id) => openSince(id) < readUntil);
  const earlier = new Map<string, BankEntry[]>();
  const gap = { from: behind.map(openSince).sort()[0] ?? readUntil, to: addDays(readUntil, -1) };
  for await (const { person, days } of readTimesheet(
    context,
    { company, people: behind.map((id) => ({ id })) },
    gap,
  ))
    earlier.set(person.id, bankEntriesOf(days));

  return (id, days) => {
    if (!firstDates.has(id)) return null;
    const settlements = settlementsOf(id);
    const latest = settlements.at(-1);
    const isOpen = (date: string): boolean => !latest || date > latest.through;
    const since = openSince(id);
    const entered = enteredOf(id)
      .filter(({ date }) => isOpen(date))
      .map(({ personId, createdAt, ...entry }) => entry);
    const movements = [
      ...entered.filter(({ kind }) => kind === 'opening'),
      ...[...(earlier.get(id) ?? []), ...bankEntriesOf(days)].filter(({ date }) => date >= since),
      ...entered.filter(({ kind }) => kind !== 'opening'),
    ];
    const lastDays = lastDaysIn(termsOf(id));
    const dates = {
      until: to,
      lastDays: lastDays.filter(isOpen),
      // A dismissal can be dated on a period's last date after it closed. The balance is then paid in the next period.
      lateSettlementOn: latest && lastDays.includes(latest.through) ? addDays(latest.through, 1) : undefined,
      returnDays: returnDaysIn(termsOf(id)).filter(isOpen),
    };
    const unsettled = isOpen(to)
      ? { since, ...settleBank(latest?.bank.state ?? EMPTY_BANK, movements, dates) }
      : null;

    const all = [...settlements.flatMap(({ bank }) => bank.entries), ...(unsettled?.entries ?? [])];
    const finalMin = bankBalance(unsettled?.state ?? latest?.bank.state ?? EMPTY_BANK);
    return {
      openingMin: finalMin - sumOfEntries(all.filter(({ date }) => date >= from)),
      entries: all.filter(({ date }) => from <= date && date <= to),
      unsettled,
      closedThrough: latest?.through ?? null,
    };
  };
}

export function bankTotalsOf({ openingMin, entries }: BankLedger): BankTotals {
  const sumOf = (...kinds: BankEntry['kind'][]): number =>
    Math.abs(sumOfEntries(entries.filter(({ kind }) => kinds.includes(kind))));
  return {
    openingMin,
    balanceMin: openingMin + sumOfEntries(entries),
    paidMin: sumOf('expired', 'leaving', 'payment'),
    deductedMin: sumOf('deduction'),
  };
}
