import {
  type Correction,
  type DayPunch,
  type ImportedTotals,
  type LeavePeriod,
  type MarkedPunch,
  STAFF,
} from '@batente/domain';
import { and, between, eq, gte, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray, minuteAt } from '../db/expressions.ts';
import { importedDayTotals, justifications } from '../db/schema/days.ts';
import { leaves } from '../db/schema/leaves.ts';
import { people } from '../db/schema/people.ts';
import { punches } from '../db/schema/punches.ts';
import type { PersonRow } from './people.ts';
import { inScope, type Scope } from './scope.ts';

export type Employee = Pick<PersonRow, 'id' | 'name' | 'displayName' | 'pis' | 'cpf'>;

const EMPLOYEE_ORDERS = {
  name: sql`sort_name, id`,
  // Those who have no PIS come last, by CPF.
  pis: sql`pis collate "C" nulls last, cpf collate "C"`,
};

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
    .where(
      and(
        inScope(scope, people.companyId, id),
        inArray(people.role, STAFF),
        sql`coalesce(${pis}, ${cpf}) is not null`,
        condition,
      ),
    )
    .orderBy(EMPLOYEE_ORDERS[order]);
}

interface PunchDetails extends MarkedPunch {
  /** The number of the recorder that an imported punch came from; null for our own. */
  recorder: string | null;
}
export type PunchField = keyof PunchDetails;
export type PunchWith<Field extends PunchField> = DayPunch & Pick<PunchDetails, Field>;

const inUtc = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const PUNCH_FIELDS: Record<PunchField, string> = {
  id: 'id',
  nsr: 'nsr',
  at: inUtc('at'),
  syncedAt: inUtc('synced_at'),
  method: 'method',
  siteId: "site -> 'id'",
  flags: 'to_json(flags)',
  recorder: "case when method = 'import' then device_id end",
};

/**
 * The punches of some people between two moments: one list for each person, in the order asked. Minutes, `method` and
 * `recorder` come straight from an index; any other field costs a read of each row.
 */
export async function findDayPunches<Field extends PunchField>(
  db: Database,
  personIds: string[],
  { since, before }: { since: Date; before: Date },
  fields: readonly Field[],
): Promise<PunchWith<Field>[][]> {
  const lists = fields.map((field) => `, to_json(array_agg(${PUNCH_FIELDS[field]})) as "${field}"`);
  // One row for each person rather than each punch spares the driver most of its work.
  const { rows } = await db.execute<{ minutes: number[] | null } & Record<string, unknown[] | null>>(sql`
    select own.* from unnest(${idArray(personIds)}) with ordinality as person (id, position), lateral (
      select to_json(array_agg(${minuteAt(punches.at)})) as minutes ${sql.raw(lists.join(''))} from (
        select * from ${punches} where person_id = person.id and at >= ${since} and at < ${before} order by at
      ) as punches
    ) as own order by position`);
  return rows.map((row) =>
    (row.minutes ?? []).map((minute, index) => {
      const punch: Record<string, unknown> = { minute };
      for (const field of fields) punch[field] = row[field]?.[index];
      return punch as PunchWith<Field>;
    }),
  );
}

type OfPerson<Row> = Row & { personId: string };

export async function findCorrections(
  db: Database,
  personIds: string[],
  from: string,
  to: string,
): Promise<OfPerson<Correction>[]> {
  const { personId, date, endDate, reason, text, changes } = justifications;
  const approved = await db
    .select({ personId, reason, text, changes })
    .from(justifications)
    .where(
      and(
        sql`${personId} = any(${idArray(personIds)})`,
        eq(justifications.state, 'approved'),
        gte(endDate, from),
        lte(date, to),
      ),
    )
    .orderBy(justifications.createdAt, justifications.id);
  return approved.flatMap(({ changes, ...cause }) => changes.map((change) => ({ ...change, ...cause })));
}

export function findLeavePeriods(
  db: Database,
  personIds: string[],
  first: string,
  last: string,
): Promise<OfPerson<LeavePeriod>[]> {
  const { personId, from, to, fromTime, toTime } = leaves;
  return db
    .select({ personId, kind: leaves.kind, from, to, fromTime, toTime })
    .from(leaves)
    .where(
      and(
        sql`${personId} = any(${idArray(personIds)})`,
        isNull(leaves.cancelledAt),
        gte(to, first),
        lte(from, last),
      ),
    );
}

export function findImportedTotals(
  db: Database,
  personIds: string[],
  from: string,
  to: string,
): Promise<OfPerson<Omit<ImportedTotals, 'hours'>>[]> {
  return db
    .select()
    .from(importedDayTotals)
    .where(
      and(
        sql`${importedDayTotals.personId} = any(${idArray(personIds)})`,
        between(importedDayTotals.date, from, to),
      ),
    );
}
