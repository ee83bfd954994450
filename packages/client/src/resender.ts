import { ApiError, type CallOptions, type ErrorCode } from '@batente/domain';

/** After these the person has been told about their earlier send, and the next one is meant as a new write. */
const ENDS_A_KEY: ErrorCode[] = ['earlier_send_saved', 'earlier_send_unconfirmed'];

/** `subject` tells apart the writes of one sender, such as the rows of a list that share a button. */
export type Resender = <Answer>(
  subject: string,
  write: (options: CallOptions) => Promise<Answer>,
) => Promise<Answer>;

/**
 * Makes it harmless to send a form again when its answer was lost: every try carries the same
 * Idempotency-Key until one succeeds. `firstKey` is for a form that was kept through a restart.
 */
export function createResender(newKey: () => string, firstKey?: string): Resender {
  const keys = new Map<string, string>();
  const unusedKeys = firstKey ? [firstKey] : [];
  return async (subject, write) => {
    const idempotencyKey = keys.get(subject) ?? unusedKeys.pop() ?? newKey();
    keys.set(subject, idempotencyKey);
    try {
      const answer = await write({ idempotencyKey });
      keys.delete(subject);
      return answer;
    } catch (error) {
      if (error instanceof ApiError && ENDS_A_KEY.includes(error.code)) keys.delete(subject);
      throw error;
    }
  };
}
