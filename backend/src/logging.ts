import type { FastifyBaseLogger } from 'fastify';

const REPEAT_AFTER_MS = 10_000;

const lastFailures = new Map<string, { reason: string; loggedAt: number; repeats: number }>();

/** Drizzle wraps PostgreSQL's error in one whose message lists the values of the query. */
export function causeOf(error: unknown): unknown {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return error instanceof Error && error.cause ? causeOf(error.cause) : error;
}

export function reasonOf(error: unknown): string {
  const cause = causeOf(error);
  return cause instanceof Error ? cause.message : String(cause);
}

/** An outage fails thousands of requests or jobs alike, so repeats are counted into the next line. */
export function logFailure(log: FastifyBaseLogger, what: string, error: unknown): void {
  const reason = reasonOf(error);
  const last = lastFailures.get(what);
  if (last?.reason === reason && performance.now() - last.loggedAt < REPEAT_AFTER_MS) {
    last.repeats++;
    return;
  }
  lastFailures.set(what, { reason, loggedAt: performance.now(), repeats: 0 });
  const cause = causeOf(error);
  log.error({ stack: cause instanceof Error ? cause.stack : reason, repeats: last?.repeats }, what);
}
