import { eq, lt } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idempotentWrites } from '../db/schema/idempotency.ts';

export type IdempotentWrite = typeof idempotentWrites.$inferSelect;

/** Of several requests with one id, only the first gets true. */
export async function claimWrite(
  db: Database,
  write: typeof idempotentWrites.$inferInsert,
): Promise<boolean> {
  const claimed = await db.insert(idempotentWrites).values(write).onConflictDoNothing().returning();
  return claimed.length > 0;
}

export async function findWrite(db: Database, id: string): Promise<IdempotentWrite | undefined> {
  const [write] = await db.select().from(idempotentWrites).where(eq(idempotentWrites.id, id));
  return write;
}

export async function storeAnswer(db: Database, id: string, encryptedAnswer: string): Promise<void> {
  await db.update(idempotentWrites).set({ encryptedAnswer }).where(eq(idempotentWrites.id, id));
}

export async function deleteWrite(db: Database, id: string): Promise<void> {
  await db.delete(idempotentWrites).where(eq(idempotentWrites.id, id));
}

export async function deleteWritesBefore(db: Database, moment: Date): Promise<void> {
  await db.delete(idempotentWrites).where(lt(idempotentWrites.startedAt, moment));
}
