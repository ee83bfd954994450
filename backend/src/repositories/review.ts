import type { BlockedPerson, Page, PageQuery, RejectedPunch } from '@batente/domain';
import { and, eq, gt, notExists, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { keyset } from '../db/paging.ts';
import { people } from '../db/schema/people.ts';
import { punches, rejectedPunches } from '../db/schema/punches.ts';

export async function pageOfBlockedPeople(
  db: Database,
  companyId: string,
  now: Date,
  query: PageQuery,
): Promise<Page<BlockedPerson>> {
  const paging = keyset([people.sortName, people.id], 'asc', query);
  const rows = await db
    .select({ id: people.id, name: people.name, sortName: people.sortName, until: people.faceBlockedUntil })
    .from(people)
    .where(
      and(
        eq(people.companyId, companyId),
        eq(people.active, true),
        gt(people.faceBlockedUntil, now),
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(
    rows.map((row) => ({ ...row, blockedUntil: (row.until ?? now).toISOString() })),
    (person) => [person.sortName, person.id],
  );
}

const rejectedId = sql`case when ${rejectedPunches.id} ~* '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' then ${rejectedPunches.id}::uuid end`;

export async function pageOfRejectedPunches(
  db: Database,
  companyId: string,
  query: PageQuery,
): Promise<Page<RejectedPunch>> {
  const paging = keyset(
    [rejectedPunches.receivedAt, rejectedPunches.personId, rejectedPunches.id],
    'desc',
    query,
  );
  const acceptedLater = db
    .select({ id: punches.id })
    .from(punches)
    .where(and(eq(punches.id, rejectedId), eq(punches.personId, rejectedPunches.personId)));
  const rows = await db
    .select({ punch: rejectedPunches, personName: people.name })
    .from(rejectedPunches)
    .innerJoin(people, eq(people.id, rejectedPunches.personId))
    .where(and(eq(rejectedPunches.companyId, companyId), notExists(acceptedLater), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(
    rows.map(({ punch, personName }) => ({
      ...punch,
      personName,
      at: punch.at?.toISOString() ?? null,
      receivedAt: punch.receivedAt.toISOString(),
    })),
    (punch) => [punch.receivedAt, punch.personId, punch.id],
  );
}
