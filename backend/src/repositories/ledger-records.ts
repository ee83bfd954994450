import { addDays, type ExportPeriod, MINUTE_MS } from '@batente/domain';
import { type SQL, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import type { Chain, NsrRange } from './ledger-audit.ts';
import { identityOfPunch, type PunchIdentity } from './sealed-identities.ts';

const MAX_OFFSET_MS = 14 * 60 * MINUTE_MS;

type LedgerPunch = { nsr: number; personId: string; minute: number; zone: string };

const punchesOf = ({ companyId, establishmentId }: Chain): SQL =>
  sql`punches where company_id = ${companyId} and establishment_id = ${establishmentId} and method <> 'import'`;
const eventsOf = ({ establishmentId }: Chain): SQL =>
  sql`ledger_events where establishment_id = ${establishmentId}`;
const isIn = ({ firstNsr, lastNsr }: NsrRange): SQL => sql`nsr between ${firstNsr} and ${lastNsr}`;

const punchDate = sql`(at at time zone timezone)::date`;
const eventDate = sql`(at at time zone 'UTC' + offset_min * interval '1 minute')::date`;

function isWithin({ from, to }: ExportPeriod, widenedByMs: number): SQL {
  const [since, before] = [Date.parse(from) - widenedByMs, Date.parse(addDays(to, 1)) + widenedByMs];
  return sql`(at >= ${new Date(since)} and at < ${new Date(before)})`;
}

/** A punch's date is the one where it was made. Only those near the ends of the period need their zone. */
function madeIn(period: ExportPeriod): SQL {
  return sql`${isWithin(period, MAX_OFFSET_MS)}
    and (${isWithin(period, -MAX_OFFSET_MS)} or ${punchDate} between ${period.from} and ${period.to})`;
}

/** How many punches a period has, and the NSRs from its first record to its last. With no records, the range is empty. */
export async function summarizeRecords(
  db: Database,
  chain: Chain,
  period: ExportPeriod,
): Promise<NsrRange & { punches: number }> {
  const { rows } = await db.execute<NsrRange & { punches: number }>(sql`
    select sum(punches)::int as punches, coalesce(min(first), 1) as "firstNsr", coalesce(max(last), 0) as "lastNsr" from (
      select count(*) as punches, min(nsr) as first, max(nsr) as last from ${punchesOf(chain)} and ${madeIn(period)}
      union all
      select 0, min(nsr), max(nsr) from ${eventsOf(chain)} and ${eventDate} between ${period.from} and ${period.to}
    ) as parts`);
  return onlyRow(rows);
}

/** Whether any punch of a period, whose NSRs start at `firstNsr`, was sealed under a PIS for want of a CPF. */
export async function hasPunchesWithoutCpf(
  db: Database,
  chain: Chain,
  period: ExportPeriod,
  firstNsr: number,
): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from (
      select person_id as id, cpf, from_nsr, lead(from_nsr) over (partition by person_id order by from_nsr) as next_nsr
      from sealed_identities where establishment_id = ${chain.establishmentId}
    ) as sealed, lateral (
      select from ${punchesOf(chain)} and person_id = sealed.id and ${madeIn(period)}
        and int4range(from_nsr, next_nsr) @> nsr limit 1
    ) as punch
    where cpf is null and (next_nsr is null or next_nsr > ${firstNsr}) limit 1`);
  return rows.length > 0;
}

/** The period, widened to the dates of every record in a range. */
export async function widenToRange(
  db: Database,
  chain: Chain,
  period: ExportPeriod,
  range: NsrRange,
): Promise<ExportPeriod> {
  const { rows } = await db.execute<ExportPeriod>(sql`
    select least(min(date), ${period.from})::text as "from", greatest(max(date), ${period.to})::text as "to" from (
      select ${punchDate} as date from ${punchesOf(chain)} and ${isIn(range)} and not ${isWithin(period, -MAX_OFFSET_MS)}
      union all
      select ${eventDate} from ${eventsOf(chain)} and ${isIn(range)}
    ) as records`);
  return onlyRow(rows);
}

export async function findLastIdentity(
  db: Database,
  chain: Chain,
  period: ExportPeriod,
): Promise<PunchIdentity | undefined> {
  const { rows } = await db.execute<{ identity: PunchIdentity | null }>(sql`
    select ${identityOfPunch()} as identity
    from (select * from ${punchesOf(chain)} and ${madeIn(period)} order by at desc limit 1) as punches`);
  return rows[0]?.identity ?? undefined;
}

/** The numbers of the recorders that some people's imported punches around a period came from. */
export async function findImportedRecorders(
  db: Database,
  personIds: string[],
  { from, to }: ExportPeriod,
): Promise<string[]> {
  const { rows } = await db.execute<{ number: string }>(sql`
    select distinct device_id as number from unnest(${idArray(personIds)}) as person (id)
    join punches on person_id = person.id
    where method = 'import' and ${isWithin({ from: addDays(from, -2), to: addDays(to, 2) }, MAX_OFFSET_MS)} order by 1`);
  return rows.map(({ number }) => number);
}

export async function readPunches(db: Database, chain: Chain, range: NsrRange): Promise<LedgerPunch[]> {
  const { rows } = await db.execute<LedgerPunch>(sql`
    select nsr, person_id as "personId", floor(date_part('epoch', at) / 60)::int as minute, timezone as zone
    from ${punchesOf(chain)} and ${isIn(range)} order by nsr`);
  return rows;
}

/** Each punch as record 7 of ordinance 671. */
export async function readSealedLines(
  db: Database,
  chain: Chain,
  range: NsrRange,
): Promise<{ nsr: number; line: string }[]> {
  const { rows } = await db.execute<{ nsr: number; line: string }>(
    sql`select nsr, sealed_text || seal as line from ${punchesOf(chain)} and ${isIn(range)} order by nsr`,
  );
  return rows;
}
