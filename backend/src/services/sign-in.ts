import {
  ApiError,
  type codeAnswer,
  type codeRequest,
  type CompanyChoice,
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
import { recordSignIn } from '../repositories/sign-in-codes.ts';
import { callerOf, checkCode, CODE_LIFETIME_MS, issueCode } from './sign-in-codes.ts';

export function mayCreateCompany(context: Context, email: string | null): boolean {
  return email !== null && context.settings.HR_SIGNUP_EMAILS.includes(email);
}

export async function sendCode(
  context: Context,
  { email, language }: z.output<typeof codeRequest>,
  ip: string,
): Promise<{ expiresInSeconds: number }> {
  await inTransaction(context, async (context) => {
    const code = await issueCode(context, callerOf(context, email, ip));
    const [holder] = await findActiveAccountHolders(context.db, email);
    if (!holder && !mayCreateCompany(context, email)) return;
    await queueLetters(context, [signInCodeLetter(email, language ?? holder?.language ?? 'pt', code)], {
      urgent: true,
    });
  });
  return { expiresInSeconds: CODE_LIFETIME_MS / 1000 };
}

export function sessionFor(context: Context, person: PersonRow): Session {
  return { token: context.tokens.forPerson(person), person };
}

export async function signIn(
  context: Context,
  { email, code, companyId, language }: z.output<typeof codeAnswer>,
  ip: string,
): Promise<Session | CompanyChoice> {
  const caller = callerOf(context, email, ip);
  // A wrong try must be committed, so the refusal is thrown after the transaction.
  const answer = await inTransaction(context, async (context) => {
    if (!(await checkCode(context, caller, code))) return null;

    const holders = await findActiveAccountHolders(context.db, email);
    const chosen =
      holders.length === 1 ? holders[0] : holders.find((holder) => holder.companyId === companyId);
    if (!chosen && holders.length > 0)
      return { companies: holders.flatMap((holder) => holder.company ?? []) };
    if (!chosen && !mayCreateCompany(context, email)) return null;

    await recordSignIn(context.db, caller, context.clock.now());
    if (chosen) await updatePerson(context.db, chosen.id, { language });
    const person =
      chosen ??
      (await insertPerson(context.db, { role: 'hr', name: email.replace(/@.*/, ''), email, language }));
    return sessionFor(context, person);
  });
  if (!answer) throw new ApiError('code_wrong');
  return answer;
}
