import { LIMITS } from '@crewdocket/domain/limits';
import fastifyCompress, { type FastifyCompressOptions } from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyMultipart from '@fastify/multipart';
import fastify, { type FastifyInstance } from 'fastify';

import type { ServerConfig } from '../config';
import { registerAppVersionCheck } from './appVersion';
import { handleConnectionError, handleError } from './errorHandler';
import { createLoggingOptions } from './logging';
import { registerSecurityHeaders } from './securityHeaders';
import { registerConnectionDraining } from './shutdown';
import { registerWebSockets } from './webSockets';

/** The time to receive a whole request, which may be a photo on a weak mobile link. */
const REQUEST_TIMEOUT_MS = 300_000;
/** The time without a byte in either direction, after which the connection is closed. */
const INACTIVITY_TIMEOUT_MS = 180_000;

// Agendas travel over mobile data. They are repetitive, so the fastest level is enough.
const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  threshold: 4096,
  zlibOptions: { level: 1 },
  globalDecompression: false,
};

/** Many HTTP clients declare JSON on every request, so an empty body counts as no body. */
function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body.length === 0 ? done(null) : parseJson(request, body.toString(), done),
  );
}

/** A Fastify instance with the limits, headers, logging and error format of every route. */
export async function createHttpApp(config: ServerConfig): Promise<FastifyInstance> {
  const app = fastify({
    ...createLoggingOptions(config.LOG_LEVEL),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    frameworkErrors: handleError,
    clientErrorHandler: handleConnectionError,
    // A request that arrives on an open connection during shutdown is served.
    return503OnClosing: false,
  });
  app.setErrorHandler(handleError);
  registerSecurityHeaders(app, config.PUBLIC_URL);
  registerConnectionDraining(app);
  registerAppVersionCheck(app);
  registerJsonParser(app);
  await app.register(fastifyCompress, COMPRESSION_OPTIONS);
  await app.register(fastifyCookie);
  await app.register(fastifyMultipart);
  await registerWebSockets(app);
  return app;
}
