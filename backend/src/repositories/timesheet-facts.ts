import {
  type Correction,
  type DayPunch,
  type ImportedTotals,
  type LeavePeriod,
  type MarkedPunch,
  STAFF,
} from '@batente/domain';
import { and, gte, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { isAmong, isoInstant, minuteAt } from '../db/expressions.ts';
import { askedDates, askedPeople, preparedOnce, rowsAsJson } from '../db/prepared.ts';
import type { ClosedPunches } from '../db/schema/closings.ts';
import { leaves } from '../db/schema/leaves.ts';
import { people } from '../db/schema/people.ts';
import { closingCovers } from './closings.ts';
import type { PersonRow } from './people.ts';
import { personPlanColumns, type PersonPlanFacts } from './plan-facts.ts';
import { inScope, type Scope } from './scope.ts';

export type Employee = Pick<PersonRow, 'id' | 'name' | 'displayName' | 'pis' | 'cpf'>;

const EMPLOYEE_ORDERS = {
  name: sql`sort_name, id`,
  // Those who have no PIS come last, by CPF.
  pis: sql`pis collate "C" nulls last, cpf collate "C"`,
};

const isEmployeeIn = (scope: Scope): SQL | undefined =>
  and(
    inScope(scope, people.companyId, people.id),
    inArray(people.role, STAFF),
    sql`coalesce(${people.pis}, ${people.cpf}) is not null`,
  );

/** Everyone in a scope who can have punches, whether they still work here or not. */
export function findEmployees(
  db: Database,
  scope: Scope,
  order: 'name' | 'pis' = 'pis',
  condition?: SQL,
): Promise<Employee[]> {
  const { id, name, displayName, pis, cpf } = people;
  return db
    .select({ id, name, displayName, pis, cpf })
    .from(people)
    .where(and(isEmployeeIn(scope), condition))
    .orderBy(EMPLOYEE_ORDERS[order]);
}

/** `findEmployees` for a count, which needs no names. Neighbouring ids share the pages of each index. */
export async function findEmployeeIds(
  db: Database,
  scope: Scope,
  condition?: SQL,
): Promise<{ id: string }[]> {
  const { ids } = onlyRow(
    await db
      .select({ ids: sql<string[] | null>`json_agg(${people.id} order by ${people.id})` })
      .from(people)
      .where(and(isEmployeeIn(scope), condition)),
  );
  return (ids ?? []).map((id) => ({ id }));
}

interface PunchDetails extends MarkedPunch {
  /** The number of the recorder that an imported punch came from; null for our own. */
  recorder: string | null;
}
export type PunchField = keyof PunchDetails;
export type PunchWith<Field extends PunchField> = DayPunch & Pick<PunchDetails, Field>;

const PUNCH_FIELDS: Record<PunchField, string> = {
  id: 'id',
  nsr: 'nsr',
  at: isoInstant('at'),
  syncedAt: isoInstant('synced_at'),
  method: 'method',
  siteId: "site -> 'id'",
  flags: 'to_json(flags)',
  recorder: "case when method = 'import' then device_id end",
};

/** All that a person's days depend on, besides what their company's people share. */
export interface DayFacts<Punch> extends PersonPlanFacts {
  punches: Punch[];
  corrections: Correction[];
  leaves: LeavePeriod[];
  importedTotals: Omit<ImportedTotals, 'hours'>[];
  /** Someone who was added after a period closed has nothing stored for it. */
  closedPeriods: { closingId: string; from: string; to: string; punches: ClosedPunches | null }[];
}

// One list for each field rather than one row for each punch spares the driver most of its work.
type PunchLists = [minutes: number[] | null, ...fields: (unknown[] | null)[]];

function punchLists(fields: readonly PunchField[]): SQL<PunchLists> {
  const lists = fields.map((field) => `, array_agg(${PUNCH_FIELDS[field]})`);
  return sql`(
    select json_build_array(array_agg(${minuteAt(sql`at`)}) ${sql.raw(lists.join(''))}) from (
      select * from punches where person_id = person.id
        and at >= (select ${sql.placeholder('since')}::timestamptz) and at < (select ${sql.placeholder('before')}::timestamptz)
      order by at
    ) as punches)`;
}

const otherFacts = {
  corrections: sql<Correction[]>`to_json(array(
    select change || jsonb_build_object('reason', reason, 'text', text)
    from (
      select * from justifications where person_id = person.id and end_date >= asked.first offset 0
    ) as own, jsonb_array_elements(changes) as change
    where date <= asked.last and state = 'approved' order by created_at, id))`,
  leaves: rowsAsJson<LeavePeriod>(sql`
    select kind, from_date as "from", to_date as "to", from_time as "fromTime", to_time as "toTime" from leaves
    where person_id = person.id and to_date >= asked.first and from_date <= asked.last and cancelled_at is null`),
  importedTotals: rowsAsJson<Omit<ImportedTotals, 'hours'>>(sql`
    select date, first_entry as "firstEntry", worked_min as "workedMin", missing_min as "missingMin", acjef_columns as "acjefColumns"
    from imported_day_totals where person_id = person.id and date between asked.first and asked.last`),
  closedPeriods: rowsAsJson<DayFacts<never>['closedPeriods'][number]>(sql`
    select id as "closingId", from_date as "from", to_date as "to",
      (select punches from closed_timesheets where closing_id = closings.id and person_id = person.id)
    from closings where company_id = (select ${sql.placeholder('companyId')}::uuid) and state = 'closed'
      and to_date >= asked.first and from_date <= asked.last and ${closingCovers(sql`person.id`)}`),
};

type FactRow = Omit<DayFacts<never>, 'punches'> & { punches: PunchLists };
const statementsByFields = new Map<
  string,
  (db: Database) => { execute(values: Record<string, unknown>): Promise<FactRow[]> }
>();

/**
 * For each person, in the order asked: their punches from `since` until `before`, and their other facts between two
 * dates. Minutes, `method` and `recorder` come straight from an index; any other field costs a read of each punch.
 */
export async function findDayFacts<Field extends PunchField>(
  db: Database,
  asked: { companyId: string; personIds: string[]; from: string; to: string; since: Date; before: Date },
  fields: readonly Field[],
): Promise<DayFacts<PunchWith<Field>>[]> {
  let statement = statementsByFields.get(fields.join());
  if (!statement) {
    const name = `day-facts-${statementsByFields.size}`;
    statement = preparedOnce((db) =>
      db
        .select({ ...personPlanColumns, ...otherFacts, punches: punchLists(fields) })
        .from(sql`${askedPeople}, ${askedDates}`)
        .orderBy(sql`position`)
        .prepare(name),
    );
    statementsByFields.set(fields.join(), statement);
  }

  function punchesIn([minutes, ...lists]: PunchLists): PunchWith<Field>[] {
    return (minutes ?? []).map((minute, index) => {
      const punch: Record<string, unknown> = { minute };
      for (let at = 0; at < fields.length; at++) punch[fields[at] as Field] = lists[at]?.[index];
      return punch as PunchWith<Field>;
    });
  }
  return (await statement(db).execute(asked)).map((row) => ({ ...row, punches: punchesIn(row.punches) }));
}

export function findLeavePeriods(
  db: Database,
  personIds: string[],
  first: string,
  last: string,
): Promise<(LeavePeriod & { personId: string })[]> {
  const { personId, from, to, fromTime, toTime } = leaves;
  return db
    .select({ personId, kind: leaves.kind, from, to, fromTime, toTime })
    .from(leaves)
    .where(and(isAmong(personId, personIds), isNull(leaves.cancelledAt), gte(to, first), lte(from, last)));
}
