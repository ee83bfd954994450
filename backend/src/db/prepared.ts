import { type SQL, sql } from 'drizzle-orm';
import type { Database } from './connection.ts';

/**
 * For a frequent read: builds a prepared statement once for each database or transaction. Building and planning a small
 * query take several times as long as running it.
 */
export function preparedOnce<Statement>(prepare: (db: Database) => Statement): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}

/** A query's rows as one value, so that one statement can read several tables. */
export const rowsAsJson = <Row>(query: SQL): SQL<Row[]> =>
  sql`(select coalesce(json_agg(found), '[]') from (${query}) as found)`;

/**
 * The table `person (id, position)` of the placeholder `personIds`. The subquery hides their number from PostgreSQL,
 * which would otherwise plan the statement anew at each call.
 */
export const askedPeople = sql`unnest((select ${sql.placeholder('personIds')}::uuid[])) with ordinality as person (id, position)`;

/**
 * The one-row table `asked (first, last)` of the placeholders `from` and `to`. `offset 0` hides their
 * values likewise.
 */
export const askedDates = sql`(select ${sql.placeholder('from')}::date as first, ${sql.placeholder('to')}::date as last offset 0) as asked`;
