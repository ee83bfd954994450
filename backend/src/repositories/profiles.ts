import { type CandidatesQuery, type CandidateState, type Page, STAFF } from '@batente/domain';
import { and, desc, eq, inArray, isNotNull, isNull, max, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { keyset, matchesSearch } from '../db/paging.ts';
import { people } from '../db/schema/people.ts';
import { profiles } from '../db/schema/profiles.ts';
import type { PersonRow } from './people.ts';

export type ProfileValues = typeof profiles.$inferInsert;

export interface StoredProfile {
  person: Pick<PersonRow, keyof typeof personColumns>;
  saved: typeof profiles.$inferSelect | null;
  state: CandidateState | null;
}

const isCandidate = eq(people.role, 'candidate');
const inProcess = and(isCandidate, eq(people.active, true));

const IN_STATE: Record<CandidateState, SQL | undefined> = {
  invited: and(inProcess, isNull(profiles.startedAt)),
  started: and(inProcess, isNotNull(profiles.startedAt), isNull(profiles.completedAt)),
  complete: and(inProcess, isNotNull(profiles.completedAt)),
  hired: and(inArray(people.role, STAFF), eq(profiles.applied, true)),
  archived: and(isCandidate, eq(people.active, false)),
};

const stateCases = Object.entries(IN_STATE).map(
  ([state, condition]) => sql`when ${condition} then ${state} `,
);

const personColumns = {
  id: people.id,
  role: people.role,
  name: people.name,
  email: people.email,
  cpf: people.cpf,
  active: people.active,
  language: people.language,
  createdAt: people.createdAt,
};

function selectProfiles(db: Database, companyId: string, ...conditions: (SQL | undefined)[]) {
  return db
    .select({
      person: personColumns,
      saved: profiles,
      state: sql<CandidateState | null>`case ${sql.join(stateCases)} end`,
    })
    .from(people)
    .leftJoin(profiles, eq(profiles.personId, people.id))
    .where(and(eq(people.companyId, companyId), ...conditions));
}

export async function findProfile(
  db: Database,
  companyId: string,
  personId: string,
): Promise<StoredProfile | undefined> {
  return (await selectProfiles(db, companyId, eq(people.id, personId)))[0];
}

/** The lock is on the person, who may have no profile yet. It is taken first, so that the read sees the last write. */
export async function lockProfile(
  db: Database,
  companyId: string,
  personId: string,
): Promise<StoredProfile | undefined> {
  await selectProfiles(db, companyId, eq(people.id, personId)).for('no key update', { of: people });
  return findProfile(db, companyId, personId);
}

export async function putProfile(db: Database, values: ProfileValues): Promise<void> {
  await db.insert(profiles).values(values).onConflictDoUpdate({ target: profiles.personId, set: values });
}

export async function pageOfCandidates(
  db: Database,
  companyId: string,
  query: CandidatesQuery,
): Promise<Page<StoredProfile>> {
  const paging = keyset([people.createdAt, people.id], 'desc', query);
  const rows = await selectProfiles(
    db,
    companyId,
    query.state ? IN_STATE[query.state] : inProcess,
    query.position ? eq(profiles.position, query.position) : undefined,
    ...(query.search?.split(/\s+/) ?? []).map((word) =>
      or(matchesSearch(people.searchText, word), matchesSearch(profiles.searchText, word)),
    ),
    paging.after,
  )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(rows, ({ person }) => [person.createdAt, person.id]);
}

export async function findPositions(db: Database, companyId: string): Promise<string[]> {
  const rows = await db
    .select({ position: profiles.position })
    .from(profiles)
    .innerJoin(people, eq(people.id, profiles.personId))
    .where(eq(people.companyId, companyId))
    .groupBy(profiles.position)
    .orderBy(desc(max(people.createdAt)));
  return rows.flatMap(({ position }) => position ?? []);
}

/** Leaves out addresses that the company already has. Returns the new people's ids by address. */
export async function insertCandidates(
  db: Database,
  candidates: (typeof people.$inferInsert)[],
  position: string,
): Promise<Map<string | null, string>> {
  const added = await db
    .insert(people)
    .values(candidates)
    .onConflictDoNothing()
    .returning({ id: people.id, email: people.email });
  if (added.length > 0)
    await db.insert(profiles).values(added.map(({ id }) => ({ personId: id, applied: true, position })));
  return new Map(added.map(({ id, email }) => [email, id]));
}

export function findProfilesByAddress(
  db: Database,
  companyId: string,
  addresses: string[],
): Promise<StoredProfile[]> {
  return selectProfiles(db, companyId, inArray(people.email, addresses));
}

/** Every table that can hold something of a candidate's cascades on this. */
export async function deleteCandidate(db: Database, personId: string): Promise<void> {
  await db.delete(people).where(and(eq(people.id, personId), isCandidate));
}
