import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { ApiError, createApiError } from '@crewdocket/domain/errors';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isTransientDatabaseError, unwrapQueryError } from '../db/errors';
import { ThrottleError } from '../throttling/throttleError';

const RETRY_AFTER_SECONDS = 5;
/** Lets a rejected client finish writing, so that it reads the response instead of a reset. */
const LINGER_TIMEOUT_MS = 5000;

// The framework's own messages quote the request and are not written for users.
const MESSAGES_BY_FRAMEWORK_CODE: Record<string, string> = {
  FST_ERR_BAD_URL: 'This address is not valid.',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request is not valid JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the request as application/json.',
  HPE_HEADER_OVERFLOW: 'The address and headers are larger than the limit of 16 kB.',
};

function createMalformedRequestError(frameworkCode: string): ApiError {
  const message = MESSAGES_BY_FRAMEWORK_CODE[frameworkCode];
  return createApiError('malformed_request', { message });
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return createApiError('payload_too_large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createMalformedRequestError(error.code);
  }
  const isTransient = isTransientDatabaseError(unwrapQueryError(error));
  return createApiError(isTransient ? 'unavailable' : 'internal_error');
}

/** Closing while the client still uploads would reset the connection and lose the response. */
function discardUnreadBody(request: FastifyRequest, reply: FastifyReply): void {
  reply.removeHeader('connection');
  request.raw.unpipe().resume();
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    request.log.error({ req: request, err: error }, 'request failed');
  }
  if (apiError.status === 503) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  if (apiError instanceof ThrottleError) {
    reply.header('retry-after', apiError.retryAfterSeconds);
  }
  discardUnreadBody(request, reply);
  // The handler may already have set the headers of a cacheable download.
  reply.removeHeader('content-disposition').header('cache-control', 'no-store');
  reply.code(apiError.status).type('application/json').send(apiError.toBody());
}

function formatRawResponse(error: ApiError): string {
  const body = JSON.stringify(error.toBody());
  const head = [
    `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  return [...head, '', body].join('\r\n');
}

/** Handles a request that timed out or that Node's HTTP parser rejected, which has no reply. */
export function handleConnectionError(error: ConnectionError, socket: Socket): void {
  const isParserError = String(error.code).startsWith('HPE_');
  if (!isParserError) {
    socket.destroy();
  } else if (socket.writable) {
    socket.end(formatRawResponse(createMalformedRequestError(error.code)));
    setTimeout(() => socket.destroy(), LINGER_TIMEOUT_MS).unref();
  }
}
