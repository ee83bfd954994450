import { addDays, type ExportPeriod, MINUTE_MS } from '@batente/domain';
import { eq, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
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

export type Newcomer = Pick<PersonRow, 'id' | 'name' | 'pis' | 'cpf' | 'hiredOn'>;

/** They have no e-mail, and so no login, until HR gives them one. */
export async function insertNewcomers(
  db: Database,
  { companyId, language, createdAt }: Pick<PersonRow, 'companyId' | 'language' | 'createdAt'>,
  newcomers: Newcomer[],
): Promise<void> {
  await db.execute(sql`
    insert into people (company_id, role, language, created_at, id, name, pis, cpf, hired_on)
    select ${companyId}, 'employee', ${language}, ${createdAt}, *
    from json_to_recordset(${JSON.stringify(newcomers)}) as person (id uuid, name text, pis text, cpf text, "hiredOn" date)`);
}

const WIDEST_OFFSET_MS = 14 * 60 * MINUTE_MS;

const ownedBy = (companyId: string): SQL => sql`company_id = ${companyId} and method <> 'import'`;

/** A punch's date is the one where it was made. Only those near the ends of the period need their zone. */
function madeIn({ from, to }: ExportPeriod): SQL {
  const widenedBy = (ms: number): SQL =>
    sql`at >= ${new Date(Date.parse(from) - ms)} and at < ${new Date(Date.parse(addDays(to, 1)) + ms)}`;
  return sql`${widenedBy(WIDEST_OFFSET_MS)}
    and (${widenedBy(-WIDEST_OFFSET_MS)} or (at at time zone timezone)::date between ${from} and ${to})`;
}

/** With no punches, the range of NSRs is empty. */
export async function surveyOwnPunches(
  db: Database,
  companyId: string,
  period: ExportPeriod,
): Promise<{ count: number; firstNsr: number; lastNsr: number }> {
  const { rows } = await db.execute<{ count: number; firstNsr: number; lastNsr: number }>(sql`
    select count(*)::int, coalesce(min(nsr), 1) as "firstNsr", coalesce(max(nsr), 0) as "lastNsr"
    from punches where ${ownedBy(companyId)} and ${madeIn(period)}`);
  return onlyRow(rows);
}

export type PunchColumns = {
  nsrs: number[];
  minutes: number[];
  /** Joined by commas, with nothing for the company's own zone. */
  otherZones: string;
  /** As bytes, one after another. */
  personIds: Buffer;
};

/** In NSR order, and as one row of lists, which spares the driver most of its work. */
export async function readOwnPunches(
  db: Database,
  company: { id: string; timezone: string },
  period: ExportPeriod,
  firstNsr: number,
  lastNsr: number,
): Promise<PunchColumns | undefined> {
  const { rows } = await db.execute<PunchColumns>(sql`
    select to_json(array_agg(nsr)) as nsrs, to_json(array_agg(floor(date_part('epoch', at) / 60)::int)) as minutes,
      string_agg(case timezone when ${company.timezone} then '' else timezone end, ',') as "otherZones",
      string_agg(uuid_send(person_id), '') as "personIds"
    from (
      select nsr, at, timezone, person_id from punches
      where ${ownedBy(company.id)} and nsr between ${firstNsr} and ${lastNsr}
      -- The offset keeps the planner from reading the whole period again for each batch.
      order by nsr offset 0
    ) as batch where ${madeIn(period)} having count(*) > 0`);
  return rows[0];
}
