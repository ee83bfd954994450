import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';

/** About two days of trying once a minute. */
export const MAIL_ATTEMPTS = 3000;

/** A lower priority runs first. */
export async function insertJobs(
  db: Database,
  task: string,
  payloads: object[],
  priority: number,
): Promise<void> {
  if (payloads.length === 0) return;
  await db.execute(sql`
    select from graphile_worker.add_jobs(array(
      select (${task}, payload, null, null, ${MAIL_ATTEMPTS}, null, ${priority}, null)::graphile_worker.job_spec
      from json_array_elements(${JSON.stringify(payloads)}) as payload
    ))`);
}

/**
 * The queue's waits grow to hours, and it leaves a killed process's jobs locked for four.
 * Receipts are due in five minutes, so a wait is cut to one minute and a lock to two.
 */
export async function hurryJobs(db: Database, tasks: string[]): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where task_identifier in ${tasks} and locked_at < now() - interval '2 minutes'
    ))`);
  await db.execute(sql`
    select from graphile_worker.reschedule_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier in ${tasks} and run_at > now() + interval '1 minute' and attempts < max_attempts
    ), run_at => now() + interval '1 minute')`);
}
