import pg from 'pg';
import { databaseOn } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';
import { reasonOf } from './logging.ts';
import { endAllSessions } from './repositories/installation.ts';
import { failWithSetting, readSettings } from './settings.ts';

// The last step of a restore: a backup does not know whose access was taken away after it.
try {
  const settings = readSettings(process.env);
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL });
  await migrateDatabase(pool, settings.RECORDER_NUMBER).catch(failWithSetting('DATABASE_URL'));
  await endAllSessions(databaseOn(pool), new Date());
  await pool.end();
  console.log('Every session has ended. People sign in again, and shared devices are paired again.');
} catch (error) {
  console.error(`No session was ended.\n${reasonOf(error)}`);
  process.exit(1);
}
