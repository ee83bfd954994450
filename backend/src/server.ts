import fastify, { type FastifyInstance } from 'fastify';
import type { Context } from './context.ts';
import { connect } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';
import { serveApi } from './http/api.ts';
import { answerError } from './http/errors.ts';
import { RequestLog } from './http/request-log.ts';
import { addSecurityHeaders } from './http/security-headers.ts';
import { startJobs } from './jobs/runner.ts';
import { checkSecret } from './security/check-secret.ts';
import { createTokens } from './security/tokens.ts';
import { createVault } from './security/vault.ts';
import { startHeartbeat } from './services/ledger/availability.ts';
import { failWithSetting, trustedProxies } from './settings.ts';
import { loadSigner, signerAt } from './signing/certificate.ts';

const SILENT_CONNECTION_MS = 300_000;
const LEDGER_STATEMENT_MS = 10_000;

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
    logger: {
      level: settings.LOG_LEVEL,
      formatters: { level: (level) => ({ level }) },
      timestamp: () => `,"time":"${new Date().toISOString()}"`,
    },
    logController: new RequestLog(),
    trustProxy: trustedProxies(settings),
    connectionTimeout: SILENT_CONNECTION_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  const signer = await loadSigner(settings);
  if (signer && !signerAt(signer, clock.now()))
    http.log.warn('SIGNING_PFX has expired, so nothing is signed');
  if (signer?.chain.length === 0) http.log.warn("SIGNING_PFX lacks its authorities' certificates");
  const { db, pool } = connect(settings.DATABASE_URL, http.log);
  const vault = createVault(settings.APP_SECRET);
  const tokens = createTokens(vault, clock);
  const context: Context = { db, pool, clock, mailer, settings, signer, tokens, vault, log: http.log };
  // Sync has its own connections, so that slow downloads never make a punch wait for one.
  // They also give up on a database that went silent, which would hold up a whole company.
  // One stays open, so that the first punch after a quiet spell does not wait to connect.
  const ledgerContext: Context = {
    ...context,
    ...connect(settings.DATABASE_URL, http.log, { min: 1, max: 5, query_timeout: LEDGER_STATEMENT_MS }),
  };

  await migrateDatabase(pool, settings.RECORDER_NUMBER).catch(failWithSetting('DATABASE_URL'));
  await checkSecret(context);
  const stopHeartbeat = await startHeartbeat(ledgerContext);
  const jobs = startJobs(context);
  http.addHook('onClose', async () => {
    await stopHeartbeat();
    await Promise.all([jobs.stop(), pool.end(), ledgerContext.pool.end()]);
  });

  http.setErrorHandler(answerError);
  addSecurityHeaders(http, settings);
  await serveApi(http, (route) =>
    route === 'syncPunches' || route === 'syncSharedClock' ? ledgerContext : context,
  );
  return { http, context };
}
