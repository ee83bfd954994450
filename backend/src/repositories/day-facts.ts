import { type Approval, type DayPunch, type ImportedTotals, type MarkedPunch, STAFF } from '@batente/domain';
import { and, between, eq, gte, inArray, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { importedDayTotals, justifications } from '../db/schema/days.ts';
import { people } from '../db/schema/people.ts';
import { punches } from '../db/schema/punches.ts';
import type { PersonRow } from './people.ts';

export type Worker = Pick<PersonRow, 'id' | 'name' | 'pis' | 'cpf'>;

/** Reads the punches of some people between two moments: one list for each person, in the order asked. */
export type PunchFinder<P extends DayPunch> = (
  db: Database,
  personIds: string[],
  since: Date,
  before: Date,
) => Promise<P[][]>;

export interface RecordedPunch extends DayPunch {
  /** The number of the recorder that an imported punch came from; null for our own. */
  recorder: string | null;
}

// date_part works in floating point, several times faster than extract's exact numbers.
export const minuteAt = (moment: SQLWrapper): SQL<number | null> =>
  sql`floor(date_part('epoch', ${moment}) / 60)::int`;
export const idArray = (ids: string[]): SQL => sql`${`{${ids.join()}}`}::uuid[]`;

const WORKER_ORDERS = {
  name: sql`sort_name, id`,
  // Those who have no PIS come last, by CPF.
  pis: sql`pis collate "C" nulls last, cpf collate "C"`,
};

/** Everyone who can have punches, deactivated or not. */
export function findWorkers(
  db: Database,
  companyId: string,
  order: 'name' | 'pis' = 'pis',
): Promise<Worker[]> {
  const { id, name, pis, cpf } = people;
  return db
    .select({ id, name, pis, cpf })
    .from(people)
    .where(
      and(
        eq(people.companyId, companyId),
        inArray(people.role, STAFF),
        sql`coalesce(${pis}, ${cpf}) is not null`,
      ),
    )
    .orderBy(WORKER_ORDERS[order]);
}

/** One row for each person rather than each punch, which spares the driver most of its work. */
function aggregatePunches(aggregates: SQL, personIds: string[], since: Date, before: Date): SQL {
  return sql`
    select own.* from unnest(${idArray(personIds)}) with ordinality as person (id, position), lateral (
      select ${aggregates} from (
        select * from ${punches} where person_id = person.id and at >= ${since} and at < ${before} order by at
      ) as punches
    ) as own order by position`;
}

const allMinutes = sql`to_json(array_agg(${minuteAt(punches.at)})) as minutes`;

/** Times alone, which come straight from an index. */
export const findPunchMinutes: PunchFinder<DayPunch> = async (db, ...scope) => {
  const { rows } = await db.execute<{ minutes: number[] | null }>(aggregatePunches(allMinutes, ...scope));
  return rows.map(({ minutes }) => minutes?.map((minute) => ({ minute })) ?? []);
};

export const findRecordedPunches: PunchFinder<RecordedPunch> = async (db, ...scope) => {
  const aggregates = sql`${allMinutes}, case when bool_or(method = 'import')
    then to_json(array_agg(case when method = 'import' then device_id end)) end as recorders`;
  const { rows } = await db.execute<{ minutes: number[] | null; recorders: (string | null)[] | null }>(
    aggregatePunches(aggregates, ...scope),
  );
  return rows.map(
    ({ minutes, recorders }) =>
      minutes?.map((minute, index) => ({ minute, recorder: recorders?.[index] ?? null })) ?? [],
  );
};

export const findDetailedPunches: PunchFinder<DayPunch & MarkedPunch> = async (db, ...scope) => {
  const details = sql`json_agg(json_build_object(
    'minute', ${minuteAt(punches.at)}, 'id', id, 'nsr', nsr, 'at', at, 'syncedAt', synced_at,
    'method', method, 'siteId', site -> 'id', 'flags', flags
  )) as details`;
  const { rows } = await db.execute<{ details: (DayPunch & MarkedPunch)[] | null }>(
    aggregatePunches(details, ...scope),
  );
  const inUtc = (moment: string): string => new Date(moment).toISOString();
  return rows.map(({ details }) =>
    (details ?? []).map((punch) => ({
      ...punch,
      at: inUtc(punch.at),
      syncedAt: punch.syncedAt && inUtc(punch.syncedAt),
    })),
  );
};

export function findApprovals(
  db: Database,
  personIds: string[],
  from: string,
  to: string,
): Promise<(Approval & { personId: string })[]> {
  const { personId, date, endDate, reason, text, imported, disregardedPunchId } = justifications;
  return db
    .select({
      ...{ personId, date, endDate, reason, text, imported, disregardedPunchId },
      addedMinute: minuteAt(justifications.addedAt),
      disregardedMinute: minuteAt(punches.at),
    })
    .from(justifications)
    .leftJoin(punches, eq(punches.id, disregardedPunchId))
    .where(
      and(
        sql`${personId} = any(${idArray(personIds)})`,
        eq(justifications.state, 'approved'),
        gte(endDate, from),
        lte(date, to),
      ),
    )
    .orderBy(justifications.createdAt, justifications.id);
}

export function findImportedTotals(
  db: Database,
  personIds: string[],
  from: string,
  to: string,
): Promise<(ImportedTotals & { personId: string })[]> {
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
