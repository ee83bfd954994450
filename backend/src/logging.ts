import type { FastifyBaseLogger } from 'fastify';

const REPEAT_AFTER_MS = 10_000;

const recentFailures = new Map<string, { reasons: Set<string>; since: number; repeats: number }>();

/** Drizzle wraps PostgreSQL's error in one whose message lists the values of the query. */
export function causeOf(error: unknown): unknown {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return error instanceof Error && error.cause ? causeOf(error.cause) : error;
}

export function reasonOf(error: unknown): string {
  const cause = causeOf(error);
  return cause instanceof Error ? cause.message : String(cause);
}

/** An outage fails thousands of requests or jobs for a few reasons in turn, so repeats are counted into the next line. */
export function logFailure(log: FastifyBaseLogger, what: string, error: unknown): void {
  const reason = reasonOf(error);
  const now = performance.now();
  const recent = recentFailures.get(what) ?? { reasons: new Set(), since: now, repeats: 0 };
  recentFailures.set(what, recent);
  if (now - recent.since >= REPEAT_AFTER_MS) {
    recent.reasons.clear();
    recent.since = now;
  }
  if (recent.reasons.has(reason)) {
    recent.repeats++;
    return;
  }
  const cause = causeOf(error);
  log.error({ stack: cause instanceof Error ? cause.stack : reason, repeats: recent.repeats }, what);
  recent.reasons.add(reason);
  recent.repeats = 0;
}
