import { ApiError, type Route } from '@batente/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { answerOnce } from '../services/idempotency.ts';
import { callerIdOf } from './authorize.ts';
import { refusalFor } from './errors.ts';

/** Long enough not to be guessed, since on a public route the key is all that tells senders apart. */
const KEY = /^[\w-]{16,128}$/;

/** Runs a route's handler. A write that comes again with the same Idempotency-Key gets its first answer instead. */
export async function handleOnce(
  context: Context,
  { method, path, body, response }: Route,
  request: FastifyRequest,
  handle: () => unknown,
): Promise<unknown> {
  const key = request.headers['idempotency-key'];
  if (key === undefined || method === 'GET' || body === 'file' || response === 'file') return handle();
  if (typeof key !== 'string' || !KEY.test(key))
    throw new ApiError('invalid_request', { 'idempotency-key': 'invalid' });

  const scope = [method, path, callerIdOf(request)].join(' ');
  const input = [request.params, request.query, request.body];
  return answerOnce(context, { key, scope, input }, async () => {
    try {
      return await handle();
    } catch (error) {
      // A broken constraint, such as an e-mail that is taken, is a refusal like any other.
      throw refusalFor(error as FastifyError) ?? error;
    }
  });
}
