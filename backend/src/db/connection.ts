import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { causeOf } from '../logging.ts';

/** The database, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function databaseOn(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

export function connect(
  url: string,
  log: FastifyBaseLogger,
  options?: Pick<pg.PoolConfig, 'min' | 'max' | 'query_timeout'>,
): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: url,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    fallback_application_name: 'batente',
    // PostgreSQL would compile a query on a large company's people, which takes longer than running it.
    onConnect: (client) => client.query('set jit = off'),
    ...options,
  });
  // A connection can break while idle or while lent out. Either would end the process if nobody listened.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn(`A database connection broke: ${error.message}`)),
  );
  return { db: databaseOn(pool), pool };
}

/** One transaction on a plain connection, for prepared statements and COPY. */
export async function inClientTransaction<T>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** PostgreSQL's own error, which Drizzle wraps. */
export function databaseErrorIn(error: unknown): pg.DatabaseError | null {
  const cause = causeOf(error);
  return cause instanceof pg.DatabaseError ? cause : null;
}

/** The row of a statement that always returns one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement returned no row.');
  return row;
}
