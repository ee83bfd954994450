import type { SecretStore } from '@batente/client';
import { ignoreError, parseStored } from '@batente/client/offline';
import { type FaceTemplate, packedVector } from '@batente/domain';
import { z } from 'zod';

const KEY = 'face-template';

/** Stored on people's phones, so every later version of the app must still read it. */
const storedTemplate = z.object({
  format: z.literal(1),
  personId: z.string(),
  engine: z.string().nullable(),
  enrolledAt: z.string(),
  // As JSON numbers it would pass the 2 KB that some iPhones allow a secret.
  vector: packedVector,
});

/** Null when there is none or it cannot be read, in which case the server has another copy. */
export async function readTemplate(secrets: SecretStore, personId: string): Promise<FaceTemplate | null> {
  const stored = parseStored(storedTemplate, await secrets.read(KEY).catch(ignoreError));
  return stored?.personId === personId ? stored : null;
}

export async function keepTemplate(
  secrets: SecretStore,
  personId: string,
  template: FaceTemplate,
): Promise<void> {
  await secrets
    .write(KEY, JSON.stringify(storedTemplate.encode({ format: 1, personId, ...template })))
    .catch(ignoreError);
}

export async function forgetTemplate(secrets: SecretStore): Promise<void> {
  await secrets.remove(KEY).catch(ignoreError);
}
