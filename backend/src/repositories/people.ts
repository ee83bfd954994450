import { and, eq, exists, type SQL, sql } from 'drizzle-orm';
import type { AccountHolder } from '../context.ts';
import { type Database, onlyRow } from '../db/connection.ts';
import { companies } from '../db/schema/companies.ts';
import { people } from '../db/schema/people.ts';
import { teams } from '../db/schema/teams.ts';
import { supervisedBy } from './supervisors.ts';

export type PersonRow = typeof people.$inferSelect;
type PersonValues = typeof people.$inferInsert;

/** Whether a person may sign in, and so can be asked for something. */
export const hasAccess = sql<boolean>`(${people.active} or ${people.reapplying})`;

/** An ex-employee who applies again is a candidate to the API, whatever they were before. */
const AS_CANDIDATE = { role: 'candidate', active: true, supervises: false } as const;

async function selectAccountHolders(db: Database, condition: SQL | undefined): Promise<AccountHolder[]> {
  const ownTeams = db.select({ id: teams.id }).from(teams).where(supervisedBy(people.companyId, people.id));
  const rows = await db
    .select({ person: people, company: companies, supervises: exists(ownTeams).mapWith(Boolean) })
    .from(people)
    .leftJoin(companies, eq(companies.id, people.companyId))
    .where(condition);
  return rows.map(({ person, ...account }) => ({
    ...person,
    ...account,
    ...(person.reapplying && AS_CANDIDATE),
  }));
}

export async function findAccountHolder(db: Database, id: string): Promise<AccountHolder | undefined> {
  return (await selectAccountHolders(db, eq(people.id, id)))[0];
}

export function findActiveAccountHolders(db: Database, email: string): Promise<AccountHolder[]> {
  return selectAccountHolders(db, and(eq(people.email, email), hasAccess));
}

export async function findPerson(
  db: Database,
  companyId: string,
  id: string,
): Promise<PersonRow | undefined> {
  const [person] = await db
    .select()
    .from(people)
    .where(and(eq(people.companyId, companyId), eq(people.id, id)));
  return person;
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
