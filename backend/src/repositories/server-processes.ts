import { sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { serverProcesses } from '../db/schema/ledger-events.ts';

// These use the database's clock, which is the same for every process.

/** How long ago the last process was seen, if none is running. Others wait here until the transaction ends. */
export async function findOutageMs(db: Database, maxSilenceMs: number): Promise<number | null> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('batente processes'))`);
  const { rows } = await db.execute<{ outageMs: number | null }>(sql`
    select case when bool_and(stopped or silence_ms > ${maxSilenceMs}) then min(silence_ms) end as "outageMs"
    from server_processes, lateral (select date_part('epoch', now() - seen_at) * 1000 as silence_ms) as silence`);
  return onlyRow(rows).outageMs;
}

/** Also forgets the processes that ended long ago. */
export async function touchProcess(db: Database, id: string, stopped: boolean): Promise<void> {
  const seen = { seenAt: sql`now()`, stopped };
  await db
    .insert(serverProcesses)
    .values({ id, ...seen })
    .onConflictDoUpdate({ target: serverProcesses.id, set: seen });
  await db.delete(serverProcesses).where(sql`seen_at < now() - interval '1 day'`);
}
