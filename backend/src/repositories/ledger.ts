import type { FaceBlock, ScheduleAssignment, ScheduleVersion, Site } from '@batente/domain';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { databaseOn, onlyRow } from '../db/connection.ts';
import { type punches, rejectedPunches } from '../db/schema/punches.ts';
import { MAIL_ATTEMPTS } from './jobs.ts';
import type { PersonRow } from './people.ts';

// This is the path of the morning rush, so it uses prepared statements and as few round trips as it can.

export interface ChainEnd {
  nsr: number;
  seal: string;
}

export interface Worker extends Pick<
  PersonRow,
  'id' | 'role' | 'active' | 'pis' | 'cpf' | 'siteIds' | 'sessionEpoch' | 'everEnrolled' | 'notifyEmail'
> {
  blocks: FaceBlock[];
  assignments: ScheduleAssignment[];
}

export interface BatchFacts {
  companyZone: string;
  sites: Site[];
  versions: (ScheduleVersion & { scheduleId: string })[];
  workers: Worker[];
  storedPunches: { id: string; personId: string; nsr: number | null }[];
}

export type NewPunch = Omit<typeof punches.$inferSelect, 'companyId' | 'recorder'> &
  ChainEnd & { workerId: string; sendReceipt: boolean };
export type Rejection = typeof rejectedPunches.$inferInsert;

/**
 * Also makes the commit durable on a server that was tuned not to wait for its disk,
 * and has the database take the lock back from a process that froze or lost its network.
 */
export async function lockChainEnd(client: pg.PoolClient, companyId: string): Promise<ChainEnd> {
  const { rows } = await client.query<ChainEnd>({
    name: 'lock-chain-end',
    text: `select last_nsr as nsr, last_seal as seal,
             case current_setting('synchronous_commit') when 'off' then set_config('synchronous_commit', 'on', true) end,
             set_config('idle_in_transaction_session_timeout', '5s', true)
           from nsr_counters where company_id = $1 for update`,
    values: [companyId],
  });
  return onlyRow(rows);
}

export async function readBatchFacts(
  client: pg.PoolClient,
  companyId: string,
  personIds: string[],
  punchIds: string[],
): Promise<BatchFacts> {
  const { rows } = await client.query<BatchFacts>({
    name: 'read-batch-facts',
    text: `
      select timezone as "companyZone",
        to_json(array(
          select json_build_object('id', id, 'name', name, 'lat', lat, 'lng', lng, 'radiusM', radius_m)
          from sites where company_id = $1 and not archived
        )) as sites,
        to_json(array(
          select json_build_object('scheduleId', schedule_id, 'effectiveOn', effective_on, 'hours', hours)
          from schedule_versions
          where schedule_id in (select schedule_id from schedule_assignments where person_id = any($2))
          order by effective_on
        )) as versions,
        to_json(array(
          select json_build_object(
            'id', id, 'role', role, 'active', active, 'pis', pis, 'cpf', cpf, 'siteIds', site_ids,
            'sessionEpoch', session_epoch, 'everEnrolled', ever_enrolled, 'notifyEmail', notify_email,
            'blocks', array(
              select json_build_object('from', extract(epoch from started_at) * 1000, 'until', extract(epoch from ends_at) * 1000)
              from face_blocks where person_id = people.id),
            'assignments', array(
              select json_build_object('effectiveOn', effective_on, 'scheduleId', schedule_id)
              from schedule_assignments where person_id = people.id order by effective_on))
          from people where id = any($2) and company_id = $1
        )) as workers,
        to_json(array(
          select json_build_object('id', id, 'personId', person_id, 'nsr', nsr) from punches where id = any($3)
        )) as "storedPunches"
      from companies where id = $1`,
    values: [companyId, personIds, punchIds],
  });
  return onlyRow(rows);
}

/** One statement stores the punches, moves the counter and queues the receipts. */
export async function appendPunches(
  client: pg.PoolClient,
  companyId: string,
  added: NewPunch[],
): Promise<void> {
  const last = added.at(-1);
  if (!last) return;
  await client.query({
    name: 'append-punches',
    text: `
      with added as (
        select * from json_to_recordset($2) as punch (id uuid, "personId" uuid, nsr int, at timestamptz,
          timezone text, method text, lat float8, lng float8, "accuracyM" float8, site jsonb, "outsideSite" bool,
          "livenessPassed" bool, "matchScore" float8, offline bool, "syncedAt" timestamptz, "deviceId" text,
          flags text[], "sealedText" text, seal text, "workerId" text, "sendReceipt" bool)
      ), stored as (
        insert into punches (company_id, id, person_id, nsr, at, timezone, method, lat, lng, accuracy_m, site,
          outside_site, liveness_passed, match_score, offline, synced_at, device_id, flags, sealed_text, seal)
        select $1, id, "personId", nsr, at, timezone, method, lat, lng, "accuracyM", site,
          "outsideSite", "livenessPassed", "matchScore", offline, "syncedAt", "deviceId", flags, "sealedText", seal
        from added
      ), named as (
        insert into sealed_worker_ids (person_id, worker_id)
        select "personId", "workerId" from added on conflict do nothing
      ), counted as (
        update nsr_counters set last_nsr = $3, last_seal = $4 where company_id = $1
      )
      select count(*) from graphile_worker.add_jobs(array(
        select ('sendReceipt', json_build_object('punchId', id), null, null, ${MAIL_ATTEMPTS}, null, 0, null)::graphile_worker.job_spec
        from added where "sendReceipt"
      ))`,
    values: [companyId, JSON.stringify(added), last.nsr, last.seal],
  });
}

export async function keepRejections(client: pg.PoolClient, rejections: Rejection[]): Promise<void> {
  if (rejections.length === 0) return;
  const distinct = new Map(rejections.map((rejection) => [rejection.personId + rejection.id, rejection]));
  await databaseOn(client)
    .insert(rejectedPunches)
    .values([...distinct.values()])
    .onConflictDoUpdate({
      target: [rejectedPunches.personId, rejectedPunches.id],
      set: { error: sql`excluded.error` },
    });
}
