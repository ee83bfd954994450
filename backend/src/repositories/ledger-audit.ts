import { eq, sql } from 'drizzle-orm';
import type pg from 'pg';
import { type Database, onlyRow } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
import { sealedWorkerIds } from '../db/schema/punches.ts';
import type { ChainEnd } from './ledger.ts';

/** A punch as it is stored now. Someone who went round the server may have emptied any of its columns. */
export interface StoredLink {
  id: string;
  personId: string;
  nsr: number;
  at: number;
  storedAt: number;
  offline: boolean;
  sealedText: string;
  seal: string;
}

interface Counter extends ChainEnd {
  /** The first punch whose NSR the counter never gave out. */
  stray: { id: string; nsr: number | null } | null;
}

/** One statement, so that a punch which is committed meanwhile is not taken for a stray. */
export async function readCounter(pool: pg.Pool, companyId: string): Promise<Counter> {
  const firstWhere = (condition: string): string =>
    `(select json_build_object('id', id, 'nsr', nsr) from punches
      where company_id = $1 and method <> 'import' and ${condition} order by nsr limit 1)`;
  const { rows } = await pool.query<Counter>(
    `select last_nsr as nsr, last_seal as seal,
       coalesce(${['nsr > last_nsr', 'nsr < 1', 'nsr is null'].map(firstWhere).join()}) as stray
     from nsr_counters where company_id = $1`,
    [companyId],
  );
  return onlyRow(rows);
}

export async function readLinks(
  pool: pg.Pool,
  companyId: string,
  firstNsr: number,
  lastNsr: number,
): Promise<StoredLink[]> {
  const { rows } = await pool.query<StoredLink>(
    `select id, person_id as "personId", nsr, offline, date_part('epoch', at) * 1000 as at,
       coalesce(date_part('epoch', synced_at) * 1000, 0) as "storedAt",
       coalesce(sealed_text, '') as "sealedText", coalesce(seal, '') as seal
     from punches where company_id = $1 and method <> 'import' and nsr between $2 and $3 order by nsr`,
    [companyId, firstNsr, lastNsr],
  );
  return rows;
}

/** By person: their CPF and PIS, and any earlier one under which they punched. */
export async function readWorkerIds(db: Database, companyId: string): Promise<Map<string, string[]>> {
  const rows = await db
    .select({
      personId: people.id,
      ids: sql<string[]>`to_json(array_remove(array[cpf, pis] || array_agg(worker_id), null))`,
    })
    .from(people)
    .leftJoin(sealedWorkerIds, eq(sealedWorkerIds.personId, people.id))
    .where(eq(people.companyId, companyId))
    .groupBy(people.id);
  return new Map(rows.map(({ personId, ids }) => [personId, ids]));
}
