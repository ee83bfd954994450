import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
import { punches, sealedIdentities } from '../db/schema/punches.ts';

export type SealedIdentity = typeof sealedIdentities.$inferSelect;

export type PunchIdentity = Omit<SealedIdentity, 'personId' | 'establishmentId' | 'fromNsr'>;
export type SealedNumbers = Pick<SealedIdentity, 'pis' | 'cpf'>;

/** For a query on `punches`: what each row was sealed under. Null for an imported punch. */
export function identityOfPunch(): SQL<PunchIdentity | null> {
  const { personId, establishmentId, fromNsr } = sealedIdentities;
  const covers = and(
    eq(personId, punches.personId),
    eq(establishmentId, punches.establishmentId),
    lte(fromNsr, punches.nsr),
  );
  return sql`(
    select json_build_object('personName', person_name, 'pis', pis, 'cpf', cpf, 'employerName', employer_name,
      'cnpj', cnpj, 'address', address, 'recorderNumber', recorder_number)
    from ${sealedIdentities} where ${covers} order by ${desc(fromNsr)} limit 1)`;
}

export type FormerNumbers = Pick<SealedIdentity, 'personId' | 'pis' | 'cpf'>;

/** The numbers that punches were sealed under, where their person's PIS or CPF has changed since. */
export function findFormerNumbers(db: Database, companyId: string): Promise<FormerNumbers[]> {
  const { personId, pis, cpf } = sealedIdentities;
  return db
    .selectDistinct({ personId, pis, cpf })
    .from(sealedIdentities)
    .innerJoin(people, eq(people.id, personId))
    .where(
      and(
        eq(people.companyId, companyId),
        sql`(${pis}, ${cpf}) is distinct from (${people.pis}, ${people.cpf})`,
      ),
    );
}

/** Finds the PIS and CPF that any punch of an establishment was sealed under. */
export async function loadSealedNumbers(
  db: Database,
  establishmentId: string,
): Promise<(punch: { personId: string; nsr: number }) => SealedNumbers | undefined> {
  const { personId, fromNsr, pis, cpf } = sealedIdentities;
  const rows = await db
    .select({ personId, fromNsr, pis, cpf })
    .from(sealedIdentities)
    .where(eq(sealedIdentities.establishmentId, establishmentId))
    .orderBy(fromNsr);
  const byPerson = new Map<string, typeof rows>();
  for (const row of rows) byPerson.set(row.personId, [...(byPerson.get(row.personId) ?? []), row]);
  return (punch) => byPerson.get(punch.personId)?.findLast((row) => row.fromNsr <= punch.nsr);
}
