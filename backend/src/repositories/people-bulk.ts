import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { people } from '../db/schema/people.ts';
import type { PersonRow } from './people.ts';

const DETAILS = {
  id: people.id,
  role: people.role,
  name: people.name,
  email: people.email,
  pis: people.pis,
  cpf: people.cpf,
  employeeNumber: people.employeeNumber,
  jobTitle: people.jobTitle,
  phone: people.phone,
  active: people.active,
  language: people.language,
  selfEnrollmentAllowed: people.selfEnrollmentAllowed,
  sessionEpoch: people.sessionEpoch,
};

/** The columns of a person that HR's changes read and write. */
export type PersonDetails = Pick<PersonRow, keyof typeof DETAILS>;

export async function findPersonIds(db: Database, companyId: string): Promise<string[]> {
  const rows = await db.select({ id: people.id }).from(people).where(eq(people.companyId, companyId));
  return rows.map(({ id }) => id);
}

type Identifier = 'cpf' | 'pis' | 'email' | 'employeeNumber';

/** The ids of those who have any of these. Employee numbers are compared without their leading zeros. */
export async function findIdsByIdentifiers(
  db: Database,
  companyId: string,
  wanted: Partial<Record<Identifier, string>>[],
): Promise<string[]> {
  const listOf = (field: Identifier): SQL =>
    sql`${sql.param(wanted.flatMap((each) => each[field] ?? []))}::text[]`;
  const hasAny = or(
    ...(['cpf', 'pis', 'email'] as const).map((field) => sql`${people[field]} = any(${listOf(field)})`),
    sql`ltrim(employee_number, '0') in (select ltrim(unnest(${listOf('employeeNumber')}), '0'))`,
  );
  const rows = await db
    .select({ id: people.id })
    .from(people)
    .where(and(eq(people.companyId, companyId), hasAny));
  return rows.map(({ id }) => id);
}

/** Reads some of a company's people, and keeps others from changing them until the transaction ends. */
export function lockPeople(db: Database, companyId: string, ids: string[]): Promise<PersonDetails[]> {
  return db
    .select(DETAILS)
    .from(people)
    .where(and(eq(people.companyId, companyId), isAmong(people.id, ids)))
    .orderBy(people.id)
    .for('no key update');
}

/** Adds or changes any number of people in one statement. */
export async function upsertPeople(
  db: Database,
  companyId: string,
  rows: PersonDetails[],
  now: Date,
): Promise<void> {
  if (rows.length === 0) return;
  await db.execute(sql`
    insert into ${people} (company_id, created_at, id, role, name, email, pis, cpf, employee_number, job_title, phone,
      active, language, self_enrollment_allowed, session_epoch)
    select ${companyId}, ${now.toISOString()}, * from json_to_recordset(${JSON.stringify(rows)}) as person (id uuid,
      role text, name text, email text, pis text, cpf text, "employeeNumber" text, "jobTitle" text, phone text,
      active bool, language text, "selfEnrollmentAllowed" bool, "sessionEpoch" int)
    on conflict (id) do update set role = excluded.role, name = excluded.name, email = excluded.email,
      pis = excluded.pis, cpf = excluded.cpf, employee_number = excluded.employee_number,
      job_title = excluded.job_title, phone = excluded.phone, active = excluded.active,
      self_enrollment_allowed = excluded.self_enrollment_allowed, session_epoch = excluded.session_epoch`);
}
