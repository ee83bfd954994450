import type { Reach } from '@batente/domain';
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { idArray } from '../db/expressions.ts';

/** The people whose records a query may touch. */
export interface Scope {
  companyId: string;
  /** Null for everyone in the company. */
  personIds: string[] | null;
  /** What the caller's permission gives them, even after the scope is narrowed to fewer people. */
  reach: Reach;
  /** Whose team it is, when the reach is `team`. */
  supervisorId?: string;
}

export function companyScope(companyId: string): Scope {
  return { companyId, personIds: null, reach: 'company' };
}

export function personScope(companyId: string, personId: string): Scope {
  return { companyId, personIds: [personId], reach: 'self' };
}

/** For a person who is already known to be of the scope's company. */
export function covers({ personIds }: Scope, personId: string): boolean {
  return personIds?.includes(personId) ?? true;
}

/** The condition that keeps a query within a scope. */
export function inScope(scope: Scope, companyColumn: PgColumn, personColumn: SQLWrapper): SQL {
  const ofCompany = eq(companyColumn, scope.companyId);
  const { personIds } = scope;
  if (!personIds) return ofCompany;
  // Only a plain equality lets an index by person give its rows already in order.
  const people = personIds.length === 1 ? sql`${personIds[0]}` : sql`any(${idArray(personIds)})`;
  return sql`(${ofCompany} and ${personColumn} = ${people})`;
}
