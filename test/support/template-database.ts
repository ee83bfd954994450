import pg from 'pg';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../backend/src/db/migrate.ts';
import { createThrowawayDatabase } from './database.ts';

/** Migrates one database for the whole run. Copying it is six times quicker than migrating one for each file. */
export default async function setup(project: TestProject) {
  const template = await createThrowawayDatabase();
  const pool = new pg.Pool({ connectionString: template.url });
  pool.on('error', console.error).on('connect', (client) => client.on('error', console.error));
  await migrateDatabase(pool, '').finally(() => pool.end());
  project.provide('templateDatabase', template.name);
  return template.drop;
}
