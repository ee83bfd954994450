import type { Page, RejectedPunch, RejectedPunchKey, RejectedPunchQuery } from '@batente/domain';
import { and, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { keyset } from '../db/paging.ts';
import { people } from '../db/schema/people.ts';
import { rejectedPunches as rejected } from '../db/schema/punches.ts';

export type Rejection = typeof rejected.$inferInsert;
type RejectionRow = typeof rejected.$inferSelect;
type ListedRejection = Omit<RejectedPunch, 'timezone'>;

const hasNoNsr = sql`not exists (
  select from punches where punches.person_id = rejected_punches.person_id and punches.id =
    case when rejected_punches.at is not null then rejected_punches.id::uuid end)`;

/** HR can accept it, and has not decided. */
export const isWaiting = sql`judged is not null and dismissed_at is null and ${hasNoNsr}`;

const textOf = ({ personId, id }: RejectedPunchKey): string => personId + id;

function hasKeyIn(companyId: string, keys: RejectedPunchKey[]): SQL {
  return sql`${rejected.companyId} = ${companyId} and (${rejected.personId}, ${rejected.id}) in (
    select * from json_to_recordset(${JSON.stringify(keys)}) as key ("personId" uuid, id text))`;
}

/** A punch that is refused again keeps what it was first judged to be. Returns who has a new one that HR can accept. */
export async function upsertRejections(db: Database, rejections: Rejection[]): Promise<Set<string>> {
  const distinct = new Map(rejections.map((rejection) => [textOf(rejection), rejection]));
  const rows = await db
    .insert(rejected)
    .values([...distinct.values()])
    .onConflictDoUpdate({
      target: [rejected.personId, rejected.id],
      set: {
        error: sql`excluded.error`,
        judged: sql`case when excluded.judged is not null then coalesce(${rejected.judged}, excluded.judged) end`,
      },
    })
    // PostgreSQL leaves xmax at 0 in a row that was inserted rather than updated.
    .returning({
      personId: rejected.personId,
      isNewlyWaiting: sql<boolean>`xmax = 0 and judged is not null`,
    });
  return new Set(rows.filter((row) => row.isNewlyWaiting).map((row) => row.personId));
}

export async function findPeopleWaitingSince(
  db: Database,
  personIds: string[],
  since: Date,
): Promise<Set<string>> {
  const rows = await db
    .selectDistinct({ personId: rejected.personId })
    .from(rejected)
    .where(
      and(inArray(rejected.personId, [...new Set(personIds)]), gt(rejected.receivedAt, since), isWaiting),
    );
  return new Set(rows.map((row) => row.personId));
}

/** Oldest first. Undefined unless the company has every one of them. */
export async function findRejections(
  db: Database,
  companyId: string,
  keys: RejectedPunchKey[],
): Promise<RejectionRow[] | undefined> {
  const rows = await db.select().from(rejected).where(hasKeyIn(companyId, keys)).orderBy(rejected.at);
  return rows.length === new Set(keys.map(textOf)).size ? rows : undefined;
}

export function dismissRejections(
  db: Database,
  companyId: string,
  keys: RejectedPunchKey[],
  dismissedAt: Date,
): Promise<RejectionRow[]> {
  return db
    .update(rejected)
    .set({ dismissedAt })
    .where(and(hasKeyIn(companyId, keys), isWaiting))
    .returning();
}

export function countWaitingRejections(db: Database, companyId: string): Promise<number> {
  return db.$count(rejected, and(eq(rejected.companyId, companyId), isWaiting));
}

export async function pageOfRejectedPunches(
  db: Database,
  companyId: string,
  query: RejectedPunchQuery,
): Promise<Page<ListedRejection>> {
  // One queue arrives at one moment, and is then listed by the time of each punch.
  const madeAt = sql`coalesce(${rejected.at}, ${rejected.receivedAt})`;
  const paging = keyset([rejected.receivedAt, rejected.personId, madeAt, rejected.id], 'desc', query);
  const rows = await db
    .select({ punch: rejected, personName: people.displayName })
    .from(rejected)
    .innerJoin(people, eq(people.id, rejected.personId))
    .where(
      and(
        eq(rejected.companyId, companyId),
        query.personId ? eq(rejected.personId, query.personId) : undefined,
        query.state === 'waiting' ? isWaiting : hasNoNsr,
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(
    rows.map(({ punch: { judged, dismissedAt, ...punch }, personName }): ListedRejection => ({
      ...punch,
      personName,
      at: punch.at?.toISOString() ?? null,
      receivedAt: punch.receivedAt.toISOString(),
      state: !judged ? 'unacceptable' : dismissedAt ? 'dismissed' : 'waiting',
      siteName: judged?.site?.name ?? null,
      flags: judged?.flags ?? [],
    })),
    (punch) => [punch.receivedAt, punch.personId, punch.at ?? punch.receivedAt, punch.id],
  );
}
