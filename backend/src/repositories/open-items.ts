import { addDays, type ClosingPeriod, startOfDate } from '@batente/domain';
import { and, eq, gte, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray, minuteAt } from '../db/expressions.ts';
import { matchesSearch } from '../db/paging.ts';
import { importedDayTotals, justifications } from '../db/schema/days.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { people } from '../db/schema/people.ts';
import { punches, rejectedPunches } from '../db/schema/punches.ts';
import { hasTermsOn } from './employment.ts';
import { isWaiting } from './rejected-punches.ts';

/** For a query on `people`: those who were employed, worked or have a bank to settle in a period. */
export function belongsInClosing(
  { from, to, establishmentId, search }: ClosingPeriod & { search?: string },
  zone: string,
): SQL | undefined {
  const wasEmployed = sql`select from ${employmentTerms} where person_id = ${people.id} and not deactivated and hired_on is not null
    and greatest(effective_on, hired_on, timekeeping_starts_on, ${from}::date) < least(until, last_day + 1, ${to}::date + 1)`;
  // `offset 0` makes PostgreSQL run these for each of the few who were not employed, instead of scanning the tables.
  const punched = sql`select from ${punches} where person_id = ${people.id}
    and at >= ${startOfDate(zone, from)} and at < ${startOfDate(zone, addDays(to, 1))} offset 0`;
  const hasTotals = sql`select from ${importedDayTotals} where person_id = ${people.id} and date between ${from} and ${to} offset 0`;
  const hasBankEntries = sql`select from bank_entries where person_id = ${people.id} and date between ${from} and ${to} offset 0`;
  const bringsCredit = sql`select from closed_timesheets join closings on closings.id = closing_id
    where person_id = ${people.id} and to_date = ${addDays(from, -1)} and bank -> 'state' -> 'credits' <> '[]' offset 0`;
  return and(
    or(
      ...[wasEmployed, punched, hasTotals, hasBankEntries, bringsCredit].map(
        (query) => sql`exists (${query})`,
      ),
    ),
    matchesSearch(people.searchText, search),
    hasTermsOn(people.id, to, { establishmentId: establishmentId ?? undefined }),
  );
}

/** Those whose whole period is closed, and for whom no punch has arrived since. Nothing of theirs needs attention. */
export async function findSettledPeople(
  db: Database,
  companyId: string,
  { from, to }: ClosingPeriod,
  personIds: string[],
): Promise<Set<string>> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select sheet.person_id as id from closings join closed_timesheets as sheet on closing_id = closings.id
    where company_id = ${companyId} and state = 'closed' and from_date <= ${from} and to_date >= ${to}
      and sheet.person_id = any(${idArray(personIds)})
      and (sheet.punches ->> 'total')::int = (
        select count(*) from ${punches} where person_id = sheet.person_id
          and at >= to_timestamp((sheet.punches ->> 'since')::float * 60)
          and at < to_timestamp((sheet.punches ->> 'until')::float * 60))`);
  return new Set(rows.map(({ id }) => id));
}

export function findPendingDates(
  db: Database,
  companyId: string,
  { from, to }: ClosingPeriod,
): Promise<{ personId: string; date: string }[]> {
  const { personId, date, endDate, state } = justifications;
  return db
    .select({ personId, date: sql<string>`greatest(${date}, ${from}::date)::text` })
    .from(justifications)
    .where(
      and(eq(justifications.companyId, companyId), eq(state, 'pending'), gte(endDate, from), lte(date, to)),
    );
}

/** The rejected punches that HR can still accept, of a period and of the days beside it. */
export function findWaitingMinutes(
  db: Database,
  companyId: string,
  { from, to }: ClosingPeriod,
): Promise<{ personId: string; minute: number }[]> {
  const { personId, at } = rejectedPunches;
  return db
    .select({ personId, minute: sql<number>`${minuteAt(at)}` })
    .from(rejectedPunches)
    .where(
      and(
        eq(rejectedPunches.companyId, companyId),
        gte(at, new Date(addDays(from, -1))),
        lt(at, new Date(addDays(to, 3))),
        isWaiting,
      ),
    );
}
