import { firstVersion, LEGAL_PAY_RULES } from '@batente/domain';
import { eq } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { companies, establishments } from '../db/schema/companies.ts';
import { nsrCounters } from '../db/schema/punches.ts';
import { savePayRules } from './pay-rules.ts';

export type CompanyRow = typeof companies.$inferSelect;

export async function insertCompany(
  db: Database,
  values: typeof companies.$inferInsert,
): Promise<CompanyRow> {
  const company = onlyRow(await db.insert(companies).values(values).returning());
  const { id, legalName, cnpj } = company;
  await db.insert(establishments).values({ id, companyId: id, legalName, cnpj });
  await savePayRules(db, id, { id, name: 'CLT', archived: false, versions: [firstVersion(LEGAL_PAY_RULES)] });
  await db.insert(nsrCounters).values({ companyId: id, establishmentId: id });
  return company;
}

export async function findCompany(db: Database, id: string): Promise<CompanyRow> {
  return onlyRow(await db.select().from(companies).where(eq(companies.id, id)));
}

export async function updateCompany(
  db: Database,
  id: string,
  changes: Partial<CompanyRow>,
): Promise<CompanyRow> {
  const company = onlyRow(
    await db
      .update(companies)
      .set({ id, ...changes })
      .where(eq(companies.id, id))
      .returning(),
  );
  const { legalName, cnpj } = company;
  await db.update(establishments).set({ legalName, cnpj }).where(eq(establishments.id, id));
  return company;
}

/** Makes changes that must see each other, such as two HR deactivating one another, take turns. */
export async function lockCompany(db: Database, id: string): Promise<void> {
  await db.select({ id: companies.id }).from(companies).where(eq(companies.id, id)).for('no key update');
}

export async function findLastNsr(db: Database, id: string): Promise<number> {
  return onlyRow(await db.select().from(nsrCounters).where(eq(nsrCounters.establishmentId, id))).lastNsr;
}
