import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/server/database.ts';

/** A database on the server at DATABASE_URL: empty, or a copy of `template`. */
export async function createThrowawayDatabase(template?: string) {
  const name = `batente_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  return { name, url: urlOfDatabase(name), drop: () => dropDatabase(name) };
}
