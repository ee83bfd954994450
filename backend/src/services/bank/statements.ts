import {
  addDays,
  type BankQuery,
  type BankState,
  type BankStatement,
  type BankSummary,
  bankBalance,
  dayOfDate,
  EMPTY_BANK,
  holdsBank,
  type Page,
  settleBank,
  SINCE_ALWAYS,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { pageOfBankHolders } from '../../repositories/bank.ts';
import { todayAt, visiblePerson } from '../access.ts';
import { loadCalendars } from '../timesheet/calendars.ts';
import { loadBankLedgers } from './ledger.ts';

function expiringIn({ credits }: BankState): BankSummary['expiring'] {
  const byDate = new Map<string, number>();
  for (const { expiresOn, minutes } of credits)
    if (expiresOn) byDate.set(expiresOn, (byDate.get(expiresOn) ?? 0) + minutes);
  return [...byDate]
    .map(([date, minutes]) => ({ date, minutes }))
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** The term that a credit of a date gets; null if the person has no bank then. */
async function bankMonthsOn(
  context: Context,
  { company }: Actor,
  personId: string,
  date: string,
): Promise<number | null> {
  const plan = (await loadCalendars(context.db, company, [personId]))(personId)(dayOfDate(date));
  return holdsBank(plan) ? plan.payRules.bankMonths : null;
}

export async function readBank(
  context: Context,
  actor: Actor,
  personId: string,
  on = todayAt(context, actor.company),
): Promise<BankStatement> {
  const person = await visiblePerson(context, actor, personId);
  const ledger = (
    await loadBankLedgers(context, actor.company, [personId], { from: SINCE_ALWAYS, to: on }, addDays(on, 1))
  )(personId, []);
  const entries = ledger?.entries ?? [];
  // A closing keeps the credits only as they were on its last date, so for an earlier one the entries are played again.
  const { state } =
    ledger?.unsettled ??
    settleBank(
      EMPTY_BANK,
      entries.filter(({ kind }) => kind !== 'expired'),
      { until: on, lastDays: [] },
    );
  let runningMin = 0;
  return {
    personId,
    personName: person.displayName,
    on,
    balanceMin: bankBalance(state),
    expiring: expiringIn(state),
    bankMonths: await bankMonthsOn(context, actor, personId, on),
    closedThrough: ledger?.closedThrough ?? null,
    entries: entries.map((entry) => ({
      id: null,
      reason: '',
      ...entry,
      balanceMin: (runningMin += entry.minutes),
    })),
  };
}

export async function listBanks(
  context: Context,
  { company, scope }: Actor,
  query: BankQuery,
): Promise<Page<BankSummary>> {
  const today = todayAt(context, company);
  const page = await pageOfBankHolders(context.db, scope, query);
  const ledgerOf = await loadBankLedgers(
    context,
    company,
    page.items.map(({ id }) => id),
    { from: today, to: today },
    addDays(today, 1),
  );
  const items = page.items.map(({ id, name }) => {
    const state = ledgerOf(id, [])?.unsettled?.state ?? EMPTY_BANK;
    return { personId: id, personName: name, balanceMin: bankBalance(state), expiring: expiringIn(state) };
  });
  return { ...page, items };
}
