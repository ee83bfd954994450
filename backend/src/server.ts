import fastify, { type FastifyInstance, LogController } from 'fastify';
import type { Context } from './context.ts';
import { connect } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';
import { serveApi } from './http/api.ts';
import { answerError } from './http/errors.ts';
import { addSecurityHeaders } from './http/security-headers.ts';
import { startJobs } from './jobs/runner.ts';
import { createTokens } from './security/tokens.ts';
import { createVault } from './security/vault.ts';

export interface Server {
  http: FastifyInstance;
  context: Context;
}

/** Migrates the database, starts the background jobs and returns the API, not yet listening. */
export async function buildServer({
  settings,
  mailer,
  clock,
}: Pick<Context, 'settings' | 'mailer' | 'clock'>): Promise<Server> {
  const http = fastify({
    logger: { level: settings.LOG_LEVEL },
    // Addresses carry names and e-mails that were searched for.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: answerError,
  });
  const { db, pool } = connect(settings.DATABASE_URL, http.log);
  const vault = createVault(settings.APP_SECRET);
  const tokens = createTokens(vault, clock);
  const context: Context = { db, pool, clock, mailer, settings, tokens, vault, log: http.log };

  await migrateDatabase(pool);
  const jobs = await startJobs(context);
  http.addHook('onClose', async () => {
    await jobs.stop();
    await pool.end();
  });

  http.setErrorHandler(answerError);
  await addSecurityHeaders(http, settings);
  await serveApi(http, context);
  return { http, context };
}
