import { z } from 'zod';

import type { Endpoint } from './endpoint';

export const documentationApi = {
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'Get the OpenAPI document of this API',
    response: z.looseObject({ openapi: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
