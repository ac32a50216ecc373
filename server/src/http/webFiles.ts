import { existsSync } from 'node:fs';
import path from 'node:path';

import { API_BASE_PATH } from '@crewdocket/domain/api/endpoint';
import { createApiError } from '@crewdocket/domain/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { StartupError } from '../startupError';

const CONTENT_HASH = /[.-][0-9a-f]{32}\./;
const NON_PAGE_PREFIXES = [`${API_BASE_PATH}/`, '/_expo/', '/assets/'];

function isPageRequest({ method, url }: FastifyRequest): boolean {
  const isRead = method === 'GET' || method === 'HEAD';
  return isRead && !NON_PAGE_PREFIXES.some((prefix) => url.startsWith(prefix));
}

/** Serves the single-page app in `webDirectory`, if given, and answers 404 for everything else. */
export async function registerWebFiles(app: FastifyInstance, webDirectory?: string): Promise<void> {
  app.setNotFoundHandler((request, reply) => {
    if (webDirectory !== undefined && isPageRequest(request)) {
      return reply.sendFile('index.html');
    }
    throw createApiError('unknown_route');
  });

  if (webDirectory === undefined) {
    return;
  }
  if (!existsSync(path.join(webDirectory, 'index.html'))) {
    throw new StartupError(`No web build in ${webDirectory}. Run "npm run build" first.`);
  }
  await app.register(fastifyStatic, {
    root: webDirectory,
    // The build keeps source maps only for the check of its contents.
    allowedPath: (pathName) => !pathName.endsWith('.map'),
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      const isImmutable = CONTENT_HASH.test(path.basename(filePath));
      reply.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
}
