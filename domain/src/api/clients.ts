import { z } from 'zod';

import { LIMITS } from '../limits';
import type { Endpoint } from './endpoint';
import {
  clientInputSchema,
  clientListQuerySchema,
  clientSchema,
  clientUpdateSchema,
} from '../schemas/client';
import { importOptionsSchema, importResultSchema } from '../schemas/clientImport';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, searchTextSchema } from '../schemas/query';

export const clientsApi = {
  list: {
    method: 'GET',
    path: '/clients',
    access: 'console',
    summary: 'List clients by name',
    query: clientListQuerySchema,
    response: createPageSchema(clientSchema),
  },
  suggest: {
    method: 'GET',
    path: '/clients/suggestions',
    access: 'console',
    summary: 'Get the best few matches for typed text, names that start with it first',
    query: z.object({ search: searchTextSchema.default('') }),
    response: z.object({ items: z.array(clientSchema) }),
  },
  create: {
    method: 'POST',
    path: '/clients',
    access: 'console',
    summary: 'Create a client; idempotent on id',
    body: clientInputSchema,
    response: clientSchema,
  },
  get: {
    method: 'GET',
    path: '/clients/:id',
    access: 'console',
    summary: 'Get a client',
    params: idParamsSchema,
    response: clientSchema,
  },
  update: {
    method: 'PATCH',
    path: '/clients/:id',
    access: 'console',
    summary: 'Edit a client; a stale revision is a conflict',
    params: idParamsSchema,
    body: clientUpdateSchema,
    response: clientSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/clients/:id',
    access: 'console',
    summary: 'Delete a client; its projects, appointments and reports are kept',
    params: idParamsSchema,
  },
  previewImport: {
    method: 'POST',
    path: '/clients/import/preview',
    access: 'console',
    summary: 'Get the result that importing a CSV file would have, without saving anything',
    query: importOptionsSchema,
    upload: { maxBytes: LIMITS.importFileBytes },
    response: importResultSchema,
  },
  import: {
    method: 'POST',
    path: '/clients/import',
    access: 'console',
    summary: 'Add the new clients of a CSV file; repeating it adds nothing',
    query: importOptionsSchema,
    upload: { maxBytes: LIMITS.importFileBytes },
    response: importResultSchema,
  },
} as const satisfies Record<string, Endpoint>;
