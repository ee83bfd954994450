import type { PayrollSettings, PayrollTotals } from '@batente/domain';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { closedTimesheets } from '../db/schema/closings.ts';
import { establishments } from '../db/schema/companies.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { payrollSettings } from '../db/schema/payroll.ts';
import { people } from '../db/schema/people.ts';
import { termsInForceOn } from './employment.ts';
import type { EstablishmentRow } from './establishments.ts';
import type { PersonRow } from './people.ts';

export async function findPayrollSettings(
  db: Database,
  companyId: string,
): Promise<PayrollSettings | undefined> {
  const [row] = await db.select().from(payrollSettings).where(eq(payrollSettings.companyId, companyId));
  return row?.settings;
}

export async function putPayrollSettings(
  db: Database,
  companyId: string,
  settings: PayrollSettings,
): Promise<void> {
  await db
    .insert(payrollSettings)
    .values({ companyId, settings })
    .onConflictDoUpdate({ target: payrollSettings.companyId, set: { settings } });
}

export interface PayrollRow extends Pick<PersonRow, 'name' | 'cpf' | 'employeeNumber'> {
  establishment: Pick<EstablishmentRow, 'id' | 'legalName' | 'cnpj'>;
  totals: PayrollTotals | null;
}

/** By name. */
export async function findPayrollPersonIds(db: Database, closingId: string): Promise<string[]> {
  const rows = await db
    .select({ id: people.id })
    .from(closedTimesheets)
    .innerJoin(people, eq(people.id, closedTimesheets.personId))
    .where(eq(closedTimesheets.closingId, closingId))
    .orderBy(people.sortName, people.id);
  return rows.map(({ id }) => id);
}

/** Some people's totals in a closing, by name, each with their establishment on its last date. */
export function findPayrollRows(
  db: Database,
  closing: { id: string; to: string },
  personIds: string[],
): Promise<PayrollRow[]> {
  const { name, cpf, employeeNumber } = people;
  const { id, legalName, cnpj } = establishments;
  return db
    .select({
      name,
      cpf,
      employeeNumber,
      establishment: { id, legalName, cnpj },
      totals: closedTimesheets.totals,
    })
    .from(closedTimesheets)
    .innerJoin(people, eq(people.id, closedTimesheets.personId))
    .innerJoin(employmentTerms, and(eq(employmentTerms.personId, people.id), termsInForceOn(closing.to)))
    .innerJoin(establishments, eq(id, employmentTerms.establishmentId))
    .where(and(eq(closedTimesheets.closingId, closing.id), isAmong(people.id, personIds)))
    .orderBy(people.sortName, people.id);
}
