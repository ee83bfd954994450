import type { CandidateState, ProfileContent } from '@batente/domain';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray, isoInstant } from '../db/expressions.ts';
import { people } from '../db/schema/people.ts';
import { profiles } from '../db/schema/profiles.ts';
import { APPLICATION_ORDER } from './applications.ts';
import type { PersonRow } from './people.ts';

export type ProfileValues = typeof profiles.$inferInsert;

export interface StoredProfile {
  person: Pick<PersonRow, keyof typeof personColumns>;
  saved: typeof profiles.$inferSelect | null;
  state: CandidateState | null;
}

export const IN_PROCESS = "(role = 'candidate' and active or reapplying)";

/** For a query on `people` and their `profiles`. */
export const IN_STATE: Record<CandidateState, string> = {
  invited: `${IN_PROCESS} and started_at is null`,
  started: `${IN_PROCESS} and started_at is not null and completed_at is null`,
  complete: `${IN_PROCESS} and completed_at is not null`,
  hired: "role <> 'candidate' and applied and not reapplying",
  archived: "role = 'candidate' and not active",
};

const stateCases = Object.entries(IN_STATE).map(([state, condition]) => `when ${condition} then '${state}'`);
const STATE = `case ${stateCases.join(' ')} end`;

export type ProfileRow = Omit<ProfileContent, 'position'> & { sortName: string };

/**
 * Selects `ProfileRow`s. It is plain SQL, since building and mapping this many columns takes longer than a page's query.
 * Someone invited by their address alone goes by it until they give a name.
 */
export const selectProfileRows = sql.raw(`
  select id as "personId", role, email, nullif(name, email) as name, social_name as "socialName",
    sort_name as "sortName", ${STATE} as state, role <> 'candidate' and not active as "formerEmployee",
    case when role = 'candidate' then coalesce(profiles.cpf, people.cpf) else people.cpf end as cpf,
    ${isoInstant('created_at')} as "createdAt",
    ${isoInstant('coalesce(last_applied_at, created_at)')} as "appliedAt",
    ${isoInstant('completed_at')} as "completedAt",
    notice_accepted_at is not null as "noticeAccepted", profiles.phone, city, state_code as "stateCode",
    education_level as "educationLevel", education, first_job is true as "firstJob",
    coalesce(experience, '[]') as experience, coalesce(skills, '[]') as skills,
    coalesce(languages, '[]') as languages, coalesce(answers, '[]') as answers,
    traits, questionnaire_version as "questionnaireVersion",
    to_json(array(
      select json_build_object('id', applications.id, 'openingId', opening_id, 'title', title, 'stage', stage,
        'withdrawn', withdrawn, 'stageChangedAt', ${isoInstant('stage_changed_at')})
      from applications join openings on openings.id = opening_id
      where person_id = people.id order by ${APPLICATION_ORDER}
    )) as applications
  from people left join profiles on person_id = id`);

export async function findProfileRow(
  db: Database,
  companyId: string,
  personId: string,
): Promise<ProfileRow | undefined> {
  const { rows } = await db.execute<ProfileRow>(
    sql`${selectProfileRows} where company_id = ${companyId} and id = ${personId}`,
  );
  return rows[0];
}

const personColumns = {
  id: people.id,
  role: people.role,
  name: people.name,
  displayName: people.displayName,
  email: people.email,
  active: people.active,
  language: people.language,
  notifyEmail: people.notifyEmail,
  reapplying: people.reapplying,
};

function selectProfiles(db: Database, companyId: string, ...conditions: (SQL | undefined)[]) {
  return db
    .select({
      person: personColumns,
      saved: profiles,
      state: sql<CandidateState | null>`${sql.raw(STATE)}`,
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
  await db.delete(people).where(and(eq(people.id, personId), eq(people.role, 'candidate')));
}
