import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// date_part works in floating point, several times faster than extract's exact numbers.
export const minuteAt = (moment: SQLWrapper): SQL<number | null> =>
  sql`floor(date_part('epoch', ${moment}) / 60)::int`;

export const idArray = (ids: string[]): SQL => sql`${`{${ids.join()}}`}::uuid[]`;

/** Unlike `inArray`, it takes one parameter however many ids there are. */
export const isAmong = (column: SQLWrapper, ids: string[]): SQL => sql`${column} = any(${idArray(ids)})`;
