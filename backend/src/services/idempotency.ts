import { ApiError, DAY_MS, MINUTE_MS } from '@batente/domain';
import type { Context } from '../context.ts';
import { logFailure } from '../logging.ts';
import {
  claimWrite,
  deleteWrite,
  deleteWritesBefore,
  findWrite,
  storeAnswer,
} from '../repositories/idempotency.ts';
import { createVault } from '../security/vault.ts';

const KEPT_MS = 7 * DAY_MS;
/** A write with no answer after this long was cut off, and may or may not have been committed. */
const MAX_HANDLING_MS = 2 * MINUTE_MS;

/** The answer, or null after a failure. */
type Outcome = [answer: unknown] | null;

interface KeyedWrite {
  key: string;
  /** The route and the caller, so that two callers' keys cannot collide. */
  scope: string;
  input: unknown;
}

/**
 * Runs `handle` for the first request with a key, and gives its answer to each repeat.
 * A refusal is not kept, so the corrected form may come with the same key. Any other failure may have come after the
 * commit, so its repeat is not run, and is told that the outcome is unknown.
 */
export async function answerOnce(
  { db, vault, clock, settings, log }: Context,
  { key, scope, input }: KeyedWrite,
  handle: () => Promise<unknown>,
): Promise<unknown> {
  const id = vault.digest(`${scope} ${key}`);
  const inputDigest = vault.digest(JSON.stringify([key, input]));
  // The key is not stored, so an answer, which may hold a token or personal data, opens only for its sender.
  const sendersVault = createVault(settings.APP_SECRET + key);

  if (!(await claimWrite(db, { id, inputDigest, startedAt: clock.now() }))) {
    const first = await findWrite(db, id);
    if (!first?.encryptedAnswer) {
      const wasCutOff = first && clock.now().getTime() - first.startedAt.getTime() > MAX_HANDLING_MS;
      throw new ApiError(wasCutOff ? 'earlier_send_unconfirmed' : 'earlier_send_running');
    }
    const outcome = sendersVault.decrypt(first.encryptedAnswer) as Outcome;
    if (!outcome) throw new ApiError('earlier_send_unconfirmed');
    if (first.inputDigest !== inputDigest) throw new ApiError('earlier_send_saved');
    return outcome[0];
  }

  // If a write below fails the claim stays, and a repeat is told that the outcome is unknown.
  const logLostOutcome = (error: unknown): void => logFailure(log, "Noting a write's outcome failed", error);
  const keep = (outcome: Outcome): Promise<void> => storeAnswer(db, id, sendersVault.encrypt(outcome));
  try {
    const answer = await handle();
    await keep([answer]).catch(logLostOutcome);
    return answer;
  } catch (error) {
    await (error instanceof ApiError ? deleteWrite(db, id) : keep(null)).catch(logLostOutcome);
    throw error;
  }
}

export async function purgeIdempotentWrites({ db, clock }: Context): Promise<void> {
  await deleteWritesBefore(db, new Date(clock.now().getTime() - KEPT_MS));
}
