import { finished } from 'node:stream/promises';
import { MAX_IMPORT_LIST } from '@batente/domain';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { onlyRow } from '../db/connection.ts';

// A file can hold millions of records, so they are compared in a temporary table rather than in memory.

/** One thing that a line would add. A disregarded punch of an AFDT is two: the punch and its justification. */
export interface StagedRecord {
  line: number;
  type: 'punch' | 'added' | 'disregarded' | 'totals';
  personId: string;
  /** A moment or, for totals, a day. */
  minute: number;
  /** The work day of a justification. */
  day?: number;
  /** Tells apart the file's recorders. */
  source?: number;
  nsr?: number;
  zone?: string;
  /** An AFDT shows the punch as an entry or an exit. */
  counted?: boolean;
  details?: object;
}

/** What was taken out of the staged records, and the first lines among them that are worth listing. */
export interface Removal {
  count: number;
  listedCount: number;
  listedLines: number[];
}

export async function createStaging(client: pg.PoolClient): Promise<void> {
  await client.query(`
    set local work_mem = '64MB';
    set local jit = off;
    create temporary table staged (
      line int, minute int, day int, source int, nsr int, person_id uuid, type text collate "C", zone text,
      counted bool, details jsonb
    ) on commit drop`);
}

const NULL = String.raw`\N`;

export async function stage(client: pg.PoolClient, records: StagedRecord[]): Promise<void> {
  let rows = '';
  for (const { line, minute, day, source, nsr, personId, type, zone, counted, details } of records) {
    const json = details ? JSON.stringify(details).replaceAll('\\', '\\\\') : NULL;
    rows += `${line}\t${minute}\t${day ?? NULL}\t${source ?? NULL}\t${nsr ?? NULL}\t${personId}\t${type}\t${zone ?? NULL}\t${counted ?? NULL}\t${json}\n`;
  }
  if (rows) await finished(client.query(copyFrom('copy staged from stdin')).end(rows));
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

const MOMENT = 'to_timestamp(staged.minute * 60::float8)';

const inTheSameMinute = (column: string): string =>
  `person_id = staged.person_id and ${column} >= ${MOMENT} and ${column} < to_timestamp((staged.minute + 1) * 60::float8)`;

const IS_DISREGARDED = `exists (
  select from justifications
  where person_id = punches.person_id and disregarded_punch_id = punches.id and state = 'approved')`;

/**
 * Stored rows are looked up one staged record at a time, and only by columns of the index that is meant.
 * Right after a large import the planner's statistics still say "empty", and a join of its choosing would take hours.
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

const DUPLICATES: Record<StagedRecord['type'], string[]> = {
  // These go first, while all of the file's punches are there to show whether one of the same minute counts.
  disregarded: [
    `select ctid, false from (
       select ctid, type, bool_or(counted) over (partition by person_id, minute) as counts
       from staged where person_id in (select person_id from staged where type = 'disregarded')
     ) as marks where type = 'disregarded' and counts`,
    repeating(`type = 'disregarded'`, 'person_id, minute', 'minute'),
    matching(
      'disregarded',
      `select false from punches where ${inTheSameMinute('at')} having bool_and(${IS_DISREGARDED})`,
    ),
  ],
  punch: [
    `select ctid, false from (
       select ctid, nsr, row_number() over same as position, lag(nsr) over same as nsr_before
       from staged where type = 'punch' window same as (partition by minute, person_id order by nsr, line)
     ) as ranked where position > 1 and (nsr is null or nsr = nsr_before)`,
    matching(
      'punch',
      `select false from punches where ${inTheSameMinute('at')} and (nsr = staged.nsr) is not false`,
    ),
  ],
  added: [
    repeating(`type = 'added'`, 'person_id, minute', 'minute'),
    matching('added', `select false from punches where ${inTheSameMinute('at')} and not ${IS_DISREGARDED}`),
    matching(
      'added',
      `select false from justifications where ${inTheSameMinute('added_at')} and state = 'approved'`,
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
  recorders: (string | null)[],
  types: Set<string>,
): Promise<Removal[]> {
  await client.query('analyze staged (type, nsr)');
  const removals = [await remove(client, SAME_NSR_IN_FILE)];
  if (recorders.some(Boolean))
    removals.push(await remove(client, SAME_NSR_STORED, [JSON.stringify(recorders), companyId]));
  for (const [type, selections] of Object.entries(DUPLICATES)) {
    if (types.has(type)) for (const unwanted of selections) removals.push(await remove(client, unwanted));
  }
  return removals;
}

export async function countStaged(
  client: pg.PoolClient,
): Promise<{ personId: string; type: StagedRecord['type']; count: number }[]> {
  const { rows } = await client.query(
    'select person_id as "personId", type, count(*)::int from staged group by person_id, type',
  );
  return rows;
}

/** Stores all that is still staged. The NSR counter is not involved, so punches go on syncing meanwhile. */
export async function storeStaged(
  client: pg.PoolClient,
  companyId: string,
  sources: { recorder: string | null; recorderNumber: string }[],
  now: Date,
): Promise<void> {
  await client.query(
    `insert into punches (company_id, person_id, nsr, at, timezone, method, synced_at, device_id, recorder)
     select $1, person_id, nsr, ${MOMENT}, zone, 'import', $2, $3::jsonb ->> source, $4::jsonb ->> source
     from staged where type = 'punch'`,
    [
      companyId,
      now,
      JSON.stringify(sources.map((source) => source.recorderNumber)),
      JSON.stringify(sources.map((source) => source.recorder)),
    ],
  );
  await client.query(
    `insert into justifications (company_id, person_id, date, end_date, reason, text, added_at, disregarded_punch_id,
       state, imported, created_at, decided_at)
     select $1, person_id, date 'epoch' + day, date 'epoch' + day, 'other', details ->> 'reason', correction.*,
       'approved', true, $2, $2
     from staged, lateral (
       select ${MOMENT}, null::uuid where type = 'added'
       union all
       (select null, id from punches
        where type = 'disregarded' and ${inTheSameMinute('at')} and not ${IS_DISREGARDED} offset 0)
     ) as correction where type in ('added', 'disregarded')`,
    [companyId, now],
  );
  await client.query(`
    insert into imported_day_totals (person_id, date, first_entry, worked_min, missing_min, acjef_columns)
    select person_id, date 'epoch' + minute, totals.*
    from staged, jsonb_to_record(details) as totals ("firstEntry" text, "workedMin" int, "missingMin" int, "acjefColumns" text)
    where type = 'totals'`);
}
