import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/batente_dev';

const NO_SUCH_DATABASE = '3D000';

export function urlOfDatabase(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await runOnce(
    urlOfDatabase('postgres'),
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runOnce(urlOfDatabase('postgres'), `drop database ${pg.escapeIdentifier(name)} with (force)`);
}

export async function ensureDevDatabase(): Promise<void> {
  await runOnce(DATABASE_URL, 'select').catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)));
  });
}
