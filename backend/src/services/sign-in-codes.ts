import { randomInt } from 'node:crypto';
import { ApiError, DAY_MS, MINUTE_MS } from '@batente/domain';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context.ts';
import * as stored from '../repositories/sign-in-codes.ts';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const THROTTLE_MS = 15 * MINUTE_MS;
const KNOWN_NETWORK_MS = 90 * DAY_MS;

// A caller is one address from one network, so a stranger uses up their own allowance and not the owner's.
const MAX_TRIES_PER_CODE = 5;
const MAX_CODES = { perCaller: 5, perAddress: 30 };
const MAX_FAILURES_A_DAY = { perCaller: 15, perAddress: 60, perNetwork: 100 };
// A phone may change networks between asking and typing. Each further code would make a guess likelier to hit.
const MAX_CODES_COMPARED = 2;

/** One IPv6 subscriber has a whole /56 to choose addresses from. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 7).join('.');
}

export function callerOf({ vault }: Context, email: string, ip: string): stored.Caller {
  return { email, network: vault.digest(networkOf(ip)) };
}

/** Call it in a transaction. */
export async function issueCode({ db, clock, vault }: Context, caller: stored.Caller): Promise<string> {
  await stored.lockAddress(db, caller.email);
  const now = clock.now();
  const codes = await stored.findCodes(db, caller.email, now);
  const ownRequests = codes.find(({ network }) => network === caller.network)?.requests ?? 0;
  const allRequests = codes.reduce((sum, { requests }) => sum + requests, 0);
  const throttled =
    ownRequests >= MAX_CODES.perCaller ||
    (allRequests >= MAX_CODES.perAddress && !(await stored.isKnownNetwork(db, caller)));
  if (throttled) throw new ApiError('too_many_codes');

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await stored.replaceCode(db, {
    ...caller,
    codeDigest: vault.digest(caller.email + code),
    requests: ownRequests + 1,
    expiresAt: new Date(now.getTime() + CODE_LIFETIME_MS),
    throttleEndsAt: new Date(now.getTime() + THROTTLE_MS),
  });
  return code;
}

/** Returns the caller's own failures of the last day, or throws if they may not try again. */
async function requireTryLeft({ db, clock }: Context, caller: stored.Caller): Promise<stored.FailureRow[]> {
  const since = new Date(clock.now().getTime() - DAY_MS);
  const all = await stored.findFailures(db, caller.email, since);
  const own = all.filter(({ network }) => network === caller.network);
  const { perCaller, perAddress, perNetwork } = MAX_FAILURES_A_DAY;
  const throttled =
    own.length >= perCaller ||
    (all.length >= perAddress && !(await stored.isKnownNetwork(db, caller))) ||
    // A whole site may share its network with a guesser, so everyone there keeps their first try.
    (own.length > 0 && (await stored.networkHasFailed(db, caller.network, perNetwork, since)));
  if (throttled) throw new ApiError('too_many_wrong_codes');
  return own;
}

/** Call it in a transaction, and commit that also when the code is wrong. */
export async function checkCode(context: Context, caller: stored.Caller, code: string): Promise<boolean> {
  const { db, clock, vault } = context;
  await stored.lockAddress(db, caller.email);
  const failures = await requireTryLeft(context, caller);
  const now = clock.now();
  const triesAt = ({ expiresAt }: stored.CodeRow): number =>
    failures.filter(({ at }) => at.getTime() > expiresAt.getTime() - CODE_LIFETIME_MS).length;
  const isOwn = ({ network }: stored.CodeRow): number => Number(network === caller.network);

  const isRight = (await stored.findCodes(db, caller.email, now))
    .filter((row) => row.expiresAt > now && triesAt(row) < MAX_TRIES_PER_CODE)
    .sort((a, b) => isOwn(b) - isOwn(a))
    .slice(0, MAX_CODES_COMPARED)
    .some(({ codeDigest }) => codeDigest === vault.digest(caller.email + code));
  if (!isRight) await stored.insertFailure(db, { ...caller, at: now });
  return isRight;
}

export function purgeOldSignIns({ db, clock }: Context): Promise<void> {
  const ago = (ms: number): Date => new Date(clock.now().getTime() - ms);
  return stored.deleteSignInRecords(db, {
    codes: ago(0),
    failures: ago(DAY_MS),
    networks: ago(KNOWN_NETWORK_MS),
  });
}
