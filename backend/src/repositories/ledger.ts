import type { JudgedPunch } from '@batente/domain';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Database } from '../db/connection.ts';
import type { punchIntakes } from '../db/schema/punches.ts';
import { MAIL_ATTEMPTS } from './jobs.ts';
import type { SealedIdentity } from './sealed-identities.ts';

// This is the path of the morning rush, so it uses prepared statements and as few round trips as it can.

export interface ChainEnd {
  nsr: number;
  seal: string;
}

/** How many new punches a person has sent since a moment, whether or not they were accepted. */
export interface Intake extends Omit<typeof punchIntakes.$inferSelect, 'since'> {
  since: number;
}

export interface SealedPunch extends JudgedPunch, ChainEnd {
  personId: string;
  establishmentId: string;
  timezone: string;
  syncedAt: number;
  sealedText: string;
  /** Null when no receipt is mailed. */
  receiptPriority: number | null;
}

export interface LedgerAdditions {
  punches: SealedPunch[];
  identities: SealedIdentity[];
}

/**
 * The counter of the company's own establishment is the lock for all of its chains.
 * Taking it also makes the commit durable on a server that was tuned not to wait for its disk,
 * and has the database take the lock back from a process that froze or lost its network.
 */
const SELECT_COUNTER = `
  select case current_setting('synchronous_commit') when 'off' then set_config('synchronous_commit', 'on', true) end,
    set_config('idle_in_transaction_session_timeout', '5s', true)
  from nsr_counters`;

/** The company's punches wait from here until the commit, so take it after every other lock and all slow work. */
export async function lockLedgerIn(db: Database, companyId: string): Promise<void> {
  await db.execute(sql`${sql.raw(SELECT_COUNTER)} where establishment_id = ${companyId} for update`);
}

/** The same as a prepared statement. */
export async function lockLedger(client: pg.PoolClient, companyId: string): Promise<void> {
  const text = `${SELECT_COUNTER} where establishment_id = $1 for update`;
  await client.query({ name: 'lock-ledger', text, values: [companyId] });
}

const moment = (column: string): string => `timestamptz 'epoch' + ${column} * interval '1 millisecond'`;

const APPEND_PUNCHES = `
  with added as (
    select * from json_to_recordset($2) as punch (id uuid, "personId" uuid, "establishmentId" uuid, nsr int,
      at int8, "deviceAt" int8, timezone text, method text, lat float8, lng float8, "accuracyM" float8, site jsonb,
      "outsideSite" bool, "livenessPassed" bool, "matchScore" float8, offline bool, "syncedAt" int8, "deviceId" text,
      flags text[], "sealedText" text, seal text, "receiptPriority" int)
  ), stored as (
    insert into punches (company_id, id, person_id, establishment_id, nsr, at, device_at, timezone, method, lat, lng,
      accuracy_m, site, outside_site, liveness_passed, match_score, offline, synced_at, device_id, flags, sealed_text, seal)
    select $1, id, "personId", "establishmentId", nsr, ${moment('at')}, ${moment('"deviceAt"')}, timezone, method, lat, lng,
      "accuracyM", site, "outsideSite", "livenessPassed", "matchScore", offline, ${moment('"syncedAt"')}, "deviceId", flags,
      "sealedText", seal
    from added
  ), named as (
    insert into sealed_identities (person_id, establishment_id, from_nsr, person_name, pis, cpf, employer_name, cnpj,
      address, recorder_number)
    select * from json_to_recordset($3) as identity ("personId" uuid, "establishmentId" uuid, "fromNsr" int,
      "personName" text, pis text, cpf text, "employerName" text, cnpj text, address text, "recorderNumber" text)
  ), counted as (
    insert into nsr_counters (company_id, establishment_id, last_nsr, last_seal)
    select distinct on ("establishmentId") $1, "establishmentId", nsr, seal from added order by "establishmentId", nsr desc
    on conflict (establishment_id) do update set last_nsr = excluded.last_nsr, last_seal = excluded.last_seal
  ), tallied as (
    insert into punch_intakes (person_id, since, count)
    select "personId", ${moment('since')}, count from json_to_recordset($4) as intake ("personId" uuid, since int8, count int)
    on conflict (person_id) do update set since = excluded.since, count = excluded.count
  )
  select count(*) from graphile_worker.add_jobs(array(
    select ('sendReceipt', json_build_object('punchId', id), null, null, ${MAIL_ATTEMPTS}, null, "receiptPriority", null)::graphile_worker.job_spec
    from added where "receiptPriority" is not null
  ))`;

/** One statement stores the punches, moves the counters and queues the receipts. */
export async function appendPunches(
  client: pg.PoolClient,
  companyId: string,
  { punches, identities }: LedgerAdditions,
  intakes: Intake[] = [],
): Promise<void> {
  if (punches.length + intakes.length === 0) return;
  const values = [companyId, ...[punches, identities, intakes].map((rows) => JSON.stringify(rows))];
  await client.query({ name: 'append-punches', text: APPEND_PUNCHES, values });
}
