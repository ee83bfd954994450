import { and, eq, lt } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { peopleImports } from '../db/schema/people-imports.ts';

export type PeopleImportRow = typeof peopleImports.$inferSelect;
export type ImportOutcome = NonNullable<PeopleImportRow['outcome']>;

export async function insertPeopleImport(
  db: Database,
  values: typeof peopleImports.$inferInsert,
): Promise<PeopleImportRow> {
  return onlyRow(await db.insert(peopleImports).values(values).returning());
}

/** Waits for a commit that is under way. */
export async function lockPeopleImport(
  db: Database,
  companyId: string,
  id: string,
): Promise<PeopleImportRow | undefined> {
  const [row] = await db
    .select()
    .from(peopleImports)
    .where(and(eq(peopleImports.companyId, companyId), eq(peopleImports.id, id)))
    .for('update');
  return row;
}

export async function updatePeopleImport(
  db: Database,
  id: string,
  changes: Partial<PeopleImportRow>,
): Promise<void> {
  await db.update(peopleImports).set(changes).where(eq(peopleImports.id, id));
}

export async function deletePeopleImportsBefore(db: Database, moment: Date): Promise<void> {
  await db.delete(peopleImports).where(lt(peopleImports.createdAt, moment));
}
