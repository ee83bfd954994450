import type { IncomingMessage } from 'node:http';
import { ApiError, type Route } from '@batente/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createWorkLimit, type Turn, type WorkLimit } from '../work-limit.ts';
import { callerIdOf } from './authorize.ts';
import { waitForBurstToEnd } from './bursts.ts';

// The limits are the process's own, like the memory that they protect. A body is held whole, and a download is not.
const uploads = createWorkLimit({ total: 10, perCaller: 2, maxWaitMs: 8000 });
const downloads = createWorkLimit({ total: 40, perCaller: 4, maxWaitMs: 8000 });
const largeBodies = createWorkLimit({ total: 100, perCaller: 4, maxWaitMs: 8000 });

/** Node reads this much of any request, asked or not. */
const MAX_SMALL_BODY_BYTES = 64 * 1024;
// A transfer that stalls is cut, which frees its slot for the next one.
export const MAX_SILENCE_MS = 60_000;
/** 4 kB a second, at which a photo would take minutes. */
const MIN_PACE = { bytes: 12_000, inMs: 3000 };

const runningHandlers = new WeakMap<FastifyRequest, Promise<unknown>>();

function limitOf(route: Route, { headers }: FastifyRequest): WorkLimit | null {
  if (route.body === 'file' || route.maxBodyBytes) return uploads;
  if (route.response === 'file') return downloads;
  const mayBeLarge = headers['transfer-encoding'] ?? Number(headers['content-length']) > MAX_SMALL_BODY_BYTES;
  return mayBeLarge ? largeBodies : null;
}

function sentOrCut({ raw, request: { socket } }: FastifyReply): Promise<void> {
  return new Promise((resolve) => {
    socket.once('close', resolve);
    raw.once('close', () => {
      socket.off('close', resolve);
      resolve();
    });
  });
}

/** A body that trickles is never silent, so it could keep its turn for ever. It is cut once others want the turn. */
function watchPace({ raw: body, socket }: FastifyRequest, turn: Turn): NodeJS.Timeout {
  let bytesBefore = socket.bytesRead;
  return setInterval(() => {
    const waitsForSender = !body.complete && body.readableLength === 0;
    if (waitsForSender && socket.bytesRead - bytesBefore < MIN_PACE.bytes && turn.isWanted())
      socket.destroy();
    bytesBefore = socket.bytesRead;
  }, MIN_PACE.inMs);
}

/**
 * Authorises a request. One with a file or a large body then waits for a turn, before its body is read. The turn lasts
 * until the reply has gone.
 */
export async function admit(
  route: Route,
  reply: FastifyReply,
  authorize: () => Promise<void>,
): Promise<void> {
  const { request } = reply;
  const limit = limitOf(route, request);
  if (!limit) return authorize();
  await waitForBurstToEnd();
  await authorize();
  return new Promise((start, refuse) => {
    limit(callerIdOf(request), async (turn) => {
      if (request.socket.destroyed) throw new ApiError('server_busy');
      if (limit !== downloads) request.socket.setTimeout(MAX_SILENCE_MS);
      const paceWatch = watchPace(request, turn);
      start();
      await sentOrCut(reply);
      clearInterval(paceWatch);
      await runningHandlers.get(request);
    }).catch(refuse);
  });
}

/** Hanging up does not stop a handler, so it must not free the turn either. */
export function keepTurnDuring<T>(request: FastifyRequest, handling: Promise<T>): Promise<T> {
  runningHandlers.set(request, handling);
  return handling;
}

let pausedBodies = 0;

/**
 * A browser reads no answer until it has sent everything. Node would drop a refused body at full speed, and a hundred
 * of those at once block other requests. Here all of them together get about one chunk a millisecond.
 */
export function discardUnreadBody(body: IncomingMessage): void {
  if (body.complete || body.readableDidRead) return;
  // Node leaves alone a body whose reading has begun.
  body.read();
  body.on('data', () => {
    body.pause();
    setTimeout(() => {
      pausedBodies--;
      body.resume();
    }, ++pausedBodies);
  });
}
