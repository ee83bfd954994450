import type pg from 'pg';
import type { ChainEnd } from './ledger.ts';

/** A punch as it is stored now. Someone who edited the database directly may have emptied any of its columns. */
export interface StoredLink {
  id: string;
  personId: string;
  nsr: number;
  at: number;
  storedAt: number;
  zone: string;
  offline: boolean;
  sealedText: string;
  seal: string;
}

interface Counter extends ChainEnd {
  /** The first record whose NSR the counter never gave out. Only a punch has an id. */
  stray: { id: string | null; nsr: number | null } | null;
}

export interface Chain {
  companyId: string;
  establishmentId: string;
}

export type NsrRange = { firstNsr: number; lastNsr: number };

const OWN_PUNCHES = "punches where company_id = $1 and method <> 'import'";

const STRAYS = [
  'establishment_id = $2 and nsr > coalesce(last_nsr, 0)',
  'establishment_id = $2 and nsr < 1',
  'establishment_id = $2 and nsr is null',
  'establishment_id is null',
  'establishment_id = (select id from named except select id from establishments where company_id = $1 order by id limit 1)',
];

const STRAY_EVENT = `(
  select json_build_object('id', null, 'nsr', nsr) from ledger_events
  where establishment_id = $2 and nsr not between 1 and coalesce(last_nsr, 0) order by nsr limit 1)`;

/**
 * Undefined for an establishment of another company. One statement, so that a punch which is committed meanwhile is
 * not taken for a stray. `named` finds the punches' distinct establishments, one index look-up each.
 */
export async function readCounter(pool: pg.Pool, chain: Chain): Promise<Counter | undefined> {
  const firstWhere = (condition: string): string =>
    `(select json_build_object('id', id, 'nsr', nsr) from ${OWN_PUNCHES} and ${condition} order by nsr limit 1)`;
  const { rows } = await pool.query<Counter>(
    `with recursive named (id) as (
       (select establishment_id from ${OWN_PUNCHES} order by establishment_id limit 1)
       union all
       select (select establishment_id from ${OWN_PUNCHES} and establishment_id > named.id order by establishment_id limit 1)
       from named where id is not null
     )
     select coalesce(last_nsr, 0) as nsr, coalesce(last_seal, '') as seal, coalesce(${STRAYS.map(firstWhere).join()}, ${STRAY_EVENT}) as stray
     from establishments left join nsr_counters on establishment_id = id
     where establishments.company_id = $1 and id = $2`,
    [chain.companyId, chain.establishmentId],
  );
  return rows[0];
}

export async function readLinks(
  pool: pg.Pool,
  chain: Chain,
  { firstNsr, lastNsr }: NsrRange,
): Promise<StoredLink[]> {
  const { rows } = await pool.query<StoredLink>(
    `select id, person_id as "personId", nsr, offline, timezone as zone, date_part('epoch', at) * 1000 as at,
       coalesce(date_part('epoch', synced_at) * 1000, 0) as "storedAt",
       coalesce(sealed_text, '') as "sealedText", coalesce(seal, '') as seal
     from ${OWN_PUNCHES} and establishment_id = $2 and nsr between $3 and $4 order by nsr`,
    [chain.companyId, chain.establishmentId, firstNsr, lastNsr],
  );
  return rows;
}

/** The last punch up to an NSR. Before the first, the seal is empty. */
export async function readSealUpTo(
  pool: pg.Pool,
  chain: Chain,
  nsr: number,
): Promise<{ id: string | null; seal: string }> {
  const { rows } = await pool.query<{ id: string; seal: string }>(
    `select id, seal from ${OWN_PUNCHES} and establishment_id = $2 and nsr between 1 and $3 order by nsr desc limit 1`,
    [chain.companyId, chain.establishmentId, nsr],
  );
  return rows[0] ?? { id: null, seal: '' };
}
