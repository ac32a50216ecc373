import type { Endpoint } from './endpoint';
import { historyEntrySchema, historyQuerySchema } from '../schemas/history';
import { createPageSchema } from '../schemas/query';

export const historyApi = {
  list: {
    method: 'GET',
    path: '/history',
    access: 'console',
    summary: 'List who changed a record and when, newest first',
    query: historyQuerySchema,
    response: createPageSchema(historyEntrySchema),
  },
} as const satisfies Record<string, Endpoint>;
