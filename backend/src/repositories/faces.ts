import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { faceAttempts, faceBlocks, faceErasures, faceTemplates } from '../db/schema/faces.ts';
import { updatePerson } from './people.ts';

type TemplateRow = typeof faceTemplates.$inferSelect;

export async function findTemplate(db: Database, personId: string): Promise<TemplateRow | undefined> {
  const [template] = await db.select().from(faceTemplates).where(eq(faceTemplates.personId, personId));
  return template;
}

export async function putTemplate(db: Database, template: TemplateRow): Promise<void> {
  // Colleagues' lookalike alerts were about this person's old template.
  await db
    .update(faceTemplates)
    .set({ lookalikeId: null })
    .where(eq(faceTemplates.lookalikeId, template.personId));
  await db
    .insert(faceTemplates)
    .values(template)
    .onConflictDoUpdate({ target: faceTemplates.personId, set: template });
  await db
    .update(faceErasures)
    .set({ enrolledAgainAt: template.consentedAt })
    .where(and(eq(faceErasures.personId, template.personId), isNull(faceErasures.enrolledAgainAt)));
  await updatePerson(db, template.personId, {
    faceEnrolledAt: template.consentedAt,
    everEnrolled: true,
    selfEnrollmentAllowed: false,
  });
}

export async function deleteTemplate(db: Database, personId: string, erasedAt: Date): Promise<void> {
  await updatePerson(db, personId, { faceEnrolledAt: null, selfEnrollmentAllowed: false });
  const { rowCount } = await db.delete(faceTemplates).where(eq(faceTemplates.personId, personId));
  if (rowCount) await db.insert(faceErasures).values({ personId, erasedAt });
}

export async function updateMisses(db: Database, personId: string, misses: number): Promise<void> {
  await db.update(faceTemplates).set({ misses }).where(eq(faceTemplates.personId, personId));
}

/** Returns the ids that had not been reported before. */
export async function insertAttempts(db: Database, personId: string, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await db
    .insert(faceAttempts)
    .values(ids.map((id) => ({ personId, id })))
    .onConflictDoNothing()
    .returning();
  return new Set(rows.map((row) => row.id));
}

export async function insertBlock(db: Database, block: typeof faceBlocks.$inferInsert): Promise<void> {
  await db.insert(faceBlocks).values(block);
}

export async function endBlocks(db: Database, personId: string, now: Date): Promise<void> {
  await updatePerson(db, personId, { faceMismatches: 0, faceBlockedUntil: null });
  await db
    .update(faceBlocks)
    .set({ endsAt: now })
    .where(and(eq(faceBlocks.personId, personId), gt(faceBlocks.endsAt, now)));
}
