import { TransactionRollbackError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Database } from './db/connection.ts';
import type { Mailer } from './mail/mailer.ts';
import type { CompanyRow } from './repositories/companies.ts';
import type { PersonRow } from './repositories/people.ts';
import type { Scope } from './repositories/scope.ts';
import type { Tokens } from './security/tokens.ts';
import type { Vault } from './security/vault.ts';
import type { Settings } from './settings.ts';
import type { Signer } from './signing/certificate.ts';

export interface Clock {
  now(): Date;
}

/** All that services and jobs work with. */
export interface Context {
  db: Database;
  /** For what Drizzle cannot do: prepared statements and COPY streams. */
  pool: pg.Pool;
  clock: Clock;
  mailer: Mailer;
  settings: Settings;
  /** Null when no certificate is set. */
  signer: Signer | null;
  tokens: Tokens;
  vault: Vault;
  log: FastifyBaseLogger;
  /** Set inside `withoutSaving`. */
  willRollBack?: boolean;
}

/** An active person who has signed in, with or without a company. */
export interface AccountHolder extends PersonRow {
  company: CompanyRow | null;
  /** A team names them as its supervisor. */
  supervises: boolean;
}

/** The active member of a company who is making a request. */
export interface Actor extends AccountHolder {
  companyId: string;
  company: CompanyRow;
  /** Whose records the permission of this request covers. */
  scope: Scope;
}

/** Runs `work` with a context whose `db` is one transaction. */
export function inTransaction<T>(context: Context, work: (context: Context) => Promise<T>): Promise<T> {
  return context.db.transaction((db) => work({ ...context, db }));
}

/** Runs `work` in a transaction that is rolled back, to see what it would do. */
export async function withoutSaving<T>(context: Context, work: (context: Context) => Promise<T>): Promise<T> {
  let result!: T;
  await context.db
    .transaction(async (db) => {
      result = await work({ ...context, db, willRollBack: true });
      db.rollback();
    })
    .catch((error: unknown) => {
      if (!(error instanceof TransactionRollbackError)) throw error;
    });
  return result;
}
