import type { Upload } from '@batente/domain';
import { and, desc, eq, inArray, lt, not, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
import { uploads } from '../db/schema/uploads.ts';

export interface StoredUpload extends Upload {
  personId: string;
  content: Buffer;
}

// PostgreSQL knows a value's length without reading it.
const description = {
  id: uploads.id,
  name: uploads.name,
  mimeType: uploads.mimeType,
  size: sql<number>`octet_length(${uploads.content})`,
};
const whole = { ...description, personId: uploads.personId, content: uploads.content };
const unclaimed = not(uploads.claimed);

export async function insertUpload(db: Database, values: typeof uploads.$inferInsert): Promise<Upload> {
  return onlyRow(await db.insert(uploads).values(values).returning(description));
}

export async function findUpload(
  db: Database,
  companyId: string,
  id: string,
): Promise<StoredUpload | undefined> {
  const [row] = await db
    .select(whole)
    .from(uploads)
    .innerJoin(people, eq(people.id, uploads.personId))
    .where(and(eq(uploads.id, id), eq(people.companyId, companyId)));
  return row;
}

export function findDescriptions(db: Database, ids: string[]): Promise<Upload[]> {
  return db.select(description).from(uploads).where(inArray(uploads.id, ids));
}

/** One at a time, since years of them would not fit in memory. */
export async function* eachClaimedUpload(db: Database, personId: string): AsyncIterable<StoredUpload> {
  const claimed = await db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(eq(uploads.personId, personId), uploads.claimed))
    .orderBy(uploads.createdAt);
  for (const { id } of claimed) yield* await db.select(whole).from(uploads).where(eq(uploads.id, id));
}

/** Returns how many of them were the uploader's and still free. */
export async function markClaimed(
  db: Database,
  uploaderId: string,
  ids: string[],
  ownerId: string,
): Promise<number> {
  const rows = await db
    .update(uploads)
    .set({ claimed: true, personId: ownerId })
    .where(and(inArray(uploads.id, ids), eq(uploads.personId, uploaderId), unclaimed))
    .returning({ id: uploads.id });
  return rows.length;
}

export async function keepNewestUnclaimed(db: Database, personId: string, count: number): Promise<void> {
  const older = db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(eq(uploads.personId, personId), unclaimed))
    .orderBy(desc(uploads.createdAt))
    .offset(count);
  // Asked again, so that a file claimed while this statement waits for it is spared.
  await db.delete(uploads).where(and(inArray(uploads.id, older), unclaimed));
}

export async function deleteUnclaimedBefore(db: Database, moment: Date): Promise<void> {
  await db.delete(uploads).where(and(unclaimed, lt(uploads.createdAt, moment)));
}
