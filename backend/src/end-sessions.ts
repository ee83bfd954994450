import pg from 'pg';
import { databaseOn } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';
import { reasonOf } from './logging.ts';
import { endAllSessions, hasBatenteTables } from './repositories/installation.ts';
import { failWithSetting, readSettings } from './settings.ts';

function fail(error: unknown): never {
  console.error(`No session was ended.\n${reasonOf(error)}`);
  process.exit(1);
}

// The last step of a restore: a backup does not know whose access was taken away after it.
try {
  const settings = readSettings(process.env);
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL });
  pool.on('error', fail).on('connect', (client) => client.on('error', fail));
  const db = databaseOn(pool);
  // Migrating an empty database would make the restore into it fail.
  if (!(await hasBatenteTables(db).catch(failWithSetting('DATABASE_URL'))))
    throw new Error('The database at DATABASE_URL is empty. Restore the backup into it first.');
  await migrateDatabase(pool, settings.RECORDER_NUMBER);
  await endAllSessions(db, new Date());
  await pool.end();
  console.log('Every session has ended. People sign in again, and shared devices are paired again.');
} catch (error) {
  fail(error);
}
