import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/server/database.ts';

/** An empty database on the server at DATABASE_URL. */
export async function createThrowawayDatabase() {
  const name = `batente_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: urlOfDatabase(name), drop: () => dropDatabase(name) };
}
