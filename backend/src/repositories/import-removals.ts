import { MAX_IMPORT_LIST } from '@batente/domain';
import type pg from 'pg';
import { onlyRow } from '../db/connection.ts';
import {
  inTheSameMinute,
  IS_DISREGARDED,
  isDisregardedBy,
  MOMENT,
  type StagedFile,
  type StagedRecord,
} from './import-staging.ts';

/** What was taken out of the staged records, and the first lines among them that are worth listing. */
export interface Removal {
  count: number;
  listedCount: number;
  listedLines: number[];
}

/** `unwanted` selects the `ctid` of each record to remove, and whether it is `listed`. */
async function remove(client: pg.PoolClient, unwanted: string, values?: unknown[]): Promise<Removal> {
  const { rows } = await client.query<Removal>(
    `with removed as (
       delete from staged using (${unwanted}) as unwanted (place, listed) where staged.ctid = place
       returning line, type, listed
     )
     select count(*) filter (where type <> 'disregarded')::int as count,
       count(distinct line) filter (where listed)::int as "listedCount",
       array(select distinct line from removed where listed order by line limit ${MAX_IMPORT_LIST}) as "listedLines"
     from removed`,
    values,
  );
  return onlyRow(rows);
}

export function removeRecordsOf(client: pg.PoolClient, personIds: string[]): Promise<Removal> {
  return remove(client, 'select ctid, true from staged where person_id = any($1::uuid[])', [personIds]);
}

/** `holderId` once had the number by which the file names `namedId`. */
export interface FormerHolder {
  namedId: string;
  holderId: string;
}

/** The company's own AFD names each punch by the number that it was sealed under, which may have been corrected. */
export function removePunchesOfFormerHolders(
  client: pg.PoolClient,
  holders: FormerHolder[],
): Promise<Removal> {
  return remove(
    client,
    `select staged.ctid, false
     from staged join json_to_recordset($1) as former ("namedId" uuid, "holderId" uuid) on person_id = "namedId",
       lateral (
         select from punches
         where ${inTheSameMinute('at', '"holderId"')} and nsr = staged.nsr and method <> 'import' limit 1
       ) as sealed`,
    [JSON.stringify(holders)],
  );
}

/**
 * Stored rows are looked up one staged record at a time, and only by columns of the index that is meant.
 * A join of the planner's choosing can be quadratic when its statistics lag behind an import.
 */
const matching = (type: StagedRecord['type'], lookUp: string): string =>
  `select staged.ctid, stored.* from staged, lateral (${lookUp} limit 1) as stored where type = '${type}'`;

const repeating = (condition: string, key: string, content: string): string => `
  select ctid, differs from (
    select ctid, row_number() over same as position, ${content} <> first_value(${content}) over same as differs
    from staged where ${condition} window same as (partition by ${key} order by line)
  ) as ranked where position > 1`;

const SAME_NSR_IN_FILE = repeating('nsr is not null', 'nsr, source', '(person_id, minute)');

const SAME_NSR_STORED = matching(
  'punch',
  `select not (${inTheSameMinute('at')}) from punches
   where recorder = $1::jsonb ->> staged.source and nsr = staged.nsr and company_id is not distinct from $2`,
);

/** Two punches of one person and minute are the same, unless each has an NSR and these differ. */
const SAME_MINUTE_IN_FILE = `
  select ctid, false from (
    select ctid, nsr, row_number() over same as position, lag(nsr) over same as nsr_before
    from staged where type = 'punch' window same as (partition by minute, person_id order by nsr, line)
  ) as ranked where position > 1 and (nsr is null or nsr = nsr_before)`;

const storedMinute = (extreme: 'min' | 'max'): string =>
  `(select floor(date_part('epoch', ${extreme}(at)) / 60) from punches where company_id = $1)`;

/** How far apart Brazil's time zones are. */
const ZONE_SPREAD_MIN = 180;

/** A person's zone may have changed since a punch was stored, so the time that it showed then also matches. */
const SAME_PUNCH = `
  select false from punches
  where person_id = staged.person_id and (nsr = staged.nsr) is not false
    and at >= to_timestamp((staged.minute - ${ZONE_SPREAD_MIN}) * 60::float8)
    and at < to_timestamp((staged.minute + ${ZONE_SPREAD_MIN + 1}) * 60::float8)
    and (floor(date_part('epoch', at) / 60) = staged.minute or timezone <> staged.zone
      and date_trunc('minute', at at time zone timezone) = ${MOMENT} at time zone staged.zone)`;

const SAME_MINUTE_STORED = `${matching('punch', SAME_PUNCH)}
  and minute between ${storedMinute('min')} - ${ZONE_SPREAD_MIN} and ${storedMinute('max')} + ${ZONE_SPREAD_MIN}`;

/** An imported correction that HR has annulled is known too, or an overlapping file would bring it back. */
const KNOWN_CORRECTION = `(state = 'approved' or imported)`;

const OTHER_DUPLICATES = {
  disregarded: [
    // A file may list 08:00 twice, once counted and once disregarded. Importing the second would disregard the first.
    `select ctid, false from (
       select ctid, type, bool_or(counted) over (partition by person_id, minute) as counts
       from staged where person_id in (select person_id from staged where type = 'disregarded')
     ) as marks where type = 'disregarded' and counts`,
    repeating(`type = 'disregarded'`, 'person_id, minute', 'minute'),
    matching(
      'disregarded',
      `select false from punches where ${inTheSameMinute('at')} having bool_and(${isDisregardedBy(KNOWN_CORRECTION)})`,
    ),
  ],
  added: [
    repeating(`type = 'added'`, 'person_id, minute', 'minute'),
    matching('added', `select false from punches where ${inTheSameMinute('at')} and not ${IS_DISREGARDED}`),
    matching(
      'added',
      `select false from justifications where person_id = staged.person_id and ${KNOWN_CORRECTION}
         and changes @> jsonb_build_array(jsonb_build_object('type', 'add', 'minute', staged.minute))`,
    ),
  ],
  totals: [
    repeating(`type = 'totals'`, 'person_id, minute', `(details - 'acjefColumns')`),
    matching(
      'totals',
      `select not details @> jsonb_build_object('firstEntry', first_entry, 'workedMin', worked_min, 'missingMin', missing_min)
       from imported_day_totals where person_id = staged.person_id and date = date 'epoch' + staged.minute`,
    ),
  ],
};

/** Removes what the file repeats and what is already stored. Those whose content differs are listed. */
export async function removeDuplicates(
  client: pg.PoolClient,
  companyId: string,
  { sources, types, nsrsRise }: StagedFile,
): Promise<Removal[]> {
  await client.query('analyze staged (type, nsr)');
  const removals: Removal[] = [];
  for (const [type, selections] of Object.entries(OTHER_DUPLICATES)) {
    if (types.has(type)) for (const unwanted of selections) removals.push(await remove(client, unwanted));
  }
  const recorders = sources.map((source) => source.recorder);
  if (!nsrsRise) removals.push(await remove(client, SAME_NSR_IN_FILE));
  if (recorders.some(Boolean))
    removals.push(await remove(client, SAME_NSR_STORED, [JSON.stringify(recorders), companyId]));
  if (!nsrsRise) removals.push(await remove(client, SAME_MINUTE_IN_FILE));
  removals.push(await remove(client, SAME_MINUTE_STORED, [companyId]));
  return removals;
}
