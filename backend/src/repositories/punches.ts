import type { Language, Page, PageQuery, Punch, PunchQuery, Receipt } from '@batente/domain';
import { and, arrayContains, eq, gte, lt, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connection.ts';
import { keyset } from '../db/paging.ts';
import { companies } from '../db/schema/companies.ts';
import { people } from '../db/schema/people.ts';
import { punches } from '../db/schema/punches.ts';
import { inScope, type Scope } from './scope.ts';
import { identityOfPunch } from './sealed-identities.ts';

interface PunchFilter extends PageQuery, Pick<PunchQuery, 'flag'> {
  since?: Date;
  before?: Date;
}

const isBetween = (column: PgColumn, since?: Date, before?: Date): SQL | undefined =>
  and(since && gte(column, since), before && lt(column, before));

function toPunch(row: typeof punches.$inferSelect, personName: string): Punch {
  return {
    ...row,
    personName,
    siteId: row.site?.id ?? null,
    at: row.at.toISOString(),
    deviceAt: row.deviceAt?.toISOString() ?? null,
    syncedAt: row.syncedAt?.toISOString() ?? null,
  };
}

/** A punch that arrived days late also counts on the day that it arrived, since nobody looks at its own day any more. */
export function isFlaggedBetween(since: Date | undefined, before: Date | undefined): SQL | undefined {
  const arrivedLate = and(sql`${punches.flags} @> '{late_sync}'`, isBetween(punches.syncedAt, since, before));
  const madeThen = and(sql`${punches.flags} <> '{}'`, isBetween(punches.at, since, before));
  return since ? or(madeThen, arrivedLate) : madeThen;
}

/** Narrows flagged punches to those that a filter asks for. */
export function matchesFlagFilter(flag: NonNullable<PunchQuery['flag']>): SQL | undefined {
  if (flag === 'any') return undefined;
  return flag === 'any_but_offline'
    ? sql`${punches.flags} <> '{offline}'`
    : arrayContains(punches.flags, [flag]);
}

export async function pageOfPunches(db: Database, scope: Scope, filter: PunchFilter): Promise<Page<Punch>> {
  const { since, before, flag } = filter;
  const paging = keyset([punches.at, punches.id], 'desc', filter);
  const rows = await db
    .select({ punch: punches, personName: people.displayName })
    .from(punches)
    .innerJoin(people, eq(people.id, punches.personId))
    .where(
      and(
        inScope(scope, punches.companyId, punches.personId),
        flag ? isFlaggedBetween(since, before) : isBetween(punches.at, since, before),
        flag && matchesFlagFilter(flag),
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
): Promise<{ receipt: Receipt; email: string | null; language: Language } | undefined> {
  const [row] = await db
    .select({
      punch: punches,
      worker: {
        personName: people.name,
        pis: people.pis,
        cpf: people.cpf,
        email: people.email,
        language: people.language,
      },
      company: { employerName: companies.legalName, cnpj: companies.cnpj },
      sealed: identityOfPunch(),
    })
    .from(punches)
    .innerJoin(people, eq(people.id, punches.personId))
    .innerJoin(companies, eq(companies.id, punches.companyId))
    .where(eq(punches.id, punchId));
  if (!row) return undefined;
  const { punch, worker, company } = row;
  // An imported punch was sealed by nobody here, and its device is the recorder that made it.
  const {
    personName,
    pis,
    cpf,
    employerName: legalName,
    cnpj,
    address,
    recorderNumber,
  } = row.sealed ?? { ...worker, ...company, address: '', recorderNumber: punch.deviceId };
  return {
    receipt: {
      ...toPunch(punch, personName),
      employer: { legalName, cnpj, address },
      pis,
      cpf,
      recorderNumber,
    },
    email: worker.email,
    language: worker.language,
  };
}
