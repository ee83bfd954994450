import { type CandidatesQuery, type CandidateState, type Page, STAFF } from '@batente/domain';
import { and, count, eq, exists, inArray, isNotNull, isNull, not, or, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import { keyset, matchesSearch } from '../db/paging.ts';
import { applications, openings } from '../db/schema/hiring.ts';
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
const isArchived = sql`(${isCandidate} and not ${people.active})`;
const inProcess = or(and(isCandidate, eq(people.active, true)), eq(people.reapplying, true));

const IN_STATE: Record<CandidateState, SQL | undefined> = {
  invited: and(inProcess, isNull(profiles.startedAt)),
  started: and(inProcess, isNotNull(profiles.startedAt), isNull(profiles.completedAt)),
  complete: and(inProcess, isNotNull(profiles.completedAt)),
  hired: and(inArray(people.role, STAFF), eq(profiles.applied, true), not(people.reapplying)),
  archived: isArchived,
};

const stateCases = Object.entries(IN_STATE).map(
  ([state, condition]) => sql`when ${condition} then ${state} `,
);

const personColumns = {
  id: people.id,
  role: people.role,
  name: people.name,
  socialName: people.socialName,
  displayName: people.displayName,
  sortName: people.sortName,
  email: people.email,
  cpf: people.cpf,
  active: people.active,
  language: people.language,
  notifyEmail: people.notifyEmail,
  createdAt: people.createdAt,
  reapplying: people.reapplying,
  lastAppliedAt: people.lastAppliedAt,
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

export async function markApplied(db: Database, personIds: string[]): Promise<void> {
  await db.execute(sql`
    insert into profiles (person_id, applied) select unnest(${idArray(personIds)}), true
    on conflict (person_id) do update set applied = true`);
}

const notTurnedDown = sql`not exists (
  select from applications as ended where ended.person_id = people.id and ended.stage = 'not_selected'
    and not exists (select from applications where person_id = ended.person_id and stage <> 'not_selected'))`;

/** With no state, the list is of those in process. One of an opening or a stage also has those whose process ended. */
function inState({ state, openingId, stage, search }: CandidatesQuery): SQL | undefined {
  if (state) return IN_STATE[state];
  if (openingId ?? stage) return not(isArchived);
  return search ? inProcess : and(inProcess, notTurnedDown);
}

function matching(db: Database, query: CandidatesQuery): SQL | undefined {
  const { openingId, position, stage, search = '' } = query;
  const application = and(
    openingId ? eq(openings.id, openingId) : undefined,
    position ? eq(openings.title, position) : undefined,
    stage && eq(applications.stage, stage),
  );
  const suchApplications = db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .where(and(eq(applications.personId, people.id), application));
  return and(
    inState(query),
    application && exists(suchApplications),
    ...search
      .split(/\s+/)
      .map((word) => or(matchesSearch(people.searchText, word), matchesSearch(profiles.searchText, word))),
  );
}

export async function pageOfCandidates(
  db: Database,
  companyId: string,
  query: CandidatesQuery,
): Promise<Page<StoredProfile>> {
  const byName = query.sort === 'name';
  const paging = keyset(
    [byName ? people.sortName : sql`coalesce(${people.lastAppliedAt}, ${people.createdAt})`, people.id],
    query.direction ?? (byName ? 'asc' : 'desc'),
    query,
  );
  const rows = await selectProfiles(db, companyId, matching(db, query), paging.after)
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(rows, ({ person }) => [
    byName ? person.sortName : (person.lastAppliedAt ?? person.createdAt),
    person.id,
  ]);
}

export async function countCandidates(
  db: Database,
  companyId: string,
  query: CandidatesQuery,
): Promise<number> {
  const rows = await db
    .select({ total: count() })
    .from(people)
    .leftJoin(profiles, eq(profiles.personId, people.id))
    .where(and(eq(people.companyId, companyId), matching(db, query)));
  return onlyRow(rows).total;
}

/** Leaves out addresses that the company already has. */
export async function insertCandidates(
  db: Database,
  candidates: (typeof people.$inferInsert)[],
): Promise<void> {
  await db.insert(people).values(candidates).onConflictDoNothing();
}

export function findProfiles(
  db: Database,
  companyId: string,
  whose: { addresses: string[] } | { personIds: string[] },
): Promise<StoredProfile[]> {
  const condition =
    'addresses' in whose ? inArray(people.email, whose.addresses) : inArray(people.id, whose.personIds);
  return selectProfiles(db, companyId, condition);
}

/** Every table that can hold something of a candidate's cascades on this. */
export async function deleteCandidate(db: Database, personId: string): Promise<void> {
  await db.delete(people).where(and(eq(people.id, personId), isCandidate));
}
