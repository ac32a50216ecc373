import { ApiError, createApiError } from '@crewdocket/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isTransientDatabaseError, unwrapQueryError } from '../db/errors';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return createApiError('payload_too_large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createApiError('invalid_input', { message: error.message });
  }
  const isTransient = isTransientDatabaseError(unwrapQueryError(error));
  return createApiError(isTransient ? 'unavailable' : 'internal_error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    request.log.error({ err: unwrapQueryError(error) }, 'request failed');
  }
  return reply.code(apiError.status).type('application/json').send(apiError.toBody());
}
