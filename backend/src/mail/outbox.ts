import type { Context } from '../context.ts';
import { mapYielding } from '../event-loop.ts';
import { insertJobs } from '../repositories/jobs.ts';
import type { Letter } from './letter.ts';

// A lower priority runs first. A person's first receipts of a day have 0.
const URGENT_PRIORITY = -1;
const LETTERS_PER_PRIORITY = 10;

/**
 * Queues mail in the caller's transaction. It is stored encrypted, since it may hold a sign-in code.
 * Urgent mail goes ahead of everything, and the tail of a large batch gives way to later, smaller ones.
 */
export async function queueLetters(
  context: Context,
  letters: Letter[],
  { urgent = false } = {},
): Promise<void> {
  const jobs = await mapYielding(letters, (letter, index) => ({
    payload: { letter: context.vault.encrypt(letter) },
    priority: urgent ? URGENT_PRIORITY : 1 + Math.floor(index / LETTERS_PER_PRIORITY),
  }));
  await insertJobs(context.db, 'sendLetter', jobs);
}
