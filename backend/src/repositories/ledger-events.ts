import { minuteOf } from '@batente/domain';
import type { LedgerChange, LedgerEvent } from '@batente/domain/legal-files';
import { and, between, desc, eq, isNull, like, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { auditEntries } from '../db/schema/audit.ts';
import { employmentTerms } from '../db/schema/employment.ts';
import { ledgerEvents as events } from '../db/schema/ledger-events.ts';
import { people } from '../db/schema/people.ts';
import { nsrCounters } from '../db/schema/punches.ts';
import { termsInForceOn } from './employment.ts';
import type { Chain, NsrRange } from './ledger-audit.ts';
import type { ChainEnd } from './ledger.ts';
import type { PersonRow } from './people.ts';

type EventRow = typeof events.$inferSelect;

export interface Recorded<Type extends LedgerChange['type']> extends Chain {
  change: Extract<LedgerChange, { type: Type }>;
}

export type StoredEvent = LedgerEvent & { seal: string };

export interface StaffMember extends Pick<PersonRow, 'id' | 'role' | 'name' | 'displayName' | 'cpf' | 'pis'> {
  establishmentId: string;
}

const isEmployerEvent = sql`change->>'type' = 'employer'`;
const personOfEvent = sql`change->>'personId'`;

function toEvent({ nsr, at, offsetMin, change, seal }: EventRow): StoredEvent {
  return { ...change, nsr, at: { minute: minuteOf(at), offset: offsetMin }, seal };
}

/** The latest record 2 of each establishment whose record has started, in one company or in all. */
export function findRecordedEmployers(db: Database, companyId?: string): Promise<Recorded<'employer'>[]> {
  const { establishmentId } = events;
  return db
    .selectDistinctOn([establishmentId], {
      companyId: events.companyId,
      establishmentId,
      change: sql<Recorded<'employer'>['change']>`change`,
    })
    .from(events)
    .where(and(isEmployerEvent, companyId ? eq(events.companyId, companyId) : undefined))
    .orderBy(establishmentId, desc(events.nsr));
}

/** Until the transaction ends nobody else records the company's changes, so none is recorded twice. Punches go on. */
export async function lockRecordedChanges(db: Database, companyId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('recorded changes'), hashtext(${companyId}))`);
}

/** The latest record 5 of each person in each establishment. */
export function findRecordedEmployees(
  db: Database,
  companyId: string,
  personIds?: string[],
): Promise<Recorded<'employee'>[]> {
  const { establishmentId } = events;
  const isAsked = personIds && sql`${personOfEvent} = any(${sql.param(personIds)}::text[])`;
  return db
    .selectDistinctOn([establishmentId, personOfEvent], {
      companyId: events.companyId,
      establishmentId,
      change: sql<Recorded<'employee'>['change']>`change`,
    })
    .from(events)
    .where(and(eq(events.companyId, companyId), sql`change->>'type' = 'employee'`, isAsked))
    .orderBy(establishmentId, personOfEvent, desc(events.nsr));
}

/** The active staff by name, each with their establishment on a date. */
export function findStaffWithEstablishments(
  db: Database,
  companyId: string,
  date: string,
  { personIds, withoutCpf }: { personIds?: string[]; withoutCpf?: boolean },
): Promise<StaffMember[]> {
  const { id, role, name, displayName, cpf, pis } = people;
  const isAsked = and(personIds && isAmong(id, personIds), withoutCpf ? isNull(cpf) : undefined);
  return db
    .select({ id, role, name, displayName, cpf, pis, establishmentId: employmentTerms.establishmentId })
    .from(people)
    .innerJoin(employmentTerms, and(eq(employmentTerms.personId, id), termsInForceOn(date)))
    .where(and(eq(people.companyId, companyId), eq(people.active, true), isAsked))
    .orderBy(people.sortName, id);
}

/** By person, the CPF of the manager who last changed them. */
export async function findLastAuthorCpfs(
  db: Database,
  personIds: string[],
): Promise<Map<string | null, string | null>> {
  const { personId, authorId, action, at, id } = auditEntries;
  const rows = await db
    .selectDistinctOn([personId], { personId, cpf: people.cpf })
    .from(auditEntries)
    .innerJoin(people, eq(people.id, authorId))
    .where(and(isAmong(personId, personIds), like(action, 'person.%')))
    .orderBy(personId, desc(at), desc(id));
  return new Map(rows.map((row) => [row.personId, row.cpf]));
}

export async function findFirstEvent(db: Database, establishmentId: string): Promise<EventRow | undefined> {
  return (
    await db
      .select()
      .from(events)
      .where(eq(events.establishmentId, establishmentId))
      .orderBy(events.nsr)
      .limit(1)
  )[0];
}

/** Moves the counter on by `count`, and returns where the chain ended before. The ledger must be locked first. */
export async function takeNsrs(
  db: Database,
  { companyId, establishmentId }: Chain,
  count: number,
): Promise<ChainEnd> {
  const { lastNsr, lastSeal } = onlyRow(
    await db
      .insert(nsrCounters)
      .values({ companyId, establishmentId, lastNsr: count })
      .onConflictDoUpdate({
        target: nsrCounters.establishmentId,
        set: { lastNsr: sql`${nsrCounters.lastNsr} + ${count}` },
      })
      .returning(),
  );
  return { nsr: lastNsr - count, seal: lastSeal };
}

/** Changes of one moment, with consecutive NSRs and a seal for each. */
interface NewEvents extends Pick<EventRow, 'at' | 'offsetMin'> {
  firstNsr: number;
  changes: LedgerChange[];
  seals: string[];
}

export async function insertEvents(
  db: Database,
  { companyId, establishmentId }: Chain,
  { firstNsr, at, offsetMin, changes, seals }: NewEvents,
): Promise<void> {
  await db.execute(sql`
    insert into ledger_events (company_id, establishment_id, nsr, at, offset_min, change, seal)
    select ${companyId}, ${establishmentId}, ${firstNsr} + position - 1, ${at.toISOString()}, ${offsetMin}, change, seal
    from rows from (jsonb_array_elements(${JSON.stringify(changes)}), unnest(${sql.param(seals)}::text[]))
      with ordinality as event (change, seal, position)`);
}

/** In NSR order. */
export async function readEvents(
  db: Database,
  chain: Chain,
  { firstNsr, lastNsr }: NsrRange,
): Promise<StoredEvent[]> {
  const rows = await db
    .select()
    .from(events)
    .where(and(eq(events.establishmentId, chain.establishmentId), between(events.nsr, firstNsr, lastNsr)))
    .orderBy(events.nsr);
  return rows.map(toEvent);
}
