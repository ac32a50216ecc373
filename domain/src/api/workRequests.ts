import { z } from 'zod';

import type { Endpoint } from './endpoint';
import { appointmentSchema } from '../schemas/appointment';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../schemas/query';
import {
  workRequestBookingSchema,
  workRequestInputSchema,
  workRequestSchema,
  workRequestUpdateSchema,
} from '../schemas/workRequest';

export const workRequestsApi = {
  list: {
    method: 'GET',
    path: '/work-requests',
    access: 'console',
    summary: 'List the open requests for work, oldest first',
    query: pageQuerySchema,
    response: createPageSchema(workRequestSchema),
  },
  create: {
    method: 'POST',
    path: '/work-requests',
    access: 'console',
    summary: 'Add a request for work that has no time or person yet; idempotent on id',
    body: workRequestInputSchema,
    response: workRequestSchema,
  },
  get: {
    method: 'GET',
    path: '/work-requests/:id',
    access: 'console',
    summary: 'Get a request, whatever its status',
    params: idParamsSchema,
    response: workRequestSchema,
  },
  update: {
    method: 'PATCH',
    path: '/work-requests/:id',
    access: 'console',
    summary: 'Edit an open request; a stale revision is a conflict',
    params: idParamsSchema,
    body: workRequestUpdateSchema,
    response: workRequestSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/work-requests/:id',
    access: 'console',
    summary: 'Delete an open request, with its own files',
    params: idParamsSchema,
  },
  book: {
    method: 'POST',
    path: '/work-requests/:id/book',
    access: 'console',
    summary: "Book a request as an appointment, only once; idempotent on the body's id",
    params: idParamsSchema,
    body: workRequestBookingSchema,
    response: appointmentSchema,
  },
  listLinked: {
    method: 'GET',
    path: '/appointments/:id/work-requests',
    access: 'console',
    summary: 'Get the request that an appointment fulfils, and the one that follows it',
    params: idParamsSchema,
    response: z.object({
      origin: workRequestSchema.nullable(),
      followUp: workRequestSchema.nullable(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
