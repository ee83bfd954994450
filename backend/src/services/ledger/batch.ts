import {
  allowedSites,
  ApiError,
  type ErrorCode,
  refusalOf,
  type SyncRequest,
  type SyncResult,
  type TokenClaims,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { databaseOn, inClientTransaction } from '../../db/connection.ts';
import {
  appendPunches,
  type BatchFacts,
  keepRejections,
  lockChainEnd,
  type NewPunch,
  readBatchFacts,
  type Rejection,
} from '../../repositories/ledger.ts';
import { spendQrCodes } from '../qr-scans.ts';
import { type Admitted, linkPunch } from './chain.ts';

/** One call to sync. */
export interface Submission {
  claims: Pick<TokenClaims, 'sub' | 'epoch'>;
  punches: SyncRequest['punches'];
  sentAt: number;
  receivedAt: number;
}

type SentPunch = Submission['punches'][number];

interface Screening {
  /** By punch id, in the order of arrival. */
  admitted: Map<string, Admitted>;
  /** By the sender's id followed by the punch's. */
  refusals: Map<string, ErrorCode>;
  refusedSenders: Map<Submission, ApiError>;
}

function screen(submissions: Submission[], facts: BatchFacts): Screening {
  const workers = new Map(facts.workers.map((worker) => [worker.id, worker]));
  const storedIds = new Set(facts.storedPunches.map((punch) => punch.id));
  const screening: Screening = { admitted: new Map(), refusals: new Map(), refusedSenders: new Map() };

  for (const submission of submissions) {
    const { claims, punches, sentAt, receivedAt } = submission;
    const worker = workers.get(claims.sub);
    if (worker?.sessionEpoch !== claims.epoch || worker.role === 'candidate') {
      screening.refusedSenders.set(
        submission,
        new ApiError(worker?.role === 'candidate' ? 'forbidden' : 'signed_out'),
      );
      continue;
    }
    const { everEnrolled, blocks, siteIds } = worker;
    const circumstances = {
      person: worker,
      everEnrolled,
      blocks,
      allowedSites: allowedSites(facts.sites, siteIds),
      sentAt,
      receivedAt,
    };
    const oldestFirst = punches
      .filter((punch) => 'at' in punch)
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    for (const punch of oldestFirst) {
      // A stored punch keeps its NSR whatever has happened to its owner since.
      if (storedIds.has(punch.id) || screening.admitted.has(punch.id)) continue;
      const refusal = refusalOf(punch, circumstances);
      if (refusal) screening.refusals.set(worker.id + punch.id, refusal);
      else screening.admitted.set(punch.id, { punch, worker, circumstances });
    }
  }
  return screening;
}

async function screenQrCodes(
  inBatch: () => Context,
  companyId: string,
  { admitted, refusals }: Screening,
): Promise<void> {
  const scanned = [...admitted.values()].filter(({ punch }) => punch.method === 'qr');
  if (scanned.length === 0) return;
  const scans = scanned.map(({ punch, worker, circumstances: { sentAt, receivedAt } }) => ({
    punchId: punch.id,
    personId: worker.id,
    code: punch.qrCode ?? '',
    scannedAt: Date.parse(punch.at) + (punch.clockOffsetMs ?? receivedAt - sentAt),
  }));
  const verdicts = await spendQrCodes(inBatch(), companyId, scans);
  scanned.forEach((entry, index) => {
    const verdict = verdicts[index] ?? { error: 'invalid_punch' };
    if ('siteId' in verdict) {
      entry.scan = verdict;
    } else {
      admitted.delete(entry.punch.id);
      refusals.set(entry.worker.id + entry.punch.id, verdict.error);
    }
  });
}

function rejectionOf(
  companyId: string,
  { claims, receivedAt }: Submission,
  punch: SentPunch,
  error: string,
): Rejection {
  const details = 'at' in punch && { at: new Date(punch.at), method: punch.method };
  return {
    companyId,
    personId: claims.sub,
    id: punch.id,
    error,
    receivedAt: new Date(receivedAt),
    ...details,
  };
}

/**
 * Stores several calls' punches in one transaction, under the lock on the company's counter.
 * That lock, the primary key and the unique NSR keep the ledger right, however many processes run.
 */
export function commitBatch(
  context: Context,
  companyId: string,
  submissions: Submission[],
): Promise<(SyncResult[] | ApiError)[]> {
  return inClientTransaction(context.pool, async (client) => {
    const chainEnd = await lockChainEnd(client, companyId);
    const personIds = submissions.map(({ claims }) => claims.sub);
    const punchIds = submissions.flatMap(({ punches }) =>
      punches.filter((punch) => 'at' in punch).map(({ id }) => id),
    );
    const facts = await readBatchFacts(client, companyId, personIds, punchIds);

    const screening = screen(submissions, facts);
    await screenQrCodes(() => ({ ...context, db: databaseOn(client) }), companyId, screening);

    const added: NewPunch[] = [];
    for (const entry of screening.admitted.values())
      added.push(linkPunch(added.at(-1) ?? chainEnd, entry, facts));
    await appendPunches(client, companyId, added);

    const stored = new Map([...facts.storedPunches, ...added].map((punch) => [punch.id, punch]));
    const rejections: Rejection[] = [];
    function resultOf(submission: Submission, punch: SentPunch): SyncResult {
      const { personId, nsr } = stored.get(punch.id) ?? {};
      if (personId === submission.claims.sub && nsr) return { id: punch.id, nsr };
      const error = personId
        ? 'id_conflict'
        : (screening.refusals.get(submission.claims.sub + punch.id) ?? 'invalid_punch');
      rejections.push(rejectionOf(companyId, submission, punch, error));
      return { id: punch.id, error };
    }
    const results = submissions.map(
      (submission) =>
        screening.refusedSenders.get(submission) ??
        submission.punches.map((punch) => resultOf(submission, punch)),
    );
    await keepRejections(client, rejections);
    return results;
  });
}
