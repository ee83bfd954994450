import { and, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { knownNetworks, signInCodes, signInFailures } from '../db/schema/sign-in.ts';

export type CodeRow = typeof signInCodes.$inferSelect;
export type FailureRow = typeof signInFailures.$inferSelect;

/** Who is signing in: an address, from a network. */
export interface Caller {
  email: string;
  network: string;
}

const isOf = (table: typeof signInFailures | typeof knownNetworks, caller: Caller): SQL | undefined =>
  and(eq(table.email, caller.email), eq(table.network, caller.network));

/** Until the transaction ends, so that simultaneous requests for one address are counted one after another. */
export async function lockAddress(db: Database, email: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('sign-in'), hashtext(${email}))`);
}

/** The newest first. One may have expired and still count toward the throttle. */
export function findCodes(db: Database, email: string, now: Date): Promise<CodeRow[]> {
  return db
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), gt(signInCodes.throttleEndsAt, now)))
    .orderBy(desc(signInCodes.expiresAt));
}

export async function replaceCode(db: Database, code: CodeRow): Promise<void> {
  await db
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: [signInCodes.email, signInCodes.network], set: code });
}

export function findFailures(db: Database, email: string, since: Date): Promise<FailureRow[]> {
  return db
    .select()
    .from(signInFailures)
    .where(and(eq(signInFailures.email, email), gt(signInFailures.at, since)));
}

export async function networkHasFailed(
  db: Database,
  network: string,
  times: number,
  since: Date,
): Promise<boolean> {
  const rows = await db
    .select({ at: signInFailures.at })
    .from(signInFailures)
    .where(and(eq(signInFailures.network, network), gt(signInFailures.at, since)))
    .offset(times - 1)
    .limit(1);
  return rows.length > 0;
}

export async function insertFailure(db: Database, failure: FailureRow): Promise<void> {
  await db.insert(signInFailures).values(failure);
}

export async function isKnownNetwork(db: Database, caller: Caller): Promise<boolean> {
  return (await db.$count(knownNetworks, isOf(knownNetworks, caller))) > 0;
}

/** Spends the address's codes and forgives the caller's typing mistakes. */
export async function recordSignIn(db: Database, caller: Caller, signedInAt: Date): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.email, caller.email));
  await db.delete(signInFailures).where(isOf(signInFailures, caller));
  await db
    .insert(knownNetworks)
    .values({ ...caller, signedInAt })
    .onConflictDoUpdate({ target: [knownNetworks.email, knownNetworks.network], set: { signedInAt } });
}

/** For an address that no longer belongs to anyone, in any company, and for any that its owner had before. */
export async function forgetUnusedAddress(db: Database, email: string): Promise<void> {
  const unused = sql`not exists (select from people where people.email = ${email})`;
  for (const table of [signInCodes, signInFailures])
    await db.delete(table).where(and(eq(table.email, email), unused));
  await db
    .delete(knownNetworks)
    .where(sql`not exists (select from people where email = known_networks.email)`);
}

export async function deleteSignInRecords(
  db: Database,
  before: { codes: Date; failures: Date; networks: Date },
): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.throttleEndsAt, before.codes));
  await db.delete(signInFailures).where(lt(signInFailures.at, before.failures));
  await db.delete(knownNetworks).where(lt(knownNetworks.signedInAt, before.networks));
}
