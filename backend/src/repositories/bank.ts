import type { BankQuery, ClosingPeriod, Page } from '@batente/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { idArray, isAmong, minuteAt } from '../db/expressions.ts';
import { keyset, matchesSearch } from '../db/paging.ts';
import { bankEntries, closedTimesheets, closings, type SettledBank } from '../db/schema/closings.ts';
import { justifications } from '../db/schema/days.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { leaves } from '../db/schema/leaves.ts';
import { payRuleVersions } from '../db/schema/pay-rules.ts';
import { people } from '../db/schema/people.ts';
import { punches } from '../db/schema/punches.ts';
import { inScope, type Scope } from './scope.ts';

export type BankEntryRow = typeof bankEntries.$inferSelect;

export function findBankEntries(db: Database, personIds: string[]): Promise<BankEntryRow[]> {
  return db
    .select()
    .from(bankEntries)
    .where(isAmong(bankEntries.personId, personIds))
    .orderBy(bankEntries.date, bankEntries.createdAt);
}

export async function insertBankEntry(
  db: Database,
  values: typeof bankEntries.$inferInsert,
): Promise<BankEntryRow> {
  return onlyRow(await db.insert(bankEntries).values(values).returning());
}

export async function deleteBankEntry(
  db: Database,
  personId: string,
  id: string,
): Promise<BankEntryRow | undefined> {
  const [entry] = await db
    .delete(bankEntries)
    .where(and(eq(bankEntries.personId, personId), eq(bankEntries.id, id)))
    .returning();
  return entry;
}

export type BankSettlement = { personId: string; through: string; bank: SettledBank };

/** In date order: what closings settled on or after `since`, and each person's latest in any case. */
export async function findBankSettlements(
  db: Database,
  personIds: string[],
  since: string,
): Promise<BankSettlement[]> {
  const { personId, closingId, bank } = closedTimesheets;
  const { rows } = await db.execute<BankSettlement>(sql`
    select person_id as "personId", to_date::text as through, bank from (
      select ${personId}, ${closings.to}, ${bank}, max(${closings.to}) over (partition by ${personId}) as latest
      from ${closedTimesheets} join ${closings} on ${closings.id} = ${closingId}
      where ${personId} = any(${idArray(personIds)}) and ${isNotNull(bank)} and ${closings.state} = 'closed'
    ) as settled where to_date >= least(${since}::date, latest) order by to_date`);
  return rows;
}

/** A date before which nothing can have moved each person's bank. Null if nothing ever did. */
export async function findFirstActivity(
  db: Database,
  personIds: string[],
): Promise<Map<string, string | null>> {
  const { rows } = await db.execute<{ id: string; date: string | null }>(sql`
    select person.id, least(
      (select min(at)::date - 3 from ${punches} where person_id = person.id),
      (select min(date) from ${justifications} where person_id = person.id and changes @> '[{"type": "add"}]'),
      (select min(from_date) from ${leaves} where person_id = person.id and kind = 'bank_day_off')
    )::text as date from unnest(${idArray(personIds)}) as person (id)`);
  return new Map(rows.map(({ id, date }) => [id, date]));
}

type LateBankPunch = { personId: string; minute: number; since: string; before: string };

/**
 * A closed bank has also taken in the days from `since` to `before` its period. This gives the punches, of those days
 * and the ones beside them, that arrived after the closing of a period that begins between two dates.
 */
export async function findLateBankPunches(
  db: Database,
  companyId: string,
  { from, to }: ClosingPeriod,
): Promise<LateBankPunch[]> {
  // A punch that comes a whole period late has one of these flags, and each flag has an index.
  const { rows } = await db.execute<LateBankPunch>(sql`
    select punch.person_id as "personId", ${minuteAt(sql`at`)} as minute, bank ->> 'since' as since, from_date::text as before
    from ${closings}
      join ${punches} as punch on punch.company_id = ${companyId} and at < from_date + 2 and synced_at > created_at
        and (flags @> '{late_sync}' or flags @> '{accepted_by_hr}')
      join ${closedTimesheets} as sheet on closing_id = ${closings.id} and sheet.person_id = punch.person_id
    where ${closings.companyId} = ${companyId} and state = 'closed' and from_date between ${from} and ${to}
      and at >= (bank ->> 'since')::date - 1
    order by at`);
  return rows;
}

const holdsBank = sql`exists (
  select from ${employmentTerms} as terms join ${payRuleVersions} as version using (pay_rules_id)
  where terms.person_id = ${people.id} and terms.kind = 'regular' and version.effective_on < terms.until
    and version.rules ->> 'bankMonths' is not null
) and coalesce(${people.pis}, ${people.cpf}) is not null`;

/** Whether a person's pay rules have, or had, a bank. */
export async function isBankHolder(db: Database, personId: string): Promise<boolean> {
  return (await db.$count(people, and(eq(people.id, personId), holdsBank))) > 0;
}

export async function pageOfBankHolders(
  db: Database,
  scope: Scope,
  query: BankQuery,
): Promise<Page<{ id: string; name: string }>> {
  const { id, displayName: name, sortName } = people;
  const paging = keyset([sortName, id], 'asc', query);
  const matching = and(
    inScope(scope, people.companyId, id),
    eq(people.active, true),
    holdsBank,
    matchesSearch(people.searchText, query.search),
  );
  const [rows, total] = await Promise.all([
    db
      .select({ id, name, sortName })
      .from(people)
      .where(and(matching, paging.after))
      .orderBy(...paging.order)
      .limit(paging.limit),
    query.cursor ? undefined : db.$count(people, matching),
  ]);
  return { ...paging.toPage(rows, (row) => [row.sortName, row.id]), total };
}
