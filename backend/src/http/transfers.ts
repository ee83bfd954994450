import type { IncomingMessage } from 'node:http';
import { ApiError, type Route } from '@batente/domain';
import type { FastifyReply } from 'fastify';
import { createWorkLimit } from '../work-limit.ts';

// The limits are the process's own, like the memory that they protect. An upload is held whole, and a download is not.
const uploads = createWorkLimit({ total: 10, perCaller: 2, maxWaitMs: 8000 });
const downloads = createWorkLimit({ total: 40, perCaller: 4, maxWaitMs: 8000 });

let pausedBodies = 0;

/**
 * A browser reads no answer until it has sent everything. Node would drop the body at full speed, and a hundred of
 * those at once leave other requests no turn. Here all of them together get about one chunk a millisecond.
 */
function discardSlowly(body: IncomingMessage): void {
  body.on('data', () => {
    body.pause();
    setTimeout(() => {
      pausedBodies--;
      body.resume();
    }, ++pausedBodies);
  });
}

function sentOrCut({ raw, request: { socket } }: FastifyReply): Promise<void> {
  return new Promise((resolve) => {
    if (socket.destroyed) return resolve();
    socket.once('close', resolve);
    raw.once('close', () => {
      socket.off('close', resolve);
      resolve();
    });
  });
}

/** On a route that takes or answers a file, waits for a turn before `answer`, and keeps it until the reply has gone. */
export function withTransferLimit(route: Route, reply: FastifyReply, answer: () => unknown): unknown {
  if (route.body !== 'file' && route.response !== 'file') return answer();
  const { request } = reply;
  const limit = route.body === 'file' ? uploads : downloads;
  const callerId = request.getDecorator<{ id?: string } | null>('actor')?.id ?? request.ip;
  return new Promise((resolve, reject) => {
    limit(callerId, async () => {
      if (request.socket.destroyed) throw new ApiError('server_busy');
      resolve(await answer());
      await sentOrCut(reply);
    }).catch(reject);
  }).finally(() => {
    if (!request.raw.readableDidRead) discardSlowly(request.raw);
  });
}
