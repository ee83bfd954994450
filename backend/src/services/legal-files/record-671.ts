import { ApiError, type Record671, type Record671Start, REQUIREMENTS_671, wallClock } from '@batente/domain';
import { inpiNumberOf } from '@batente/domain/legal-files';
import { type Actor, type Context, inTransaction } from '../../context.ts';
import { lockCompany } from '../../repositories/companies.ts';
import { updateEstablishment } from '../../repositories/establishments.ts';
import {
  findFirstEvent,
  findStaffWithEstablishments,
  findRecordedEmployers,
} from '../../repositories/ledger-events.ts';
import { signerAt } from '../../signing/certificate.ts';
import { todayAt } from '../access.ts';
import { audited } from '../audit.ts';
import { recordChanges } from '../ledger/events.ts';
import { developerOf, ownEstablishment } from './heading.ts';

const MAX_PEOPLE_LISTED = 100;

export async function readRecord671(context: Context, actor: Actor, id: string): Promise<Record671> {
  const { db, settings, signer, clock } = context;
  const establishment = await ownEstablishment(context, actor, id);
  const first = await findFirstEvent(db, id);
  // Records name the manager who made each change, wherever that manager works.
  const withoutCpf = (
    await findStaffWithEstablishments(db, actor.companyId, todayAt(context, actor.company), {
      withoutCpf: true,
    })
  ).filter(({ role, establishmentId }) => role === 'hr' || establishmentId === id);
  const developer = developerOf(settings);
  const supplied = {
    address: establishment.address,
    cpfs: withoutCpf.length === 0,
    inpiNumber: inpiNumberOf(settings.RECORDER_NUMBER) || null,
    developer: Object.values(developer).every(Boolean) ? developer : null,
  };
  return {
    establishment,
    started: first ? { date: wallClock(actor.company.timezone, first.at).date, nsr: first.nsr } : null,
    missing: REQUIREMENTS_671.filter((requirement) => !supplied[requirement]),
    withoutCpf: {
      count: withoutCpf.length,
      people: withoutCpf
        .slice(0, MAX_PEOPLE_LISTED)
        .map(({ id, displayName }) => ({ id, name: displayName })),
    },
    inpiNumber: supplied.inpiNumber,
    developer: supplied.developer,
    certificate: signer && {
      name: signer.name,
      expiresAt: signer.expiresAt.toISOString(),
      expired: !signerAt(signer, clock.now()),
      hasChain: signer.chain.length > 0,
    },
  };
}

export async function startRecord671(
  context: Context,
  actor: Actor,
  id: string,
  { address }: Record671Start,
): Promise<Record671> {
  await audited(context, actor, async (context, record) => {
    await lockCompany(context.db, actor.companyId);
    const before = await readRecord671(context, actor, id);
    if (before.started) return;
    const missing = before.missing.filter((requirement) => requirement !== 'address' || !address);
    if (missing.length > 0)
      throw new ApiError(
        'record_671_not_ready',
        Object.fromEntries(missing.map((name) => [name, 'required'])),
      );

    if (address) await updateEstablishment(context.db, id, { address });
    await recordChanges(context, actor.companyId, actor.id, { startingId: id });
    const after = await ownEstablishment(context, actor, id);
    record({ action: 'record_671.started', subject: after.legalName, before: before.establishment, after });
  });
  // Read after the commit, since punches wait until then.
  return readRecord671(context, actor, id);
}

/** Records what changed with no request behind it, such as a transfer whose date has come. */
export async function recordDueChanges(context: Context): Promise<void> {
  const companyIds = new Set((await findRecordedEmployers(context.db)).map(({ companyId }) => companyId));
  for (const companyId of companyIds)
    await inTransaction(context, (context) => recordChanges(context, companyId, null));
}
