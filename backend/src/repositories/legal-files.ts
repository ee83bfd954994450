import { firstPeriod } from '@batente/domain';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
import { replaceEmploymentHistories } from './employment.ts';
import type { PersonRow } from './people.ts';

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
