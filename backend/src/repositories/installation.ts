import { isNull, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { badges } from '../db/schema/badges.ts';
import { faceTemplates } from '../db/schema/faces.ts';
import { installation } from '../db/schema/installation.ts';
import { people } from '../db/schema/people.ts';
import { companions, pairingOffers } from '../db/schema/qr.ts';
import { signInCodes } from '../db/schema/sign-in.ts';

export async function findAnyEncryptedTemplate(db: Database): Promise<string | undefined> {
  const [template] = await db.select().from(faceTemplates).limit(1);
  return template?.encryptedVector;
}

/** Returns the stored check, which is the given one only at the first start. */
export async function keepFirstSecretCheck(db: Database, secretCheck: string): Promise<string> {
  await db.insert(installation).values({ secretCheck }).onConflictDoNothing();
  return onlyRow(await db.select().from(installation)).secretCheck;
}

export async function hasBatenteTables(db: Database): Promise<boolean> {
  const { rows } = await db.execute<{ found: boolean }>(
    sql`select to_regclass('punches') is not null as found`,
  );
  return onlyRow(rows).found;
}

export async function endAllSessions(db: Database, now: Date): Promise<void> {
  // Adding 1 to each epoch is not enough: a token issued after the backup was taken may carry that very epoch.
  const unusedEpoch = Math.floor((now.getTime() - Date.UTC(2026, 0)) / 1000);
  await db.transaction(async (db) => {
    await db.update(people).set({ sessionEpoch: sql`greatest(${people.sessionEpoch} + 1, ${unusedEpoch})` });
    await db.update(companions).set({ revokedAt: now }).where(isNull(companions.revokedAt));
    await db.update(badges).set({ revokedAt: now }).where(isNull(badges.revokedAt));
    await db.delete(pairingOffers);
    await db.delete(signInCodes);
  });
}
