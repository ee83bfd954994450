import { STAFF, type TimesheetReport } from '@batente/domain';
import { and, eq, inArray, max, min } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { establishments } from '../db/schema/companies.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { people } from '../db/schema/people.ts';
import { punches } from '../db/schema/punches.ts';
import { termsInForceOn } from './employment.ts';
import { inScope, type Scope } from './scope.ts';

/** By name: who each person is, and their contract and employer on a date. */
export function findReportHeadings(
  db: Database,
  scope: Scope,
  date: string,
  establishmentId?: string,
): Promise<({ id: string } & Pick<TimesheetReport, 'employee' | 'employer'>)[]> {
  const { id, name, cpf, pis, employeeNumber, jobTitle } = people;
  const { hiredOn, lastDay } = employmentTerms;
  const { legalName, cnpj, address } = establishments;
  return db
    .select({
      id,
      employee: { name, cpf, pis, employeeNumber, jobTitle, hiredOn, lastDay },
      employer: { legalName, cnpj, address },
    })
    .from(people)
    .innerJoin(employmentTerms, and(eq(employmentTerms.personId, id), termsInForceOn(date)))
    .innerJoin(establishments, eq(establishments.id, employmentTerms.establishmentId))
    .where(
      and(
        inScope(scope, people.companyId, id),
        inArray(people.role, STAFF),
        establishmentId ? eq(establishments.id, establishmentId) : undefined,
      ),
    )
    .orderBy(people.sortName, id);
}

export async function findFirstAndLastPunch(db: Database, personId: string): Promise<Date[]> {
  const { first, last } = onlyRow(
    await db
      .select({ first: min(punches.at), last: max(punches.at) })
      .from(punches)
      .where(eq(punches.personId, personId)),
  );
  return first && last ? [first, last] : [];
}
