import type { Language, Page, PageQuery, Punch, PunchQuery, Receipt } from '@batente/domain';
import { and, arrayContains, eq, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { keyset } from '../db/paging.ts';
import { companies } from '../db/schema/companies.ts';
import { people } from '../db/schema/people.ts';
import { punches } from '../db/schema/punches.ts';

interface PunchFilter extends PageQuery, Pick<PunchQuery, 'personId' | 'flag'> {
  since?: Date;
  before?: Date;
}

function toPunch(row: typeof punches.$inferSelect, personName: string): Punch {
  return {
    ...row,
    personName,
    siteId: row.site?.id ?? null,
    at: row.at.toISOString(),
    syncedAt: row.syncedAt?.toISOString() ?? null,
  };
}

export async function pageOfPunches(
  db: Database,
  companyId: string,
  filter: PunchFilter,
): Promise<Page<Punch>> {
  const { personId, since, before, flag } = filter;
  const paging = keyset([punches.at, punches.id], 'desc', filter);
  const rows = await db
    .select({ punch: punches, personName: people.name })
    .from(punches)
    .innerJoin(people, eq(people.id, punches.personId))
    .where(
      and(
        eq(punches.companyId, companyId),
        personId ? eq(punches.personId, personId) : undefined,
        since && gte(punches.at, since),
        before && lt(punches.at, before),
        flag && sql`${punches.flags} <> '{}'`,
        flag && flag !== 'any' ? arrayContains(punches.flags, [flag]) : undefined,
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.toPage(
    rows.map((row) => toPunch(row.punch, row.personName)),
    (punch) => [punch.at, punch.id],
  );
}

export async function findReceipt(
  db: Database,
  punchId: string,
  recorderNumber: string,
): Promise<{ receipt: Receipt; email: string | null; language: Language } | undefined> {
  const [row] = await db
    .select({
      punch: punches,
      worker: {
        name: people.name,
        pis: people.pis,
        cpf: people.cpf,
        email: people.email,
        language: people.language,
      },
      employer: { legalName: companies.legalName, cnpj: companies.cnpj },
    })
    .from(punches)
    .innerJoin(people, eq(people.id, punches.personId))
    .innerJoin(companies, eq(companies.id, punches.companyId))
    .where(eq(punches.id, punchId));
  if (!row) return undefined;
  const { punch, employer } = row;
  const { name, pis, cpf, email, language } = row.worker;
  // An imported punch's device is the recorder that made it.
  const recorder = punch.method === 'import' ? punch.deviceId : recorderNumber;
  return {
    receipt: { ...toPunch(punch, name), employer, pis, cpf, recorderNumber: recorder },
    email,
    language,
  };
}
