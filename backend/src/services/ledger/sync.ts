import {
  ApiError,
  MAX_PUNCHES_PER_SYNC,
  type SyncRequest,
  type SyncResult,
  type TokenClaims,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { findAccountHolder } from '../../repositories/people.ts';
import { commitBatch, type Submission } from './batch.ts';
import { createGroupCommit } from './group-commit.ts';
import { withRightOfWay } from './right-of-way.ts';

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

export async function syncPunches(
  context: Context,
  claims: TokenClaims,
  request: SyncRequest,
): Promise<{ results: SyncResult[] }> {
  const receivedAt = context.clock.now().getTime();
  // A founder's token is older than their company.
  const companyId = claims.companyId ?? (await findAccountHolder(context.db, claims.sub))?.companyId;
  if (!companyId) throw new ApiError('company_missing');
  const submission = { claims, punches: request.punches, sentAt: Date.parse(request.sentAt), receivedAt };
  return { results: await withRightOfWay(ledgerOf(context)(companyId, submission)) };
}
