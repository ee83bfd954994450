import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Processes that start together take turns, so each migration runs once. */
export async function migrateDatabase(pool: pg.Pool, recorderNumber: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('batente migrations'))");
    // Version 1.0.0 did not store the number that its punches were made under.
    await client.query("select set_config('batente.recorder_number', $1, false)", [recorderNumber]);
    await runMigrations({ pgPool: pool });
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
