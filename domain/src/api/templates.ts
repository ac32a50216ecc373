import type { Endpoint } from './endpoint';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../schemas/query';
import { templateInputSchema, templateSchema } from '../schemas/template';

export const templatesApi = {
  getCurrent: {
    method: 'GET',
    path: '/templates/current',
    access: 'member',
    summary: 'Get the latest template version',
    response: templateSchema,
  },
  get: {
    method: 'GET',
    path: '/templates/:id',
    access: 'member',
    summary: 'Get one template version',
    params: idParamsSchema,
    response: templateSchema,
  },
  list: {
    method: 'GET',
    path: '/templates',
    access: 'console',
    summary: 'List template versions without their fields, newest first',
    query: pageQuerySchema,
    response: createPageSchema(templateSchema.omit({ fields: true })),
  },
  create: {
    method: 'POST',
    path: '/templates',
    access: 'console',
    summary: 'Save a new template version',
    body: templateInputSchema,
    response: templateSchema,
  },
} as const satisfies Record<string, Endpoint>;
