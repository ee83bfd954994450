import { and, eq, lt, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { signInCodes } from '../db/schema/people.ts';

type CodeRow = typeof signInCodes.$inferSelect;

/** Replaces the address's code, unless it has used up its requests. */
export async function replaceCode(
  db: Database,
  code: Omit<CodeRow, 'requests'>,
  maxRequests: number,
  now: Date,
): Promise<boolean> {
  const throttleEnded = lte(signInCodes.throttleEndsAt, now);
  const stored = await db
    .insert(signInCodes)
    .values({ ...code, requests: 1 })
    .onConflictDoUpdate({
      target: signInCodes.email,
      set: { ...code, requests: sql`case when ${throttleEnded} then 1 else ${signInCodes.requests} + 1 end` },
      setWhere: or(throttleEnded, lt(signInCodes.requests, maxRequests)),
    })
    .returning({ email: signInCodes.email });
  return stored.length > 0;
}

export async function lockCode(db: Database, email: string): Promise<CodeRow | undefined> {
  const [code] = await db.select().from(signInCodes).where(eq(signInCodes.email, email)).for('update');
  return code;
}

export async function spendTry(db: Database, email: string): Promise<void> {
  await db
    .update(signInCodes)
    .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
    .where(eq(signInCodes.email, email));
}

export async function deleteCode(db: Database, email: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteSpentCodes(db: Database, now: Date): Promise<void> {
  await db
    .delete(signInCodes)
    .where(and(lt(signInCodes.expiresAt, now), lt(signInCodes.throttleEndsAt, now)));
}
