import { and, eq, exists, type SQL, sql } from 'drizzle-orm';
import type { AccountHolder } from '../context.ts';
import { type Database, onlyRow } from '../db/connection.ts';
import { preparedOnce } from '../db/prepared.ts';
import { companies } from '../db/schema/companies.ts';
import { people } from '../db/schema/people.ts';
import { teams } from '../db/schema/teams.ts';
import { supervisedBy } from './supervisors.ts';

export type PersonRow = typeof people.$inferSelect;
type PersonValues = typeof people.$inferInsert;

/** Whether a person may sign in, and so can be asked for something. */
export const hasAccess = sql<boolean>`(${people.active} or ${people.reapplying})`;

/** Whether a person has an address and wants notices at it, active or not. */
export const acceptsMail = sql<boolean>`(${people.notifyEmail} and ${people.email} is not null)`;
export const getsMail = sql<boolean>`(${people.active} and ${acceptsMail})`;

/** An ex-employee who applies again is a candidate to the API, whatever they were before. */
const AS_CANDIDATE = { role: 'candidate', active: true, supervises: false } as const;

function selectAccounts(db: Database, condition: SQL | undefined) {
  const ownTeams = db.select({ id: teams.id }).from(teams).where(supervisedBy(people.companyId, people.id));
  return db
    .select({ person: people, company: companies, supervises: exists(ownTeams).mapWith(Boolean) })
    .from(people)
    .leftJoin(companies, eq(companies.id, people.companyId))
    .where(condition);
}

const toHolders = (rows: Awaited<ReturnType<typeof selectAccounts>>): AccountHolder[] =>
  rows.map(({ person, ...account }) => ({ ...person, ...account, ...(person.reapplying && AS_CANDIDATE) }));

const accountById = preparedOnce((db) =>
  selectAccounts(db, eq(people.id, sql.placeholder('id'))).prepare('account-by-id'),
);

export async function findAccountHolder(db: Database, id: string): Promise<AccountHolder | undefined> {
  return toHolders(await accountById(db).execute({ id }))[0];
}

export async function findActiveAccountHolders(db: Database, email: string): Promise<AccountHolder[]> {
  return toHolders(await selectAccounts(db, and(eq(people.email, email), hasAccess)));
}

const personById = preparedOnce((db) =>
  db
    .select()
    .from(people)
    .where(eq(people.id, sql.placeholder('id')))
    .prepare('person-by-id'),
);

export async function findPerson(
  db: Database,
  companyId: string,
  id: string,
): Promise<PersonRow | undefined> {
  return (await personById(db).execute({ id })).find((person) => person.companyId === companyId);
}

/** Reads a person and keeps others from changing them until the transaction ends. */
export async function lockPerson(db: Database, id: string): Promise<PersonRow> {
  return onlyRow(await db.select().from(people).where(eq(people.id, id)).for('no key update'));
}

export function findActiveHr(db: Database, companyId: string): Promise<PersonRow[]> {
  return db
    .select()
    .from(people)
    .where(and(eq(people.companyId, companyId), eq(people.role, 'hr'), eq(people.active, true)));
}

export async function insertPerson(db: Database, values: PersonValues): Promise<PersonRow> {
  return onlyRow(await db.insert(people).values(values).returning());
}

export async function updatePerson(
  db: Database,
  id: string,
  changes: Partial<PersonValues>,
): Promise<PersonRow> {
  // Setting the id to itself keeps the statement valid when nothing else changes.
  return onlyRow(
    await db
      .update(people)
      .set({ ...changes, id })
      .where(eq(people.id, id))
      .returning(),
  );
}
