import type { Endpoint } from './endpoint';
import { idParamsSchema } from '../schemas/primitives';
import { projectInputSchema, projectSchema, projectUpdateSchema } from '../schemas/project';
import { createPageSchema, pageQuerySchema } from '../schemas/query';

export const projectsApi = {
  list: {
    method: 'GET',
    path: '/projects',
    access: 'console',
    summary: 'List projects by name, including archived ones',
    query: pageQuerySchema,
    response: createPageSchema(projectSchema),
  },
  create: {
    method: 'POST',
    path: '/projects',
    access: 'console',
    summary: 'Create a project; idempotent on id',
    body: projectInputSchema,
    response: projectSchema,
  },
  get: {
    method: 'GET',
    path: '/projects/:id',
    access: 'console',
    summary: 'Get a project',
    params: idParamsSchema,
    response: projectSchema,
  },
  update: {
    method: 'PATCH',
    path: '/projects/:id',
    access: 'console',
    summary: 'Edit, archive or restore a project',
    params: idParamsSchema,
    body: projectUpdateSchema,
    response: projectSchema,
  },
} as const satisfies Record<string, Endpoint>;
