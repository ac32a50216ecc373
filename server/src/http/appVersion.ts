import { APP_VERSION_HEADER } from '@crewdocket/domain/api/endpoint';
import { createApiError } from '@crewdocket/domain/errors';
import { compare, validate } from 'compare-versions';
import type { FastifyInstance } from 'fastify';

/** Raise it with a change that an older app would get wrong, not one that it merely lacks. */
const MIN_APP_VERSION = '2.0.0';

/** A request that names no version is served: the console's, or another program's. */
export function registerAppVersionCheck(app: FastifyInstance): void {
  app.addHook('preParsing', async ({ headers }) => {
    const version = headers[APP_VERSION_HEADER]?.toString();
    if (version !== undefined && !(validate(version) && compare(version, MIN_APP_VERSION, '>='))) {
      throw createApiError('update_required');
    }
  });
}
