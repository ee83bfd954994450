import type { Context } from '../context.ts';
import { insertJobs } from '../repositories/jobs.ts';
import type { Letter } from './letter.ts';

/**
 * Queues mail in the caller's transaction. It is stored encrypted, since it may hold a sign-in code.
 * Urgent mail goes ahead of a backlog of receipts.
 */
export async function queueLetters(
  context: Context,
  letters: Letter[],
  { urgent = false } = {},
): Promise<void> {
  const payloads = letters.map((letter) => ({ letter: context.vault.encrypt(letter) }));
  await insertJobs(context.db, 'sendLetter', payloads, urgent ? -1 : 1);
}
