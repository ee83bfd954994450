import { ApiError, canClockIn, DAY_MS, type RejectedPunchKey, type SyncResult } from '@batente/domain';
import type pg from 'pg';
import type { Actor, Context } from '../../context.ts';
import { databaseOn } from '../../db/connection.ts';
import { rejectedPunchesLetter } from '../../mail/letters/clock-in.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { readBatchFacts } from '../../repositories/ledger-facts.ts';
import { appendPunches, lockLedger } from '../../repositories/ledger.ts';
import { findActiveHr, findPerson } from '../../repositories/people.ts';
import {
  dismissRejections,
  findPeopleWaitingSince,
  findRejections,
  type Rejection,
  upsertRejections,
} from '../../repositories/rejected-punches.ts';
import { orNotFound } from '../access.ts';
import { audited, type RecordChange } from '../audit.ts';
import { type Admitted, linkPunches } from './chain.ts';

/** Keeps refused punches for HR, and mails HR about those that they can accept, at most once a day for one person. */
export async function recordRejections(
  context: Context,
  companyId: string,
  rejections: Rejection[],
): Promise<void> {
  const { db, clock, settings } = context;
  const personIds = rejections.map(({ personId }) => personId);
  const toldIds = await findPeopleWaitingSince(db, personIds, new Date(clock.now().getTime() - DAY_MS));
  const waitingIds = await upsertRejections(db, rejections);
  const names: string[] = [];
  for (const id of waitingIds) {
    if (!toldIds.has(id)) names.push(orNotFound(await findPerson(db, companyId, id)).displayName);
  }
  if (names.length === 0) return;
  const letters = (await findActiveHr(db, companyId)).flatMap(({ email, language, notifyEmail }) =>
    email && notifyEmail ? [rejectedPunchesLetter(email, language, names, settings.PUBLIC_URL)] : [],
  );
  await queueLetters(context, letters);
}

async function acceptUnderLock(
  { db, clock, settings }: Context,
  client: pg.PoolClient,
  companyId: string,
  keys: RejectedPunchKey[],
  record: RecordChange,
): Promise<SyncResult[]> {
  await lockLedger(client, companyId);
  const rejections = orNotFound(await findRejections(db, companyId, keys)).map(
    ({ personId, error, judged }) => {
      if (!judged) throw new ApiError('punch_not_acceptable');
      return { personId, error, punch: judged };
    },
  );
  const facts = await readBatchFacts(
    client,
    companyId,
    rejections.map(({ personId }) => personId),
    rejections.map(({ punch }) => punch.id),
  );
  // Another manager, or the person's own device, may have got there first.
  const waiting = rejections.filter(({ punch }) => !facts.storedPunches.some(({ id }) => id === punch.id));
  const admitted = waiting.map(({ personId, punch }): Admitted => {
    const owner = orNotFound(facts.owners.find(({ id }) => id === personId));
    if (!canClockIn(owner)) throw new ApiError('pis_or_cpf_needed_to_accept');
    const flags = [...punch.flags, 'accepted_by_hr' as const];
    return { owner, punch: { ...punch, flags }, storedAt: clock.now().getTime(), receiptPriority: 0 };
  });
  const added = linkPunches(admitted, facts, settings.RECORDER_NUMBER);
  await appendPunches(client, companyId, added);

  for (const { personId, nsr, at } of added.punches) {
    record({
      action: 'rejected_punch.accepted',
      personId,
      subject: `NSR ${nsr}`,
      after: { at: new Date(at) },
    });
  }
  const stored = [...facts.storedPunches, ...added.punches];
  return keys.map(({ id, personId }) => {
    const nsr = stored.find((punch) => punch.id === id && punch.personId === personId)?.nsr;
    return nsr ? { id, nsr } : { id, error: 'id_conflict' };
  });
}

/** Gives refused punches their NSRs, oldest first, with the time and place that they were judged to have on arrival. */
export async function acceptRejectedPunches(
  context: Context,
  actor: Actor,
  keys: RejectedPunchKey[],
): Promise<{ results: SyncResult[] }> {
  // The ledger's prepared statements need the connection that the transaction runs on.
  const client = await context.pool.connect();
  const results = await audited({ ...context, db: databaseOn(client) }, actor, (context, record) =>
    acceptUnderLock(context, client, actor.companyId, keys, record),
  ).finally(() => client.release());
  return { results };
}

export function dismissRejectedPunches(
  context: Context,
  actor: Actor,
  keys: RejectedPunchKey[],
): Promise<void> {
  return audited(context, actor, async ({ db, clock }, record) => {
    orNotFound(await findRejections(db, actor.companyId, keys));
    for (const { personId, at } of await dismissRejections(db, actor.companyId, keys, clock.now()))
      record({ action: 'rejected_punch.dismissed', personId, before: { at } });
  });
}
