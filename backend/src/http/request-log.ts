import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { logFailure } from '../logging.ts';

const SLOW_MS = 2000;

/** A route's pattern and never its address, which carries the names and e-mails that were searched for. */
export const routeOf = (request: FastifyRequest): string =>
  `${request.method} ${request.routeOptions.url ?? '(no route)'}`;

/** One line for each request that was refused or slow. The others get theirs at the level `debug`. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { statusCode: status, elapsedTime } = reply;
    const level = elapsedTime > SLOW_MS ? 'warn' : status >= 400 ? 'info' : 'debug';
    if (level === 'debug' && request.log.level !== 'debug') return;
    request.log[level]({ status, ms: Math.round(elapsedTime), ip: request.ip }, routeOf(request));
  }

  override streamError(error: Error & { code?: string }, request: FastifyRequest): void {
    const cancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!cancelled) logFailure(request.log, `${routeOf(request)} broke off`, error);
  }
}
