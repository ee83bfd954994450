import { randomInt } from 'node:crypto';
import {
  ApiError,
  type codeAnswer,
  type codeRequest,
  type CompanyChoice,
  MINUTE_MS,
  type Session,
} from '@batente/domain';
import type { z } from 'zod';
import { type Context, inTransaction } from '../context.ts';
import { signInCodeLetter } from '../mail/letters/accounts.ts';
import { queueLetters } from '../mail/outbox.ts';
import {
  findActiveAccountHolders,
  insertPerson,
  type PersonRow,
  updatePerson,
} from '../repositories/people.ts';
import { deleteCode, lockCode, replaceCode, spendTry } from '../repositories/sign-in-codes.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;
// By address and not by IP, since a whole site shares one IP.
const CODES_BEFORE_THROTTLE = 5;
const THROTTLE_MS = 15 * MINUTE_MS;

export function mayFoundCompany(context: Context, email: string | null): boolean {
  return email !== null && context.settings.HR_SIGNUP_EMAILS.includes(email);
}

export async function sendCode(
  context: Context,
  { email, language }: z.output<typeof codeRequest>,
): Promise<{ expiresInSeconds: number }> {
  const now = context.clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const stored = {
    email,
    codeDigest: context.vault.digest(email + code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: new Date(now.getTime() + CODE_LIFETIME_MS),
    throttleEndsAt: new Date(now.getTime() + THROTTLE_MS),
  };
  await inTransaction(context, async (context) => {
    if (!(await replaceCode(context.db, stored, CODES_BEFORE_THROTTLE, now)))
      throw new ApiError('too_many_codes');
    const [holder] = await findActiveAccountHolders(context.db, email);
    if (!holder && !mayFoundCompany(context, email)) return;
    await queueLetters(context, [signInCodeLetter(email, language ?? holder?.language ?? 'pt', code)], {
      urgent: true,
    });
  });
  return { expiresInSeconds: CODE_LIFETIME_MS / 1000 };
}

async function codeIsRight(context: Context, email: string, code: string): Promise<boolean> {
  const stored = await lockCode(context.db, email);
  if (!stored || stored.triesLeft <= 0 || stored.expiresAt <= context.clock.now()) return false;
  if (stored.codeDigest === context.vault.digest(email + code)) return true;
  await spendTry(context.db, email);
  return false;
}

export function sessionFor(context: Context, person: PersonRow): Session {
  return { token: context.tokens.forPerson(person), person };
}

export async function signIn(
  context: Context,
  { email, code, companyId, language }: z.output<typeof codeAnswer>,
): Promise<Session | CompanyChoice> {
  // A wrong try must be committed, so the refusal is thrown after the transaction.
  const answer = await inTransaction(context, async (context) => {
    if (!(await codeIsRight(context, email, code))) return null;

    const holders = await findActiveAccountHolders(context.db, email);
    const chosen =
      holders.length === 1 ? holders[0] : holders.find((holder) => holder.companyId === companyId);
    if (!chosen && holders.length > 0)
      return { companies: holders.flatMap((holder) => holder.company ?? []) };
    if (!chosen && !mayFoundCompany(context, email)) return null;

    await deleteCode(context.db, email);
    const person = chosen
      ? await updatePerson(context.db, chosen.id, { language })
      : await insertPerson(context.db, { role: 'hr', name: email.replace(/@.*/, ''), email, language });
    return sessionFor(context, person);
  });
  if (!answer) throw new ApiError('code_wrong');
  return answer;
}
