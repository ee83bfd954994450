import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { projectPath } from '../../scripts/expo.ts';
import { createThrowawayDatabase } from '../support/database.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

// A fixture is what a released version left behind. It is never edited: later versions must read it as it is.

export const VERSIONS = readdirSync(projectPath('test/fixtures'));
/** 1.0.0 had no shared clocks, hand-in or activation codes. */
export const VERSIONS_SINCE_2 = VERSIONS.filter((version) => version !== '1.0.0');

function readText(version: string, name: string) {
  const bytes = readFileSync(projectPath('test/fixtures', version, name));
  return (name.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

export const readFixture = (version: string, name: string) => JSON.parse(readText(version, name));

/** For the rest of the test, the time of the server and of the devices runs on from this moment. */
export function setTime(moment: string | number) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(moment), shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
}

/** A version's database, with `old` to query it as it was. `upgrade` starts today's server on it, at the time of its recording. */
export async function restoreDatabase(version: string) {
  const recorded = readFixture(version, 'answers.json.gz');
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const old = new pg.Pool({ connectionString: database.url, max: 1 });
  await old.query(readText(version, 'database.sql.gz'));
  // Downtime is measured by PostgreSQL's clock, which a test cannot set. So the old server has always just stopped.
  if (VERSIONS_SINCE_2.includes(version))
    await old.query('update public.server_processes set seen_at = now(), stopped = true');

  async function upgrade(variables = {}) {
    await old.end();
    setTime(recorded.now);
    const server = await startTestServer({
      variables: {
        DATABASE_URL: database.url,
        APP_SECRET: recorded.APP_SECRET,
        ...recorded.OPERATOR_SETTINGS,
        ...variables,
      },
    });
    onTestFinished(server.stop);
    return server;
  }
  return { ...recorded, old, upgrade };
}

/** The NSR of every stored punch, by its id. */
export async function storedNsrs({ context }: TestServer) {
  const { rows } = await context.pool.query('select id, nsr from punches');
  return new Map<string, number>(rows.map(({ id, nsr }) => [id, nsr]));
}
