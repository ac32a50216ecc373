import { z } from 'zod';

import type { Endpoint } from './endpoint';
import {
  namedTemplateInputSchema,
  namedTemplateSchema,
  namedTemplateUpdateSchema,
  starterTemplateSchema,
} from '../schemas/namedTemplate';
import { idParamsSchema, instantSchema } from '../schemas/primitives';
import { createPageSchema } from '../schemas/query';
import { templateInputSchema, templateListQuerySchema, templateSchema } from '../schemas/template';

export const templatesApi = {
  getCurrent: {
    method: 'GET',
    path: '/templates/current',
    access: 'member',
    summary: 'Get the latest version of the default template',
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
    summary: "List a template's versions without their fields, newest first",
    query: templateListQuerySchema,
    response: createPageSchema(
      templateSchema.omit({ fields: true }).extend({ recoveredAt: instantSchema.nullable() }),
    ),
  },
  create: {
    method: 'POST',
    path: '/templates',
    access: 'console',
    summary: 'Save a new template version',
    body: templateInputSchema,
    response: templateSchema,
  },
  listNamed: {
    method: 'GET',
    path: '/named-templates',
    access: 'console',
    summary: 'List all templates, the default one first',
    response: z.object({ items: z.array(namedTemplateSchema) }),
  },
  listStarters: {
    method: 'GET',
    path: '/starter-templates',
    access: 'console',
    summary: "List the examples to start a template from, in the company's document language",
    response: z.object({ items: z.array(starterTemplateSchema) }),
  },
  createNamed: {
    method: 'POST',
    path: '/named-templates',
    access: 'console',
    summary: 'Create a template with its first version: 201, or 200 for a repeated id',
    body: namedTemplateInputSchema,
    response: namedTemplateSchema,
  },
  updateNamed: {
    method: 'PATCH',
    path: '/named-templates/:id',
    access: 'console',
    summary: 'Rename, archive or restore a template, or make it the default',
    params: idParamsSchema,
    body: namedTemplateUpdateSchema,
    response: namedTemplateSchema,
  },
} as const satisfies Record<string, Endpoint>;
