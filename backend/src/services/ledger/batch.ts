import { type ApiError, mayBeAccepted, type SyncResult } from '@batente/domain';
import type { Context } from '../../context.ts';
import { databaseOn, inClientTransaction } from '../../db/connection.ts';
import { readBatchFacts } from '../../repositories/ledger-facts.ts';
import { appendPunches, lockLedger } from '../../repositories/ledger.ts';
import type { Rejection } from '../../repositories/rejected-punches.ts';
import { spendQrCodes } from '../qr-scans.ts';
import { linkPunches } from './chain.ts';
import { recordRejections } from './rejections.ts';
import { type Submission, validateBatch, type Verdict, verdictKey } from './validate-batch.ts';

/** Of two people who send the same id, the first gets it. */
function admittedAmong(verdicts: Iterable<Verdict>): Iterable<Verdict> {
  const admitted = new Map<string, Verdict>();
  for (const verdict of verdicts) {
    if (!verdict.refusal && !admitted.has(verdict.punch.id)) admitted.set(verdict.punch.id, verdict);
  }
  return admitted.values();
}

/**
 * Stores several calls' punches in one transaction, under the lock on the company's ledger.
 * That lock, the primary key and the unique NSR keep the ledger right, however many processes run.
 */
export function commitBatch(
  context: Context,
  companyId: string,
  submissions: Submission[],
): Promise<(SyncResult[] | ApiError)[]> {
  return inClientTransaction(context.pool, async (client) => {
    const inBatch = (): Context => ({ ...context, db: databaseOn(client) });
    await lockLedger(client, companyId);
    const personIds = submissions.map(({ personId }) => personId);
    const punchIds = submissions.flatMap(({ punches }) =>
      punches.filter((punch) => 'at' in punch).map(({ id }) => id),
    );
    const facts = await readBatchFacts(client, companyId, personIds, punchIds);
    const { verdicts, refusedCalls, intakes } = await validateBatch(submissions, facts, (scans) =>
      spendQrCodes(inBatch(), companyId, scans),
    );
    const added = linkPunches(admittedAmong(verdicts.values()), facts, context.settings.RECORDER_NUMBER);
    await appendPunches(client, companyId, added, intakes);

    const stored = new Map([...facts.storedPunches, ...added.punches].map((punch) => [punch.id, punch]));
    const rejections: Rejection[] = [];
    function resultOf({ personId, receivedAt }: Submission, sent: Submission['punches'][number]): SyncResult {
      const { id } = sent;
      const holder = stored.get(id);
      if (holder?.personId === personId && holder.nsr) return { id, nsr: holder.nsr };
      const { punch, refusal } = verdicts.get(verdictKey(personId, id)) ?? {};
      const error = holder ? 'id_conflict' : (refusal ?? 'invalid_punch');
      const details = 'at' in sent && { at: new Date(punch?.at ?? sent.at), method: sent.method };
      const judged = mayBeAccepted(error) ? punch : null;
      rejections.push({
        companyId,
        personId,
        id,
        error,
        judged,
        receivedAt: new Date(receivedAt),
        ...details,
      });
      return { id, error };
    }
    const results = submissions.map(
      (submission) =>
        refusedCalls.get(submission) ?? submission.punches.map((punch) => resultOf(submission, punch)),
    );
    if (rejections.length > 0) await recordRejections(inBatch(), companyId, rejections);
    return results;
  });
}
