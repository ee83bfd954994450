import { type ExportPeriod, firstPeriod } from '@batente/domain';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { people } from '../db/schema/people.ts';
import { replaceEmploymentHistories, termsInForceDuring } from './employment.ts';
import { belongsInClosing } from './open-items.ts';
import type { PersonRow } from './people.ts';

/** For a query on `people`: those whom a period's closing would have, if they were in an establishment on any of its dates. */
export function belongsInFile(establishmentId: string, period: ExportPeriod, zone: string): SQL | undefined {
  const wasThere = sql`exists (select from ${employmentTerms}
    where person_id = ${people.id} and establishment_id = ${establishmentId} and ${termsInForceDuring(period)})`;
  return and(wasThere, belongsInClosing(period, zone));
}

/** The terms under which some people spent part of a period in other establishments. `until` is not included. */
export function findTermsElsewhere(
  db: Database,
  establishmentId: string,
  personIds: string[],
  period: ExportPeriod,
): Promise<{ personId: string; effectiveOn: string; until: string }[]> {
  const { personId, effectiveOn, until } = employmentTerms;
  const isElsewhere = ne(employmentTerms.establishmentId, establishmentId);
  return db
    .select({ personId, effectiveOn, until })
    .from(employmentTerms)
    .where(and(isAmong(personId, personIds), isElsewhere, termsInForceDuring(period)));
}

export type NumberedPerson = Pick<PersonRow, 'id' | 'role' | 'pis' | 'cpf'>;

export function findNumberedPeople(db: Database, companyId: string): Promise<NumberedPerson[]> {
  const { id, role, pis, cpf } = people;
  return db
    .select({ id, role, pis, cpf })
    .from(people)
    .where(eq(people.companyId, companyId))
    .orderBy(pis, cpf);
}

export type Newcomer = Pick<PersonRow, 'id' | 'name' | 'pis' | 'cpf'> & { hiredOn: string | null };

/** They have no e-mail, and so no login, until HR gives them one. */
export async function insertNewcomers(
  db: Database,
  { companyId, language, createdAt }: Pick<PersonRow, 'language' | 'createdAt'> & { companyId: string },
  newcomers: Newcomer[],
): Promise<void> {
  await db.execute(sql`
    insert into people (company_id, role, language, created_at, id, name, pis, cpf)
    select ${companyId}, 'employee', ${language}, ${createdAt}, *
    from json_to_recordset(${JSON.stringify(newcomers)}) as person (id uuid, name text, pis text, cpf text)`);
  const histories = new Map(newcomers.map(({ id, hiredOn }) => [id, [firstPeriod(companyId, { hiredOn })]]));
  await replaceEmploymentHistories(db, companyId, histories);
}
