import { and, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { badges } from '../db/schema/badges.ts';

export type BadgeRow = typeof badges.$inferSelect;

const inForceFor = (personIds: string[]): SQL | undefined =>
  and(isAmong(badges.personId, personIds), isNull(badges.revokedAt));

export function findBadgesInForce(db: Database, personIds: string[]): Promise<BadgeRow[]> {
  return db.select().from(badges).where(inForceFor(personIds));
}

/** Revoked ones too. */
export function findBadges(db: Database, digests: string[]): Promise<BadgeRow[]> {
  return db.select().from(badges).where(inArray(badges.digest, digests));
}

/** Skips whoever has a badge in force, and answers with those who got one. */
export async function insertBadges(
  db: Database,
  offered: Pick<BadgeRow, 'personId' | 'digest' | 'encryptedCode'>[],
  issuedAt: Date,
): Promise<string[]> {
  const { rows } = await db.execute<{ personId: string }>(sql`
    insert into ${badges} (person_id, digest, encrypted_code, issued_at)
    select *, ${issuedAt}::timestamptz
    from json_to_recordset(${JSON.stringify(offered)}) as badge ("personId" uuid, digest text, "encryptedCode" text)
    order by "personId" on conflict do nothing returning person_id as "personId"`);
  return rows.map(({ personId }) => personId);
}

/** Answers with how many were in force. */
export async function revokeBadges(db: Database, personIds: string[], revokedAt: Date): Promise<number> {
  return (await db.update(badges).set({ revokedAt }).where(inForceFor(personIds))).rowCount ?? 0;
}
