import type { FastifyBaseLogger } from 'fastify';

/** Logs only the innermost stack, because Drizzle's own message lists the values of the query. */
export function logFailure(log: FastifyBaseLogger, what: string, error: unknown): void {
  const cause = error instanceof Error && error.cause ? error.cause : error;
  log.error({ stack: cause instanceof Error ? cause.stack : String(cause) }, what);
}
