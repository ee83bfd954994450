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

/** Answers with the punches that were their person's first to use the code, now or when they were sent before. */
export async function markSpent(db: Database, uses: (Use & { punchId: string })[]): Promise<Set<string>> {
  if (uses.length === 0) return new Set();
  const keyOf = (use: Use): string => `${use.personId} ${use.companionId} ${use.expiresAt}`;
  const firstOfEach = new Map(uses.toReversed().map((use) => [keyOf(use), use]));
  const firstUses = await db
    .insert(spentQrCodes)
    .values([...firstOfEach.values()].map((use) => ({ ...use, expiresAt: new Date(use.expiresAt) })))
    // An update that changes nothing, so that an earlier use is returned too.
    .onConflictDoUpdate({
      target: [spentQrCodes.expiresAt, spentQrCodes.companionId, spentQrCodes.personId],
      set: { punchId: spentQrCodes.punchId },
    })
    .returning({ punchId: spentQrCodes.punchId });
  return new Set(firstUses.map(({ punchId }) => punchId));
}
