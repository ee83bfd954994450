import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { people } from '../db/schema/people.ts';
import { activationCodes } from '../db/schema/sign-in.ts';
import type { PersonRow } from './people.ts';

export type ActivationCodeRow = typeof activationCodes.$inferSelect;

export type CodeHolder = Pick<
  PersonRow,
  'id' | 'role' | 'active' | 'email' | 'displayName' | 'employeeNumber' | 'sessionEpoch'
>;

export function lockCodeHolders(db: Database, companyId: string, personIds: string[]): Promise<CodeHolder[]> {
  const { id, role, active, email, displayName, employeeNumber, sessionEpoch } = people;
  return db
    .select({ id, role, active, email, displayName, employeeNumber, sessionEpoch })
    .from(people)
    .where(and(eq(people.companyId, companyId), isAmong(id, personIds)))
    .orderBy(id)
    .for('no key update');
}

/** Those that still work at that moment. */
export async function findActivationCodes(
  db: Database,
  personIds: string[],
  at: Date,
): Promise<ActivationCodeRow[]> {
  const rows = await db
    .select({ code: activationCodes })
    .from(activationCodes)
    .innerJoin(
      people,
      and(eq(people.id, activationCodes.personId), eq(people.sessionEpoch, activationCodes.sessionEpoch)),
    )
    .where(and(isAmong(people.id, personIds), gt(activationCodes.expiresAt, at)));
  return rows.map(({ code }) => code);
}

export async function replaceActivationCodes(db: Database, rows: ActivationCodeRow[]): Promise<void> {
  await db.execute(sql`
    insert into ${activationCodes} (person_id, code_digest, encrypted_code, session_epoch, expires_at)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as code ("personId" uuid, "codeDigest" text, "encryptedCode" text, "sessionEpoch" int, "expiresAt" timestamptz)
    on conflict (person_id) do update set code_digest = excluded.code_digest, encrypted_code = excluded.encrypted_code,
      session_epoch = excluded.session_epoch, expires_at = excluded.expires_at`);
}

/** Of two requests with one code, only one gets the row. */
export async function takeActivationCode(
  db: Database,
  codeDigest: string,
): Promise<ActivationCodeRow | undefined> {
  const [row] = await db
    .delete(activationCodes)
    .where(eq(activationCodes.codeDigest, codeDigest))
    .returning();
  return row;
}

export async function deleteActivationCode(db: Database, personId: string): Promise<void> {
  await db.delete(activationCodes).where(eq(activationCodes.personId, personId));
}
