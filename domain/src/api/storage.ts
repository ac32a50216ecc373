import { z } from 'zod';

import type { Endpoint } from './endpoint';

const storageUsageSchema = z.object({ usedBytes: z.int(), quotaBytes: z.int() });
export type StorageUsage = z.infer<typeof storageUsageSchema>;

export const storageApi = {
  getUsage: {
    method: 'GET',
    path: '/company/storage',
    access: 'console',
    summary: 'Get how much of its storage quota the company uses; null when it has no quota',
    response: z.object({ usage: storageUsageSchema.nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
