import { ApiError, MINUTE_MS, type PersonChanges } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { newAddressCodeLetter } from '../../mail/letters/accounts.ts';
import { queueLetters } from '../../mail/outbox.ts';

// The code proves only that an address was typed right: whoever may use it can already change anyone else's.
// So it is worked out from the address and the time, and nothing is stored.
const CODE_PERIOD_MS = 15 * MINUTE_MS;

function codeFor({ vault, clock }: Context, actor: Actor, email: string, periodsAgo = 0): string {
  const period = Math.floor(clock.now().getTime() / CODE_PERIOD_MS) - periodsAgo;
  const digest = Buffer.from(vault.digest(`new address ${actor.id} ${email} ${period}`), 'base64url');
  return String(digest.readUInt32BE() % 1_000_000).padStart(6, '0');
}

export function sendOwnEmailCode(context: Context, actor: Actor, email: string): Promise<void> {
  const letter = newAddressCodeLetter(email, actor.language, codeFor(context, actor, email));
  return queueLetters(context, [letter], { urgent: true });
}

/** The new address, if the change carries the code that was mailed to it. */
export function provenEmailIn(
  context: Context,
  actor: Actor,
  { email, emailCode }: PersonChanges,
): string | undefined {
  if (!email || !emailCode || email === actor.email) return undefined;
  const typed = emailCode.replace(/\D/g, '');
  if (![0, 1].some((periodsAgo) => codeFor(context, actor, email, periodsAgo) === typed))
    throw new ApiError('email_code_wrong');
  return email;
}
