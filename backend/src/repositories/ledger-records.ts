import { addDays, type ExportPeriod, MINUTE_MS } from '@batente/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { punches } from '../db/schema/punches.ts';
import type { Chain } from './ledger-audit.ts';
import { identityOfPunch, type PunchIdentity } from './sealed-identities.ts';

const WIDEST_OFFSET_MS = 14 * 60 * MINUTE_MS;

export type NsrRange = { firstNsr: number; lastNsr: number };

export type LedgerPunch = { nsr: number; personId: string; minute: number; zone: string };

const isIn = ({ companyId, establishmentId }: Chain): SQL =>
  sql`punches.company_id = ${companyId} and punches.establishment_id = ${establishmentId} and method <> 'import'`;

/** A punch's date is the one where it was made. Only those near the ends of the period need their zone. */
function madeIn({ from, to }: ExportPeriod): SQL {
  const widenedBy = (ms: number): SQL =>
    sql`at >= ${new Date(Date.parse(from) - ms)} and at < ${new Date(Date.parse(addDays(to, 1)) + ms)}`;
  return sql`${widenedBy(WIDEST_OFFSET_MS)}
    and (${widenedBy(-WIDEST_OFFSET_MS)} or (at at time zone timezone)::date between ${from} and ${to})`;
}

/** With no punches, the range of NSRs is empty. */
export async function surveyPunches(
  db: Database,
  chain: Chain,
  period: ExportPeriod,
): Promise<NsrRange & { count: number }> {
  const { rows } = await db.execute<NsrRange & { count: number }>(sql`
    select count(*)::int, coalesce(min(nsr), 1) as "firstNsr", coalesce(max(nsr), 0) as "lastNsr"
    from punches where ${isIn(chain)} and ${madeIn(period)}`);
  return onlyRow(rows);
}

export async function findIdentityOfNsr(
  db: Database,
  chain: Chain,
  nsr: number,
): Promise<PunchIdentity | null> {
  const { rows } = await db.execute<{ identity: PunchIdentity | null }>(
    sql`select ${identityOfPunch()} as identity from punches where ${and(isIn(chain), eq(punches.nsr, nsr))}`,
  );
  return rows[0]?.identity ?? null;
}

/** In NSR order. */
export async function readPunches(
  db: Database,
  chain: Chain,
  { firstNsr, lastNsr }: NsrRange,
): Promise<LedgerPunch[]> {
  const { rows } = await db.execute<LedgerPunch>(sql`
    select nsr, person_id as "personId", floor(date_part('epoch', at) / 60)::int as minute, timezone as zone
    from punches where ${isIn(chain)} and nsr between ${firstNsr} and ${lastNsr} order by nsr`);
  return rows;
}
