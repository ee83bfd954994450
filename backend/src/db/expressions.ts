import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// date_part works in floating point, several times faster than extract's exact numbers.
export const minuteAt = (moment: SQLWrapper): SQL<number | null> =>
  sql`floor(date_part('epoch', ${moment}) / 60)::int`;

/** A moment as `Date.toISOString` writes it. */
export const isoInstant = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const idArray = (ids: string[]): SQL => sql`${`{${ids.join()}}`}::uuid[]`;

/** Unlike `inArray`, it takes one parameter however many ids there are. */
export const isAmong = (column: SQLWrapper, ids: string[]): SQL => sql`${column} = any(${idArray(ids)})`;
