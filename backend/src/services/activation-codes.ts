import { randomInt } from 'node:crypto';
import {
  type ActivationRequest,
  activationUrl,
  ApiError,
  DAY_MS,
  type IssuedActivationCode,
  needsActivationCode,
  newActivationCode,
  type Session,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { batchesOf } from '../event-loop.ts';
import * as codes from '../repositories/activation-codes.ts';
import { findAccountHolder, updatePerson } from '../repositories/people.ts';
import { orNotFound, visiblePerson } from './access.ts';
import { audited } from './audit.ts';
import { sessionFor } from './sign-in.ts';

const LIFETIME_MS = 7 * DAY_MS;
/** Showing a code does not cancel the card that was printed yesterday, unless that is about to expire. */
const MIN_TIME_LEFT_MS = DAY_MS;

type PersonCode = IssuedActivationCode & { person: codes.CodeHolder };

function newCodeRow(
  { vault, clock }: Context,
  { id, sessionEpoch }: codes.CodeHolder,
): codes.ActivationCodeRow {
  const code = newActivationCode(randomInt);
  return {
    personId: id,
    codeDigest: vault.digest(code),
    encryptedCode: vault.encrypt(code),
    sessionEpoch,
    expiresAt: new Date(clock.now().getTime() + LIFETIME_MS),
  };
}

async function codesOf(context: Context, people: codes.CodeHolder[]): Promise<PersonCode[]> {
  const { db, clock, vault, settings } = context;
  const ids = people.map(({ id }) => id);
  const kept = await codes.findActivationCodes(db, ids, new Date(clock.now().getTime() + MIN_TIME_LEFT_MS));
  const keptByPerson = new Map(kept.map((row) => [row.personId, row]));
  const issued = people.map((person) => ({
    person,
    row: keptByPerson.get(person.id) ?? newCodeRow(context, person),
  }));
  await codes.replaceActivationCodes(
    db,
    issued.map(({ row }) => row),
  );
  return issued.map(({ person, row }) => {
    const code = vault.decrypt(row.encryptedCode) as string;
    return {
      person,
      code,
      url: activationUrl(settings.PUBLIC_URL, code),
      expiresAt: row.expiresAt.toISOString(),
    };
  });
}

/** Each showing is logged, since whoever sees a code can sign in with it. */
export function issueCodes(context: Context, actor: Actor, personIds: string[]): Promise<PersonCode[]> {
  return audited(context, actor, async (context, record) => {
    const named = await codes.lockCodeHolders(context.db, actor.companyId, personIds);
    if (named.length < new Set(personIds).size) throw new ApiError('not_found');
    const people = named.filter(needsActivationCode);
    if (people.length === 0) throw new ApiError('activation_not_needed');

    const issued: PersonCode[] = [];
    for (const batch of batchesOf(people)) issued.push(...(await codesOf(context, batch)));
    for (const { id } of people) record({ action: 'activation_code.issued', personId: id });
    return issued;
  });
}

export async function issueActivationCode(
  context: Context,
  actor: Actor,
  personId: string,
): Promise<IssuedActivationCode> {
  return orNotFound((await issueCodes(context, actor, [personId]))[0]);
}

export function revokeActivationCode(context: Context, actor: Actor, personId: string): Promise<void> {
  return audited(context, actor, async (context, record) => {
    await visiblePerson(context, actor, personId);
    await codes.deleteActivationCode(context.db, personId);
    record({ action: 'activation_code.revoked', personId });
  });
}

export async function activate(context: Context, { code, language }: ActivationRequest): Promise<Session> {
  const { db, vault, clock } = context;
  const stored = await codes.takeActivationCode(db, vault.digest(code));
  const holder = stored && (await findAccountHolder(db, stored.personId));
  const isValid =
    holder &&
    needsActivationCode(holder) &&
    holder.sessionEpoch === stored.sessionEpoch &&
    stored.expiresAt > clock.now();
  if (!isValid) throw new ApiError('activation_code_wrong');
  return sessionFor(context, await updatePerson(db, holder.id, { language }));
}
