import type { QrClaims } from '@batente/domain';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { spentQrCodes } from '../db/schema/qr.ts';

interface Use extends QrClaims {
  personId: string;
}

export async function isSpent(db: Database, { personId, companionId, expiresAt }: Use): Promise<boolean> {
  const sameUse = and(
    eq(spentQrCodes.expiresAt, new Date(expiresAt)),
    eq(spentQrCodes.companionId, companionId),
    eq(spentQrCodes.personId, personId),
  );
  return (await db.$count(spentQrCodes, sameUse)) > 0;
}

/** Answers with the punches that were their person's first to use the code. */
export async function markSpent(db: Database, uses: (Use & { punchId: string })[]): Promise<Set<string>> {
  if (uses.length === 0) return new Set();
  const firstUses = await db
    .insert(spentQrCodes)
    .values(uses.map((use) => ({ ...use, expiresAt: new Date(use.expiresAt) })))
    .onConflictDoNothing()
    .returning({ punchId: spentQrCodes.punchId });
  return new Set(firstUses.map(({ punchId }) => punchId));
}
