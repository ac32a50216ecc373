import { z } from 'zod';

import { LIMITS } from '../limits';
import type { Endpoint } from './endpoint';
import { alertSchema } from '../schemas/alert';
import { idSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../schemas/query';

const alertIdsSchema = z.object({ ids: z.array(idSchema).min(1).max(LIMITS.pageRowCount) });

export const alertsApi = {
  list: {
    method: 'GET',
    path: '/alerts',
    access: 'phone',
    summary: "List the caller's alerts, newest first",
    query: pageQuerySchema,
    response: createPageSchema(alertSchema),
  },
  markRead: {
    method: 'POST',
    path: '/alerts/read',
    access: 'phone',
    summary: "Mark alerts as read; responds with the ids that are the caller's",
    body: alertIdsSchema,
    response: z.object({ ids: z.array(idSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
