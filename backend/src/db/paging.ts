import { ApiError, foldForSearch, type Page, type PageQuery } from '@batente/domain';
import { and, asc, desc, like, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

type SortValue = string | number | Date;

export interface Keyset {
  after: SQL | undefined;
  order: SQL[];
  /** One more than the page holds, which tells whether another follows. */
  limit: number;
  toPage<Row>(rows: Row[], sortValuesOf: (row: Row) => SortValue[]): Page<Row>;
}

function readCursor(cursor: string, length: number): (string | number)[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z
      .array(z.union([z.string(), z.number()]))
      .length(length)
      .parse(values);
  } catch {
    throw new ApiError('invalid_request', { cursor: 'invalid' });
  }
}

/** Pages by position in a sort order, whose last column must be unique. */
export function keyset(
  columns: SQLWrapper[],
  direction: 'asc' | 'desc',
  { cursor, limit }: PageQuery,
): Keyset {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    after: cursor ? sql`${columns} ${beyond} ${readCursor(cursor, columns.length)}` : undefined,
    order: columns.map(direction === 'asc' ? asc : desc),
    limit: limit + 1,
    toPage(rows, sortValuesOf) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const nextCursor = last ? Buffer.from(JSON.stringify(sortValuesOf(last))).toString('base64url') : null;
      return { items: rows.slice(0, limit), nextCursor };
    },
  };
}

/** Every typed word occurs in a folded column. A PIS or CPF may be typed with its punctuation. */
export function matchesSearch(column: PgColumn, search = ''): SQL | undefined {
  const words = foldForSearch(search)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => (/^\d[\d.-]*$/.test(word) ? word.replace(/\D/g, '') : word));
  return and(...words.map((word) => like(column, `%${word.replace(/[\\%_]/g, '\\$&')}%`)));
}
