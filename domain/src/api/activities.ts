import type { Endpoint } from './endpoint';
import {
  activityInputSchema,
  activityListQuerySchema,
  activitySchema,
  activityStatusChangeSchema,
  activityUpdateSchema,
} from '../schemas/activity';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema } from '../schemas/query';
import { seenReceiptSchema } from '../schemas/work';

export const activitiesApi = {
  list: {
    method: 'GET',
    path: '/activities',
    access: 'console',
    summary: 'List activities by due time',
    query: activityListQuerySchema,
    response: createPageSchema(activitySchema),
  },
  create: {
    method: 'POST',
    path: '/activities',
    access: 'console',
    summary: 'Create an activity; idempotent on id',
    body: activityInputSchema,
    response: activitySchema,
  },
  get: {
    method: 'GET',
    path: '/activities/:id',
    access: 'console',
    summary: 'Get an activity',
    params: idParamsSchema,
    response: activitySchema,
  },
  update: {
    method: 'PATCH',
    path: '/activities/:id',
    access: 'console',
    summary: 'Edit an activity; a stale revision is a conflict',
    params: idParamsSchema,
    body: activityUpdateSchema,
    response: activitySchema,
  },
  delete: {
    method: 'DELETE',
    path: '/activities/:id',
    access: 'console',
    summary: 'Delete an activity',
    params: idParamsSchema,
  },
  changeStatus: {
    method: 'PATCH',
    path: '/activities/:id/status',
    access: 'member',
    summary: 'Mark an activity done, or reopen it from the console',
    params: idParamsSchema,
    body: activityStatusChangeSchema,
    response: activitySchema,
  },
  markSeen: {
    method: 'POST',
    path: '/activities/:id/seen',
    access: 'phone',
    summary: 'Record that the caller opened the activity',
    params: idParamsSchema,
    body: seenReceiptSchema,
    response: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
