import type { Context } from '../context.ts';
import { findAnyEncryptedTemplate, keepFirstSecretCheck } from '../repositories/installation.ts';

/** With another secret the server would start, sign everyone out and be unable to read a face template. */
export async function checkSecret({ db, vault }: Context): Promise<void> {
  function requireReadable(ciphertext: string | undefined): void {
    try {
      if (ciphertext) vault.decrypt(ciphertext);
    } catch {
      throw new Error(
        'APP_SECRET is not the one that this database was set up with. To change it, see docs/production.md.',
      );
    }
  }
  // A database from 1.0.0 has no check yet, and must not be given one for a wrong secret.
  requireReadable(await findAnyEncryptedTemplate(db));
  requireReadable(await keepFirstSecretCheck(db, vault.encrypt('batente')));
}
