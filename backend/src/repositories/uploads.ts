import type { Upload } from '@batente/domain';
import { and, desc, eq, inArray, lt, not, sql } from 'drizzle-orm';
import { type Database, onlyRow } from '../db/connection.ts';
import { people } from '../db/schema/people.ts';
import { uploads } from '../db/schema/uploads.ts';

export interface StoredUpload extends Upload {
  personId: string;
  /** Read from the database piece by piece, as it is consumed. */
  content: AsyncIterable<Buffer>;
}

const PIECE_BYTES = 512 * 1024;

// PostgreSQL knows a value's length without reading it.
const description = {
  id: uploads.id,
  name: uploads.name,
  mimeType: uploads.mimeType,
  size: sql<number>`octet_length(${uploads.content})`,
};
const withOwner = { ...description, personId: uploads.personId };
const unclaimed = not(uploads.claimed);

export async function insertUpload(db: Database, values: typeof uploads.$inferInsert): Promise<Upload> {
  return onlyRow(await db.insert(uploads).values(values).returning(description));
}

async function* piecesOf(db: Database, { id, size }: Upload): AsyncIterable<Buffer> {
  for (let start = 0; start < size; start += PIECE_BYTES) {
    const piece = sql<Buffer>`substr(${uploads.content}, ${start + 1}, ${PIECE_BYTES})`;
    yield onlyRow(await db.select({ piece }).from(uploads).where(eq(uploads.id, id))).piece;
  }
}

export async function findUpload(
  db: Database,
  companyId: string,
  id: string,
): Promise<StoredUpload | undefined> {
  const [row] = await db
    .select(withOwner)
    .from(uploads)
    .innerJoin(people, eq(people.id, uploads.personId))
    .where(and(eq(uploads.id, id), eq(people.companyId, companyId)));
  return row && { ...row, content: piecesOf(db, row) };
}

export function findDescriptions(db: Database, ids: string[]): Promise<Upload[]> {
  return db.select(description).from(uploads).where(inArray(uploads.id, ids));
}

export async function findClaimedUploads(db: Database, personId: string): Promise<StoredUpload[]> {
  const rows = await db
    .select(withOwner)
    .from(uploads)
    .where(and(eq(uploads.personId, personId), uploads.claimed))
    .orderBy(uploads.createdAt);
  return rows.map((row) => ({ ...row, content: piecesOf(db, row) }));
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
  // A file that is being claimed, or deleted by another upload, is skipped: waiting for it could deadlock.
  const free = db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(inArray(uploads.id, older), unclaimed))
    .for('update', { skipLocked: true });
  await db.delete(uploads).where(inArray(uploads.id, free));
}

export async function deleteUnclaimedBefore(db: Database, moment: Date): Promise<void> {
  await db.delete(uploads).where(and(unclaimed, lt(uploads.createdAt, moment)));
}

export async function deleteUpload(db: Database, id: string): Promise<void> {
  await db.delete(uploads).where(eq(uploads.id, id));
}
