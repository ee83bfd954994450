import type { BlockedPerson, Page, PageQuery } from '@batente/domain';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { keyset } from '../db/paging.ts';
import { people } from '../db/schema/people.ts';

const isBlockedIn = (companyId: string, now: Date): SQL | undefined =>
  and(eq(people.companyId, companyId), eq(people.active, true), gt(people.faceBlockedUntil, now));

export function countBlockedPeople(db: Database, companyId: string, now: Date): Promise<number> {
  return db.$count(people, isBlockedIn(companyId, now));
}

export async function pageOfBlockedPeople(
  db: Database,
  companyId: string,
  now: Date,
  query: PageQuery,
): Promise<Page<BlockedPerson>> {
  const paging = keyset([people.sortName, people.id], 'asc', query);
  const rows = await db
    .select({
      id: people.id,
      name: people.displayName,
      sortName: people.sortName,
      until: people.faceBlockedUntil,
    })
    .from(people)
    .where(and(isBlockedIn(companyId, now), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(
    rows.map((row) => ({ ...row, blockedUntil: (row.until ?? now).toISOString() })),
    (person) => [person.sortName, person.id],
  );
}
