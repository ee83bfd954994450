import { minuteOf, wallClock, zoneOffset } from '@batente/domain';
import { type LedgerChange, lineOfEvent } from '@batente/domain/legal-files';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { batchesOf, mapYielding } from '../../event-loop.ts';
import { findCompany } from '../../repositories/companies.ts';
import { findEstablishments } from '../../repositories/establishments.ts';
import type { Chain } from '../../repositories/ledger-audit.ts';
import {
  findLastAuthorCpfs,
  findStaffWithEstablishments,
  findRecordedEmployees,
  findRecordedEmployers,
  insertEvents,
  lockRecordedChanges,
  type StaffMember,
  type Recorded,
  takeNsrs,
} from '../../repositories/ledger-events.ts';
import { lockLedgerIn } from '../../repositories/ledger.ts';
import { findPerson } from '../../repositories/people.ts';
import { sealOf } from './chain.ts';

type AuthoredChange = Exclude<LedgerChange, { type: 'service' }>;

/** What may differ from the record. With no `personIds`, anyone may. */
interface Touched {
  personIds?: string[];
  /** An establishment whose record starts now. */
  startingId?: string;
}

/** Gives changes the next NSRs of an establishment. The ledger must be locked first. */
export async function appendEvents(
  db: Database,
  chain: Chain,
  at: Date,
  changes: LedgerChange[],
): Promise<void> {
  const minute = minuteOf(at);
  const offset = zoneOffset((await findCompany(db, chain.companyId)).timezone, minute);
  const end = await takeNsrs(db, chain, changes.length);
  let firstNsr = end.nsr + 1;
  let inserting: Promise<void> | undefined;
  // Punches are waiting, so each batch is sealed while PostgreSQL stores the one before.
  for (const batch of batchesOf(changes)) {
    const sealing = mapYielding(batch, (change, index) =>
      sealOf(lineOfEvent({ nsr: firstNsr + index, at: { minute, offset }, ...change }), end.seal),
    );
    const [seals] = await Promise.all([sealing, inserting]);
    inserting = insertEvents(db, chain, { firstNsr, at, offsetMin: offset, changes: batch, seals });
    firstNsr += batch.length;
  }
  await inserting;
}

/** The ordinance knows people by CPF alone: someone with none waits for it, and a new one is an exclusion and an inclusion. */
function employeeChanges(recorded: Recorded<'employee'>[], posted: StaffMember[]): AuthoredChange[] {
  const included = recorded.map(({ change }) => change).filter(({ operation }) => operation !== 'E');
  const leaving = new Map(included.map((change) => [change.personId + change.cpf, change]));
  const changes = posted.flatMap(({ id: personId, name, cpf, pis }): AuthoredChange[] => {
    if (!cpf) return [];
    const last = leaving.get(personId + cpf);
    leaving.delete(personId + cpf);
    if (last?.name === name && last.pis === pis) return [];
    return [{ type: 'employee', authorCpf: null, operation: last ? 'A' : 'I', personId, name, cpf, pis }];
  });
  return [...[...leaving.values()].map((last) => ({ ...last, operation: 'E' as const })), ...changes];
}

/** By establishment: what is true today and its record does not say yet. */
async function findUnrecordedChanges(
  { db, clock }: Context,
  companyId: string,
  { personIds, startingId }: Touched,
): Promise<Map<string, AuthoredChange[]>> {
  const unrecorded = new Map<string, AuthoredChange[]>();
  const employers = await findRecordedEmployers(db, companyId);
  const today = wallClock((await findCompany(db, companyId)).timezone, clock.now()).date;
  const employees = await findRecordedEmployees(db, companyId, personIds);
  const posted = await findStaffWithEstablishments(db, companyId, today, { personIds });
  for (const { id, legalName, cnpj, address } of await findEstablishments(db, companyId)) {
    const isHere = ({ establishmentId }: { establishmentId: string }): boolean => establishmentId === id;
    const last = employers.find(isHere)?.change;
    if (!last && id !== startingId) continue;
    const changes = employeeChanges(employees.filter(isHere), posted.filter(isHere));
    if (last?.legalName !== legalName || last.cnpj !== cnpj || last.address !== address)
      changes.unshift({ type: 'employer', authorCpf: null, legalName, cnpj, address });
    if (changes.length > 0) unrecorded.set(id, changes);
  }
  return unrecorded;
}

async function withLastAuthors(db: Database, changes: AuthoredChange[]): Promise<AuthoredChange[]> {
  const personIds = changes.flatMap((change) => (change.type === 'employee' ? change.personId : []));
  const cpfs = await findLastAuthorCpfs(db, personIds);
  return changes.map((change) =>
    change.type === 'employee' ? { ...change, authorCpf: cpfs.get(change.personId) ?? null } : change,
  );
}

/**
 * Brings the ordinance 671 record of each establishment that has started one up to date, in the caller's transaction.
 * With no `authorId`, as when a planned transfer comes due, a change goes under whoever last changed that person.
 */
export async function recordChanges(
  context: Context,
  companyId: string,
  authorId: string | null,
  touched: Touched = {},
): Promise<void> {
  const { db } = context;
  if (!touched.startingId && (await findRecordedEmployers(db, companyId)).length === 0) return;
  await lockRecordedChanges(db, companyId);
  const unrecorded = await findUnrecordedChanges(context, companyId, touched);
  if (unrecorded.size === 0) return;

  const author = authorId ? await findPerson(db, companyId, authorId) : null;
  await lockLedgerIn(db, companyId);
  const at = context.clock.now();
  for (const [establishmentId, changes] of unrecorded) {
    const authored = author
      ? changes.map((change) => ({ ...change, authorCpf: author.cpf }))
      : await withLastAuthors(db, changes);
    await appendEvents(db, { companyId, establishmentId }, at, authored);
  }
}
