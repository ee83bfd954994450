import { ApiError, isErrorCode } from '@batente/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { databaseErrorIn } from '../db/connection.ts';
import { logFailure } from '../logging.ts';
import { routeOf } from './request-log.ts';

const DATA_EXCEPTION_CLASS = '22';

/** Null for an error that nobody foresaw. */
export function refusalFor(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('too_large');
  if (hasZodFastifySchemaValidationErrors(error as unknown)) {
    // A field may have several faults, and its first one is the most basic.
    const causes = (error.validation ?? [])
      .toReversed()
      .map(({ instancePath, message }) => [
        instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
        message,
      ]);
    return new ApiError('invalid_request', Object.fromEntries(causes.slice(-20)));
  }
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request');

  const databaseError = databaseErrorIn(error);
  if (isErrorCode(databaseError?.constraint)) return new ApiError(databaseError.constraint);
  return databaseError?.code?.startsWith(DATA_EXCEPTION_CLASS) ? new ApiError('invalid_request') : null;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (!refusal) logFailure(request.log, `${routeOf(request)} failed`, error);
  const { status, code, message, fields } = refusal ?? new ApiError('server_error');
  reply
    .code(status)
    .type('application/json')
    .removeHeader('content-disposition')
    .removeHeader('content-encoding')
    .send({ code, message, fields });
}
