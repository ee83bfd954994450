import type { Database } from '../db/connection.ts';
import { faceTemplates } from '../db/schema/faces.ts';

/** Something that was encrypted with this installation's secret, if anything has been. */
export async function findAnyCiphertext(db: Database): Promise<string | undefined> {
  const [template] = await db.select().from(faceTemplates).limit(1);
  return template?.encryptedVector;
}
