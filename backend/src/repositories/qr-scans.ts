import type { QrClaims } from '@batente/domain';
import { and, eq, sql } from 'drizzle-orm';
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
  // The update changes nothing, but makes the statement return an earlier use too.
  const { rows } = await db.execute<{ punchId: string }>(sql`
    insert into ${spentQrCodes} (expires_at, companion_id, person_id, punch_id)
    select timestamptz 'epoch' + "expiresAt" * interval '1 millisecond', "companionId", "personId", "punchId"
    from json_to_recordset(${JSON.stringify([...firstOfEach.values()])})
      as used ("expiresAt" int8, "companionId" uuid, "personId" uuid, "punchId" uuid)
    on conflict (expires_at, companion_id, person_id) do update set punch_id = ${spentQrCodes.punchId}
    returning punch_id as "punchId"`);
  return new Set(rows.map(({ punchId }) => punchId));
}
