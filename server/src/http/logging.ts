import type { FastifyServerOptions } from 'fastify';

export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      // Query strings carry search text and hub tokens.
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      // Other properties of a PostgreSQL error, such as `detail`, quote row contents.
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
  };
}
