import { z } from 'zod';

import type { Endpoint } from './endpoint';
import { availabilityQuerySchema, conflictSchema } from '../schemas/availability';
import { bulkChangeSchema, bulkResultSchema } from '../schemas/bulkChange';
import { coverSchema } from '../schemas/cover';
import { idParamsSchema, idSchema, storedIdSchema } from '../schemas/primitives';

export const planningApi = {
  listConflicts: {
    method: 'GET',
    path: '/conflicts',
    access: 'console',
    summary: 'List who is busy or away in a time span, and whether the company is closed',
    query: availabilityQuerySchema,
    response: z.object({ conflicts: z.array(conflictSchema) }),
  },
  applyBulkChange: {
    method: 'POST',
    path: '/bulk-changes',
    access: 'console',
    summary: 'Move, reassign or cancel many items in one transaction, with one alert per person',
    body: bulkChangeSchema,
    response: bulkResultSchema,
  },
  getTimeOffCover: {
    method: 'GET',
    path: '/time-off/:id/cover',
    access: 'console',
    summary: 'List the work that time off or a closure hits, with a proposal for each item',
    params: idParamsSchema,
    response: coverSchema,
  },
  getLeaverCover: {
    method: 'GET',
    path: '/users/:id/cover',
    access: 'console',
    summary: "List all of a person's unfinished work, with a proposal for each item or series",
    params: idParamsSchema,
    response: coverSchema,
  },
  listUnseenRemovals: {
    method: 'GET',
    path: '/unseen-removals',
    access: 'console',
    summary: 'List the people who were taken off an item and have not read the alert yet',
    query: z.object({ itemId: idSchema }),
    response: z.object({ userIds: z.array(storedIdSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
