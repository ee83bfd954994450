import {
  ApiError,
  MAX_PUNCHES_PER_SYNC,
  type SyncRequest,
  type SyncResult,
  type TokenClaims,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { findAccountHolder } from '../../repositories/people.ts';
import { commitBatch } from './batch.ts';
import { createGroupCommit } from './group-commit.ts';
import { trackSync } from './syncs-in-flight.ts';
import type { Submission } from './validate-batch.ts';

const MAX_WAITING_CALLS = 10_000;

type Ledger = (companyId: string, submission: Submission) => Promise<SyncResult[]>;

const ledgers = new WeakMap<Context, Ledger>();

function ledgerOf(context: Context): Ledger {
  const ledger =
    ledgers.get(context) ??
    createGroupCommit<Submission, SyncResult[]>({
      commit: (companyId, submissions) => commitBatch(context, companyId, submissions),
      weightOf: (submission) => Math.max(submission.punches.length, 1),
      maxWeight: MAX_PUNCHES_PER_SYNC,
      maxWaiting: MAX_WAITING_CALLS,
    });
  ledgers.set(context, ledger);
  return ledger;
}

/** Submissions that are made one after another are numbered in that order. */
export function submitPunches(
  context: Context,
  companyId: string,
  submission: Submission,
): Promise<SyncResult[]> {
  return trackSync(ledgerOf(context)(companyId, submission));
}

export function submissionOf(
  claims: TokenClaims,
  { punches, sentAt }: SyncRequest,
  receivedAt: number,
): Submission {
  const session = { epoch: claims.epoch, expiresAt: claims.exp * 1000 };
  return { personId: claims.sub, session, punches, sentAt: Date.parse(sentAt), receivedAt };
}

export async function syncPunches(
  context: Context,
  claims: TokenClaims,
  request: SyncRequest,
): Promise<{ results: SyncResult[] }> {
  const submission = submissionOf(claims, request, context.clock.now().getTime());
  // A founder's token is older than their company.
  const companyId = claims.companyId ?? (await findAccountHolder(context.db, claims.sub))?.companyId;
  if (!companyId) throw new ApiError('company_missing');
  return { results: await submitPunches(context, companyId, submission) };
}
