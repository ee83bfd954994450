import type { LeaveKind, LeaveQuery, Page, PageQuery } from '@batente/domain';
import { and, eq, getTableColumns, gte, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray, isAmong } from '../db/expressions.ts';
import { keyset } from '../db/paging.ts';
import { leaves } from '../db/schema/leaves.ts';
import { people } from '../db/schema/people.ts';
import { inScope, type Scope } from './scope.ts';

type LeaveValues = typeof leaves.$inferInsert;
export type LeaveRow = typeof leaves.$inferSelect & { personName: string; sortName: string };

interface Filter {
  ids?: string[];
  kind?: LeaveKind;
  state?: LeaveQuery['state'];
  from?: string;
  to?: string;
}

const hasId = (ids: string[]): SQL => isAmong(leaves.id, ids);

function matching(scope: Scope, { ids, kind, state, from, to }: Filter): SQL | undefined {
  return and(
    inScope(scope, leaves.companyId, leaves.personId),
    ids && hasId(ids),
    kind && eq(leaves.kind, kind),
    state && (state === 'active' ? isNull : isNotNull)(leaves.cancelledAt),
    from ? gte(leaves.to, from) : undefined,
    to ? lte(leaves.from, to) : undefined,
  );
}

function selectWhere(db: Database, condition: SQL | undefined) {
  return db
    .select({ ...getTableColumns(leaves), personName: people.displayName, sortName: people.sortName })
    .from(leaves)
    .innerJoin(people, eq(people.id, leaves.personId))
    .where(condition);
}

export function findLeaves(db: Database, scope: Scope, filter: Filter): Promise<LeaveRow[]> {
  return selectWhere(db, matching(scope, filter)).orderBy(leaves.from);
}

export async function pageOfLeaves(
  db: Database,
  scope: Scope,
  query: Filter & PageQuery,
): Promise<Page<LeaveRow>> {
  const paging = keyset([leaves.from, people.sortName, leaves.id], 'asc', query);
  const rows = await selectWhere(db, and(matching(scope, query), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const total = query.cursor ? undefined : await db.$count(leaves, matching(scope, query));
  return { ...paging.toPage(rows, (row) => [row.from, row.sortName, row.id]), total };
}

/** The same leave for each of some people, in one statement. */
export async function insertLeaves(
  db: Database,
  personIds: string[],
  leave: Required<Omit<LeaveValues, 'id' | 'personId' | 'cancelledAt'>>,
): Promise<{ id: string; personId: string }[]> {
  const { rows } = await db.execute<{ id: string; personId: string }>(sql`
    insert into ${leaves}
      (person_id, company_id, author_id, kind, from_date, to_date, from_time, to_time, note, attachments, created_at)
    select unnest(${idArray(personIds)}), ${leave.companyId}, ${leave.authorId}, ${leave.kind},
      ${leave.from}, ${leave.to}, ${leave.fromTime}, ${leave.toTime}, ${leave.note},
      ${sql.param(leave.attachments)}, ${leave.createdAt}
    returning id, person_id as "personId"`);
  return rows;
}

export async function updateLeaves(
  db: Database,
  ids: string[],
  changes: Partial<LeaveValues>,
): Promise<void> {
  await db.update(leaves).set(changes).where(hasId(ids));
}
