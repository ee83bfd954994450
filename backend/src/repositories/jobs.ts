import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { batchesOf } from '../event-loop.ts';

/** About two days of trying once a minute. */
export const MAIL_ATTEMPTS = 3000;

/** Added to a job's priority when it has failed, which puts it behind all that has not been tried yet. */
const RETRY_PRIORITY = 10_000;

export async function insertJobs(
  db: Database,
  task: string,
  jobs: { payload: object; priority: number }[],
): Promise<void> {
  for (const batch of batchesOf(jobs)) {
    await db.execute(sql`
      select from graphile_worker.add_jobs(array(
        select (${task}, payload, null, null, ${MAIL_ATTEMPTS}, null, priority, null)::graphile_worker.job_spec
        from json_to_recordset(${JSON.stringify(batch)}) as job (payload json, priority int)
      ))`);
  }
}

export async function moveRetriesBehindFreshJobs(db: Database, tasks: string[]): Promise<void> {
  await db.execute(sql`
    select count(*)
    from (
      select array_agg(id) as ids, priority from graphile_worker.jobs
      where task_identifier in ${tasks} and last_error is not null and priority < ${RETRY_PRIORITY / 2}
      group by priority
    ) as failed, graphile_worker.reschedule_jobs(ids, priority => failed.priority + ${RETRY_PRIORITY}::int)`);
}

/**
 * The queue's waits grow to hours, and it leaves a killed process's jobs locked for four.
 * Receipts are due in five minutes, so a wait is cut to one minute and a lock to two.
 */
export async function capRetryDelay(db: Database, tasks: string[]): Promise<void> {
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
