import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

import { isDataException, unwrapQueryError } from '../db/errors';

type LoggedError = Record<string, unknown> & { type: string; message: string; stack: string };

/** Logs the route pattern, because a URL can carry search text and tokens. */
function serializeRequest({ method, routeOptions, ip }: FastifyRequest) {
  return { method, route: routeOptions.url, ip };
}

/** Omits the other properties of a PostgreSQL error, such as `detail`, which quote row contents. */
function serializeError(thrown: Error): LoggedError {
  const error = unwrapQueryError(thrown) as NodeJS.ErrnoException;
  const { name, code, message, stack = '' } = error;
  if (isDataException(error)) {
    return { type: name, code, message: 'PostgreSQL rejected a value', stack: '' };
  }
  const cause = error.cause instanceof Error ? serializeError(error.cause) : undefined;
  return { type: name, code, message, stack, cause };
}

/** Writes one line per request, where Fastify writes two. */
class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  // The entry point logs the address.
  override serverListening(): void {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply) {
    const durationMs = Math.round(reply.elapsedTime);
    const entry = { req: request, status: reply.statusCode, durationMs, err: error ?? undefined };
    request.log.info(entry, 'request completed');
  }
}

export function createLoggingOptions(
  level: string,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { level, serializers: { req: serializeRequest, err: serializeError } },
    logController: new SingleLineLogController(),
  };
}
