import { eq, ne } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { establishments } from '../db/schema/companies.ts';

export type EstablishmentRow = typeof establishments.$inferSelect;

/** The company's own first, then its branches by name. */
export function findEstablishments(db: Database, companyId: string): Promise<EstablishmentRow[]> {
  return db
    .select()
    .from(establishments)
    .where(eq(establishments.companyId, companyId))
    .orderBy(ne(establishments.id, companyId), establishments.legalName, establishments.cnpj);
}

export async function insertEstablishment(
  db: Database,
  values: typeof establishments.$inferInsert,
): Promise<EstablishmentRow> {
  return onlyRow(await db.insert(establishments).values(values).returning());
}

export async function updateEstablishment(
  db: Database,
  id: string,
  changes: Partial<EstablishmentRow>,
): Promise<EstablishmentRow> {
  return onlyRow(await db.update(establishments).set(changes).where(eq(establishments.id, id)).returning());
}
